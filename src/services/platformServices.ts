import type {SharingBackend} from './sharingBackend';
import type {Timer} from './timer';

/** The part of AsyncStorage that the app uses. Each write is atomic. */
export type RecordStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** The hardware-backed key store: one entry for each ref. */
export type SecretStore = {
  /** Resolves null when `ref` has no entry. */
  readSecret(ref: string): Promise<string | null>;
  writeSecret(ref: string, secret: string): Promise<void>;
  deleteSecret(ref: string): Promise<void>;
  listRefs(): Promise<string[]>;
};

/** `wifi` stands for whatever Wi-Fi Direct needs on this Android version. */
export type PermissionName = 'wifi' | 'notifications';

/** `blocked` is a permanent denial, which only system settings can undo. */
export type PermissionStatus =
  'undetermined' | 'denied' | 'blocked' | 'granted';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type PermissionService = {
  /** What Android calls the `wifi` permission: location up to Android 12. */
  readonly wifiPermissionKind: 'nearbyDevices' | 'location';
  /** Never prompts. */
  getStatuses(): Promise<PermissionStatuses>;
  /** Prompts unless the permission is already granted. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
};

export type SystemSettingsPage =
  'app' | 'notifications' | 'wifi' | 'location' | 'network' | 'vpn' | 'battery';

/** Android's three battery settings for an app. */
export type BatteryUsage = 'unrestricted' | 'optimized' | 'restricted';

export type DeviceInfo = {
  appVersion: string;
  modelName: string;
  androidVersion: string;
  apiLevel: number;
};

export type DeviceService = {
  readonly info: DeviceInfo;
  isWifiDirectSupported(): Promise<boolean>;
  getBatteryUsage(): Promise<BatteryUsage>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /** Offers plain text to other apps. */
  shareText(text: string): Promise<void>;
};

export type CachedFile = {uri: string; fileName: string};

export type FileService = {
  writeCachedFile(fileName: string, text: string): Promise<CachedFile>;
  /** Deletes every file that `writeCachedFile` has written, in any launch. */
  clearCachedFiles(): Promise<void>;
  /** Resolves the name that the file was saved under, or null if cancelled. */
  saveFile(file: CachedFile): Promise<string | null>;
  shareFile(file: CachedFile): Promise<void>;
};

/** Screenshots are blocked while any `key` holds a block. */
export type ScreenCaptureService = {
  blockCapture(key: string): Promise<void>;
  allowCapture(key: string): Promise<void>;
};

export type LifecycleService = {
  isInForeground(): boolean;
  /** The listener stays for the life of the JavaScript runtime. */
  addForegroundListener(listener: (isInForeground: boolean) => void): void;
  /** The notification or the tile was tapped. Returns the unsubscribe function. */
  addHomeRequestListener(listener: () => void): () => void;
};

/** Returns bytes from a cryptographically secure generator. */
export type RandomSource = (byteCount: number) => Uint8Array;

/** Everything that the app needs from the phone. An entry point supplies it. */
export type PlatformServices = {
  sharing: SharingBackend;
  records: RecordStore;
  secrets: SecretStore;
  permissions: PermissionService;
  device: DeviceService;
  files: FileService;
  screenCapture: ScreenCaptureService;
  lifecycle: LifecycleService;
  timer: Timer;
  getRandomBytes: RandomSource;
};
