import type {Band, DropCounters} from 'src/services/sharingBackend';

type Explanation = {title: string; message: string};

export const diagnosticsText = {
  title: 'Diagnostics',
  phoneSection: 'This phone',
  clientsSection: 'Clients',
  dropsSection: 'Traffic that wasn’t forwarded',
  dropsHint: 'Counted while sharing. Some of this is normal.',
  noClients: {
    title: 'Add a client',
    caption: 'Each device needs one to go online.',
  },
  allClear: {
    title: 'No problem found on this phone',
    message: 'If a device is offline, find it under Clients.',
  },
  openHome: 'Go to Home',
  changeBand: 'Change the band',
  openGuide: 'Open its setup steps',
  labelOpenGuide: (name: string): string => `Open its setup steps: ${name}`,
  shareReport: 'Share report',
  reportTitle: 'Report',
  reportNotice: {
    title: 'This is all that will be shared',
    message: 'It holds no keys, passphrase, client names or sites.',
  },
  share: 'Share',
};

export const checkText = {
  permissionsGranted: {
    title: 'Permissions are granted',
    message: 'For the Wi-Fi network and the notification.',
  },
  wifiPermissionMissing: {
    title: 'The Wi-Fi permission is missing',
    message:
      'Allow Nearby devices, or precise Location on Android 12 and older.',
  },
  notificationsMissing: {
    title: 'Notifications are turned off',
    message:
      'Sharing needs its notification for the status and the Stop button.',
  },
  batteryUnrestricted: {
    title: 'Battery use is unrestricted',
    message: 'Sharing can continue with the screen off.',
  },
  batteryOptimized: {
    title: 'Battery use is optimized',
    message:
      'Some phones then stop sharing when the screen is off. Choose Unrestricted.',
  },
  batteryRestricted: {
    title: 'Battery use is restricted',
    message:
      'Android stops sharing when you leave the app. Choose Unrestricted.',
  },
  describeLastFailure: (cause: string): Explanation => ({
    title: 'The last attempt to share ended with an error',
    message: `${cause}.`,
  }),
  groupOff: {
    title: 'Sharing is off',
    message: 'Devices can join once you press Start.',
  },
  groupChanging: {
    title: 'Sharing is starting or stopping',
    message: 'This takes a few seconds.',
  },
  cleanupIncomplete: {
    title: 'Sharing didn’t fully stop',
    message: 'Retry the cleanup on Home before you start again.',
  },
  describeGroup: (
    band: Band,
    frequencyMhz: number,
    stationCount: number,
  ): Explanation => ({
    title: `The Wi-Fi network is on ${band} GHz`,
    message: `${frequencyMhz} MHz · ${stationCount === 1 ? '1 device has' : `${stationCount} devices have`} joined.`,
  }),
  groupEmptyOn5Ghz: {
    title: 'No device has joined on 5 GHz',
    message:
      'If a device can’t see the network, stop sharing and choose 2.4 GHz.',
  },
  describeMissingTunnels: (count: number): Explanation => ({
    title:
      count === 1
        ? '1 device is on the Wi-Fi without a tunnel'
        : `${count} devices are on the Wi-Fi without a tunnel`,
    message:
      'Joining isn’t enough. Turn on the tunnel in WireGuard on the device.',
  }),
  upstreamOnline: {
    cellular: {
      title: 'The phone is online',
      message: 'Clients use its mobile data.',
    },
    wifi: {
      title: 'The phone is online',
      message: 'Clients use its Wi-Fi connection.',
    },
    other: {
      title: 'The phone is online',
      message: 'Clients use its connection.',
    },
  },
  upstreamMissing: {
    title: 'No internet upstream',
    message: 'Turn on mobile data, or connect this phone to a Wi-Fi network.',
  },
  vpnOff: {
    title: 'No VPN on this phone',
    message: 'Nothing diverts the traffic of your clients.',
  },
  vpnOn: {
    title: 'A VPN is on',
    message:
      'It can block your clients. Exclude Tetherline in the VPN app, or turn the VPN off.',
  },
  dnsUnused: {
    title: 'No recent name lookups',
    message: 'They are counted when a client opens a site.',
  },
  describeWorkingDns: (
    failureCount: number,
    queryCount: number,
  ): Explanation => ({
    title: 'Name lookups work',
    message: `${failureCount} of ${queryCount} failed in the last minute.`,
  }),
  describeFailingDns: (
    failureCount: number,
    queryCount: number,
  ): Explanation => ({
    title: 'Name lookups are failing',
    message: `${failureCount} of ${queryCount} failed in the last minute. Check this phone’s connection and its Private DNS setting.`,
  }),
};

export const dropText: Record<keyof DropCounters, Explanation> = {
  icmpPacketCount: {
    title: 'Ping',
    message: 'Ping never works through Tetherline. Open a website to test.',
  },
  ipv6PacketCount: {
    title: 'IPv6',
    message: 'Only IPv4 is shared. Apps switch to it by themselves.',
  },
  unsupportedProtocolCount: {
    title: 'Other protocols',
    message:
      'Only TCP and UDP are shared. Set an older VPN to use one of them.',
  },
  blockedDestinationCount: {
    title: 'Blocked addresses',
    message:
      'Clients can’t reach this phone or each other, or search for printers and TVs.',
  },
  refusedFlowCount: {
    title: 'Too many connections',
    message:
      'A client hit its connection limit. Close torrent or scanning apps on it.',
  },
};
