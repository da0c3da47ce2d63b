import type {ChildProcess} from 'node:child_process';

import type {Host} from './Host';
import type {Endpoint} from './HostSockets';
import {waitForOutput} from './processes';
import {waitUntil} from './waitUntil';

export type WireGuardPeer = {
  publicKey: string;
  presharedKey?: string;
  allowedIps: string;
  endpoint?: Endpoint;
};

export type WireGuardOptions = {
  /** Defaults to the wireguard-go on PATH. */
  executable?: string;
  address: string;
  mtu?: number;
  listenPort?: number;
  privateKey: string;
  peers: WireGuardPeer[];
};

export type WireGuardInterface = {name: string; process: ChildProcess};

let interfaceCount = 0;

function formatConfiguration(options: WireGuardOptions): string {
  return [
    '[Interface]',
    `PrivateKey = ${options.privateKey}`,
    `ListenPort = ${options.listenPort ?? 0}`,
    ...options.peers.flatMap(({endpoint, ...peer}) => [
      '[Peer]',
      `PublicKey = ${peer.publicKey}`,
      `AllowedIPs = ${peer.allowedIps}`,
      peer.presharedKey && `PresharedKey = ${peer.presharedKey}`,
      endpoint && `Endpoint = ${endpoint.address}:${endpoint.port}`,
      endpoint && 'PersistentKeepalive = 25',
    ]),
  ].join('\n');
}

/** Starts wireguard-go. The caller adds the routes. */
export async function startWireGuard(
  host: Host,
  options: WireGuardOptions,
): Promise<WireGuardInterface> {
  const {executable = 'wireguard-go', address, mtu = 1420} = options;
  const name = `wg${interfaceCount++}`;
  const child = host.spawn([executable, '--foreground', name], {
    stdio: 'ignore',
  });
  // `wg` deletes a control socket that exists but does not listen yet.
  await waitUntil(`${executable} opens the control socket of ${name}`, () =>
    host.hasUnixListener(`${name}.sock`),
  );
  const file = host.writeFile(`${name}.conf`, formatConfiguration(options));
  await host.runScript(`
    ip address add ${address} dev ${name}
    ip link set ${name} mtu ${mtu} up
    wg setconf ${name} ${file}
  `);
  return {name, process: child};
}

/** Brings up an unmodified configuration file with wg-quick. */
export async function startWgQuick(
  host: Host,
  fileName: string,
  configuration: string,
): Promise<void> {
  const file = host.writeFile(fileName, configuration);
  // wg-quick passes the DNS line to resolvconf, which few test machines have.
  host.writeFile('resolvconf', '#!/bin/sh\ncat > /etc/resolv.conf\n', 0o700);
  const script = `PATH=/run:$PATH wg-quick up "$0" && echo ready && exec cat`;
  await waitForOutput(host.spawnTree(['sh', '-c', script, file]), 'ready');
}
