import {updateDevice} from 'src/redux/deviceSlice';
import {selectSettings} from 'src/redux/selectors';
import type {AppStore} from 'src/redux/store';
import {toAppError} from 'src/services/appError';
import type {
  PermissionName,
  PlatformServices,
} from 'src/services/platformServices';

/** Keeps the store's permissions, battery setting and radio state current. */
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

  async refreshRadio(): Promise<void> {
    const {band} = selectSettings(this.store.getState());
    const radioErrorCode = await this.services.sharing.checkRadio(band).then(
      () => null,
      (error: unknown) => toAppError(error).code,
    );
    this.store.dispatch(updateDevice({radioErrorCode}));
  }

  async requestPermission(name: PermissionName): Promise<void> {
    await this.services.permissions.requestPermission(name);
    await this.refreshDevice();
  }
}
