import {SERVER_ADDRESS, TUNNEL_SERVER_ADDRESS} from '../testbed/addresses';
import {expectUdpEcho} from './assertions';
import {expect, test} from './fixtures';

const GRE_PROTOCOL = 47;
const PING_THREE_TIMES = 'ping -c 3 -i 0.01 -W 0.5';

test.beforeEach(({laptop, internet}) => expectUdpEcho(laptop, internet));

for (const address of [SERVER_ADDRESS, TUNNEL_SERVER_ADDRESS]) {
  test(`drops and counts ICMP to ${address}`, async ({engine, laptop}) => {
    await expect(
      laptop.host.runScript(`${PING_THREE_TIMES} ${address}`),
    ).rejects.toThrow('3 packets transmitted, 0 received');

    await expect
      .poll(() => engine.getStats())
      .toMatchObject({drops: {icmpPacketCount: 3}});
  });
}

test('drops and counts IPv6', async ({engine, laptop}) => {
  await laptop.host.runScript(
    `ip address add 2001:db8::2/64 dev ${laptop.tunnel.name} nodad`,
  );
  const countIpv6Packets = async () =>
    (await engine.getStats()).drops.ipv6PacketCount;
  const previousCount = await countIpv6Packets();

  await expect(
    laptop.host.runScript(`${PING_THREE_TIMES} 2001:db8::1`),
  ).rejects.toThrow('3 packets transmitted, 0 received');

  // The client's kernel also sends router solicitations.
  await expect.poll(countIpv6Packets).toBeGreaterThanOrEqual(previousCount + 3);
});

test('counts a packet of an unsupported protocol', async ({engine, laptop}) => {
  await laptop.host.runScript(
    `echo payload | socat -u - IP4-SENDTO:${SERVER_ADDRESS}:${GRE_PROTOCOL}`,
  );

  await expect
    .poll(() => engine.getStats())
    .toMatchObject({drops: {unsupportedProtocolCount: 1}});
});
