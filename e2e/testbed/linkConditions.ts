import type {Host} from './Host';
import type {Testbed} from './Testbed';
import {readPacketCount} from './packetFilter';
import {waitUntil} from './waitUntil';

export const CONGESTION_CONTROLS = ['cubic', 'bbr'] as const;

export type CongestionControl = (typeof CONGESTION_CONTROLS)[number];

const LINK_QUEUE_MS = 50;

/** Limits each direction of the client link, which all clients share. */
export async function setLinkRate(
  {phone, radio}: Testbed,
  megabitsPerSecond: number,
): Promise<void> {
  const bytesPerMillisecond = megabitsPerSecond * 125;
  const burstBytes = Math.max(bytesPerMillisecond, 3000);
  const qdisc = `root tbf rate ${megabitsPerSecond}mbit burst ${burstBytes} latency ${LINK_QUEUE_MS}ms`;
  await phone.runScript(`tc qdisc replace dev p2p0 ${qdisc}`);
  await radio.runScript(`tc qdisc replace dev to-phone ${qdisc}`);
}

async function addLossRules(radio: Host, rules: string): Promise<void> {
  const file = radio.writeFile(
    'loss.nft',
    `table bridge loss {
      set outage { type ether_type; flags dynamic, timeout; }
      chain both_directions { ${rules}; }
      chain forward {
        type filter hook forward priority 0
        iifname to-phone meta protocol ip jump both_directions
        oifname to-phone meta protocol ip jump both_directions
      }
    }`,
  );
  await radio.runScript(`nft -f ${file}`);
}

/** Drops `percent` of the packets at random in each direction. */
export function addRandomLoss(
  {radio}: Testbed,
  percent: number,
): Promise<void> {
  return addLossRules(radio, `numgen random mod 100 < ${percent} counter drop`);
}

/** After every `periodPackets` packets, drops everything for `outageMs`. */
export function addBurstLoss(
  {radio}: Testbed,
  periodPackets: number,
  outageMs: number,
): Promise<void> {
  return addLossRules(
    radio,
    `meta protocol @outage counter drop
    numgen inc mod ${periodPackets} ${periodPackets - 1} add @outage { meta protocol timeout ${outageMs}ms }`,
  );
}

export function countLostPackets({radio}: Testbed): Promise<number> {
  return readPacketCount(radio, 'bridge loss');
}

/**
 * Delays each direction of the client link. VDE's wirefilter does it in user
 * space, between two tap devices, so the kernel needs no netem.
 */
export async function addDelay(
  {radio}: Testbed,
  delayMs: number,
): Promise<void> {
  await radio.runScript(`
    ip link add br-delay up type bridge
    ip link set to-phone master br-delay
    for bridge in delay group; do
      ip tuntap add tap-$bridge mode tap
      ip link set tap-$bridge master br-$bridge up
    done
  `);
  radio.spawn(['vde_switch', '--hub', '--tap=tap-delay', '--sock=/run/vde']);
  await waitForForwarding(radio, 'tap-delay');
  radio.spawn([
    ...['wirefilter', '-v', '/run/vde:tap://tap-group'],
    ...['-d', String(delayMs)],
  ]);
  await waitForForwarding(radio, 'tap-group');
}

function waitForForwarding(radio: Host, port: string): Promise<void> {
  return waitUntil(`bridge port ${port} forwards`, async () =>
    (await radio.runScript(`bridge link show dev ${port}`)).includes(
      'state forwarding',
    ),
  );
}

/** Sets it on each route, because a namespace may not change the sysctl. */
export async function setCongestionControl(
  host: Host,
  algorithm: CongestionControl,
): Promise<void> {
  await host.runScript(`
    ip -4 route show table all type unicast | sed 's/linkdown//' | while read -r route; do
      ip route change $route congctl ${algorithm}
    done
  `);
}
