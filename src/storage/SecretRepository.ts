import {AppError} from 'src/services/appError';
import type {PlatformServices} from 'src/services/platformServices';

import {callStore} from './callStore';
import {generateIdentifier} from './identifiers';

type SecretServices = Pick<
  PlatformServices,
  'secrets' | 'timer' | 'getRandomBytes'
>;

/** Secrets by ref. Every failure or timeout is KEYSTORE_UNAVAILABLE. */
export class SecretRepository {
  constructor(private readonly services: SecretServices) {}

  async readSecret(ref: string): Promise<string> {
    const secret = await this.callKeyStore(
      this.services.secrets.readSecret(ref),
    );
    if (secret === null) {
      throw new AppError('KEYSTORE_UNAVAILABLE', `No entry for ref ${ref}`);
    }
    return secret;
  }

  /**
   * Stores `secret` under a new ref and resolves that ref. A ref is never
   * written twice: the old secret must outlive the record write, and a retry
   * under a refused ref would accept a software-backed key.
   */
  async addSecret(secret: string): Promise<string> {
    const ref = generateIdentifier(this.services.getRandomBytes);
    await this.callKeyStore(this.services.secrets.writeSecret(ref, secret));
    return ref;
  }

  async deleteSecrets(refs: string[]): Promise<void> {
    for (const ref of refs) {
      await this.callKeyStore(this.services.secrets.deleteSecret(ref));
    }
  }

  listRefs(): Promise<string[]> {
    return this.callKeyStore(this.services.secrets.listRefs());
  }

  private callKeyStore<Result>(call: Promise<Result>): Promise<Result> {
    return callStore(this.services.timer, call, 'KEYSTORE_UNAVAILABLE');
  }
}
