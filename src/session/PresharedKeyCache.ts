import type {ProfileRepository} from 'src/storage/ProfileRepository';
import type {SecretRepository} from 'src/storage/SecretRepository';

import {ClientKeyError} from './session';

/** The preshared keys of one session, so that no peer change reads the key store. */
export class PresharedKeyCache {
  private readonly keysByRef = new Map<string, string>();

  constructor(
    private readonly profiles: ProfileRepository,
    private readonly secrets: SecretRepository,
  ) {}

  getKey(ref: string): string | undefined {
    return this.keysByRef.get(ref);
  }

  addKey(ref: string, presharedKey: string): void {
    this.keysByRef.set(ref, presharedKey);
  }

  async loadKey(ref: string): Promise<void> {
    if (!this.keysByRef.has(ref)) {
      this.addKey(ref, await this.secrets.readSecret(ref));
    }
  }

  /** Loads the key of each enabled client. `onProgress` runs before each read. */
  async loadEnabledKeys(
    onProgress: (loadedCount: number, totalCount: number) => void,
  ): Promise<void> {
    const clients = this.profiles
      .getProfile()
      .clients.filter(client => client.enabled);
    for (const [index, client] of clients.entries()) {
      onProgress(index, clients.length);
      try {
        await this.loadKey(client.presharedKeyRef);
      } catch (error) {
        // A client that was deleted or re-keyed meanwhile has lost this entry.
        if (this.isKeyRequired(client.presharedKeyRef)) {
          throw new ClientKeyError(client.id, error);
        }
      }
    }
  }

  private isKeyRequired(ref: string): boolean {
    return this.profiles
      .getProfile()
      .clients.some(client => client.enabled && client.presharedKeyRef === ref);
  }
}
