import type {EventEmitter} from 'eventemitter3';

import type {AppError} from './appError';

export const BANDS = ['2.4', '5'] as const;
export type Band = (typeof BANDS)[number];

/** Starts every group name of this app, and marks a stale group as ours. */
export const GROUP_NAME_PREFIX = 'DIRECT-TL-';

/** The address that stock Android gives the owner of a group. */
export const ANDROID_OWNER_IP = '192.168.49.1';

export function getBandOfFrequency(frequencyMhz: number): Band {
  return frequencyMhz < 4900 ? '2.4' : '5';
}

export type Group = {
  ownerIp: string;
  frequencyMhz: number;
  /** Devices that have joined the Wi-Fi network, with or without a tunnel. */
  stationCount: number;
};

/** The phone's default network. */
export type Upstream = {
  /** Differs for each network, so a change of network is detectable. */
  networkId: string;
  transport: 'cellular' | 'wifi' | 'other';
  isVpn: boolean;
};

/** A client's entry in the engine. Keys are in base64. */
export type Peer = {
  id: string;
  publicKey: string;
  presharedKey: string;
  tunnelAddress: string;
  /** Per direction. Changing only this field closes no flow. */
  rateLimitBitsPerSecond?: number;
};

export type TunnelEndpoint = {
  listenAddress: string;
  listenPort: number;
  privateKey: string;
  serverAddress: string;
  tunnelSubnet: string;
};

/** Cumulative counters, in the phone's view: `txBytes` is the client's download. */
export type PeerCounters = {
  id: string;
  rxBytes: number;
  txBytes: number;
  lastHandshakeAt: number | null;
  openFlows: number;
};

export type DropCounters = {
  icmpPacketCount: number;
  ipv6PacketCount: number;
  unsupportedProtocolCount: number;
  blockedDestinationCount: number;
  refusedFlowCount: number;
};

/** The engine's statistics. A removed peer stays listed. */
export type TunnelStats = {
  /** Monotonic; the time base for rates. */
  uptimeMs: number;
  peers: PeerCounters[];
  drops: DropCounters;
};

/** Queries relayed to the system resolver since `startTunnel`. */
export type DnsCounters = {queryCount: number; failureCount: number};

export type SharingStats = TunnelStats & {dns: DnsCounters};

export type NotificationContent = {
  title: string;
  text: string;
  hasProgressBar: boolean;
  stopLabel: string;
  channelName: string;
};

export type BackendStateChange =
  | {kind: 'groupChanged'; group: Group}
  /** Emitted with or without a session. */
  | {kind: 'upstreamChanged'; upstream: Upstream | null}
  /**
   * A started resource was lost: GROUP_LOST, WIFI_DISABLED, ENGINE_EXITED or
   * INTERRUPTED.
   */
  | {kind: 'failed'; error: AppError};

export type SharingBackendEvents = {
  stateChanged: [change: BackendStateChange];
  /** Once a second while the tunnel runs. */
  statsTick: [stats: SharingStats];
  /** Stop was tapped in the notification or the tile. */
  stopRequested: [];
  /** The tile was tapped while idle; `consumeStartRequest` confirms it. */
  startRequested: [];
};

/**
 * The system resources of a session. Methods reject with an AppError. The
 * caller applies the 15 s timeout.
 *
 * Each release method (`removeGroup`, `closeFlows`, `stopTunnel`,
 * `stopForeground`) succeeds when there is nothing to release. Releasing a
 * resource supersedes its pending start call: whatever that call acquires
 * later, the backend releases, without harm to a newer start call.
 */
export type SharingBackend = {
  readonly events: EventEmitter<SharingBackendEvents>;
  /** The endpoint address of exported configurations until a group reports one. */
  readonly defaultOwnerIp: string;

  /** Rejects with WIFI_DISABLED, LOCATION_DISABLED or BAND_UNSUPPORTED. */
  checkRadio(band: Band): Promise<void>;
  getUpstream(): Promise<Upstream | null>;

  /** Starts the service, which holds the wake lock and shows the notification. */
  startForeground(content: NotificationContent): Promise<void>;
  /** Does nothing unless the service is running. */
  updateNotification(content: NotificationContent): Promise<void>;
  stopForeground(): Promise<void>;

  /** Removes a stale group of this app first. Any other group is GROUP_BUSY. */
  startGroup(band: Band, name: string, passphrase: string): Promise<Group>;
  /**
   * Removes the group only if this phone owns it and its name has our prefix.
   * Where Android hides the name, having watched the group since its start counts.
   */
  removeGroup(): Promise<void>;

  /** Starts the engine with `peers` enabled. */
  startTunnel(endpoint: TunnelEndpoint, peers: Peer[]): Promise<void>;
  /** Replaces a peer and keeps its enabled state, or adds it as disabled. */
  savePeer(peer: Peer): Promise<void>;
  /** When disabling, resolves once the peer's flows are closed. */
  setPeerEnabled(id: string, isEnabled: boolean): Promise<void>;
  getStats(): Promise<SharingStats>;
  closeFlows(): Promise<void>;
  /** Resolves once the engine has exited. */
  stopTunnel(): Promise<void>;

  /** Resolves true once for each recent tap on the Quick Settings tile. */
  consumeStartRequest(): Promise<boolean>;
};
