import {TestPhone} from 'dev/standIns/TestPhone';
import {selectClientStatus} from 'src/redux/clientSelectors';

let phone: TestPhone;
let laptopId: string;

beforeEach(async () => {
  phone = await TestPhone.launch();
  laptopId = await phone.addClient('Laptop');
});

const getStatus = (target = phone) =>
  selectClientStatus(target.getState(), target.getClient('Laptop'));

const setPort = (tunnelPort: string) =>
  phone.runtime.settings.saveSettings({
    band: '2.4',
    nameSuffix: 'home',
    passphrase: 'correct horse',
    tunnelPort,
  });

async function shareForOneSecond() {
  await phone.runtime.session.startSharing();
  await phone.timer.advanceTime(1000);
}

test('a client that was never exported needs no new configuration', async () => {
  await setPort('2000');

  expect(getStatus()).toBe('ready');
});

test('the last handshake is kept after the session', async () => {
  await shareForOneSecond();
  await phone.runtime.session.stopSharing();

  const relaunched = await phone.relaunch();

  expect(relaunched.getClient('Laptop').lastHandshakeAt).toBe(
    phone.timer.getTime(),
  );
});

test('the last handshake is kept when the process ends in the background', async () => {
  await shareForOneSecond();
  phone.services.lifecycle.setInForeground(false);
  await phone.timer.advanceTime(0);

  const relaunched = await phone.relaunch();

  expect(relaunched.getClient('Laptop').lastHandshakeAt).toBe(
    phone.timer.getTime(),
  );
});

describe('an exported client', () => {
  beforeEach(() => phone.runtime.exporter.readConfiguration(laptopId));

  test('needs its new configuration after a port change', async () => {
    await setPort('2000');

    expect(getStatus()).toBe('needsConfiguration');
  });

  test('needs none once the port is changed back', async () => {
    await setPort('2000');
    await setPort('51820');

    expect(getStatus()).toBe('ready');
  });

  test('needs its new configuration when the owner IP changes', async () => {
    phone.services.sharing.ownerIp = '192.168.16.1';
    phone.services.sharing.getLoad = () => null;

    await shareForOneSecond();

    expect(getStatus()).toBe('needsConfiguration');
  });

  test('needs its new configuration after new keys, despite an old handshake', async () => {
    await shareForOneSecond();

    await phone.runtime.clients.regenerateKeys(laptopId);
    await phone.runtime.session.stopSharing();

    expect(getStatus()).toBe('needsConfiguration');
  });

  test('stays marked after another export', async () => {
    await setPort('2000');

    await phone.runtime.exporter.readConfiguration(laptopId);

    expect(getStatus()).toBe('needsConfiguration');
  });

  test('loses its mark for good at its next handshake', async () => {
    await setPort('2000');

    await shareForOneSecond();
    await phone.runtime.session.stopSharing();

    expect(getStatus(await phone.relaunch())).toBe('ready');
  });
});
