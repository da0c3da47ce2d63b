import {updateDevice} from 'src/redux/deviceSlice';
import type {AppStore} from 'src/redux/store';
import type {
  PermissionName,
  PlatformServices,
} from 'src/services/platformServices';

/** Keeps the store's permissions and battery setting current. */
export class DeviceMonitor {
  constructor(
    private readonly services: PlatformServices,
    private readonly store: AppStore,
  ) {
    // The owner may be returning from system settings.
    services.lifecycle.addForegroundListener(isInForeground => {
      if (isInForeground) {
        this.refreshDevice().catch(() => {
          // The last known values stay, and Start checks permissions itself.
        });
      }
    });
  }

  async refreshDevice(): Promise<void> {
    const [permissions, batteryUsage] = await Promise.all([
      this.services.permissions.getStatuses(),
      this.services.device.getBatteryUsage(),
    ]);
    this.store.dispatch(updateDevice({permissions, batteryUsage}));
  }

  async requestPermission(name: PermissionName): Promise<void> {
    await this.services.permissions.requestPermission(name);
    await this.refreshDevice();
  }
}
