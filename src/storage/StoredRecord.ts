import {z} from 'zod';

import {AppError} from 'src/services/appError';
import type {PlatformServices} from 'src/services/platformServices';

import {callStore} from './callStore';

/** Raise this only together with a migration and a new fixture. */
const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({schemaVersion: z.int().positive()});

export type RecordServices = Pick<PlatformServices, 'records' | 'timer'>;

/** One versioned JSON record, validated on read. */
export class StoredRecord<Value extends object> {
  constructor(
    private readonly services: RecordServices,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /**
   * Resolves null if the record was never written. Rejects with STORAGE_FAILED,
   * RECORD_CORRUPT or RECORD_TOO_NEW.
   */
  async read(): Promise<Value | null> {
    const text = await this.callRecordStore(
      this.services.records.getItem(this.key),
    );
    if (text === null) {
      return null;
    }
    const json = this.parseJson(text);
    const {schemaVersion} = this.validate(envelopeSchema, json);
    if (schemaVersion > SCHEMA_VERSION) {
      throw new AppError(
        'RECORD_TOO_NEW',
        `${this.key} has schemaVersion ${schemaVersion}, expected at most ${SCHEMA_VERSION}`,
      );
    }
    return this.validate(this.schema, json);
  }

  write(value: Value): Promise<void> {
    const text = JSON.stringify({schemaVersion: SCHEMA_VERSION, ...value});
    return this.callRecordStore(this.services.records.setItem(this.key, text));
  }

  remove(): Promise<void> {
    return this.callRecordStore(this.services.records.removeItem(this.key));
  }

  private parseJson(text: string): unknown {
    try {
      return JSON.parse(text);
    } catch {
      // The parser's own message would quote the record.
      throw new AppError('RECORD_CORRUPT', `${this.key} is not valid JSON`);
    }
  }

  private validate<Output>(schema: z.ZodType<Output>, json: unknown): Output {
    const result = schema.safeParse(json);
    if (!result.success) {
      const paths = result.error.issues.map(issue => issue.path.join('.'));
      throw new AppError(
        'RECORD_CORRUPT',
        `${this.key} has invalid fields: ${paths.join(', ')}`,
      );
    }
    return result.data;
  }

  private callRecordStore<Result>(call: Promise<Result>): Promise<Result> {
    return callStore(this.services.timer, call, 'STORAGE_FAILED');
  }
}
