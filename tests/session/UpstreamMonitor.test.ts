import {CELLULAR_UPSTREAM} from 'dev/standIns/FakeSharingBackend';
import {TestPhone} from 'dev/standIns/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launchSharing('Laptop');
});

test('the session stays active without an upstream', async () => {
  phone.services.sharing.setUpstream(null);

  await phone.timer.advanceTime(60_000);

  expect(phone.getState().session.state).toBe('active');
});

test('the notification names a lost upstream until it returns', async () => {
  const {sharing} = phone.services;

  sharing.setUpstream(null);
  await phone.timer.advanceTime(0);
  expect(sharing.notification?.title).toBe('No internet upstream');

  sharing.setUpstream(CELLULAR_UPSTREAM);
  await phone.timer.advanceTime(0);
  expect(sharing.notification?.title).toBe('Sharing internet');
});

test('flows are closed when the default network changes', () => {
  const {sharing} = phone.services;

  sharing.setUpstream({networkId: '101', transport: 'wifi', isVpn: false});

  expect(sharing.script.calls).toContain('closeFlows');
});

test('flows stay open when the same network is reported again', () => {
  const {sharing} = phone.services;

  sharing.setUpstream({...CELLULAR_UPSTREAM});

  expect(sharing.script.calls).not.toContain('closeFlows');
});
