import type dgram from 'node:dgram';
import {once} from 'node:events';

import type {Host} from './Host';
import type {Endpoint} from './HostSockets';
import {allocateServerEndpoint} from './tcp';

export type Datagram = {payload: Buffer; sender: Endpoint};

export async function startUdpEchoServer(
  internet: Host,
  endpoint: Endpoint = allocateServerEndpoint(),
): Promise<Endpoint> {
  const socket = await internet.sockets.bindUdp(endpoint);
  socket.on('message', (payload, sender) =>
    socket.send(payload, sender.port, sender.address),
  );
  return endpoint;
}

export function sendDatagram(
  socket: dgram.Socket,
  {address, port}: Endpoint,
  payload: Buffer | string,
): Promise<void> {
  return new Promise((resolve, reject) =>
    socket.send(payload, port, address, error =>
      error ? reject(error) : resolve(),
    ),
  );
}

export async function receiveDatagram(
  socket: dgram.Socket,
  timeoutMs: number = 10_000,
): Promise<Datagram> {
  const signal = AbortSignal.timeout(timeoutMs);
  const [payload, {address, port}] = await once(socket, 'message', {signal});
  return {payload, sender: {address, port}};
}

/** Sends `payload` once and returns the payload of the next datagram. */
export async function exchangeDatagram(
  socket: dgram.Socket,
  destination: Endpoint,
  payload: Buffer | string,
): Promise<Buffer> {
  const [reply] = await Promise.all([
    receiveDatagram(socket),
    sendDatagram(socket, destination, payload),
  ]);
  return reply.payload;
}

/** Sends from `client` to `server` and returns the source that `server` sees. */
export async function getMappedEndpoint(
  client: dgram.Socket,
  server: dgram.Socket,
): Promise<Endpoint> {
  const [{sender}] = await Promise.all([
    receiveDatagram(server),
    sendDatagram(client, server.address(), 'probe'),
  ]);
  return sender;
}
