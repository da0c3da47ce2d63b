import {AppError, toAppError} from 'src/services/appError';
import type {PlatformServices} from 'src/services/platformServices';
import {withTimeout} from 'src/services/timer';

import {generateIdentifier} from './identifiers';

type SecretServices = Pick<
  PlatformServices,
  'secrets' | 'timer' | 'getRandomBytes'
>;

/** Secrets by ref. Every failure or timeout is KEYSTORE_UNAVAILABLE. */
export class SecretRepository {
  constructor(private readonly services: SecretServices) {}

  async readSecret(ref: string): Promise<string> {
    const secret = await this.guardCall(this.services.secrets.readSecret(ref));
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
    await this.guardCall(this.services.secrets.writeSecret(ref, secret));
    return ref;
  }

  async deleteSecrets(refs: string[]): Promise<void> {
    for (const ref of refs) {
      await this.guardCall(this.services.secrets.deleteSecret(ref));
    }
  }

  listRefs(): Promise<string[]> {
    return this.guardCall(this.services.secrets.listRefs());
  }

  private async guardCall<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await withTimeout(this.services.timer, call, {
        operationName: 'Key store access',
        errorCode: 'KEYSTORE_UNAVAILABLE',
      });
    } catch (error) {
      throw toAppError(error, 'KEYSTORE_UNAVAILABLE');
    }
  }
}
