import AsyncStorage from '@react-native-async-storage/async-storage';

import {loadNativeSharingModule} from 'modules/sharing';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {PlatformServices} from 'src/services/platformServices';
import {createSharingBackend} from 'src/services/sharing/createSharingBackend';

import {createDeviceService} from './createDeviceService';
import {createFileService} from './createFileService';
import {createLifecycleService} from './createLifecycleService';
import {createNativeTimer} from './createNativeTimer';
import {createPermissionService} from './createPermissionService';
import {createScreenCaptureService} from './createScreenCaptureService';
import {createSecretStore} from './createSecretStore';
import {getRandomBytes} from './getRandomBytes';

/** Call once for each JavaScript runtime: the services keep their listeners. */
export function createAndroidServices(
  nativeModule: NativeSharingModule = loadNativeSharingModule(),
): PlatformServices {
  const timer = createNativeTimer(nativeModule);
  const lifecycle = createLifecycleService(nativeModule);
  return {
    sharing: createSharingBackend(nativeModule, timer),
    records: AsyncStorage,
    secrets: createSecretStore(),
    permissions: createPermissionService(nativeModule.apiLevel, AsyncStorage),
    device: createDeviceService(nativeModule),
    files: createFileService(),
    screenCapture: createScreenCaptureService(lifecycle),
    lifecycle,
    timer,
    getRandomBytes,
  };
}
