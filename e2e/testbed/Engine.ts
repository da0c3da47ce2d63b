import {
  JSONRPCClient,
  type JSONRPCResponse,
  JSONRPCServer,
  JSONRPCServerAndClient,
} from 'json-rpc-2.0';
import type {ChildProcess} from 'node:child_process';
import {createInterface} from 'node:readline';

import type {
  Peer,
  TunnelEndpoint,
  TunnelStats,
} from 'src/services/sharingBackend';

import type {Host} from './Host';
import {
  GROUP_OWNER_ADDRESS,
  TUNNEL_PORT,
  TUNNEL_SERVER_ADDRESS,
  TUNNEL_SUBNET,
} from './addresses';

export function createTunnelEndpoint(privateKey: string): TunnelEndpoint {
  return {
    listenAddress: GROUP_OWNER_ADDRESS,
    listenPort: TUNNEL_PORT,
    privateKey,
    serverAddress: TUNNEL_SERVER_ADDRESS,
    tunnelSubnet: TUNNEL_SUBNET,
  };
}

/** Keeps the protocol's fields, so that a private key never reaches the engine. */
export function pickPeerFields(peer: Peer): Peer {
  const {id, publicKey, presharedKey, tunnelAddress} = peer;
  const {rateLimitBitsPerSecond} = peer;
  return {id, publicKey, presharedKey, tunnelAddress, rateLimitBitsPerSecond};
}

/** The engine executable, run as on the phone: no arguments or privileges. */
export class Engine {
  readonly process: ChildProcess;
  readonly rpc: JSONRPCServerAndClient;
  /** Responses to lines from which the engine could not read a request ID. */
  readonly unmatchedResponses: JSONRPCResponse[] = [];
  log = '';

  constructor(phone: Host, executable: string) {
    this.process = phone.spawn([
      ...['setpriv', '--bounding-set=-all'],
      ...['env', '--ignore-environment', executable],
    ]);
    this.rpc = new JSONRPCServerAndClient(
      new JSONRPCServer({errorListener: () => {}}),
      new JSONRPCClient(message => this.writeLine(JSON.stringify(message))),
    );
    createInterface(this.process.stdout!).on('line', line => {
      const message = JSON.parse(line);
      if (message.id === null) {
        this.unmatchedResponses.push(message);
      } else {
        void this.rpc.receiveAndSend(message);
      }
    });
    this.process.stderr!.on('data', chunk => (this.log += chunk));
    // A write to an exited engine is reported by the close event.
    this.process.stdin!.on('error', () => {});
    this.process.on('close', exitCode =>
      this.rpc.rejectAllPendingRequests(
        `The engine exited with status ${exitCode}: ${this.log}`,
      ),
    );
  }

  get pid(): number {
    return this.process.pid!;
  }

  writeLine(line: string): void {
    this.process.stdin!.write(`${line}\n`);
  }

  async startTunnel(privateKey: string, peers: Peer[]): Promise<void> {
    await this.rpc.request('startTunnel', {
      ...createTunnelEndpoint(privateKey),
      peers: peers.map(pickPeerFields),
    });
  }

  async setPeers(peers: Peer[]): Promise<void> {
    await this.rpc.request('setPeers', {peers: peers.map(pickPeerFields)});
  }

  async closeFlows(): Promise<void> {
    await this.rpc.request('closeFlows', {});
  }

  async getStats(): Promise<TunnelStats> {
    return this.rpc.request('getStats', {});
  }

  async countOpenFlows(): Promise<number> {
    const {peers} = await this.getStats();
    return peers.reduce((sum, peer) => sum + peer.openFlows, 0);
  }
}
