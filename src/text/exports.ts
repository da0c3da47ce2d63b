import {shortenName} from './names';

export const exportText = {
  actions: {qrCode: 'Show QR', save: 'Save file', share: 'Share'},
  codeWarningTitle: 'This code holds a private key',
  fileWarningTitle: 'This file holds a private key',
  describeWarning: (name: string): string =>
    `Anyone who has it can connect as ${shortenName(name)}. Share it only with devices and apps you trust.`,
  confirm: 'Confirm',
  describeSaved: (fileName: string): string => `Saved as ${fileName}`,
  shared: 'Tetherline deletes its copy of the file within 10 minutes.',
  renameTitle: 'Rename the file before you import it',
  describeRename: (fileName: string, expectedFileName: string): string =>
    `It was saved as “${fileName}”, a name that WireGuard refuses. Rename it to “${expectedFileName}”.`,

  qrTitle: 'Scan with WireGuard',
  qrLabel: 'Configuration QR code',
  qrLoading: 'Unlocking the keys',
  describeScan: (tunnelName: string): string =>
    `In the WireGuard app on the other device, tap + and choose the QR code option. If it asks for a name, enter ${tunnelName}.`,
  qrNotice: {
    title: 'Keep this code private',
    message: 'Screenshots are blocked while it is on screen.',
  },
};
