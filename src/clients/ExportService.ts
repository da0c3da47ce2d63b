import {toAppError} from 'src/services/appError';
import type {CachedFile, PlatformServices} from 'src/services/platformServices';
import type {ProfileRepository} from 'src/storage/ProfileRepository';
import type {SecretRepository} from 'src/storage/SecretRepository';

import {getClient, replaceClient} from './clientRecords';
import {
  type ConfigurationVariant,
  formatConfiguration,
  markConfigurationCurrent,
} from './configuration';
import {getConfigurationFileName, isImportableFileName} from './fileNames';

/** Android does not report when the receiving app has read a shared file. */
export const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

export type SaveResult =
  | {status: 'cancelled'}
  | {status: 'saved'; fileName: string}
  /** The picker chose a name that WireGuard refuses, such as `x (1).conf`. */
  | {status: 'needsRename'; fileName: string; expectedFileName: string};

/** Hands a client's configuration, with its private key, to the owner. */
export class ExportService {
  private cancelScheduledDiscard = (): void => {};

  constructor(
    private readonly services: Pick<PlatformServices, 'files' | 'timer'>,
    private readonly profiles: ProfileRepository,
    private readonly secrets: SecretRepository,
  ) {}

  /** Resolves the configuration text. Keep it out of Redux and navigation. */
  async readConfiguration(
    clientId: string,
    variant: ConfigurationVariant = 'standard',
  ): Promise<string> {
    await this.discardCachedFiles();
    let text = '';
    // In the write queue, so that the keys cannot change between the reads.
    await this.profiles.update(async profile => {
      const client = getClient(profile, clientId);
      const secrets = {
        privateKey: await this.secrets.readSecret(client.privateKeyRef),
        presharedKey: await this.secrets.readSecret(client.presharedKeyRef),
      };
      text = formatConfiguration(profile, client, secrets, variant);
      // A later export proves nothing about the device; only a handshake does.
      return client.exportedConfiguration === null
        ? replaceClient(profile, markConfigurationCurrent(client, profile))
        : profile;
    });
    return text;
  }

  async saveConfiguration(
    clientId: string,
    variant: ConfigurationVariant = 'standard',
  ): Promise<SaveResult> {
    try {
      const file = await this.writeCachedFile(clientId, variant);
      const fileName = await this.services.files.saveFile(file);
      if (fileName === null) {
        return {status: 'cancelled'};
      }
      return isImportableFileName(fileName)
        ? {status: 'saved', fileName}
        : {status: 'needsRename', fileName, expectedFileName: file.fileName};
    } catch (error) {
      throw toAppError(error, 'EXPORT_FAILED');
    } finally {
      await this.discardCachedFiles();
    }
  }

  async shareConfiguration(
    clientId: string,
    variant: ConfigurationVariant = 'standard',
  ): Promise<void> {
    try {
      const file = await this.writeCachedFile(clientId, variant);
      // Scheduled first: the share resolves only when the owner returns.
      this.cancelScheduledDiscard = this.services.timer.schedule(
        SHARED_FILE_LIFETIME_MS,
        () => void this.discardCachedFiles(),
      );
      await this.services.files.shareFile(file);
    } catch (error) {
      await this.discardCachedFiles();
      throw toAppError(error, 'EXPORT_FAILED');
    }
  }

  /** Never rejects: the next export and the next launch both try again. */
  async discardCachedFiles(): Promise<void> {
    this.cancelScheduledDiscard();
    await this.services.files.clearCachedFiles().catch(() => {});
  }

  private async writeCachedFile(
    clientId: string,
    variant: ConfigurationVariant,
  ): Promise<CachedFile> {
    const text = await this.readConfiguration(clientId, variant);
    const client = getClient(this.profiles.getProfile(), clientId);
    const fileName = getConfigurationFileName(client, variant);
    return this.services.files.writeCachedFile(fileName, text);
  }
}
