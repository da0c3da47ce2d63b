import type {Host} from './Host';
import type {Testbed} from './Testbed';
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

async function dropFrames(radio: Host, match: string): Promise<void> {
  await radio.runScript(`nft -f - <<EOF
    table bridge loss {
      chain forward {
        type filter hook forward priority 0
        iifname to-phone ether type ip ${match} counter drop
        oifname to-phone ether type ip ${match} counter drop
      }
    }\nEOF`);
}

/** Drops `percent` of the packets at random in each direction. */
export function addRandomLoss(
  {radio}: Testbed,
  percent: number,
): Promise<void> {
  return dropFrames(radio, `numgen random mod 100 < ${percent}`);
}

/** Drops the last `burstLength` of every `period` packets in each direction. */
export function addBurstLoss(
  {radio}: Testbed,
  burstLength: number,
  period: number,
): Promise<void> {
  const firstDroppedIndex = period - burstLength;
  return dropFrames(radio, `numgen inc mod ${period} >= ${firstDroppedIndex}`);
}

export async function countLostPackets({radio}: Testbed): Promise<number> {
  const rules = await radio.runScript('nft list table bridge loss');
  return [...rules.matchAll(/packets (\d+)/g)].reduce(
    (sum, [, packetCount]) => sum + Number(packetCount),
    0,
  );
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
