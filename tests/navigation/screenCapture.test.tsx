import {screen} from '@testing-library/react-native';

import {RenderedApp} from 'dev/rendering/RenderedApp';
import {TestPhone} from 'dev/standIns/TestPhone';

const SECRET_VIEWS = [
  {
    name: 'the configuration QR code',
    revealButtons: [/^Clients,/, /Laptop/, 'Show QR', 'Confirm'],
    isVisible: () => screen.queryByLabelText('Configuration QR code') !== null,
  },
  {
    name: 'the passphrase in the guide',
    revealButtons: [/^Connect a device/, /^Show passphrase/],
    isVisible: () => screen.queryByText(/^\w{4}(-\w{4}){3}$/) !== null,
  },
  {
    name: 'the passphrase in Settings',
    revealButtons: ['Settings', 'Show passphrase'],
    isVisible: () =>
      !screen.getByDisplayValue(/^\w{4}(-\w{4}){3}$/).props.secureTextEntry,
  },
];

describe.each(SECRET_VIEWS)('$name', ({revealButtons, isVisible}) => {
  let phone: TestPhone;

  async function revealSecret() {
    const app = await RenderedApp.render(phone);
    for (const name of revealButtons) {
      await app.press(name);
    }
    return app;
  }

  beforeEach(async () => {
    phone = await TestPhone.launchWithClients('Laptop');
  });

  test('blocks screenshots while it is visible', async () => {
    await revealSecret();

    expect(isVisible()).toBe(true);
    expect(phone.services.screenCapture.blockingKeys.size).toBe(1);
  });

  test('stays hidden until the block holds', async () => {
    phone.services.screenCapture.blockCapture = () => new Promise(() => {});

    await revealSecret();

    expect(isVisible()).toBe(false);
  });

  test('stays hidden and reports the failure if the block is refused', async () => {
    phone.services.screenCapture.blockCapture = () =>
      Promise.reject(new Error('No activity'));

    await revealSecret();

    expect(isVisible()).toBe(false);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('lifts the block when its screen closes', async () => {
    const app = await revealSecret();

    await app.pressHardwareBack();

    expect(phone.services.screenCapture.blockingKeys.size).toBe(0);
  });
});
