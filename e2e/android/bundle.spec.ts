import {expect, test} from '@playwright/test';

import {ProjectCopy} from './ProjectCopy';

const project = ProjectCopy.createForTestFile();

let sourcePaths: string[];

test.beforeAll(async () => {
  await project.runCommand(
    'npx',
    ...['expo', 'export', '--platform', 'android', '--source-maps'],
    // The Hermes compiler has no build for Linux on Arm.
    '--no-bytecode',
  );
  const {fileMetadata} = JSON.parse(
    await project.readText('dist/metadata.json'),
  );
  const sourceMap = await project.readText(
    `dist/${fileMetadata.android.bundle}.map`,
  );
  sourcePaths = JSON.parse(sourceMap).sources;
});

test('exports the app on the Android services, with dev/ deleted', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining([
      '/src/App.tsx',
      '/src/services/android/createAndroidServices.ts',
      '/modules/sharing/index.ts',
    ]),
  );
});

test('holds no development dependency', async () => {
  const {devDependencies} = JSON.parse(await project.readText('package.json'));
  const bundledNames = Object.keys(devDependencies).filter(name =>
    sourcePaths.some(source => source.includes(`/node_modules/${name}/`)),
  );
  expect(bundledNames).toEqual([]);
});

// One import that Paper's Babel plugin cannot map brings in every component.
test('leaves out the Paper components that the app does not use', () => {
  const paperPaths = sourcePaths.filter(source =>
    source.includes('/react-native-paper/'),
  );
  expect(paperPaths).toContainEqual(expect.stringContaining('/Snackbar'));
  expect(paperPaths).not.toContainEqual(expect.stringContaining('/DataTable'));
});
