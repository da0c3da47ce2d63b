/**
 * Runs inside a host's namespace, opens sockets there and passes them to the
 * parent process. A socket stays in the namespace that created it, so a single
 * test process can hold both ends of a connection that crosses the engine.
 */
import dgram from 'node:dgram';
import {once} from 'node:events';
import net from 'node:net';

export type SocketRequest =
  | {kind: 'connectTcp'; options: net.TcpNetConnectOpts}
  | {kind: 'listenTcp'; options: net.ListenOptions}
  | {kind: 'bindUdp'; options: dgram.BindOptions};

export type SocketReply = {id: number; errorCode?: string};

export type SocketHandle = net.Socket | net.Server | dgram.Socket;

async function openSocket(request: SocketRequest): Promise<SocketHandle> {
  switch (request.kind) {
    case 'connectTcp': {
      // Paused, so that early data stays in the kernel for the parent to read.
      const socket = net.connect(request.options).pause();
      socket.on('timeout', () => socket.destroy(new Error('ETIMEDOUT')));
      await once(socket, 'connect');
      return socket.setTimeout(0);
    }
    case 'listenTcp': {
      const server = net.createServer().listen(request.options);
      await once(server, 'listening');
      return server;
    }
    case 'bindUdp': {
      const socket = dgram.createSocket('udp4').bind(request.options);
      await once(socket, 'listening');
      return socket;
    }
  }
}

process.on('message', async (request: SocketRequest & {id: number}) => {
  const {id} = request;
  try {
    const handle = await openSocket(request);
    process.send?.({id}, handle, {}, () => {
      // Node closes the sender's copy of a net.Socket by itself.
      if (!(handle instanceof net.Socket)) {
        handle.close();
      }
    });
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    process.send?.({id, errorCode: code ?? message});
  }
});
