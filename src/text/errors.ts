import type {ErrorCode} from 'src/services/appError';
import type {SystemSettingsPage} from 'src/services/platformServices';

export const errorText: Record<ErrorCode, {title: string; message: string}> = {
  PERMISSION_DENIED: {
    title: 'A permission is missing',
    message: 'Android needs it before Tetherline can create a Wi-Fi network.',
  },
  NOTIFICATION_DENIED: {
    title: 'Notifications are turned off',
    message: 'Sharing needs its notification, so that you can always stop it.',
  },
  NO_ENABLED_CLIENTS: {
    title: 'No client to share with',
    message: 'At least one client must be turned on.',
  },
  NO_UPSTREAM: {
    title: 'This phone has no internet',
    message: 'Turn on mobile data or join a Wi-Fi network, then try again.',
  },
  WIFI_DISABLED: {
    title: 'Wi-Fi is turned off',
    message: 'Turn it on. The phone doesn’t have to join a network.',
  },
  LOCATION_DISABLED: {
    title: 'Location is turned off',
    message:
      'This Android version needs it for Wi-Fi Direct. Tetherline never reads your location.',
  },
  BAND_UNSUPPORTED: {
    title: '5 GHz isn’t available right now',
    message: '2.4 GHz is slower but works on every phone.',
  },
  GROUP_BUSY: {
    title: 'Wi-Fi Direct is in use',
    message:
      'Turn off the hotspot, screen casting, Quick Share or wireless Android Auto, then try again.',
  },
  GROUP_FAILED: {
    title: 'The Wi-Fi network didn’t start',
    message: 'Android gave no reason. Turning Wi-Fi off and on usually helps.',
  },
  GROUP_LOST: {
    title: 'The Wi-Fi network was shut down',
    message: 'Android or another app closed it, so sharing stopped.',
  },
  PORT_IN_USE: {
    title: 'Another app uses the tunnel port',
    message: 'Close other WireGuard apps on this phone, or change the port.',
  },
  TUNNEL_FAILED: {
    title: 'The tunnel didn’t work',
    message: 'Try again. If it keeps failing, restart the phone.',
  },
  ENGINE_EXITED: {
    title: 'The tunnel stopped unexpectedly',
    message:
      'Android may have closed it to save power. Unrestricted battery use makes that less likely.',
  },
  SERVICE_FAILED: {
    title: 'Android blocked background sharing',
    message:
      'Keep Tetherline open while it starts, and allow it to use the battery in the background.',
  },
  INTERRUPTED: {
    title: 'Sharing was interrupted',
    message:
      'Tetherline was closed while it was sharing. Unrestricted battery use makes that less likely.',
  },
  TIMEOUT: {
    title: 'The phone took too long to respond',
    message: 'Try again. If it keeps happening, turn Wi-Fi off and on.',
  },
  KEYSTORE_UNAVAILABLE: {
    title: 'The phone’s key store isn’t available',
    message:
      'Try again, or restart the phone. If it still fails, the keys are lost: regenerate a client’s keys, or use Erase all credentials in Settings.',
  },
  STORAGE_FAILED: {
    title: 'The phone’s storage didn’t respond',
    message: 'Free up some space, then try again.',
  },
  UNEXPECTED: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, reopen Tetherline.',
  },
  RECORD_CORRUPT: {
    title: 'Your saved data can’t be read',
    message:
      'Nothing was overwritten. If retrying doesn’t help, erase it and add your clients again.',
  },
  RECORD_TOO_NEW: {
    title: 'Your data is from a newer Tetherline',
    message: 'Update the app to open it. Nothing was overwritten.',
  },
  CLIENT_NOT_FOUND: {
    title: 'This client no longer exists',
    message: 'Go back to Clients to see the current list.',
  },
  CLIENT_LIMIT_REACHED: {
    title: 'You have 253 clients, the maximum',
    message: 'Delete one that you no longer use to add another.',
  },
  ADDRESSES_RESERVED: {
    title: 'No address is free right now',
    message: 'Stop sharing to free the addresses of deleted clients.',
  },
  SESSION_RUNNING: {
    title: 'Sharing is still on',
    message: 'Stop sharing, then try again.',
  },
  EXPORT_FAILED: {
    title: 'The file couldn’t be saved or shared',
    message:
      'Check that the phone has free space, or try another place or app.',
  },
  INVALID_INPUT: {
    title: 'That value can’t be used',
    message: 'Check what you entered, then try again.',
  },
};

/** Labels of the actions that fix an error. */
export const fixText = {
  addClient: 'Add a client',
  changePort: 'Change the port',
  openClient: 'Open the client',
  openClients: 'Turn on a client',
  openDiagnostics: 'Open Diagnostics',
  openSettings: 'Open Settings',
  reviewPermissions: 'Review permissions',
  useLowBand: 'Use 2.4 GHz',
};

export const systemSettingsText: Record<SystemSettingsPage, string> = {
  app: 'Open system settings',
  battery: 'Open battery settings',
  location: 'Open location settings',
  network: 'Open network settings',
  notifications: 'Turn on notifications',
  vpn: 'Open VPN settings',
  wifi: 'Open Wi-Fi settings',
};

export function formatError(errorCode: ErrorCode): string {
  const {title, message} = errorText[errorCode];
  return `${title}. ${message}`;
}
