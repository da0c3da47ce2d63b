import {AppError} from 'src/services/appError';
import {parseInput} from 'src/services/parseInput';
import type {PlatformServices} from 'src/services/platformServices';
import type {Band} from 'src/services/sharingBackend';
import type {ProfileRepository} from 'src/storage/ProfileRepository';
import type {SecretRepository} from 'src/storage/SecretRepository';
import type {GroupSettings} from 'src/storage/profile';

import {generatePassphrase} from './randomText';
import {type SettingsForm, settingsFormSchema} from './settingsForm';

export class SettingsService {
  constructor(
    private readonly services: Pick<
      PlatformServices,
      'timer' | 'getRandomBytes'
    >,
    private readonly profiles: ProfileRepository,
    private readonly secrets: SecretRepository,
    private readonly isSessionRunning: () => boolean,
  ) {}

  /** Keep the result out of Redux and navigation. */
  async readPassphrase(): Promise<string> {
    const {passphraseRef} = this.profiles.getProfile().settings;
    return this.secrets.readSecret(passphraseRef);
  }

  /** Returns a suggestion; nothing is stored. */
  generatePassphrase(): string {
    return generatePassphrase(this.services.getRandomBytes);
  }

  /** Never reads the old passphrase, so saving also replaces a lost one. */
  async saveSettings(form: SettingsForm): Promise<void> {
    const fields = parseInput(settingsFormSchema, form);
    await this.updateSettings(async () => ({
      band: fields.band,
      nameSuffix: fields.nameSuffix,
      tunnelPort: Number(fields.tunnelPort),
      passphraseRef: await this.secrets.addSecret(fields.passphrase),
    }));
  }

  setBand(band: Band): Promise<void> {
    return this.updateSettings(async () => ({band}));
  }

  /** A Start that follows this call waits for the write. */
  private async updateSettings(
    getChanges: () => Promise<Partial<GroupSettings>>,
  ): Promise<void> {
    if (this.isSessionRunning()) {
      throw new AppError('SESSION_RUNNING', 'Settings are locked by a session');
    }
    await this.profiles.update(async profile => ({
      ...profile,
      settings: {
        ...profile.settings,
        ...(await getChanges()),
        settingsVersion: profile.settings.settingsVersion + 1,
        updatedAt: this.services.timer.getTime(),
      },
    }));
  }
}
