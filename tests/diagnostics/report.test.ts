import {TestPhone} from 'dev/standIns/TestPhone';
import {formatReport} from 'src/diagnostics/report';
import {selectProfile, selectSnapshot} from 'src/redux/selectors';
import {AppError} from 'src/services/appError';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launchSharing('Private name');
  await phone.timer.advanceTime(13_000);
});

const getReport = () =>
  formatReport(
    selectSnapshot(phone.getState()),
    phone.services.device.info,
    phone.timer.getTime(),
  );

test("gives each client's status and handshake age", () => {
  expect(getReport()).toContain(
    '[Client 1]\ndeviceType: other\nstatus: connected\nhandshakeAgeSeconds: 12\n',
  );
});

test('holds no key, passphrase, client name or group name', () => {
  const {identity, settings, clients} = selectProfile(phone.getState());
  const privateValues = [
    ...phone.services.secrets.entries.values(),
    ...clients.flatMap(client => [client.name, client.publicKey]),
    identity.publicKey,
    `-${settings.nameSuffix}`,
  ];

  expect(privateValues.filter(value => getReport().includes(value))).toEqual(
    [],
  );
});

test("gives a failure's code without its detail", async () => {
  const error = new AppError('GROUP_LOST', 'detail with example.test');
  phone.services.sharing.events.emit('stateChanged', {kind: 'failed', error});
  await phone.timer.advanceTime(0);

  expect(getReport()).toContain('errorCode: GROUP_LOST');
  expect(getReport()).not.toContain('example.test');
});
