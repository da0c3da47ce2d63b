import {shortenName} from './names';

export const clientDetailText = {
  configuration: 'Configuration',
  guideTitle: 'Connect this device',
  guideCaption: 'Setup steps and Wi-Fi passphrase',

  details: 'Details',
  tunnelAddress: 'Tunnel address',
  lastHandshake: 'Last handshake',
  never: 'Never',
  openFlows: 'Open connections',
  dataUsed: 'Data used',
  publicKey: 'Public key',

  limits: 'Limits',
  speedLimit: 'Speed limit',
  dataLimit: 'Data limit',
  noLimit: 'None',
  describeDataLimit: (limit: string): string => `${limit} per session`,

  manage: 'Manage',
  rename: 'Rename',
  regenerate: 'Regenerate keys',
  regenerateDialog: {
    title: 'Regenerate the keys?',
    describe: (name: string): string =>
      `${shortenName(name)} stays offline until it imports its new configuration. Old files and QR codes stop working.`,
    confirmLabel: 'Regenerate',
  },
  regenerated: 'New keys created. Import them on the device.',
  delete: 'Delete client',
  deleteDialog: {
    title: 'Delete this client?',
    describe: (name: string): string =>
      `${shortenName(name)} loses access right away and its keys are erased. This can’t be undone.`,
    confirmLabel: 'Delete',
  },
  deleted: 'Client deleted',
};
