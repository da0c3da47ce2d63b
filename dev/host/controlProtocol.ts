/** The JSON-RPC methods that the page and the host call over the control socket. */

export type HostStatus =
  {hasEngine: true; tunnelAddress: string} | {hasEngine: false; reason: string};

export type HostMethods = {
  /** Answers once the engine's build has finished. */
  getStatus(): HostStatus;
  startEngine(params: {processId: number}): void;
  writeEngineLine(params: {processId: number; line: string}): void;
  stopEngine(params: {processId: number}): void;
  resolveDns(params: {query: string}): string;
};

export type PageMethods = {
  engineLine(params: {processId: number; line: string}): void;
  engineExited(params: {processId: number; exitCode: number}): void;
};

export const CONTROL_ADDRESS = '127.0.0.1';

/** The host accepts only pages that were loaded under one of these names. */
export const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
