import {InMemoryEngineHost} from 'dev/nativeModule/InMemoryEngineHost';
import {SimulatedPhone} from 'dev/nativeModule/SimulatedPhone';
import {launchAppProcess} from 'dev/nativeModule/launchAppProcess';
import {ManualTimer} from 'dev/standIns/timers';
import {createAndroidServices} from 'src/services/android/createAndroidServices';

// These packages load their native halves on import.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-keychain', () => ({}));

function setUp(apiLevel = 35) {
  const clock = new ManualTimer();
  const phone = new SimulatedPhone(clock, new InMemoryEngineHost(clock));
  phone.apiLevel = apiLevel;
  const services = createAndroidServices(launchAppProcess(phone).nativeModule);
  return {clock, services};
}

test('forms a group on the native timer, without JavaScript timers', async () => {
  const {clock, services} = setUp();
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const group = services.sharing.startGroup('2.4', 'DIRECT-TL-a', 'passphrase');
  await clock.advanceTime(5000);
  expect(await group).toMatchObject({ownerIp: '192.168.49.1'});
  expect(setTimeoutSpy).not.toHaveBeenCalled();
});

test("chooses the permissions by the native module's API level", () => {
  expect(setUp(29).services.permissions.wifiPermissionKind).toBe('location');
});
