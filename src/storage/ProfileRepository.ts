import {Mutex} from 'async-mutex';
import {EventEmitter} from 'eventemitter3';

import {AppError} from 'src/services/appError';

import type {SecretRepository} from './SecretRepository';
import {type RecordServices, StoredRecord} from './StoredRecord';
import {type Profile, listSecretRefs, profileSchema} from './profile';

export const PROFILE_KEY = 'tetherline.profile';

/**
 * The stored profile. Changes run one at a time, in the order secret, record,
 * old secret, so a record never refers to a missing secret, wherever the
 * process ends.
 */
export class ProfileRepository {
  readonly events = new EventEmitter<{profileChanged: [profile: Profile]}>();

  private readonly queue = new Mutex();
  private readonly record: StoredRecord<Profile>;
  private profile: Profile | null = null;

  constructor(
    services: RecordServices,
    private readonly secrets: SecretRepository,
    private readonly createProfile: () => Promise<Profile>,
  ) {
    this.record = new StoredRecord(services, PROFILE_KEY, profileSchema);
  }

  isOpen(): boolean {
    return this.profile !== null;
  }

  getProfile(): Profile {
    if (this.profile === null) {
      throw new AppError('STORAGE_FAILED', 'The profile is not open');
    }
    return this.profile;
  }

  /** Reads the profile, or creates the first one. An unreadable one is kept. */
  open(): Promise<void> {
    return this.queue.runExclusive(async () => {
      const storedProfile = await this.record.read();
      if (storedProfile === null) {
        await this.commit(await this.createProfile());
      } else {
        this.publish(storedProfile);
      }
      this.queueSecretDeletion(() => this.secrets.listRefs());
    });
  }

  /**
   * Stores the profile that `change` returns, unless it is the same object.
   * `change` adds any secret that the new profile refers to.
   */
  update(
    change: (profile: Profile) => Profile | Promise<Profile>,
  ): Promise<void> {
    return this.queue.runExclusive(async () => {
      const previousProfile = this.getProfile();
      const nextProfile = await change(previousProfile);
      if (nextProfile !== previousProfile) {
        await this.commit(nextProfile);
        this.queueSecretDeletion(async () => listSecretRefs(previousProfile));
      }
    });
  }

  /**
   * Removes the profile and every secret, then creates a new profile. A failure
   * after the removal leaves the repository closed, and `open` finishes the job.
   */
  erase(): Promise<void> {
    return this.queue.runExclusive(async () => {
      await this.rollBackOnFailure(this.record.remove());
      this.profile = null;
      await this.secrets.deleteSecrets(await this.secrets.listRefs());
      await this.commit(await this.createProfile());
    });
  }

  /** Resolves once every change queued so far has finished. */
  waitForPendingWrites(): Promise<void> {
    return this.queue.runExclusive(() => {});
  }

  private async commit(profile: Profile): Promise<void> {
    await this.rollBackOnFailure(this.record.write(profile));
    this.publish(profile);
  }

  /**
   * A write that timed out can still reach the disk, and would take effect at
   * the next launch. The store works in order, so one more write undoes it.
   */
  private async rollBackOnFailure(write: Promise<void>): Promise<void> {
    try {
      await write;
    } catch (error) {
      if (this.profile) {
        this.record.write(this.profile).catch(() => {});
      }
      throw error;
    }
  }

  private publish(profile: Profile): void {
    this.profile = profile;
    this.events.emit('profileChanged', profile);
  }

  /** Deletes the candidates that the profile does not refer to. */
  private queueSecretDeletion(listCandidates: () => Promise<string[]>): void {
    const deleteUnusedSecrets = async (): Promise<void> => {
      const usedRefs = new Set(listSecretRefs(this.getProfile()));
      const candidates = await listCandidates();
      await this.secrets.deleteSecrets(
        candidates.filter(ref => !usedRefs.has(ref)),
      );
    };
    this.queue.runExclusive(deleteUnusedSecrets).catch(() => {
      // The next launch deletes whatever is left.
    });
  }
}
