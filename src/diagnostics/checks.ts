import type {ErrorCode} from 'src/services/appError';
import type {SystemSettingsPage} from 'src/services/platformServices';
import {type Group, getBandOfFrequency} from 'src/services/sharingBackend';
import {getSessionFailure} from 'src/session/session';
import {
  getRecentDnsCounters,
  listConnectedClients,
  listPausedClients,
} from 'src/session/traffic';
import {checkText} from 'src/text/diagnostics';
import {errorText} from 'src/text/errors';

import type {Snapshot} from './snapshot';

export type CheckStatus = 'ok' | 'inactive' | 'warning' | 'problem';

/** A page of system settings, or one of the app's screens. */
export type Fix = SystemSettingsPage | 'home' | 'settings';

type Finding = {status: CheckStatus; title: string; message: string; fix?: Fix};

export type Check = Finding & {id: keyof typeof CHECKS};

/** A few failures are normal on a mobile network. */
const MIN_DNS_FAILURE_COUNT = 3;
const MIN_DNS_FAILURE_RATIO = 0.1;

const ERROR_FIXES: Partial<Record<ErrorCode, Fix>> = {
  WIFI_DISABLED: 'wifi',
  LOCATION_DISABLED: 'location',
  BAND_UNSUPPORTED: 'settings',
};

function checkPermissions({permissions}: Snapshot): Finding {
  if (permissions.wifi !== 'granted') {
    return {status: 'problem', ...checkText.wifiPermissionMissing, fix: 'app'};
  }
  if (permissions.notifications !== 'granted') {
    return {
      status: 'problem',
      ...checkText.notificationsMissing,
      fix: 'notifications',
    };
  }
  return {status: 'ok', ...checkText.permissionsGranted};
}

function checkBattery({batteryUsage}: Snapshot): Finding {
  switch (batteryUsage) {
    case 'unrestricted':
      return {status: 'ok', ...checkText.batteryUnrestricted};
    case 'optimized':
      return {status: 'warning', ...checkText.batteryOptimized, fix: 'battery'};
    case 'restricted':
      return {
        status: 'problem',
        ...checkText.batteryRestricted,
        fix: 'battery',
      };
  }
}

function checkActiveGroup({frequencyMhz, stationCount}: Group): Finding {
  const band = getBandOfFrequency(frequencyMhz);
  return band === '5' && stationCount === 0
    ? {status: 'warning', ...checkText.groupEmptyOn5Ghz, fix: 'home'}
    : {
        status: 'ok',
        ...checkText.describeGroup(band, frequencyMhz, stationCount),
      };
}

function checkStoppedGroup(errorCode: ErrorCode | null): Finding {
  return errorCode === null
    ? {status: 'inactive', ...checkText.groupOff}
    : {
        status: 'problem',
        ...errorText[errorCode],
        fix: ERROR_FIXES[errorCode] ?? 'home',
      };
}

function checkGroup({session, radioErrorCode}: Snapshot): Finding {
  switch (session.state) {
    case 'active':
      return checkActiveGroup(session.group);
    case 'idle':
      return checkStoppedGroup(radioErrorCode);
    case 'cleanupIncomplete':
      return {status: 'problem', ...checkText.cleanupIncomplete, fix: 'home'};
    default:
      return {status: 'inactive', ...checkText.groupChanging};
  }
}

function checkLastFailure({session, radioErrorCode}: Snapshot): Finding | null {
  const code = getSessionFailure(session)?.code;
  // The group check already reports a cause that persists.
  return code === undefined || code === radioErrorCode
    ? null
    : {
        status: 'warning',
        ...checkText.describeLastFailure(errorText[code].title),
        fix: 'home',
      };
}

/** Finds the commonest set-up mistake: joining the Wi-Fi and stopping there. */
function checkTunnels({session, profile, traffic}: Snapshot): Finding | null {
  if (session.state !== 'active') {
    return null;
  }
  const missingCount =
    session.group.stationCount -
    listConnectedClients(profile.clients, traffic).length -
    listPausedClients(profile.clients, traffic).length;
  return missingCount > 0
    ? {status: 'warning', ...checkText.describeMissingTunnels(missingCount)}
    : null;
}

function checkUpstream({upstream}: Snapshot): Finding {
  return upstream
    ? {status: 'ok', ...checkText.upstreamOnline[upstream.transport]}
    : {status: 'problem', ...checkText.upstreamMissing, fix: 'network'};
}

function checkVpn({upstream}: Snapshot): Finding {
  return upstream?.isVpn
    ? {status: 'warning', ...checkText.vpnOn, fix: 'vpn'}
    : {status: 'ok', ...checkText.vpnOff};
}

function checkDns({traffic}: Snapshot): Finding {
  const {queryCount, failureCount} = getRecentDnsCounters(traffic);
  if (queryCount === 0) {
    return {status: 'inactive', ...checkText.dnsUnused};
  }
  const isFailing =
    failureCount >= MIN_DNS_FAILURE_COUNT &&
    failureCount / queryCount >= MIN_DNS_FAILURE_RATIO;
  return isFailing
    ? {
        status: 'warning',
        ...checkText.describeFailingDns(failureCount, queryCount),
        fix: 'network',
      }
    : {status: 'ok', ...checkText.describeWorkingDns(failureCount, queryCount)};
}

const CHECKS = {
  lastFailure: checkLastFailure,
  group: checkGroup,
  tunnels: checkTunnels,
  upstream: checkUpstream,
  vpn: checkVpn,
  dns: checkDns,
  permissions: checkPermissions,
  battery: checkBattery,
};

export function needsAttention({status}: Check): boolean {
  return status === 'warning' || status === 'problem';
}

export function runChecks(snapshot: Snapshot): Check[] {
  return (Object.keys(CHECKS) as Check['id'][]).flatMap(id => {
    const finding = CHECKS[id](snapshot);
    return finding ? [{id, ...finding}] : [];
  });
}
