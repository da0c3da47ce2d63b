import {getEndpoint} from 'src/clients/configuration';
import type {DeviceInfo} from 'src/services/platformServices';
import {getClientStatus, getLastHandshakeAt} from 'src/session/clientStatus';
import {type Session, getSessionFailure} from 'src/session/session';
import {getPeerStats} from 'src/session/traffic';
import type {Client} from 'src/storage/profile';

import type {Snapshot} from './snapshot';

type Fields = Record<string, string | number | boolean | null | undefined>;

function formatSection(title: string, fields: Fields): string {
  const lines = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value ?? 'none'}`);
  return [`[${title}]`, ...lines].join('\n');
}

function listSessionFields(session: Session): Fields {
  const fields: Fields = {
    state: session.state,
    errorCode: getSessionFailure(session)?.code,
  };
  if (session.state === 'active') {
    fields.frequencyMhz = session.group.frequencyMhz;
    fields.stationCount = session.group.stationCount;
  }
  if (session.state === 'cleanupIncomplete') {
    for (const {resource, failure} of session.results) {
      fields[resource] = failure?.code ?? 'released';
    }
  }
  return fields;
}

function listClientFields(
  client: Client,
  {session, traffic, profile}: Snapshot,
  time: number,
): Fields {
  const stats = getPeerStats(traffic, client.id);
  const handshakeAt = getLastHandshakeAt(client, stats);
  const isSessionActive = session.state === 'active';
  return {
    deviceType: client.deviceType,
    status: getClientStatus(
      client,
      stats,
      getEndpoint(profile),
      isSessionActive,
    ),
    handshakeAgeSeconds: handshakeAt && Math.round((time - handshakeAt) / 1000),
    openFlows: stats.openFlows,
    speedLimitBitsPerSecond: client.speedLimitBitsPerSecond,
    dataLimitBytes: client.dataLimitBytes,
  };
}

/**
 * Returns a report for a maintainer. Apart from `device`, it is built only from
 * numbers and enumerated values. It leaves out every text that the owner typed,
 * and error details, which can quote the system.
 */
export function formatReport(
  snapshot: Snapshot,
  device: DeviceInfo,
  time: number,
): string {
  const {permissions, upstream, session, traffic, profile} = snapshot;
  return [
    formatSection('Tetherline', device),
    formatSection('Phone', {
      wifiPermission: permissions.wifi,
      notificationPermission: permissions.notifications,
      batteryUsage: snapshot.batteryUsage,
      radioErrorCode: snapshot.radioErrorCode,
      upstream: upstream?.transport ?? null,
      isVpn: upstream?.isVpn,
    }),
    formatSection('Session', {
      ...listSessionFields(session),
      band: profile.settings.band,
      uptimeSeconds: Math.round(traffic.uptimeMs / 1000),
    }),
    formatSection('DNS', traffic.dns),
    formatSection('Drops', traffic.drops),
    ...profile.clients.map((client, index) =>
      formatSection(
        `Client ${index + 1}`,
        listClientFields(client, snapshot, time),
      ),
    ),
  ].join('\n\n');
}
