import dnsPacket from 'dns-packet';

import type {Host} from './Host';
import {DNS_SERVER, SERVER_ADDRESS} from './addresses';

export const SERVER_NAME = 'server.test';

const NXDOMAIN = 3;

/** Resolves SERVER_NAME to SERVER_ADDRESS; no other name exists. */
export function answerDnsQuery(query: Buffer): Buffer {
  const {id, questions = []} = dnsPacket.decode(query);
  const isKnownName = questions[0]?.name === SERVER_NAME;
  return dnsPacket.encode({
    type: 'response',
    id,
    flags: dnsPacket.RECURSION_AVAILABLE | (isKnownName ? 0 : NXDOMAIN),
    questions,
    answers:
      isKnownName && questions[0]?.type === 'A'
        ? [{type: 'A', name: SERVER_NAME, ttl: 60, data: SERVER_ADDRESS}]
        : [],
  });
}

/** Serves the address in every host's /etc/resolv.conf. */
export async function startDnsServer(internet: Host): Promise<void> {
  const socket = await internet.sockets.bindUdp(DNS_SERVER);
  socket.on('message', (query, sender) =>
    socket.send(answerDnsQuery(query), sender.port, sender.address),
  );
}
