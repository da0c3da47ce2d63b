import {screen} from '@testing-library/react-native';
import {Animated} from 'react-native';

import {RenderedApp} from 'dev/rendering/RenderedApp';
import {TestPhone} from 'dev/standIns/TestPhone';

/** Three connected clients, of which only Laptop changes its rate. */
async function launchWithOneBusyClient() {
  const phone = await TestPhone.launchSharing('Laptop', 'Tablet', 'Console');
  phone.services.sharing.getLoad = (peer, tickIndex) => ({
    rxBytes: 1000,
    txBytes: peer.tunnelAddress === '10.66.0.2' ? tickIndex * 1e6 : 1000,
    openFlows: 1,
  });
  phone.services.sharing.emitTicks(2);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe('a statistics tick', () => {
  test('re-renders only the rates of the client that changed', async () => {
    const app = await RenderedApp.render(await launchWithOneBusyClient());
    await app.press(/^Clients,/);

    const texts = await app.listRenderedTexts(() => app.emitTick());

    expect(texts).toEqual(['16.0 Mbps', '8 kbps']);
  });

  test('leaves the status card and the links of Home alone', async () => {
    const app = await RenderedApp.render(await launchWithOneBusyClient());

    const texts = await app.listRenderedTexts(() => app.emitTick());

    expect(texts).toContain('Download');
    expect(texts).not.toContain('3 of 3 clients\nconnected');
    expect(texts).not.toContain('Clients');
    expect(texts).not.toContain('Stop');
  });

  test('renders nothing on a covered screen', async () => {
    const app = await RenderedApp.render(await launchWithOneBusyClient());
    await app.press('Settings');

    expect(await app.listRenderedTexts(() => app.emitTick())).toEqual([]);
  });

  test('renders nothing in the background, and is shown on return', async () => {
    const app = await RenderedApp.render(await launchWithOneBusyClient());
    await app.setInForeground(false);
    const {commitCount} = app;

    await app.emitTick();

    expect(app.commitCount).toBe(commitCount);
    await app.setInForeground(true);
    expect(screen.getByTestId('download-rate')).toHaveTextContent(/^16\.0/);
  });
});

describe.each([
  {reason: 'is covered', hideHome: (app: RenderedApp) => app.press('Settings')},
  {
    reason: 'is in the background',
    hideHome: (app: RenderedApp) => app.setInForeground(false),
  },
])('when Home $reason', ({hideHome}) => {
  test('the clock of the session duration stops', async () => {
    const phone = await launchWithOneBusyClient();
    const app = await RenderedApp.render(phone);
    const getTimeSpy = jest.spyOn(phone.timer, 'getTime');
    const countClockReads = async () => {
      getTimeSpy.mockClear();
      await app.perform(() => jest.advanceTimersByTime(5000));
      return getTimeSpy.mock.calls.length;
    };
    expect(await countClockReads()).toBeGreaterThan(0);

    await hideHome(app);

    expect(await countClockReads()).toBe(0);
  });

  test('the rings stop pulsing', async () => {
    const pulse = {start: jest.fn(), stop: jest.fn(), reset: jest.fn()};
    jest.spyOn(Animated, 'loop').mockReturnValue(pulse);
    const app = await RenderedApp.render(await launchWithOneBusyClient(), {
      isMotionReduced: false,
    });
    expect(pulse.stop).not.toHaveBeenCalled();

    await hideHome(app);

    expect(pulse.start).toHaveBeenCalledTimes(1);
    expect(pulse.stop).toHaveBeenCalledTimes(1);
  });
});

test('the rings hold still under reduced motion', async () => {
  const loopSpy = jest.spyOn(Animated, 'loop');

  await RenderedApp.render(await launchWithOneBusyClient());

  expect(loopSpy).not.toHaveBeenCalled();
});
