import {AppError} from 'src/services/appError';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {Band} from 'src/services/sharingBackend';

/** Android 12L: the last version whose Wi-Fi Direct depends on Location. */
const LAST_LOCATION_API_LEVEL = 32;

/** Rejects with the phone setting or limit that rules out a group on `band`. */
export async function checkRadio(
  nativeModule: NativeSharingModule,
  band?: Band,
): Promise<void> {
  const radio = await nativeModule.getRadioState();
  if (!radio.isWifiEnabled) {
    throw new AppError('WIFI_DISABLED', 'Wi-Fi is off');
  }
  if (
    nativeModule.apiLevel <= LAST_LOCATION_API_LEVEL &&
    !radio.isLocationEnabled
  ) {
    throw new AppError(
      'LOCATION_DISABLED',
      `Location is off, and Wi-Fi Direct needs it on API level ${nativeModule.apiLevel}`,
    );
  }
  if (band === '5' && !radio.is5GhzSupported) {
    throw new AppError('BAND_UNSUPPORTED', 'The radio does not support 5 GHz');
  }
}
