import type net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import type {SocketSource} from './Client';
import type {Host} from './Host';
import type {Direction} from './iperf';
import {openConnection} from './tcp';

const CHUNK = Buffer.alloc(64 << 10);
const SETTLING_MS = 2000;
const WINDOW_MS = 4000;

/** Sends as fast as `socket` accepts data, until it closes. */
export function sendContinuously(socket: net.Socket): void {
  function fillBuffer(): void {
    while (socket.write(CHUNK)) {}
  }
  socket.on('drain', fillBuffer);
  fillBuffer();
}

export type Transfer = {sender: net.Socket; receiver: net.Socket};

/** Starts a transfer that lasts until its flow closes. */
export async function startContinuousTransfer(
  client: SocketSource,
  internet: Host,
  direction: Direction,
): Promise<Transfer> {
  const {clientSocket, serverSocket} = await openConnection(client, internet);
  const [sender, receiver] =
    direction === 'download'
      ? [serverSocket, clientSocket]
      : [clientSocket, serverSocket];
  sendContinuously(sender);
  receiver.resume();
  return {sender, receiver};
}

/** The mean rate at `receiver` once buffers and token buckets have settled. */
export async function measureBitsPerSecond(
  receiver: net.Socket,
): Promise<number> {
  await sleep(SETTLING_MS);
  const startBytes = receiver.bytesRead;
  const startTime = performance.now();
  await sleep(WINDOW_MS);
  const seconds = (performance.now() - startTime) / 1000;
  return ((receiver.bytesRead - startBytes) * 8) / seconds;
}
