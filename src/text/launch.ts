export const launchText = {
  loading: {
    title: 'Opening Tetherline',
    message: 'Reading your clients and settings.',
  },
  recovering: {
    title: 'Cleaning up the last session',
    message: 'Tetherline was closed before sharing had fully stopped.',
  },
  unsupported: {
    title: 'This phone has no Wi-Fi Direct',
    message:
      'Tetherline needs Wi-Fi Direct to create the network that your devices join, so it can’t run on this phone.',
  },
};
