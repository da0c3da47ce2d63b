import {getPermissionsAsync, requestPermissionsAsync} from 'expo-notifications';
import {PermissionsAndroid} from 'react-native';

import {createPermissionService} from 'src/services/android/createPermissionService';
import type {RecordStore} from 'src/services/platformServices';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const {
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
  NEARBY_WIFI_DEVICES,
  POST_NOTIFICATIONS,
} = PermissionsAndroid.PERMISSIONS;

type Answer = 'granted' | 'denied' | 'never_ask_again';

let grants: Set<string>;
let prompts: string[][];
let answer: Answer;
let records: RecordStore;

function showPrompt(permissions: string[]) {
  prompts.push(permissions);
  if (answer === 'granted') {
    permissions.forEach(permission => grants.add(permission));
  }
}

// Android 13 reports a permission that was never requested as denied.
function getNotificationResponse(canAskAgain: boolean) {
  const status = grants.has(POST_NOTIFICATIONS) ? 'granted' : 'denied';
  return {status, canAskAgain} as never;
}

/** Each call stands for a new launch of the app. */
function launchService(apiLevel = 34) {
  return createPermissionService(apiLevel, records);
}

async function answerPrompts(
  name: 'wifi' | 'notifications',
  ...answers: Answer[]
) {
  const statuses = [];
  for (answer of answers) {
    statuses.push(await launchService().requestPermission(name));
  }
  return statuses;
}

beforeEach(() => {
  grants = new Set();
  prompts = [];
  answer = 'granted';
  const items = new Map<string, string>();
  records = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission => grants.has(permission));
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async permissions => {
      showPrompt(permissions);
      return Object.fromEntries(
        permissions.map(name => [name, grants.has(name) ? 'granted' : answer]),
      ) as never;
    });
  jest
    .mocked(getPermissionsAsync)
    .mockImplementation(async () => getNotificationResponse(true));
  jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
    showPrompt([POST_NOTIFICATIONS]);
    return getNotificationResponse(answer !== 'never_ask_again');
  });
});

describe.each([29, 30, 31, 32])('on API level %i', apiLevel => {
  test('requests precise and approximate location together', async () => {
    const service = launchService(apiLevel);
    await service.requestPermission('wifi');
    expect(service.wifiPermissionKind).toBe('location');
    expect(prompts).toEqual([[ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]]);
  });

  test('does not accept approximate location', async () => {
    grants.add(ACCESS_COARSE_LOCATION);
    answer = 'denied';
    const status = await launchService(apiLevel).requestPermission('wifi');
    expect(status).toBe('denied');
  });

  test('leaves notifications that are turned off to system settings', async () => {
    const service = launchService(apiLevel);
    expect(await service.requestPermission('notifications')).toBe('blocked');
    expect(prompts).toEqual([]);
  });
});

describe.each([33, 34, 35, 36, 37])('on API level %i', apiLevel => {
  test('requests nearby devices and no location', async () => {
    const service = launchService(apiLevel);
    await service.requestPermission('wifi');
    expect(service.wifiPermissionKind).toBe('nearbyDevices');
    expect(prompts).toEqual([[NEARBY_WIFI_DEVICES]]);
  });

  test('requests notifications', async () => {
    await launchService(apiLevel).requestPermission('notifications');
    expect(prompts).toEqual([[POST_NOTIFICATIONS]]);
  });
});

describe.each([
  ['wifi', NEARBY_WIFI_DEVICES],
  ['notifications', POST_NOTIFICATIONS],
] as const)('the %s permission', (name, androidName) => {
  const getStatus = async () => (await launchService().getStatuses())[name];

  test('is undetermined at first, and reading it shows no prompt', async () => {
    expect(await getStatus()).toBe('undetermined');
    expect(prompts).toEqual([]);
  });

  test('is not requested again once granted', async () => {
    const statuses = await answerPrompts(name, 'granted', 'denied');
    expect(statuses).toEqual(['granted', 'granted']);
    expect(prompts).toHaveLength(1);
  });

  test('stays denied after a restart', async () => {
    await answerPrompts(name, 'denied');
    expect(await getStatus()).toBe('denied');
  });

  test('stays blocked after a restart', async () => {
    await answerPrompts(name, 'denied', 'never_ask_again');
    expect(await getStatus()).toBe('blocked');
  });

  test('is blocked only by the second prompt that ends without a rationale', async () => {
    expect(
      await answerPrompts(name, 'never_ask_again', 'never_ask_again'),
    ).toEqual(['denied', 'blocked']);
  });

  test('is granted after the owner allows it in system settings', async () => {
    await answerPrompts(name, 'denied', 'never_ask_again');
    grants.add(androidName);
    expect(await getStatus()).toBe('granted');
  });

  test('can be requested again after a later revocation', async () => {
    await answerPrompts(name, 'denied', 'never_ask_again');
    grants.add(androidName);
    await getStatus();
    grants.delete(androidName);
    expect(await getStatus()).toBe('denied');
  });

  test('is granted even when storage fails', async () => {
    records.getItem = () => Promise.reject(new Error('disk I/O error'));
    records.setItem = () => Promise.reject(new Error('disk full'));
    expect(await answerPrompts(name, 'granted')).toEqual(['granted']);
    expect(await getStatus()).toBe('granted');
  });
});
