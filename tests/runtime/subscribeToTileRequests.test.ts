import {TestPhone} from 'dev/standIns/TestPhone';
import {PROFILE_KEY} from 'src/storage/ProfileRepository';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launchWithClients('Laptop');
});

async function getSettledState(target = phone) {
  await target.timer.advanceTime(0);
  return target.getState().session.state;
}

test('a tap starts sharing', async () => {
  phone.services.sharing.tapTile();

  expect(await getSettledState()).toBe('active');
});

test('a tap stops sharing', async () => {
  await phone.runtime.session.startSharing();

  phone.services.sharing.tapTile();

  expect(await getSettledState()).toBe('idle');
});

test('a tap that launches the app starts sharing', async () => {
  const relaunched = await phone.relaunch(({sharing}) => sharing.tapTile());

  expect(await getSettledState(relaunched)).toBe('active');
});

test('a tap waits until the app is visible', async () => {
  phone.services.lifecycle.setInForeground(false);

  phone.services.sharing.tapTile();
  expect(await getSettledState()).toBe('idle');
  phone.services.lifecycle.setInForeground(true);
  expect(await getSettledState()).toBe('active');
});

test('returning to the app does not repeat an earlier tap', async () => {
  phone.services.sharing.tapTile();
  await getSettledState();
  await phone.runtime.session.stopSharing();

  phone.services.lifecycle.setInForeground(true);

  expect(await getSettledState()).toBe('idle');
});

test('an event without a tap starts nothing', async () => {
  phone.services.sharing.events.emit('startRequested');

  expect(await getSettledState()).toBe('idle');
});

test('a tap after a failed launch leaves no failure behind', async () => {
  const relaunched = await phone.relaunch(({records, sharing}) => {
    records.entries.set(PROFILE_KEY, '{');
    sharing.tapTile();
  });

  expect(relaunched.getState().session).toEqual({state: 'idle', failure: null});
});
