import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {RenderedApp} from 'dev/rendering/RenderedApp';
import {TestPhone} from 'dev/standIns/TestPhone';

/** While a Modal is open, Android sends Back to it and not to BackHandler. */
function pressBackInDialog(app: RenderedApp) {
  return app.perform(() =>
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
  );
}

async function openLaptop(phone: TestPhone) {
  const app = await RenderedApp.render(phone);
  await app.press(/^Clients,/);
  await app.press(/Laptop/);
  return app;
}

test('Back returns to the previous screen', async () => {
  const app = await openLaptop(await TestPhone.launchWithClients('Laptop'));

  await app.pressHardwareBack();

  expect(screen.getByRole('heading', {name: 'Clients'})).toBeOnTheScreen();
});

test('Back with unsaved settings asks before it leaves', async () => {
  const app = await RenderedApp.render(await TestPhone.launch());
  await app.press('Settings');
  await app.perform(() =>
    fireEvent.changeText(screen.getByDisplayValue('51820'), '4500'),
  );

  await app.pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressBackInDialog(app);
  expect(screen.getByDisplayValue('4500')).toBeOnTheScreen();
});

test('Back cancels a dialog without its action', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const app = await openLaptop(phone);
  await app.press('Delete client');

  await pressBackInDialog(app);

  expect(screen.queryByText('Delete this client?')).toBeNull();
  expect(phone.getClients()).toHaveLength(1);
});

test('Back does not close a dialog whose action is pending', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const app = await openLaptop(phone);
  phone.services.secrets.script.setNextResults('writeSecret', {kind: 'hang'});
  await app.press('Regenerate keys');
  await app.press('Regenerate');

  await pressBackInDialog(app);

  expect(screen.getByText('Regenerate the keys?')).toBeOnTheScreen();
});
