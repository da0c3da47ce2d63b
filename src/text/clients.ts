import {shortenName} from './names';
import {preventLineBreaks} from './spacing';

export const clientText = {
  listTitle: 'Clients',
  empty: {
    title: 'Add a client to share with',
    message:
      'Each laptop, tablet or phone gets its own key, so you can turn them on and off one by one.',
  },
  add: 'Add',
  addClient: 'Add client',
  search: 'Search by name or address',
  clearSearch: 'Clear search',
  noMatch: {
    title: 'No client matches',
    message: 'Try part of its name, or an address such as 10.66.0.2.',
  },
  countConnected: (connectedCount: number, enabledCount: number): string =>
    `${connectedCount} of ${enabledCount} enabled ${enabledCount === 1 ? 'client' : 'clients'} connected`,
  countEnabled: (enabledCount: number, clientCount: number): string =>
    `${enabledCount} of ${clientCount} enabled`,
  listIsFull: 'The list is full. Delete a client to add another.',

  statuses: {
    disabled: 'Turned off',
    paused: 'Paused at its data limit',
    connected: 'Connected',
    needsConfiguration: 'Needs its new configuration',
    offline: 'Offline',
    ready: 'Ready',
  },
  statusHints: {
    disabled: 'It can’t connect until you turn it on.',
    paused: 'Resume gives it the same amount again.',
    needsConfiguration: 'Import it on the device in place of the old one.',
    offline: 'Its tunnel isn’t active.',
    ready: 'It can connect once you start sharing.',
  },
  neverConnected: 'Never connected',
  describeHandshake: (age: string): string =>
    `Handshake ${preventLineBreaks(age)}`,
  describeDirections: (download: string, upload: string): string =>
    `${preventLineBreaks(download)} down · ${preventLineBreaks(`${upload} up`)}`,
  labelRates: (download: string, upload: string): string =>
    `${download} down · ${upload} up`,
  labelSwitch: (name: string): string => `Share with ${name}`,
  resume: 'Resume',
  labelResume: (name: string): string => `Resume ${name}`,
  describeResumed: (name: string): string =>
    `${shortenName(name)} can use data again`,
  pausedMessage:
    'It reached its data limit for this session. Resume gives it the same amount again.',

  deviceTypes: {
    windows: 'Windows',
    macos: 'macOS',
    linux: 'Linux',
    steamDeck: 'Steam Deck',
    ios: 'iPhone or iPad',
    android: 'Android',
    other: 'Other',
  },
  form: {
    editTitle: 'Edit client',
    name: 'Name',
    namePlaceholder: 'Work laptop',
    nameHint: 'It labels the client here and names its file.',
    deviceType: 'Device type (optional)',
    deviceTypeHint: 'Chooses the icon and the setup steps.',
    automaticSetup: {
      title: 'The rest is automatic',
      message:
        'Saving assigns a tunnel address and creates a key pair, which this phone’s key store protects.',
    },
    saved: 'Client saved',
    added: 'Client added',
  },
};
