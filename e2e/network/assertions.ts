import {expect} from '@playwright/test';
import {randomBytes} from 'node:crypto';
import type net from 'node:net';

import type {SocketSource} from '../testbed/Client';
import type {Host} from '../testbed/Host';
import {measureBitsPerSecond} from '../testbed/rates';
import {
  computeHash,
  downloadAndHash,
  getErrorCode,
  sendAndClose,
  startDownloadServer,
  startTcpEchoServer,
  startUploadServer,
} from '../testbed/tcp';
import {exchangeDatagram, startUdpEchoServer} from '../testbed/udp';

export async function expectTcpEcho(
  client: SocketSource,
  internet: Host,
): Promise<void> {
  const socket = await client.connectTcp(await startTcpEchoServer(internet));
  expect(await sendAndClose(socket, 'hello')).toBe('hello');
}

export async function expectUdpEcho(
  client: SocketSource,
  internet: Host,
  byteCount: number = 100,
): Promise<void> {
  const payload = randomBytes(byteCount);
  const server = await startUdpEchoServer(internet);
  const reply = await exchangeDatagram(await client.bindUdp(), server, payload);
  expect(computeHash(reply)).toBe(computeHash(payload));
}

export async function expectIntactDownload(
  client: SocketSource,
  internet: Host,
  byteCount: number,
): Promise<void> {
  const content = randomBytes(byteCount);
  const server = await startDownloadServer(internet, content);
  const hash = await downloadAndHash(await client.connectTcp(server));
  expect(hash).toBe(computeHash(content));
}

export async function expectIntactUpload(
  client: SocketSource,
  internet: Host,
  byteCount: number,
): Promise<void> {
  const content = randomBytes(byteCount);
  const server = await startUploadServer(internet);
  const hash = await sendAndClose(await client.connectTcp(server), content);
  expect(hash).toBe(computeHash(content));
}

export async function expectReset(socket: net.Socket): Promise<void> {
  await expect.poll(() => getErrorCode(socket)).toBe('ECONNRESET');
}

/** Expects the rate at `receiver` to be within 10% of `bitsPerSecond`. */
export async function expectRate(
  receiver: net.Socket,
  bitsPerSecond: number,
): Promise<void> {
  const measuredRate = await measureBitsPerSecond(receiver);
  expect(measuredRate).toBeGreaterThan(bitsPerSecond * 0.9);
  expect(measuredRate).toBeLessThan(bitsPerSecond * 1.1);
}
