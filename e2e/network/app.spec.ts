import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';

import type {AppPage} from '../browser/support/AppPage';
import {
  SERVER_ADDRESS,
  TUNNEL_PORT,
  TUNNEL_SERVER_ADDRESS,
} from '../testbed/addresses';
import {SERVER_NAME} from '../testbed/dns';
import {setLinkRate} from '../testbed/linkConditions';
import {startContinuousTransfer} from '../testbed/rates';
import {
  computeHash,
  startDownloadServer,
  startTcpEchoServer,
} from '../testbed/tcp';
import {test} from './appFixtures';
import {
  expectIntactUpload,
  expectRate,
  expectTcpEcho,
  expectUdpEcho,
} from './assertions';
import {expect} from './fixtures';

const HTTP_HEADER = Buffer.from('HTTP/1.0 200 OK\r\n\r\n');

// One at a time, because each test runs Metro and Chromium.
test.describe.configure({mode: 'default', timeout: 180_000});

async function setLaptopLimit(
  app: AppPage,
  limit: {title: string; fieldName: string; amount: string; unit: string},
) {
  await app.openClient('Laptop');
  await app.press(new RegExp(`^${limit.title}`));
  await app.root.getByRole('switch', {name: limit.title}).click();
  await app.getField(limit.fieldName).fill(limit.amount);
  await app.getOption(limit.unit).click();
  await app.press('Save');
  await expect(app.page.getByText('Limits saved')).toBeVisible();
}

test('shares the internet with a client that imported the saved file', async ({
  app,
  laptopHost,
  testbed,
  phone,
  internet,
}) => {
  const laptop = laptopHost.sockets;

  await test.step('resolves a name through the phone', async () => {
    const output = await laptopHost.runScript(`dig ${SERVER_NAME}`);
    expect(output).toContain(SERVER_ADDRESS);
    expect(output).toContain(`SERVER: ${TUNNEL_SERVER_ADDRESS}#53`);
  });

  await test.step('downloads 100 MB by name', async () => {
    const content = randomBytes(100e6);
    const response = Buffer.concat([HTTP_HEADER, content]);
    const {port} = await startDownloadServer(internet, response);
    const output = await laptopHost.runScript(
      `curl -sS --noproxy '*' http://${SERVER_NAME}:${port}/ | sha256sum`,
    );
    expect(output).toContain(computeHash(content));
  });

  await test.step('uploads and echoes UDP', async () => {
    await expectIntactUpload(laptop, internet, 20e6);
    await expectUdpEcho(laptop, internet);
  });

  await setLinkRate(testbed, 20);
  const {sender} = await startContinuousTransfer(laptop, internet, 'download');

  await test.step('shows the client and its live rates', async () => {
    await expect(app.headline).toHaveText('1 of 1 client connected');
    await expect(app.downloadRate).toHaveText(/^1[5-9]\.\d\sMbps$/);
    await expect(app.uploadRate).toHaveText(/^[1-9]\d*\skbps$/);
  });

  await test.step('stops the traffic when the client is off', async () => {
    await app.openClients();
    const row = app.getClientRow('Laptop');
    await expect(row).toContainText('Mbps');
    await app.getClientSwitch('Laptop').click();
    await expect(row).not.toContainText(/[1-9]\d*\s(kbps|Mbps)|\d\sMbps/, {
      timeout: 2000,
    });
    await app.goHome();
    await expect(app.downloadRate).toHaveText('0 kbps', {timeout: 2000});
    await expect(app.uploadRate).toHaveText('0 kbps', {timeout: 2000});
    await expect.poll(() => sender.errored).not.toBeNull();
    await expect(
      laptop.connectTcp(await startTcpEchoServer(internet), {timeoutMs: 2000}),
    ).rejects.toThrow('ETIMEDOUT');
  });

  await test.step('ends the engine and frees the port at Stop', async () => {
    const listener = await phone.runScript(`ss -Hlnup sport ${TUNNEL_PORT}`);
    const engineDirectory = `/proc/${listener.match(/pid=(\d+)/)?.[1]}`;
    expect(existsSync(engineDirectory)).toBe(true);
    await app.stopSharing();
    expect(existsSync(engineDirectory)).toBe(false);
    await expect(
      phone.sockets.bindUdp({port: TUNNEL_PORT}),
    ).resolves.toBeDefined();
  });
});

test('applies a speed limit from the app to an open download', async ({
  app,
  laptopHost,
  testbed,
  internet,
}) => {
  await setLinkRate(testbed, 20);
  const {receiver} = await startContinuousTransfer(
    laptopHost.sockets,
    internet,
    'download',
  );

  await setLaptopLimit(app, {
    title: 'Speed limit',
    fieldName: 'Maximum speed',
    amount: '2,5',
    unit: 'Mbps',
  });

  await expectRate(receiver, 2.5e6);
});

test('pauses a client at its data limit until the owner resumes it', async ({
  app,
  laptopHost,
  testbed,
  internet,
}) => {
  const laptop = laptopHost.sockets;
  await setLinkRate(testbed, 8);
  await setLaptopLimit(app, {
    title: 'Data limit',
    fieldName: 'Data per session',
    amount: '5',
    unit: 'MB',
  });
  await app.openClients();

  const {sender, receiver} = await startContinuousTransfer(
    laptop,
    internet,
    'download',
  );

  await expect(app.getClientRow('Laptop')).toContainText(
    'Paused at its data limit',
  );
  await expect(app.notification).toContainText('Laptop is paused');
  await expect.poll(() => sender.errored).not.toBeNull();
  // The limit counts tunnel overhead, and it is checked once a second.
  expect(receiver.bytesRead).toBeGreaterThan(4e6);
  expect(receiver.bytesRead).toBeLessThan(8e6);

  await app.press('Resume Laptop');

  await expect(() => expectTcpEcho(laptop, internet)).toPass({timeout: 40_000});
});

test('serves the same file again after Stop and Start', async ({
  app,
  laptopHost,
  internet,
}) => {
  await expectTcpEcho(laptopHost.sockets, internet);

  await app.stopSharing();
  await app.startSharing();

  await expect(() => expectTcpEcho(laptopHost.sockets, internet)).toPass({
    timeout: 40_000,
  });
});
