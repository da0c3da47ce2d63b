import {shortenName} from './names';

export const guideText = {
  chooseTitle: 'Which device?',
  chooseHint: 'Choose the client that you want to connect.',
  formatTitle: (name: string): string => `Connect ${name}`,
  platform: 'Device type',
  steps: {
    install: 'Install WireGuard',
    import: 'Import the configuration',
    join: 'Start sharing, then join this Wi-Fi',
    activate: 'Activate the tunnel',
  },
  labelStep: (stepNumber: number, title: string): string =>
    `Step ${stepNumber}: ${title}`,
  workVpn: {
    title: 'Works with a work VPN',
    caption:
      'Lets a second VPN or WSL run. Windows then no longer blocks traffic outside the tunnel.',
  },
  outdatedConfiguration: {
    title: 'Its configuration has changed',
    message: 'Delete the old tunnel on the device, then import this one.',
  },
  sharingOn:
    'Sharing is on. It’s normal for the device to say “No internet” until step 4.',
  sharingOff: 'The network appears once sharing is on.',
  startSharing: 'Start sharing',
  network: 'Network',
  passphrase: 'Passphrase',
  passphraseHasOuterSpace: 'It starts or ends with a space.',
  show: {
    label: 'Show',
    accessibilityLabel: 'Show passphrase and Wi-Fi QR code',
  },
  hide: {
    label: 'Hide',
    accessibilityLabel: 'Hide passphrase and Wi-Fi QR code',
  },
  wifiQrLabel: 'Wi-Fi QR code',

  milestones: ['Wi-Fi', 'Handshake', 'Traffic'],
  labelMilestones: (reachedCount: number, totalCount: number): string =>
    `${reachedCount} of ${totalCount} stages reached`,
  turnOn: 'Turn on',
};

export const guideProgressText = {
  disabled: (name: string) => ({
    title: `${shortenName(name)} is turned off`,
    message: 'It can’t connect until you turn it on.',
  }),
  notSharing: () => ({
    title: 'Sharing is off',
    message: 'Start sharing, and the progress shows here.',
  }),
  starting: () => ({
    title: 'Starting to share',
    message: 'The network appears in a few seconds.',
  }),
  waiting: (name: string) => ({
    title: `Waiting for ${shortenName(name)}`,
    message: 'Join the Wi-Fi in step 3, then activate the tunnel.',
  }),
  joined: () => ({
    title: 'A device joined the Wi-Fi',
    message: 'It has no internet until you activate its tunnel in step 4.',
  }),
  handshake: (name: string) => ({
    title: `${shortenName(name)} reached this phone`,
    message: 'The handshake worked. Open a website to finish the check.',
  }),
  noUpstream: (name: string) => ({
    title: `${shortenName(name)} reached this phone`,
    message: 'Its setup is done. Only this phone’s internet is missing.',
  }),
  traffic: (name: string) => ({
    title: `${shortenName(name)} is connected`,
    message: 'Traffic is flowing.',
  }),
} satisfies Record<string, (name: string) => {title: string; message: string}>;
