import type {BatteryUsage} from './platformServices';
import type {Band, NotificationContent, Upstream} from './sharingBackend';

export type RadioState = {
  isWifiDirectSupported: boolean;
  isWifiEnabled: boolean;
  isLocationEnabled: boolean;
  is5GhzSupported: boolean;
};

/**
 * The outcome of a WifiP2pManager action. `accepted` does not mean that the
 * action has finished. `permissionDenied` is a SecurityException.
 */
export type ActionResult =
  'accepted' | 'error' | 'unsupported' | 'busy' | 'permissionDenied';

export type ConnectionInfo = {
  isGroupFormed: boolean;
  isGroupOwner: boolean;
  ownerIp: string | null;
};

export type GroupInfo = {
  name: string;
  isGroupOwner: boolean;
  frequencyMhz: number;
  stationCount: number;
};

export type NativeSharingEvents = {
  /** A Wi-Fi Direct state or connection broadcast arrived. */
  radioChanged(): void;
  upstreamChanged(event: {upstream: Upstream | null}): void;
  /** One line of the engine's stdout. */
  engineLine(event: {processId: number; line: string}): void;
  engineExited(event: {processId: number; exitCode: number}): void;
  timerFired(event: {timerId: number}): void;
  /** Android ended the service. The module is releasing the engine and group. */
  serviceDestroyed(): void;
  stopRequested(): void;
  startRequested(): void;
  /** The notification or the tile opened an activity that already existed. */
  homeRequested(): void;
};

/**
 * The Kotlin module in modules/sharing. Each method makes one system call and
 * returns its raw result. A WifiP2pManager promise may never settle.
 */
export type NativeSharingModule = {
  readonly apiLevel: number;

  addListener<EventName extends keyof NativeSharingEvents>(
    eventName: EventName,
    listener: NativeSharingEvents[EventName],
  ): {remove(): void};

  getRadioState(): Promise<RadioState>;
  createGroup(
    name: string,
    passphrase: string,
    band: Band,
  ): Promise<ActionResult>;
  /** Removes the phone's current group, whichever app created it. */
  removeGroup(): Promise<ActionResult>;
  getConnectionInfo(): Promise<ConnectionInfo | null>;
  /** Null without a group, and also without the permission to read it. */
  getGroupInfo(): Promise<GroupInfo | null>;
  /** The next WifiP2pManager call opens a new channel. */
  closeChannel(): Promise<void>;

  /** False when the app's notifications or the sharing channel are turned off. */
  areNotificationsEnabled(): Promise<boolean>;
  /** Resolves once the service is in the foreground and holds the wake lock. */
  startService(content: NotificationContent): Promise<void>;
  updateNotification(content: NotificationContent): Promise<void>;
  /**
   * Removes the notification and releases the wake lock, if held. A pending
   * `startService` call rejects.
   */
  stopService(): Promise<void>;

  getUpstream(): Promise<Upstream | null>;
  /** Sends a base64 DNS message to the system resolver; resolves its response. */
  resolveDns(query: string): Promise<string>;

  /** Starts the engine under a `processId` that the caller chooses. */
  startEngine(processId: number): Promise<void>;
  /** Queues a line for the engine's stdin; ignored once it has exited. */
  writeEngineLine(processId: number, line: string): void;
  /** Closes stdin, kills after 2 s, and resolves after `engineExited`. */
  stopEngine(processId: number): Promise<void>;

  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;

  getBatteryUsage(): Promise<BatteryUsage>;
  consumeStartRequest(): Promise<boolean>;
};
