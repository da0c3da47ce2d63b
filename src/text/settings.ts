export const settingsText = {
  title: 'Settings',
  locked: {
    title: 'Locked while sharing',
    message:
      'Changing the network now would disconnect your devices. Stop sharing to edit it.',
  },
  stopSharing: 'Stop sharing',
  band: 'Band',
  bandHint: '5 GHz is faster. 2.4 GHz reaches further.',
  networkName: 'Network name',
  describeNameRule: (maxLength: number): string =>
    `Up to ${maxLength} letters, digits or hyphens.`,
  passphrase: 'Passphrase',
  passphraseHint: '8 to 63 characters. Devices need it to join the Wi-Fi.',
  passphraseLoading: 'Unlocking…',
  passphraseUnreadable: {
    title: 'The saved passphrase can’t be read',
    message: 'Type or generate a new one, then save.',
  },
  showPassphrase: 'Show passphrase',
  hidePassphrase: 'Hide passphrase',
  generate: 'Generate',
  tunnelPort: 'Tunnel port',
  tunnelPortHint: 'After a change, each client needs its configuration again.',
  saved: 'Settings saved',

  battery: 'Battery use',
  batteryUsages: {
    unrestricted: 'Unrestricted',
    optimized: 'Optimized. Choose Unrestricted for long sessions.',
    restricted: 'Restricted. Sharing may stop when you leave the app.',
  },
  erase: 'Erase all credentials',
  eraseUnavailable: 'Available once sharing has stopped',
  eraseDialog: {
    title: 'Erase all credentials?',
    message:
      'This deletes every client and key, and resets the network name, passphrase, band and port. You will have to set up each device again.',
    confirmLabel: 'Erase',
  },
  eraseShortLabel: 'Erase data',
  erased: 'All credentials erased',
  describeVersion: (version: string): string => `Tetherline ${version}`,
};
