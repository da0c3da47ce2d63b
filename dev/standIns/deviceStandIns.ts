import type {
  BatteryUsage,
  DeviceInfo,
  DeviceService,
  LifecycleService,
  PermissionName,
  PermissionService,
  PermissionStatus,
  PermissionStatuses,
  ScreenCaptureService,
  SystemSettingsPage,
} from 'src/services/platformServices';

export class FakePermissions implements PermissionService {
  wifiPermissionKind: PermissionService['wifiPermissionKind'] = 'nearbyDevices';
  statuses: PermissionStatuses = {wifi: 'granted', notifications: 'granted'};
  /** What the owner answers to a prompt. */
  promptAnswer: PermissionStatus = 'granted';
  /** Every request, including one for a permission that is already granted. */
  readonly requests: PermissionName[] = [];

  async getStatuses(): Promise<PermissionStatuses> {
    return {...this.statuses};
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requests.push(name);
    if (['undetermined', 'denied'].includes(this.statuses[name])) {
      this.statuses = {...this.statuses, [name]: this.promptAnswer};
    }
    return this.statuses[name];
  }
}

export class FakeDevice implements DeviceService {
  info: DeviceInfo = {
    appVersion: '1.0.0',
    modelName: 'Simulated phone',
    androidVersion: '15',
    apiLevel: 35,
  };
  hasWifiDirect = true;
  batteryUsage: BatteryUsage = 'unrestricted';
  readonly openedPages: SystemSettingsPage[] = [];
  readonly sharedTexts: string[] = [];

  async isWifiDirectSupported(): Promise<boolean> {
    return this.hasWifiDirect;
  }

  async getBatteryUsage(): Promise<BatteryUsage> {
    return this.batteryUsage;
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeScreenCapture implements ScreenCaptureService {
  readonly blockingKeys = new Set<string>();

  async blockCapture(key: string): Promise<void> {
    this.blockingKeys.add(key);
  }

  async allowCapture(key: string): Promise<void> {
    this.blockingKeys.delete(key);
  }
}

export class FakeLifecycle implements LifecycleService {
  private isVisible = true;
  private readonly listeners: ((isInForeground: boolean) => void)[] = [];
  private readonly homeListeners = new Set<() => void>();

  isInForeground(): boolean {
    return this.isVisible;
  }

  addForegroundListener(listener: (isInForeground: boolean) => void): void {
    this.listeners.push(listener);
  }

  addHomeRequestListener(listener: () => void): () => void {
    this.homeListeners.add(listener);
    return () => this.homeListeners.delete(listener);
  }

  requestHome(): void {
    this.homeListeners.forEach(listener => listener());
  }

  setInForeground(isInForeground: boolean): void {
    this.isVisible = isInForeground;
    this.listeners.forEach(listener => listener(isInForeground));
  }
}
