// Prints the sizes of the parts of the Android app that this project builds.
import {execSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';

import {ANDROID_ENGINE_PATH, PROJECT_DIRECTORY} from './paths';

type ExportedFiles = {bundle: string; assets: {path: string; ext: string}[]};

function measureFiles(filePaths: string[]): Record<string, number> {
  const contents = filePaths.map(filePath => readFileSync(filePath));
  const sumKilobytes = (buffers: Buffer[]): number =>
    Math.round(Buffer.concat(buffers).length / 1000);
  return {
    files: contents.length,
    kB: sumKilobytes(contents),
    'compressed kB': sumKilobytes(contents.map(content => gzipSync(content))),
  };
}

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'tetherline-size-'));
try {
  for (const command of [
    'npm run build:engine',
    `npx expo export --platform android --source-maps --output-dir "${exportDirectory}"`,
  ]) {
    execSync(command, {cwd: PROJECT_DIRECTORY});
  }

  const getPath = (name: string): string => path.join(exportDirectory, name);
  const metadata = JSON.parse(readFileSync(getPath('metadata.json'), 'utf8'));
  const {bundle, assets}: ExportedFiles = metadata.fileMetadata.android;
  const listAssets = (extension: string): string[] =>
    assets.filter(({ext}) => ext === extension).map(item => getPath(item.path));

  console.table({
    'Hermes bytecode': measureFiles([getPath(bundle)]),
    Fonts: measureFiles(listAssets('ttf')),
    Images: measureFiles(listAssets('png')),
    Engine: measureFiles([ANDROID_ENGINE_PATH]),
  });
} finally {
  rmSync(exportDirectory, {recursive: true});
}
