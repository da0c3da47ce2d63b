import {selectClients} from 'src/redux/clientSelectors';
import type {RootState} from 'src/redux/store';
import {type Runtime, createRuntime} from 'src/runtime/createRuntime';
import type {Client} from 'src/storage/profile';
import type {Resource} from 'src/storage/sessionRecord';

import {
  type StandInServices,
  createStandInServices,
} from './createStandInServices';
import {ManualTimer, flushPromises} from './timers';

type Preparation = (services: StandInServices) => void;

/** A launched app on stand-ins and a manual clock, for Jest. */
export class TestPhone {
  readonly timer = new ManualTimer();
  readonly services = createStandInServices(this.timer);
  readonly runtime: Runtime;

  private constructor(prepare?: Preparation) {
    prepare?.(this.services);
    this.runtime = createRuntime(this.services);
  }

  /** `prepare` runs before the launch, to script faults or seed the stores. */
  static async launch(prepare?: Preparation): Promise<TestPhone> {
    const phone = new TestPhone(prepare);
    await flushPromises();
    return phone;
  }

  static async launchWithClients(...names: string[]): Promise<TestPhone> {
    const phone = await TestPhone.launch();
    for (const name of names) {
      await phone.addClient(name);
    }
    return phone;
  }

  static async launchSharing(...names: string[]): Promise<TestPhone> {
    const phone = await TestPhone.launchWithClients(...names);
    await phone.runtime.session.startSharing();
    return phone;
  }

  /** Ends the process now, and launches a new one on what outlives a process. */
  relaunch(prepare?: Preparation): Promise<TestPhone> {
    const {records, secrets, files, sharing} = this.services;
    return TestPhone.launch(services => {
      copyEntries(records.entries, services.records.entries);
      copyEntries(secrets.entries, services.secrets.entries);
      copyEntries(files.cachedFiles, services.files.cachedFiles);
      services.sharing.group = sharing.group;
      prepare?.(services);
    });
  }

  getState(): RootState {
    return this.runtime.store.getState();
  }

  getClients(): Client[] {
    return selectClients(this.getState());
  }

  getClient(name: string): Client {
    const client = this.getClients().find(item => item.name === name);
    if (!client) {
      throw new Error(`No client is named ${name}`);
    }
    return client;
  }

  /** Lists the tunnel addresses of the peers that the backend has enabled. */
  listPeerAddresses(): string[] {
    const peers = this.services.sharing.tunnel?.listEnabledPeers() ?? [];
    return peers.map(peer => peer.tunnelAddress);
  }

  listHeldResources(): Resource[] {
    const {sharing} = this.services;
    return (['tunnel', 'group', 'notification'] as const).filter(
      resource => sharing[resource] !== null,
    );
  }

  addClient(name: string): Promise<string> {
    return this.runtime.clients.addClient({name, deviceType: 'other'});
  }
}

function copyEntries(
  source: Map<string, string>,
  target: Map<string, string>,
): void {
  source.forEach((value, key) => target.set(key, value));
}
