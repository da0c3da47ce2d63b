import {base64} from '@scure/base';
import {Semaphore} from 'async-mutex';

import {Operation} from 'src/services/Operation';
import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {DnsCounters} from 'src/services/sharingBackend';
import type {Timer} from 'src/services/timer';

/** Android refuses an app's queries beyond 256 at a time. */
export const MAX_CONCURRENT_QUERY_COUNT = 128;

/** After this long, the engine has answered the client with SERVFAIL. */
export const DNS_TIMEOUT_MS = 5000;

const RCODE_BYTE_INDEX = 3;
const RCODE_MASK = 0x0f;
/** SERVFAIL and REFUSED. NXDOMAIN is a proper answer. */
const FAILURE_RCODES = [2, 5];

function isResolverFailure(response: string): boolean {
  const flags = base64.decode(response)[RCODE_BYTE_INDEX] ?? 0;
  return FAILURE_RCODES.includes(flags & RCODE_MASK);
}

/** Passes the clients' DNS queries, unread, to the phone's system resolver. */
export class DnsRelay {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_QUERY_COUNT);
  private queryCount = 0;
  private failureCount = 0;

  constructor(
    private readonly nativeModule: NativeSharingModule,
    private readonly timer: Timer,
  ) {}

  getCounters(): DnsCounters {
    return {queryCount: this.queryCount, failureCount: this.failureCount};
  }

  /** `query` and the result are in base64. Queries beyond the cap wait. */
  async resolveQuery(query: string): Promise<string> {
    this.queryCount++;
    const operation = new Operation(this.timer);
    try {
      const response = await operation.runWithTimeout(
        'resolveDns',
        DNS_TIMEOUT_MS,
        () =>
          this.semaphore.runExclusive(() =>
            operation.runStep(() => this.nativeModule.resolveDns(query)),
          ),
      );
      if (isResolverFailure(response)) {
        this.failureCount++;
      }
      return response;
    } catch {
      this.failureCount++;
      // The resolver's message is dropped because it could quote the name.
      throw new Error('The system resolver gave no response');
    }
  }
}
