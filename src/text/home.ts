import {shortenName} from './names';

function countClients(count: number): string {
  return count === 1 ? '1 client' : `${count} clients`;
}

export const homeText = {
  states: {
    idle: 'Not sharing',
    starting: 'Starting',
    active: 'Sharing',
    stopping: 'Stopping',
    error: 'Error',
    cleanupIncomplete: 'Cleanup incomplete',
  },
  // A headline has two short lines, which leave room for the rings.
  headlines: {
    noClients: 'Add your\nfirst client',
    allDisabled: 'All clients\nare off',
    starting: 'Setting up\nthe network',
    stopping: 'Closing the\nnetwork',
    error: 'Cleaning up\nthe session',
    cleanupIncomplete: 'Sharing didn’t\nfully stop',
    countConnected: (connectedCount: number, enabledCount: number): string =>
      `${connectedCount} of ${countClients(enabledCount)}\nconnected`,
  },
  noTraffic: 'No traffic is being shared',
  possibleTraffic: 'Clients may still be online',
  retryCleanup: 'Retry cleanup',

  download: 'Download',
  upload: 'Upload',
  formatTotal: (bytes: string): string => `${bytes} total`,
  emptyChart: 'Live traffic shows here while you share.',
  describeChart: (peakDownload: string, peakUpload: string): string =>
    `Last minute: up to ${peakDownload} down and ${peakUpload} up`,

  startSteps: {
    checks: 'Check the phone',
    notification: 'Show the notification',
    keys: 'Unlock the keys',
    group: 'Create the Wi-Fi network',
    tunnel: 'Start the tunnel',
  },
  cleanupSteps: {
    sockets: 'Close connections',
    tunnel: 'Stop the tunnel',
    group: 'Remove the Wi-Fi network',
    notification: 'Clear the notification',
  },
  stepStatuses: {
    waiting: 'Waiting',
    running: 'Working',
    ended: 'Finished',
    done: 'Done',
    failed: 'Failed',
  },
  countKeys: (loadedCount: number, totalCount: number): string =>
    `${loadedCount} of ${totalCount}`,
  cleanupRemedies: {
    permission:
      'Tetherline lost the permission it needs to remove the network. Allow it again, then retry.',
    location: 'Android needs Location turned on to remove the network.',
    group: 'If retrying doesn’t help, turn Wi-Fi off and on.',
    other:
      'If retrying doesn’t help, force stop Tetherline in system settings.',
  },

  firstUse: {
    title: 'Get your first device online',
    steps: [
      'Add a client for your laptop or tablet.',
      'Import its configuration into WireGuard.',
      'Press Start and join this phone’s Wi-Fi.',
    ],
  },
  noUpstream: {
    title: 'No internet upstream',
    message:
      'Sharing stays on. Your devices get back online as soon as this phone does.',
  },
  vpn: {
    title: 'A VPN is on for this phone',
    message:
      'It can keep your devices from connecting. Exclude Tetherline in the VPN app, or turn the VPN off.',
  },
  lostClientKey: {
    title: 'A client’s key can’t be read',
    message:
      'Try again. If it keeps failing, regenerate its keys or turn it off.',
  },
  paused: {
    describeOne: (name: string): string => `${shortenName(name)} is paused`,
    describeMany: (count: number): string => `${count} clients are paused`,
    messageForMany: 'They reached their data limits for this session.',
    showClients: 'Show clients',
  },

  connectTitle: 'Connect a device',
  connectCaption: 'Wi-Fi passphrase and setup steps',
  diagnosticsTitle: 'Diagnostics',
  diagnosticsCaption: 'See why a device is offline',
  noClients: 'None yet',
  countEnabled: (count: number): string => `${count} enabled`,
  listConnected: (names: string[]): string => {
    const [first, second] = names.slice(0, 2).map(shortenName);
    if (names.length === 1) {
      return `${first} is connected`;
    }
    return names.length === 2
      ? `${first} and ${second} are connected`
      : `${first} and ${names.length - 1} others are connected`;
  },
};
