import {screen} from '@testing-library/react-native';

import {RenderedApp} from 'dev/rendering/RenderedApp';
import {TestPhone} from 'dev/standIns/TestPhone';

test('mounting the app starts no session', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');

  await RenderedApp.render(phone);

  expect(screen.getByLabelText('Not sharing')).toBeOnTheScreen();
  expect(phone.services.sharing.script.calls).not.toContain('startGroup');
});

test('recreating the activity leaves a session running', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const app = await RenderedApp.render(phone);
  await app.press('Start');
  const {tunnel} = phone.services.sharing;

  screen.unmount();
  await RenderedApp.render(phone);

  expect(screen.getByLabelText('Sharing')).toBeOnTheScreen();
  expect(phone.services.sharing.getTunnel()).toBe(tunnel);
});
