/** Everything that the owner, Android or another app can do to a session. */
import {FOREIGN_GROUP_NAME} from 'dev/nativeModule/SimulatedRadio';
import type {Runtime} from 'src/runtime/createRuntime';

import type {ModelPhone} from './ModelPhone';

/** `clientIndex` wraps around the current list of clients. */
type Action = (phone: ModelPhone, clientIndex: number) => void;

/** Android 10 to 12 hide the group's name from an app in the background. */
export function hidesGroupName(phone: ModelPhone): boolean {
  return phone.system.apiLevel <= 32;
}

function createScreenAction(
  command: (runtime: Runtime) => Promise<unknown>,
): Action {
  return phone => {
    if (phone.isReady()) {
      phone.runCommand(command);
    }
  };
}

function createClientAction(
  command: (runtime: Runtime, clientId: string) => Promise<void>,
): Action {
  return (phone, clientIndex) => {
    const clients = phone.getClients();
    const client = clients[clientIndex % clients.length];
    if (client) {
      phone.runCommand(runtime => command(runtime, client.id), client.id);
    }
  };
}

function setInForeground(phone: ModelPhone, isInForeground: boolean): void {
  phone.system.radio.isGroupReadable = isInForeground || !hidesGroupName(phone);
  phone.process.services.lifecycle.setInForeground(isInForeground);
}

function killProcess(phone: ModelPhone): void {
  const {radio} = phone.system;
  phone.mayHaveOrphanedGroup ||=
    phone.process.hasFinishedCleanup &&
    (phone.hasOwnGroup() || radio.isInTransition) &&
    !phone.isGroupRecorded();
  phone.restartProcess();
  setInForeground(phone, true);
}

export const ACTIONS = {
  tapStart(phone) {
    if (phone.isReady()) {
      const hadUnusedTap = phone.process.hasUnusedTap;
      phone.process.hasUnusedTap = true;
      phone.runCommand(({session}) => session.startSharing());
      // A tap that the state ignores must not start a session later.
      phone.process.hasUnusedTap = hadUnusedTap;
    }
  },
  tapTile(phone) {
    if (!phone.system.service.notification) {
      phone.process.hasUnusedTap = true;
    }
    phone.system.tapTile();
  },
  retryLaunch(phone) {
    if (phone.process.runtime.store.getState().launch.status === 'failed') {
      phone.runCommand(({launcher}) => launcher.loadData());
    }
  },
  tapStop: createScreenAction(({session}) => session.stopSharing()),
  tapNotificationStop: phone => phone.system.tapNotificationStop(),
  retryCleanup: createScreenAction(({session}) => session.retryCleanup()),

  addClient: createScreenAction(({clients}) =>
    clients.addClient({name: 'Laptop', deviceType: 'other'}),
  ),
  enableClient: createClientAction(({clients}, id) =>
    clients.setClientEnabled(id, true),
  ),
  disableClient: createClientAction(({clients}, id) =>
    clients.setClientEnabled(id, false),
  ),
  regenerateKeys: createClientAction(({clients}, id) =>
    clients.regenerateKeys(id),
  ),
  deleteClient: createClientAction(({clients}, id) => clients.deleteClient(id)),

  loseGroup: phone => phone.system.radio.setGroup(null),
  requestForeignGroup: phone =>
    void phone.system.radio.createGroup(FOREIGN_GROUP_NAME, 'unknown', '2.4'),
  slowDownFormation: phone =>
    void (phone.system.radio.formationDelayMs = 20_000),
  turnWifiOff: phone => phone.system.radio.turnWifiOff(),
  turnWifiOn: phone => void (phone.system.radio.isWifiEnabled = true),
  changeUpstream: phone =>
    phone.system.setUpstream({
      networkId: String(phone.timer.getTime()),
      transport: 'wifi',
      isVpn: false,
    }),

  killEngine: phone => phone.engines.killEngines(),
  freezeEngine: phone =>
    phone.engines.processes.forEach(engine => (engine.isResponsive = false)),

  slowDownKeyStore: phone =>
    phone.process.services.secrets.script.setNextResults('readSecret', {
      kind: 'delay',
      delayMs: 2000,
    }),
  failRecordWrite: phone =>
    phone.process.services.records.script.setNextResults('setItem', {
      kind: 'fail',
    }),

  enterBackground: phone => setInForeground(phone, false),
  enterForeground: phone => setInForeground(phone, true),
  killProcess,
  /** Android kills an app whose permission is revoked. */
  revokePermission(phone) {
    phone.system.radio.hasPermission = false;
    killProcess(phone);
  },
  grantPermission(phone) {
    phone.system.radio.hasPermission = true;
    phone.process.services.permissions.statuses.wifi = 'granted';
  },
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
