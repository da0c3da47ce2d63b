import type dgram from 'node:dgram';
import type net from 'node:net';

import type {Host} from './Host';
import type {Endpoint} from './HostSockets';
import {GROUP_OWNER_ADDRESS, TUNNEL_PORT, getTunnelAddress} from './addresses';
import {generateKeyPair, generatePresharedKey} from './keys';
import {type WireGuardInterface, startWireGuard} from './wireGuard';

export type ClientIdentity = {
  id: string;
  tunnelAddress: string;
  privateKey: string;
  publicKey: string;
  presharedKey?: string;
};

/** Opens sockets whose traffic goes through the phone. */
export type SocketSource = {
  connectTcp(endpoint: Endpoint): Promise<net.Socket>;
  bindUdp(): Promise<dgram.Socket>;
};

let routeTableCount = 0;

export function createClientIdentity(index: number): Required<ClientIdentity> {
  return {
    id: `client-${index}`,
    tunnelAddress: getTunnelAddress(index),
    presharedKey: generatePresharedKey(),
    ...generateKeyPair(),
  };
}

/**
 * A WireGuard client of the phone. Sockets that it opens always use its tunnel,
 * even to on-link addresses, so one host can hold many clients. Other programs
 * on the host use the tunnel of its first client.
 */
export class Client implements SocketSource {
  private constructor(
    readonly host: Host,
    readonly identity: ClientIdentity,
    readonly tunnel: WireGuardInterface,
  ) {}

  static async start(
    host: Host,
    identity: ClientIdentity,
    serverPublicKey: string,
    executable?: string,
  ): Promise<Client> {
    const tunnel = await startWireGuard(host, {
      executable,
      address: `${identity.tunnelAddress}/32`,
      privateKey: identity.privateKey,
      peers: [
        {
          publicKey: serverPublicKey,
          presharedKey: identity.presharedKey,
          allowedIps: '0.0.0.0/0, ::/0',
          endpoint: {address: GROUP_OWNER_ADDRESS, port: TUNNEL_PORT},
        },
      ],
    });
    const routeTable = 1000 + routeTableCount++;
    await host.runScript(`
      ip route append default dev ${tunnel.name}
      ip route add default dev ${tunnel.name} table ${routeTable}
      ip rule add from ${identity.tunnelAddress} table ${routeTable}
    `);
    return new Client(host, identity, tunnel);
  }

  connectTcp(endpoint: Endpoint, timeoutMs?: number): Promise<net.Socket> {
    const localAddress = this.identity.tunnelAddress;
    return this.host.sockets.connectTcp(endpoint, {localAddress, timeoutMs});
  }

  bindUdp(): Promise<dgram.Socket> {
    return this.host.sockets.bindUdp({address: this.identity.tunnelAddress});
  }

  /** Lets the client send to 127.0.0.0/8 through its tunnel. */
  async routeLoopbackToTunnel(): Promise<void> {
    await this.host.runScript(`
      ip address delete 127.0.0.1/8 dev lo
      sysctl -q net.ipv4.conf.${this.tunnel.name}.route_localnet=1
    `);
  }

  /** The client's own count of bytes received from the phone. */
  async getReceivedBytes(): Promise<number> {
    const transfer = await this.host.runScript(
      `wg show ${this.tunnel.name} transfer`,
    );
    return Number(transfer.split('\t')[1]);
  }
}
