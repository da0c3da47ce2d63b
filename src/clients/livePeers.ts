/** What a client edit needs from the session. Each call is safe without one. */
export type LivePeers = {
  /** Keeps a deleted client's address from reuse until the session is idle. */
  reserveAddress(tunnelAddress: string): void;
  getReservedAddresses(): ReadonlySet<string>;
  /** Makes the key of `ref` available to the session, reading it if necessary. */
  loadPresharedKey(ref: string): Promise<void>;
  /** Gives the session a key that was just stored, which saves a slow read. */
  addPresharedKey(ref: string, presharedKey: string): void;
  /** Makes the peers match the profile. If that fails, the session stops. */
  synchronizePeers(): Promise<void>;
  /**
   * Removes the client's peer at once, runs `write`, then synchronises. Cutting
   * a client off therefore never waits for the write queue or the key store.
   */
  suspendPeerDuring(
    clientId: string,
    write: () => Promise<void>,
  ): Promise<void>;
};
