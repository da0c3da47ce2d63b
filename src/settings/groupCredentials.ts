import {GROUP_NAME_PREFIX} from 'src/services/sharingBackend';
import type {GroupSettings} from 'src/storage/profile';

export function getGroupName(settings: GroupSettings): string {
  return GROUP_NAME_PREFIX + settings.nameSuffix;
}

function escapeWifiField(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Returns the text of a QR code that phone cameras read as a Wi-Fi network. */
export function formatWifiQrText(
  groupName: string,
  passphrase: string,
): string {
  return `WIFI:T:WPA;S:${escapeWifiField(groupName)};P:${escapeWifiField(passphrase)};;`;
}
