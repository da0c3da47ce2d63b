export const permissionText = {
  title: 'Share this phone’s internet with devices you trust.',
  subtitle: 'No account and no servers. Your keys are made on this phone.',
  nearbyDevices: {
    title: 'Nearby devices',
    purpose: 'Creates the Wi-Fi network your devices join.',
  },
  location: {
    title: 'Location',
    purpose:
      'This Android version needs precise location to create a Wi-Fi network. Tetherline never reads it.',
  },
  notifications: {
    title: 'Notifications',
    purpose: 'Shows status and a Stop button while sharing.',
  },
  foregroundService: {
    title: 'Foreground service',
    purpose: 'Keeps sharing on with the screen off.',
  },
  grant: 'Grant',
  granted: 'Granted',
  denied: 'Sharing can’t start without it.',
  blocked: 'Android won’t ask again. Allow it in system settings.',
  labelAction: (action: string, title: string): string => `${action}: ${title}`,
  countRemaining: (count: number): string =>
    count === 1 ? 'One permission to go' : `${count} permissions to go`,
};
