import type {RecordStore, SecretStore} from 'src/services/platformServices';
import type {Timer} from 'src/services/timer';

import {CallScript} from './CallScript';

export class MemoryRecordStore implements RecordStore {
  readonly script: CallScript<keyof RecordStore>;

  constructor(
    timer: Timer,
    readonly entries = new Map<string, string>(),
  ) {
    this.script = new CallScript(timer);
  }

  async getItem(key: string): Promise<string | null> {
    await this.script.playCall('getItem');
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.script.playCall('setItem');
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.script.playCall('removeItem');
    this.entries.delete(key);
  }
}

export class MemorySecretStore implements SecretStore {
  readonly script: CallScript<keyof SecretStore>;

  constructor(
    timer: Timer,
    readonly entries = new Map<string, string>(),
  ) {
    this.script = new CallScript(timer);
  }

  async readSecret(ref: string): Promise<string | null> {
    await this.script.playCall('readSecret');
    return this.entries.get(ref) ?? null;
  }

  async writeSecret(ref: string, secret: string): Promise<void> {
    await this.script.playCall('writeSecret');
    this.entries.set(ref, secret);
  }

  async deleteSecret(ref: string): Promise<void> {
    await this.script.playCall('deleteSecret');
    this.entries.delete(ref);
  }

  async listRefs(): Promise<string[]> {
    await this.script.playCall('listRefs');
    return [...this.entries.keys()];
  }
}
