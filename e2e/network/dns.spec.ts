import type {Engine} from '../testbed/Engine';
import {
  DNS_SERVER,
  SERVER_ADDRESS,
  TUNNEL_SERVER_ADDRESS,
} from '../testbed/addresses';
import {SERVER_NAME, answerDnsQuery, startDnsServer} from '../testbed/dns';
import {expect, test} from './fixtures';

const DIG = `dig @${TUNNEL_SERVER_ADDRESS} ${SERVER_NAME}`;

function addResolver(engine: Engine) {
  engine.rpc.addMethod('resolveDns', ({query}) => ({
    response: answerDnsQuery(Buffer.from(query, 'base64')).toString('base64'),
  }));
}

for (const [transport, option] of [
  ['UDP', '+notcp'],
  ['TCP', '+tcp'],
]) {
  test(`resolves over ${transport} before and after an upstream change`, async ({
    testbed,
    engine,
    laptop,
  }) => {
    addResolver(engine);
    const resolveName = () => laptop.host.runScript(`${DIG} +short ${option}`);
    expect(await resolveName()).toBe(`${SERVER_ADDRESS}\n`);

    await testbed.setUpstreamAddress('192.168.1.3');
    await engine.closeFlows();

    expect(await resolveName()).toBe(`${SERVER_ADDRESS}\n`);
  });
}

test('answers AAAA with no data', async ({engine, laptop}) => {
  addResolver(engine);

  expect(await laptop.host.runScript(`${DIG} AAAA`)).toMatch(
    /status: NOERROR.*ANSWER: 0/s,
  );
});

test('answers SERVFAIL when the resolver never replies', async ({
  engine,
  laptop,
}) => {
  engine.rpc.addMethod('resolveDns', () => new Promise(() => {}));

  expect(await laptop.host.runScript(`${DIG} +timeout=20`)).toContain(
    'status: SERVFAIL',
  );
});

test('forwards a query for another server as ordinary traffic', async ({
  laptop,
  internet,
}) => {
  await startDnsServer(internet);

  expect(
    await laptop.host.runScript(
      `dig @${DNS_SERVER.address} ${SERVER_NAME} +short`,
    ),
  ).toBe(`${SERVER_ADDRESS}\n`);
});
