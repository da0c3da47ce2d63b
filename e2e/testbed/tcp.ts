import {createHash} from 'node:crypto';
import {once} from 'node:events';
import type net from 'node:net';
import {buffer} from 'node:stream/consumers';

import type {SocketSource} from './Client';
import type {Host} from './Host';
import type {Endpoint} from './HostSockets';
import {SERVER_ADDRESS} from './addresses';
import {runConcurrently} from './concurrency';

let serverCount = 0;

export function allocateServerEndpoint(): Endpoint {
  return {address: SERVER_ADDRESS, port: 10_000 + serverCount++};
}

export async function startTcpServer(
  internet: Host,
  handleConnection: (socket: net.Socket) => void,
): Promise<Endpoint> {
  const endpoint = allocateServerEndpoint();
  await internet.sockets.listenTcp(endpoint, handleConnection);
  return endpoint;
}

export function startTcpEchoServer(internet: Host): Promise<Endpoint> {
  return startTcpServer(internet, socket => socket.pipe(socket));
}

/** Sends `content` on every connection, then closes it. */
export function startDownloadServer(
  internet: Host,
  content: Buffer,
): Promise<Endpoint> {
  return startTcpServer(internet, socket => socket.resume().end(content));
}

/** Answers each upload, at its FIN, with the hash of the bytes received. */
export function startUploadServer(internet: Host): Promise<Endpoint> {
  return startTcpServer(internet, socket => {
    const hash = createHash('sha256');
    socket.on('data', chunk => hash.update(chunk));
    socket.on('end', () => socket.end(hash.digest('hex')));
  });
}

export function computeHash(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Reads until FIN, closes `socket` and returns the hash of the bytes. */
export async function downloadAndHash(socket: net.Socket): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of socket) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** Sends `content` and FIN, and returns the text of the response. */
export async function sendAndClose(
  socket: net.Socket,
  content: Buffer | string,
): Promise<string> {
  return (await buffer(socket.end(content))).toString();
}

/** Sends a short `message` and returns the next chunk, leaving `socket` open. */
export function exchangeMessage(
  socket: net.Socket,
  message: string,
): Promise<string> {
  return new Promise((resolve, reject) => {
    socket.once('error', reject).once('data', chunk => {
      socket.off('error', reject);
      resolve(chunk.toString());
    });
    socket.write(message, error => error && reject(error));
  });
}

/** Opens `flowCount` connections and passes one message over each. */
export function openEchoFlows(
  client: SocketSource,
  echoServer: Endpoint,
  flowCount: number,
): Promise<net.Socket[]> {
  return runConcurrently(flowCount, 32, async () => {
    const socket = await client.connectTcp(echoServer);
    await exchangeMessage(socket, 'open');
    return socket;
  });
}

export type Connection = {clientSocket: net.Socket; serverSocket: net.Socket};

/** Connects `client` to a new server and returns both ends. */
export async function openConnection(
  client: SocketSource,
  internet: Host,
): Promise<Connection> {
  const endpoint = allocateServerEndpoint();
  const server = await internet.sockets.listenTcp(endpoint, () => {});
  const [[serverSocket], clientSocket] = await Promise.all([
    once(server, 'connection'),
    client.connectTcp(endpoint),
  ]);
  return {clientSocket, serverSocket};
}

/** The code of the error that closed `socket`, such as ECONNRESET. */
export function getErrorCode(socket: net.Socket): string | undefined {
  return (socket.errored as NodeJS.ErrnoException | null)?.code;
}
