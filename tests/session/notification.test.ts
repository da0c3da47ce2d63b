import {TestPhone} from 'dev/standIns/TestPhone';

test('shows a progress bar while starting', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  phone.services.sharing.script.setNextResults('startGroup', {kind: 'hang'});

  void phone.runtime.session.startSharing();
  await phone.timer.advanceTime(0);

  expect(phone.services.sharing.notification).toMatchObject({
    title: 'Starting to share',
    hasProgressBar: true,
  });
});

test('shows a progress bar while stopping', async () => {
  const phone = await TestPhone.launchSharing('Laptop');
  phone.services.sharing.script.setNextResults('removeGroup', {kind: 'hang'});

  void phone.runtime.session.stopSharing();
  await phone.timer.advanceTime(0);

  expect(phone.services.sharing.notification).toMatchObject({
    title: 'Stopping',
    hasProgressBar: true,
  });
});

test('shows clients and rates while the app is in the background', async () => {
  const phone = await TestPhone.launchSharing('Laptop', 'Tablet');
  phone.services.sharing.getLoad = ({tunnelAddress}) =>
    tunnelAddress === '10.66.0.2'
      ? {rxBytes: 60_000, txBytes: 6_025_000, openFlows: 1}
      : null;
  phone.services.lifecycle.setInForeground(false);

  await phone.timer.advanceTime(1000);

  expect(phone.services.sharing.notification).toMatchObject({
    title: 'Sharing internet',
    text: '1 of 2 connected · ↓ 48.2 Mbps ↑ 480 kbps',
    hasProgressBar: false,
  });
});

test('is not posted again while its text is unchanged', async () => {
  const phone = await TestPhone.launchSharing('Laptop');
  const {sharing} = phone.services;
  sharing.getLoad = () => null;

  await phone.timer.advanceTime(10_000);

  expect(
    sharing.script.calls.filter(name => name === 'updateNotification'),
  ).toHaveLength(1);
});

test('is posted again after a failed update', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const {sharing} = phone.services;
  sharing.getLoad = () => null;
  sharing.script.setNextResults('updateNotification', {kind: 'fail'});
  await phone.runtime.session.startSharing();

  await phone.timer.advanceTime(1000);

  expect(sharing.notification?.title).toBe('Sharing internet');
});

test('shows the second session as active', async () => {
  const phone = await TestPhone.launchSharing('Laptop');
  await phone.runtime.session.stopSharing();

  await phone.runtime.session.startSharing();
  await phone.timer.advanceTime(0);

  expect(phone.services.sharing.notification?.title).toBe('Sharing internet');
});
