import {DEVICE_TYPES, type DeviceType} from 'src/storage/profile';

/** A device type that has setup steps. */
export type Platform = Exclude<DeviceType, 'other'>;

export const PLATFORMS: Platform[] = DEVICE_TYPES.filter(
  deviceType => deviceType !== 'other',
);

/** The platforms whose WireGuard app imports a QR code. */
export const SCANNING_PLATFORMS: Platform[] = ['ios', 'android'];
