import {expect, test} from '@playwright/test';
import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {buildEngine} from 'dev/host/buildEngine';
import {generateKeyPair} from 'e2e/testbed/keys';
import {collectOutput, hasExited} from 'e2e/testbed/processes';

import {KOTLIN_DIRECTORY} from './kotlinDirectory';

const SIGKILL_EXIT_CODE = 137;
const SIGTERM_EXIT_CODE = 143;

let enginePath: string;
let jarPath: string;
let driver: ChildProcess;
let driverLines: string[];

function spawnDriver(executablePath: string) {
  const args = ['-Dstdout.encoding=UTF-8', '-jar', jarPath, executablePath];
  driver = spawn('java', args);
}

/** Returns the text that followed `kind` on each of the driver's lines. */
function listReports(kind: string) {
  return driverLines
    .filter(line => line.startsWith(`${kind} `))
    .map(line => line.slice(kind.length + 1));
}

const listMessages = () => listReports('output').map(line => JSON.parse(line));

/** Resolves the engine's process id. */
async function startEngine() {
  spawnDriver(enginePath);
  driverLines = [];
  createInterface(driver.stdout!).on('line', line => driverLines.push(line));
  await expect.poll(() => listReports('pid')).toHaveLength(1);
  return Number(listReports('pid')[0]);
}

function sendRequest(id: number | string, method: string, params = {}) {
  const request = JSON.stringify({jsonrpc: '2.0', id, method, params});
  driver.stdin!.write(`${request}\n`);
}

async function startTunnel() {
  sendRequest('start', 'startTunnel', {
    listenAddress: '127.0.0.1',
    listenPort: 51_829,
    privateKey: generateKeyPair().privateKey,
    serverAddress: '10.66.0.1',
    tunnelSubnet: '10.66.0.0/24',
    peers: [],
  });
  await expect
    .poll(listMessages)
    .toContainEqual({jsonrpc: '2.0', id: 'start', result: {}});
}

/** The driver's JVM exits only when every thread of EngineProcess has ended. */
async function stopEngine() {
  driver.stdin!.end();
  const [driverExitCode] = await once(driver, 'close');
  expect(driverExitCode).toBe(0);
}

test.beforeAll(async () => {
  enginePath = await buildEngine();
  jarPath = path.join(test.info().project.outputDir, 'driver.jar');
  await collectOutput(
    spawn('kotlinc', [
      path.join(KOTLIN_DIRECTORY, 'EngineProcess.kt'),
      path.join(__dirname, 'EngineProcessDriver.kt'),
      // The version that the Android build compiles with.
      ...['-language-version', '2.1', '-api-version', '2.1'],
      ...['-include-runtime', '-d', jarPath],
    ]),
  );
});

// The next test binds the same port.
test.afterEach(async () => {
  if (!hasExited(driver)) {
    await stopEngine();
  }
});

test('delivers the statistics of a running tunnel', async () => {
  await startEngine();
  await startTunnel();
  await expect
    .poll(() => listMessages().map(message => message.method))
    .toContain('statsTick');
});

test('keeps text that is not ASCII', async () => {
  await startEngine();
  sendRequest('日本語 📶', 'getStats');
  await expect.poll(() => listMessages()[0]?.id).toBe('日本語 📶');
});

test('delivers each of 2,000 responses as one line', async () => {
  await startEngine();
  for (let id = 0; id < 2000; id++) {
    sendRequest(id, 'getStats');
  }
  await expect
    .poll(() => new Set(listMessages().map(message => message.id)).size)
    .toBe(2000);
});

test('stops a running tunnel with exit code 0, then completes', async () => {
  await startEngine();
  await startTunnel();
  await stopEngine();
  expect(driverLines.slice(-2)).toEqual(['exit 0', 'completion']);
});

test('reports an engine that the system kills', async () => {
  process.kill(await startEngine(), 'SIGKILL');
  await expect
    .poll(() => listReports('exit'))
    .toEqual([`${SIGKILL_EXIT_CODE}`]);
});

// Process.destroyForcibly does not promise SIGKILL on every runtime.
test('ends a running engine with SIGTERM, which has no handler', async () => {
  const pid = await startEngine();
  await startTunnel();
  process.kill(pid, 'SIGTERM');
  await expect
    .poll(() => listReports('exit'))
    .toEqual([`${SIGTERM_EXIT_CODE}`]);
});

test('ignores a write and a stop after the exit', async () => {
  process.kill(await startEngine(), 'SIGKILL');
  await expect.poll(() => driverLines).toContain('completion');
  sendRequest(1, 'getStats');
  await stopEngine();
  expect(listReports('exit')).toHaveLength(1);
});

test('delivers the stderr of a crash', async () => {
  const pid = await startEngine();
  await startTunnel();
  process.kill(pid, 'SIGQUIT');
  await expect.poll(() => listReports('log')).toContain('SIGQUIT: quit');
});

test('kills a suspended engine whose stdin is full', async () => {
  process.kill(await startEngine(), 'SIGSTOP');
  sendRequest(1, 'getStats', {padding: 'x'.repeat(500_000)});
  await stopEngine();
  expect(listReports('exit')).toEqual([`${SIGKILL_EXIT_CODE}`]);
});

test('throws when the executable is missing', async () => {
  spawnDriver(`${enginePath}-missing`);
  await expect(collectOutput(driver)).rejects.toThrow('java.io.IOException');
});
