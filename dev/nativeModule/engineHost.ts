import type {EventEmitter} from 'eventemitter3';

import type {
  NativeSharingEvents,
  NativeSharingModule,
} from 'src/services/nativeSharingModule';

export type EngineEvents = Pick<
  NativeSharingEvents,
  'engineLine' | 'engineExited'
>;

/** The part of NativeSharingModule that runs engine processes. */
export type EngineHost = Pick<
  NativeSharingModule,
  'startEngine' | 'writeEngineLine' | 'stopEngine'
> & {readonly events: EventEmitter<EngineEvents>};
