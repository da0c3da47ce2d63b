import type {ChildProcess} from 'node:child_process';
import type dgram from 'node:dgram';
import net from 'node:net';

import type {SocketHandle, SocketReply, SocketRequest} from './socketFactory';

export type Endpoint = {address: string; port: number};

export type ConnectOptions = {localAddress?: string; timeoutMs?: number};

type ReplyListener = (reply: SocketReply, handle: SocketHandle) => void;

const UDP_BUFFER_BYTES = 4 << 20;

/** Opens ordinary Node sockets in a host's namespace; see socketFactory.ts. */
export class HostSockets {
  private factory?: ChildProcess;
  private nextRequestId = 0;
  private readonly replyListeners = new Map<number, ReplyListener>();
  private readonly openHandles = new Set<SocketHandle>();

  constructor(private readonly startFactory: () => ChildProcess) {}

  /** Rejects with the error code, such as ECONNREFUSED, in the message. */
  async connectTcp(
    {address, port}: Endpoint,
    {localAddress, timeoutMs = 15_000}: ConnectOptions = {},
  ): Promise<net.Socket> {
    const options = {host: address, port, localAddress, timeout: timeoutMs};
    return this.requestHandle({kind: 'connectTcp', options});
  }

  async listenTcp(
    {address, port}: Endpoint,
    handleConnection: (socket: net.Socket) => void,
  ): Promise<net.Server> {
    const server = await this.requestHandle<net.Server>({
      kind: 'listenTcp',
      options: {host: address, port},
    });
    return server.on('connection', socket => {
      this.trackHandle(socket);
      handleConnection(socket);
    });
  }

  async bindUdp(options: Partial<Endpoint> = {}): Promise<dgram.Socket> {
    const socket = await this.requestHandle<dgram.Socket>({
      kind: 'bindUdp',
      options,
    });
    socket.setRecvBufferSize(UDP_BUFFER_BYTES);
    return socket;
  }

  closeAll(): void {
    for (const handle of this.openHandles) {
      if (handle instanceof net.Socket) {
        handle.destroy();
      } else {
        handle.close();
      }
    }
    this.openHandles.clear();
  }

  private requestHandle<Handle extends SocketHandle>(
    request: SocketRequest,
  ): Promise<Handle> {
    this.factory ??= this.startFactory().on(
      'message',
      (reply: SocketReply, handle: SocketHandle) => {
        this.replyListeners.get(reply.id)?.(reply, handle);
        this.replyListeners.delete(reply.id);
      },
    );
    const id = this.nextRequestId++;
    this.factory.send({id, ...request});
    return new Promise((resolve, reject) => {
      this.replyListeners.set(id, ({errorCode}, handle) => {
        if (errorCode) {
          const options = JSON.stringify(request.options);
          reject(new Error(`${request.kind} ${options}: ${errorCode}`));
        } else {
          this.trackHandle(handle);
          resolve(handle as Handle);
        }
      });
    });
  }

  private trackHandle(handle: SocketHandle): void {
    this.openHandles.add(handle);
    handle.once('close', () => this.openHandles.delete(handle));
    if (handle instanceof net.Socket) {
      handle.allowHalfOpen = true;
      // Resets are routine here. Tests read them from `socket.errored`.
      handle.on('error', () => {});
    }
  }
}
