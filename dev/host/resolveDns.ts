import dnsPacket from 'dns-packet';
import {createSocket} from 'node:dgram';
import {getServers} from 'node:dns';
import {on, once} from 'node:events';
import {connect, isIP, isIPv6} from 'node:net';

const DNS_PORT = 53;
const SERVER_TIMEOUT_MS = 2000;
const LENGTH_PREFIX_BYTES = 2;

type DnsServer = {host: string; port: number};

/** Parses an entry of `getServers()`, which omits the default port. */
function parseServer(entry: string): DnsServer {
  if (isIP(entry)) {
    return {host: entry, port: DNS_PORT};
  }
  const {hostname, port} = new URL(`dns://${entry}`);
  return {host: hostname.replace(/[[\]]/g, ''), port: Number(port)};
}

async function queryOverUdp(server: DnsServer, query: Buffer): Promise<Buffer> {
  const signal = AbortSignal.timeout(SERVER_TIMEOUT_MS);
  const socket = createSocket(isIPv6(server.host) ? 'udp6' : 'udp4');
  try {
    socket.connect(server.port, server.host);
    await once(socket, 'connect', {signal});
    socket.send(query);
    const [response] = await once(socket, 'message', {signal});
    return response;
  } finally {
    socket.close();
  }
}

async function queryOverTcp(server: DnsServer, query: Buffer): Promise<Buffer> {
  const signal = AbortSignal.timeout(SERVER_TIMEOUT_MS);
  const socket = connect(server);
  try {
    const lengthPrefix = Buffer.alloc(LENGTH_PREFIX_BYTES);
    lengthPrefix.writeUInt16BE(query.length);
    socket.write(Buffer.concat([lengthPrefix, query]));
    let received = Buffer.alloc(0);
    for await (const [chunk] of on(socket, 'data', {signal})) {
      received = Buffer.concat([received, chunk]);
      const responseLength = received.length - LENGTH_PREFIX_BYTES;
      if (responseLength > 0 && responseLength >= received.readUInt16BE()) {
        break;
      }
    }
    return received.subarray(LENGTH_PREFIX_BYTES);
  } finally {
    socket.destroy();
  }
}

async function queryServer(server: DnsServer, query: Buffer): Promise<Buffer> {
  const response = await queryOverUdp(server, query);
  const isTruncated = dnsPacket.decode(response).flag_tc;
  return isTruncated ? queryOverTcp(server, query) : response;
}

/**
 * Stands in for Android's `DnsResolver.rawQuery`: tries this computer's
 * configured resolvers in order. `query` and the result are in base64.
 */
export async function resolveDns(
  query: string,
  servers: string[] = getServers(),
): Promise<string> {
  for (const server of servers.map(parseServer)) {
    const response = await queryServer(
      server,
      Buffer.from(query, 'base64'),
    ).catch(() => null);
    if (response) {
      return response.toString('base64');
    }
  }
  throw new Error(`None of ${servers.length} configured DNS servers answered`);
}
