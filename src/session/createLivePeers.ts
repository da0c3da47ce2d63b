import type {LivePeers} from 'src/clients/livePeers';

import type {SessionController} from './SessionController';
import type {SessionDependencies} from './sessionDependencies';

/** Connects client edits to whichever session is running. */
export function createLivePeers(
  controller: SessionController,
  {journal, suspensions}: SessionDependencies,
): LivePeers {
  const reservedAddresses = new Set<string>();
  journal.events.on('sessionChanged', session => {
    if (session.state === 'idle') {
      reservedAddresses.clear();
    }
  });

  return {
    reserveAddress(tunnelAddress) {
      if (journal.getSession().state !== 'idle') {
        reservedAddresses.add(tunnelAddress);
      }
    },
    getReservedAddresses: () => reservedAddresses,
    async loadPresharedKey(ref) {
      await controller.getRun()?.presharedKeys.loadKey(ref);
    },
    addPresharedKey(ref, presharedKey) {
      controller.getRun()?.presharedKeys.addKey(ref, presharedKey);
    },
    synchronizePeers: () => controller.synchronizePeers(),
    async suspendPeerDuring(clientId, write) {
      const suspension = {clientId};
      suspensions.add(suspension);
      try {
        await Promise.all([controller.synchronizePeers(), write()]);
      } finally {
        suspensions.delete(suspension);
        await controller.synchronizePeers();
      }
    },
  };
}
