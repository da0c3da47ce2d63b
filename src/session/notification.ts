import type {NotificationContent} from 'src/services/sharingBackend';
import type {Client} from 'src/storage/profile';
import {notificationText} from 'src/text/notification';
import {formatRate} from 'src/text/units';

import {type Traffic, listConnectedClients, listPausedClients} from './traffic';

const LABELS = {
  stopLabel: notificationText.stop,
  channelName: notificationText.channelName,
};

export const STARTING_NOTIFICATION: NotificationContent = {
  ...LABELS,
  title: notificationText.startingTitle,
  text: notificationText.startingText,
  hasProgressBar: true,
};

export const STOPPING_NOTIFICATION: NotificationContent = {
  ...LABELS,
  title: notificationText.stoppingTitle,
  text: notificationText.stoppingText,
  hasProgressBar: true,
};

export function createActiveNotification(
  clients: Client[],
  traffic: Traffic,
  hasUpstream: boolean,
): NotificationContent {
  const pausedNames = listPausedClients(clients, traffic).map(({name}) => name);
  const parts = [
    notificationText.describeClients(
      listConnectedClients(clients, traffic).length,
      clients.filter(client => client.enabled).length,
    ),
    notificationText.describeRates(
      formatRate(traffic.txRate),
      formatRate(traffic.rxRate),
    ),
  ];
  if (pausedNames.length > 0) {
    // First, because Android cuts off the end of a collapsed notification.
    parts.unshift(notificationText.describePaused(pausedNames));
  }
  return {
    ...LABELS,
    title: hasUpstream
      ? notificationText.activeTitle
      : notificationText.offlineTitle,
    text: parts.join(' · '),
    hasProgressBar: false,
  };
}
