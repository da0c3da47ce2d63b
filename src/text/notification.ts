export const notificationText = {
  channelName: 'Sharing status',
  stop: 'Stop',
  startingTitle: 'Starting to share',
  startingText: 'Setting up the Wi-Fi network',
  activeTitle: 'Sharing internet',
  offlineTitle: 'No internet upstream',
  stoppingTitle: 'Stopping',
  stoppingText: 'Closing connections and the Wi-Fi network',
  describeClients: (connectedCount: number, enabledCount: number): string =>
    `${connectedCount} of ${enabledCount} connected`,
  describeRates: (download: string, upload: string): string =>
    `↓ ${download} ↑ ${upload}`,
  describePaused: (names: string[]): string =>
    names.length === 1
      ? `${names[0]} is paused at its data limit`
      : `${names.length} clients are paused at their data limits`,
};
