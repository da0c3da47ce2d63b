import type {PlatformServices} from 'src/services/platformServices';
import type {Timer} from 'src/services/timer';

import {FakeSharingBackend} from './FakeSharingBackend';
import {MemoryFileService} from './MemoryFileService';
import {
  FakeDevice,
  FakeLifecycle,
  FakePermissions,
  FakeScreenCapture,
} from './deviceStandIns';
import {MemoryRecordStore, MemorySecretStore} from './memoryStores';

export type StandInServices = PlatformServices & {
  sharing: FakeSharingBackend;
  records: MemoryRecordStore;
  secrets: MemorySecretStore;
  permissions: FakePermissions;
  device: FakeDevice;
  files: MemoryFileService;
  screenCapture: FakeScreenCapture;
  lifecycle: FakeLifecycle;
};

/**
 * Returns a fresh install on a phone where everything works. `getRandomBytes`
 * defaults to Web Crypto, which Node and browsers have and Hermes lacks.
 */
export function createStandInServices(
  timer: Timer,
  getRandomBytes = (byteCount: number): Uint8Array =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
): StandInServices {
  return {
    sharing: new FakeSharingBackend(timer),
    records: new MemoryRecordStore(timer),
    secrets: new MemorySecretStore(timer),
    permissions: new FakePermissions(),
    device: new FakeDevice(),
    files: new MemoryFileService(timer),
    screenCapture: new FakeScreenCapture(),
    lifecycle: new FakeLifecycle(),
    timer,
    getRandomBytes,
  };
}
