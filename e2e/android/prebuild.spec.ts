import {expect, test} from '@playwright/test';
import {XML} from 'expo/config-plugins';
import {existsSync} from 'node:fs';

import {ProjectCopy} from './ProjectCopy';
import {listExpoProjects, listLibraryDirectories} from './autolinking';

type Element = {$: Record<string, string>} & Record<string, Element[]>;

const APP_DIRECTORY = 'android/app';
const MODULE_DIRECTORY = 'modules/sharing/android';
const RESOURCE_DIRECTORY = `${APP_DIRECTORY}/src/main/res`;

const project = ProjectCopy.createForTestFile();

const runPrebuild = (...args: string[]) =>
  project.runCommand('npx', 'expo', 'prebuild', '--no-install', ...args);

async function readRootElement(filePath: string) {
  const document = await XML.parseXMLAsync(await project.readText(filePath));
  return Object.values(document)[0] as Element;
}

const getManifestPath = (directory: string) =>
  project.getPath(`${directory}/src/main/AndroidManifest.xml`);

async function readApplication(directory: string) {
  const manifest = await readRootElement(getManifestPath(directory));
  return manifest.application![0]!;
}

const listComponents = (application: Element) =>
  ['activity', 'service', 'receiver', 'provider'].flatMap(
    tag => application[tag] ?? [],
  );
const getName = (element: Element) => element.$['android:name'];
const isRemoved = (element: Element) => element.$['tools:node'] === 'remove';

/** The app's manifest and those of the linked npm packages, but not Maven's. */
async function readAllManifests() {
  const directories = await listLibraryDirectories(project);
  const manifestPaths = [APP_DIRECTORY, ...directories].map(getManifestPath);
  return Promise.all(manifestPaths.filter(existsSync).map(readRootElement));
}

test.beforeAll(() => runPrebuild());

test('links the sharing module', async () => {
  const modules = (await listExpoProjects(project)).flatMap(
    expoProject => expoProject.modules,
  );
  expect(modules.map(module => module.classifier)).toContain(
    'app.tetherline.sharing.SharingModule',
  );
});

for (const property of [
  'android.minSdkVersion=29',
  // Target 37 needs the runtime permission ACCESS_LOCAL_NETWORK.
  'android.targetSdkVersion=36',
  'reactNativeArchitectures=arm64-v8a',
  'expo.useLegacyPackaging=true',
  'android.packagingOptions.doNotStrip=**/libtetherline-engine.so',
  'edgeToEdgeEnabled=true',
  'expo.gif.enabled=false',
  'expo.webp.enabled=false',
]) {
  test(`sets ${property}`, async () => {
    const properties = await project.readText('android/gradle.properties');
    expect(properties.split('\n')).toContain(property);
  });
}

test('turns backup off', async () => {
  expect((await readApplication(APP_DIRECTORY)).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

for (const transport of ['cloud-backup', 'device-transfer']) {
  test(`excludes the app's storage from ${transport}`, async () => {
    const rules = await readRootElement(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
    );
    expect(rules[transport]![0]!.exclude!.map(({$}) => $)).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
          domain,
          path: '.',
        })),
      ),
    );
  });
}

test('keeps only the permissions that the app uses', async () => {
  const permissions = (await readAllManifests()).flatMap(
    manifest => manifest['uses-permission'] ?? [],
  );
  const names = new Set(permissions.map(getName));
  permissions.filter(isRemoved).forEach(item => names.delete(getName(item)));

  expect([...names].sort()).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'INTERNET',
      'NEARBY_WIFI_DEVICES',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ].map(name => `android.permission.${name}`),
  );
});

test('lets other apps reach only the launcher activity', async () => {
  const unguardedComponents = (await readAllManifests())
    .flatMap(manifest => manifest.application ?? [])
    .flatMap(listComponents)
    .filter(({$}) => $['android:exported'] === 'true')
    .filter(({$}) => $['android:permission'] === undefined);
  expect(unguardedComponents.map(getName)).toEqual(['.MainActivity']);
});

test('declares a connectedDevice service that outlives the task', async () => {
  const {service} = await readApplication(MODULE_DIRECTORY);
  expect(service!.map(({$}) => $)).toContainEqual({
    'android:name': 'app.tetherline.sharing.SharingService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'connectedDevice',
    'android:stopWithTask': 'false',
  });
});

test('can resolve each system settings page that the app opens', async () => {
  const source = await project.readText(
    'src/services/android/createDeviceService.ts',
  );
  const {queries} = await readRootElement(getManifestPath(MODULE_DIRECTORY));
  const actions = queries![0]!.intent!.flatMap(intent => intent.action!);
  expect(new Set(actions.map(getName))).toEqual(
    new Set(source.match(/android\.settings\.\w+/g)),
  );
});

test('removes the components that start Firebase', async () => {
  const components = listComponents(await readApplication(APP_DIRECTORY));
  expect(components.filter(isRemoved).map(getName)).toEqual(
    expect.arrayContaining([
      'com.google.firebase.provider.FirebaseInitProvider',
      'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    ]),
  );
});

test('applies the release signing after the debug key of the template', async () => {
  const buildScript = await project.readText(`${APP_DIRECTORY}/build.gradle`);
  const scriptPath = buildScript.match(/apply from: '(.+)'\s*$/)?.[1];
  expect(await project.readText(`${APP_DIRECTORY}/${scriptPath}`)).toContain(
    'verifyReleaseSigning',
  );
});

test('generates an adaptive icon with a monochrome layer', async () => {
  const icon = await readRootElement(
    `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`,
  );
  expect(Object.keys(icon)).toEqual(
    expect.arrayContaining(['background', 'foreground', 'monochrome']),
  );
});

for (const directory of ['drawable-xxhdpi', 'drawable-night-xxhdpi']) {
  test(`generates the splash image in ${directory}`, () => {
    const imagePath = `${RESOURCE_DIRECTORY}/${directory}/splashscreen_logo.png`;
    expect(existsSync(project.getPath(imagePath))).toBe(true);
  });
}

test('adds nothing twice when it updates an existing project', async () => {
  const readGeneratedFiles = async () => [
    await readRootElement(getManifestPath(APP_DIRECTORY)),
    await project.readText(`${APP_DIRECTORY}/build.gradle`),
  ];
  const expectedFiles = await readGeneratedFiles();
  await runPrebuild('--no-clean');
  expect(await readGeneratedFiles()).toEqual(expectedFiles);
});
