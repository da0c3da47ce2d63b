import {createScreenCaptureService} from 'src/services/android/createScreenCaptureService';

// Only the library's native half is replaced: its JavaScript counts the keys.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  return {
    ...core,
    requireNativeModule: (name: string) =>
      name === 'ExpoScreenCapture'
        ? {
            preventScreenCapture: () => mockSetSecureFlag(true),
            allowScreenCapture: () => mockSetSecureFlag(false),
          }
        : core.requireNativeModule(name),
  };
});

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

let activityWindow: {isSecure: boolean} | null;
let reportForeground: (isInForeground: boolean) => void;
let screenCapture: ReturnType<typeof createScreenCaptureService>;

async function mockSetSecureFlag(isSecure: boolean) {
  if (activityWindow === null) {
    throw Object.assign(new Error('no activity'), {
      code: 'ERR_MISSING_ACTIVITY',
    });
  }
  activityWindow.isSecure = isSecure;
}

async function createActivity() {
  activityWindow = {isSecure: false};
  reportForeground(true);
  await flushPromises();
}

beforeEach(async () => {
  screenCapture = createScreenCaptureService({
    addForegroundListener(listener) {
      reportForeground = listener;
    },
  });
  await createActivity();
});

afterEach(async () => {
  await screenCapture.allowCapture('qrCode');
  await screenCapture.allowCapture('passphrase');
});

test('keeps the block while another key holds it', async () => {
  await screenCapture.blockCapture('qrCode');
  await screenCapture.blockCapture('passphrase');
  await screenCapture.allowCapture('qrCode');
  expect(activityWindow).toEqual({isSecure: true});
});

test('ends the block with its last key', async () => {
  await screenCapture.blockCapture('qrCode');
  await screenCapture.allowCapture('qrCode');
  expect(activityWindow).toEqual({isSecure: false});
});

test('restores a held block on a recreated activity', async () => {
  await screenCapture.blockCapture('qrCode');
  await createActivity();
  expect(activityWindow).toEqual({isSecure: true});
});

test('does not restore a block that ended after the activity was destroyed', async () => {
  await screenCapture.blockCapture('qrCode');
  activityWindow = null;
  await screenCapture.allowCapture('qrCode');
  await createActivity();
  expect(activityWindow).toEqual({isSecure: false});
});

test('rejects when the block cannot be set', async () => {
  activityWindow = null;
  await expect(screenCapture.blockCapture('qrCode')).rejects.toThrow();
});
