import type dgram from 'node:dgram';
import {setTimeout as sleep} from 'node:timers/promises';

import type {Endpoint} from './HostSockets';

export type UdpStreamOptions = {packetsPerSecond: number; seconds: number};

export type UdpStreamResult = {roundTripsMs: number[]; lostCount: number};

/** 20 ms of G.711 audio. */
const PAYLOAD_BYTES = 160;
const LATE_REPLY_TIMEOUT_MS = 1000;

/** Sends numbered datagrams to `echoServer` at a constant rate, as a call does. */
export async function runUdpStream(
  socket: dgram.Socket,
  echoServer: Endpoint,
  {packetsPerSecond, seconds}: UdpStreamOptions,
): Promise<UdpStreamResult> {
  const sendTimesBySequence = new Map<number, number>();
  const roundTripsMs: number[] = [];
  function recordReply(payload: Buffer): void {
    const sequence = payload.readUInt32BE();
    const sendTime = sendTimesBySequence.get(sequence);
    if (sendTime !== undefined) {
      roundTripsMs.push(performance.now() - sendTime);
      sendTimesBySequence.delete(sequence);
    }
  }

  socket.on('message', recordReply);
  const startTime = performance.now();
  for (let sequence = 0; sequence < packetsPerSecond * seconds; sequence++) {
    const payload = Buffer.alloc(PAYLOAD_BYTES);
    payload.writeUInt32BE(sequence);
    sendTimesBySequence.set(sequence, performance.now());
    socket.send(payload, echoServer.port, echoServer.address);
    const nextSendTime = startTime + ((sequence + 1) * 1000) / packetsPerSecond;
    await sleep(Math.max(nextSendTime - performance.now(), 0));
  }
  const deadline = performance.now() + LATE_REPLY_TIMEOUT_MS;
  while (sendTimesBySequence.size > 0 && performance.now() < deadline) {
    await sleep(10);
  }
  socket.off('message', recordReply);
  return {roundTripsMs, lostCount: sendTimesBySequence.size};
}
