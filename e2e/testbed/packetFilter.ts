import type {Host} from './Host';

export type Hook = 'input' | 'output';

let tableCount = 0;

/** Adds one nftables rule and returns the name of its table. */
export async function addFilterRule(
  host: Host,
  hook: Hook,
  rule: string,
): Promise<string> {
  const table = `filter${tableCount++}`;
  await host.runScript(`
    nft add table inet ${table}
    nft add chain inet ${table} rules '{type filter hook ${hook} priority 0;}'
    nft add rule inet ${table} rules '${rule}'
  `);
  return table;
}

/** Returns the sum of the packet counters in `table`, such as "inet filter0". */
export async function readPacketCount(
  host: Host,
  table: string,
): Promise<number> {
  const rules = await host.runScript(`nft list table ${table}`);
  return [...rules.matchAll(/packets (\d+)/g)].reduce(
    (sum, [, packetCount]) => sum + Number(packetCount),
    0,
  );
}

/** Returns a function that reads how many packets `host` has sent to `port`. */
export async function addOutputCounter(
  host: Host,
  port: number,
): Promise<() => Promise<number>> {
  const rule = `meta l4proto {tcp, udp} th dport ${port} counter`;
  const table = await addFilterRule(host, 'output', rule);
  return () => readPacketCount(host, `inet ${table}`);
}
