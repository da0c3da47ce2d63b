import {expect, test} from '@playwright/test';
import {existsSync} from 'node:fs';
import {readFile, rm, writeFile} from 'node:fs/promises';

import {ProjectCopy} from './ProjectCopy';

const ENGINE_PATH =
  'modules/sharing/android/src/main/jniLibs/arm64-v8a/libtetherline-engine.so';

const project = ProjectCopy.createForTestFile();

const buildEngine = () => project.runCommand('npm', 'run', 'build:engine');
const readElf = (option: string) =>
  project.runCommand('readelf', '--wide', option, ENGINE_PATH);

test.beforeEach(buildEngine);

test('links a position-independent arm64 executable for Android', async () => {
  expect(await readElf('--file-header')).toMatch(/Type:\s+DYN[^]*AArch64/);
  expect(await readElf('--segments')).toContain('/system/bin/linker64');
});

test('needs no shared library', async () => {
  expect(await readElf('--dynamic')).not.toContain('NEEDED');
});

test('loads on a phone with 16 KB pages', async () => {
  const segments = (await readElf('--segments')).matchAll(/LOAD.* (0x\w+)$/gm);
  const alignments = [...segments].map(([, alignment]) => Number(alignment));
  expect(alignments).not.toHaveLength(0);
  expect(Math.min(...alignments)).toBeGreaterThanOrEqual(16_384);
});

test('holds no path of the build machine', async () => {
  const engine = await readFile(project.getPath(ENGINE_PATH));
  expect(engine.includes(project.getPath('.'))).toBe(false);
});

test('leaves no earlier engine behind when the build fails', async () => {
  const sourcePath = project.getPath('engine/cmd/tetherline-engine/invalid.go');
  await writeFile(sourcePath, 'not Go');
  await expect(buildEngine()).rejects.toThrow('invalid.go');
  await rm(sourcePath);
  expect(existsSync(project.getPath(ENGINE_PATH))).toBe(false);
});
