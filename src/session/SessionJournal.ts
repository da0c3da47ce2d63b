import {Mutex} from 'async-mutex';
import {EventEmitter} from 'eventemitter3';

import type {RecordServices, StoredRecord} from 'src/storage/StoredRecord';
import {
  IDLE_SESSION_RECORD,
  RESOURCES,
  type Resource,
  type SessionRecord,
  createStoredSessionRecord,
} from 'src/storage/sessionRecord';

import {
  IDLE_SESSION,
  type Session,
  type SessionFailure,
  getSessionFailure,
} from './session';

type SessionDetails = Partial<Omit<SessionRecord, 'state' | 'ownedResources'>>;

const UNREADABLE_RECORD: SessionRecord = {
  ...IDLE_SESSION_RECORD,
  state: 'stopping',
  ownedResources: [...RESOURCES],
};

function getRecordedFailure({
  state,
  errorCode,
  errorDetail,
}: SessionRecord): SessionFailure | null {
  if (state === 'starting' || state === 'active') {
    return {code: 'INTERRUPTED', detail: 'The process ended during a session'};
  }
  return errorCode && {code: errorCode, detail: errorDetail ?? ''};
}

/** Holds the current session and mirrors it to storage for crash recovery. */
export class SessionJournal {
  readonly events = new EventEmitter<{sessionChanged: [session: Session]}>();

  private readonly queue = new Mutex();
  private readonly storedRecord: StoredRecord<SessionRecord>;
  private session = IDLE_SESSION;
  private record = IDLE_SESSION_RECORD;

  constructor(services: RecordServices) {
    this.storedRecord = createStoredSessionRecord(services);
  }

  /**
   * Adopts the record of the previous process. Resolves why its session ended,
   * or null if there is nothing to clean up. An unreadable record counts as
   * owning every resource.
   */
  async restoreRecord(): Promise<{failure: SessionFailure | null} | null> {
    const record = await this.storedRecord
      .read()
      .catch(() => UNREADABLE_RECORD);
    this.record = record ?? IDLE_SESSION_RECORD;
    return this.record.state === 'idle'
      ? null
      : {failure: getRecordedFailure(this.record)};
  }

  getSession(): Session {
    return this.session;
  }

  /** Publishes `session`. Only a change of `state` is written to storage. */
  setSession(session: Session): void {
    this.session = session;
    if (session.state !== this.record.state) {
      this.record = this.createRecord(session);
      this.writeRecord().catch(() => {
        // The stored record still lists every owned resource, and a full disk
        // must not prevent a stop.
      });
    }
    this.events.emit('sessionChanged', session);
  }

  /** The details are stored with the next write. */
  addDetails(details: SessionDetails): void {
    this.record = {...this.record, ...details};
  }

  ownsResource(resource: Resource): boolean {
    return this.record.ownedResources.includes(resource);
  }

  /** Call before acquiring `resources`, so that a crash cannot leak them. */
  claimResources(resources: Resource[]): Promise<void> {
    const ownedResources = [...this.record.ownedResources, ...resources];
    this.record = {...this.record, ownedResources};
    return this.writeRecord();
  }

  /** The list is stored with the next change of state. */
  setOwnedResources(ownedResources: Resource[]): void {
    this.record = {...this.record, ownedResources};
  }

  waitForPendingWrites(): Promise<void> {
    return this.queue.runExclusive(() => {});
  }

  private createRecord(session: Session): SessionRecord {
    if (session.state === 'idle') {
      return IDLE_SESSION_RECORD;
    }
    const failure = getSessionFailure(session);
    return {
      ...this.record,
      state: session.state,
      errorCode: failure?.code ?? null,
      errorDetail: failure?.detail ?? null,
    };
  }

  private writeRecord(): Promise<void> {
    const {record} = this;
    return this.queue.runExclusive(() => this.storedRecord.write(record));
  }
}
