import {parseInput} from 'src/services/parseInput';
import type {PlatformServices} from 'src/services/platformServices';
import type {ProfileRepository} from 'src/storage/ProfileRepository';
import type {SecretRepository} from 'src/storage/SecretRepository';
import {generateIdentifier} from 'src/storage/identifiers';
import type {Client} from 'src/storage/profile';

import type {ExportService} from './ExportService';
import {type ClientForm, clientFormSchema} from './clientForm';
import {getClient, replaceClient} from './clientRecords';
import {generateKeyPair, generatePresharedKey} from './keys';
import {type LimitsForm, limitsFormSchema} from './limitsForm';
import type {LivePeers} from './livePeers';
import {allocateTunnelAddress} from './tunnelAddresses';

type ClientKeys = Pick<
  Client,
  'publicKey' | 'privateKeyRef' | 'presharedKeyRef'
>;

/** Edits clients. A command resolves once a running session reflects it. */
export class ClientService {
  constructor(
    private readonly services: Pick<
      PlatformServices,
      'timer' | 'getRandomBytes'
    >,
    private readonly profiles: ProfileRepository,
    private readonly secrets: SecretRepository,
    private readonly livePeers: LivePeers,
    private readonly exporter: ExportService,
  ) {}

  /** Resolves the new client's id. */
  async addClient(form: ClientForm): Promise<string> {
    const {name, deviceType} = parseInput(clientFormSchema, form);
    const id = generateIdentifier(this.services.getRandomBytes);
    await this.profiles.update(async profile => {
      const tunnelAddress = allocateTunnelAddress(
        profile.clients,
        this.livePeers.getReservedAddresses(),
      );
      const now = this.services.timer.getTime();
      const client: Client = {
        id,
        name,
        deviceType,
        tunnelAddress,
        ...(await this.storeNewKeys()),
        enabled: true,
        createdAt: now,
        updatedAt: now,
        lastHandshakeAt: null,
        exportedConfiguration: null,
      };
      return {...profile, clients: [...profile.clients, client]};
    });
    await this.livePeers.synchronizePeers();
    return id;
  }

  /** Changes the name and the device type. */
  async editClient(clientId: string, form: ClientForm): Promise<void> {
    const fields = parseInput(clientFormSchema, form);
    await this.updateClient(clientId, () => fields);
  }

  async setClientLimits(clientId: string, form: LimitsForm): Promise<void> {
    const {speedLimitBitsPerSecond, dataLimitBytes} = parseInput(
      limitsFormSchema,
      form,
    );
    await this.updateClient(clientId, () => ({
      speedLimitBitsPerSecond,
      dataLimitBytes,
    }));
    await this.livePeers.synchronizePeers();
  }

  setClientEnabled(clientId: string, isEnabled: boolean): Promise<void> {
    return isEnabled
      ? this.enableClient(clientId)
      : this.disableClient(clientId);
  }

  async regenerateKeys(clientId: string): Promise<void> {
    await this.livePeers.suspendPeerDuring(clientId, () =>
      this.updateClient(clientId, () => this.storeNewKeys()),
    );
    await this.exporter.discardCachedFiles();
  }

  async deleteClient(clientId: string): Promise<void> {
    await this.livePeers.suspendPeerDuring(clientId, () =>
      this.profiles.update(profile => {
        const client = getClient(profile, clientId);
        this.livePeers.reserveAddress(client.tunnelAddress);
        return {
          ...profile,
          clients: profile.clients.filter(item => item !== client),
        };
      }),
    );
    await this.exporter.discardCachedFiles();
  }

  private async enableClient(clientId: string): Promise<void> {
    await this.updateClient(clientId, async client => {
      await this.livePeers.loadPresharedKey(client.presharedKeyRef);
      return {enabled: true};
    });
    await this.livePeers.synchronizePeers();
  }

  private disableClient(clientId: string): Promise<void> {
    return this.livePeers.suspendPeerDuring(clientId, () =>
      this.updateClient(clientId, () => ({enabled: false})),
    );
  }

  private updateClient(
    clientId: string,
    getChanges: (client: Client) => Partial<Client> | Promise<Partial<Client>>,
  ): Promise<void> {
    return this.profiles.update(async profile => {
      const client = getClient(profile, clientId);
      return replaceClient(profile, {
        ...client,
        ...(await getChanges(client)),
        updatedAt: this.services.timer.getTime(),
      });
    });
  }

  private async storeNewKeys(): Promise<ClientKeys> {
    const {getRandomBytes} = this.services;
    const {privateKey, publicKey} = generateKeyPair(getRandomBytes);
    const presharedKey = generatePresharedKey(getRandomBytes);
    const privateKeyRef = await this.secrets.addSecret(privateKey);
    const presharedKeyRef = await this.secrets.addSecret(presharedKey);
    this.livePeers.addPresharedKey(presharedKeyRef, presharedKey);
    return {publicKey, privateKeyRef, presharedKeyRef};
  }
}
