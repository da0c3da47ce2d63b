import {
  NOTIFICATION,
  createBackendFixture,
  deferRejection,
} from 'dev/nativeModule/backendFixture';

const NEWER_NOTIFICATION = {...NOTIFICATION, title: 'Sharing'};

it('holds the wake lock exactly from start to stop', async () => {
  const {backend, phone} = createBackendFixture();
  expect(phone.service.isWakeLockHeld).toBe(false);
  await backend.startForeground(NOTIFICATION);
  expect(phone.service.isWakeLockHeld).toBe(true);
  await backend.stopForeground();
  expect(phone.service.isWakeLockHeld).toBe(false);
});

it('shows the latest notification', async () => {
  const {backend, phone} = createBackendFixture();
  await backend.startForeground(NOTIFICATION);
  await backend.updateNotification(NEWER_NOTIFICATION);
  expect(phone.service.notification).toEqual(NEWER_NOTIFICATION);
});

it('sends no update to Android after a stop', async () => {
  const {backend, phone} = createBackendFixture();
  await backend.startForeground(NOTIFICATION);
  await backend.stopForeground();
  phone.faults.inject('updateNotification', {kind: 'reject'});
  await expect(
    backend.updateNotification(NEWER_NOTIFICATION),
  ).resolves.toBeUndefined();
});

it('does not start while notifications are turned off', async () => {
  const {backend, phone} = createBackendFixture();
  phone.service.areNotificationsEnabled = false;
  await expect(backend.startForeground(NOTIFICATION)).rejects.toMatchObject({
    code: 'NOTIFICATION_DENIED',
  });
  expect(phone.service.isWakeLockHeld).toBe(false);
});

it('reports SERVICE_FAILED when Android refuses the service', async () => {
  const {backend, phone} = createBackendFixture();
  phone.faults.inject('startService', {kind: 'reject'});
  await expect(backend.startForeground(NOTIFICATION)).rejects.toMatchObject({
    code: 'SERVICE_FAILED',
  });
});

it('stops successfully when nothing was started', async () => {
  const {backend} = createBackendFixture();
  await expect(backend.stopForeground()).resolves.toBeUndefined();
});

it.each(['areNotificationsEnabled', 'startService'] as const)(
  'holds no wake lock when %s finishes after the stop',
  async methodName => {
    const {backend, phone, timer} = createBackendFixture();
    phone.faults.inject(methodName, {kind: 'delay', delayMs: 20_000});
    const start = deferRejection(backend.startForeground(NOTIFICATION));
    await timer.advanceTime(100);
    await backend.stopForeground();
    await expect(start).rejects.toThrow('superseded');
    await timer.advanceTime(20_000);
    expect(phone.service.isWakeLockHeld).toBe(false);
  },
);

it('stops a late service although the first attempt fails', async () => {
  const {backend, phone, timer} = createBackendFixture();
  phone.faults.inject('startService', {kind: 'delay', delayMs: 20_000});
  void deferRejection(backend.startForeground(NOTIFICATION));
  await timer.advanceTime(100);
  await backend.stopForeground();
  phone.faults.inject('stopService', {kind: 'reject'});
  await timer.advanceTime(30_000);
  expect(phone.service.isWakeLockHeld).toBe(false);
});

it('keeps a newer service when a superseded start finishes', async () => {
  const {backend, phone, timer} = createBackendFixture();
  phone.faults.inject('startService', {kind: 'delay', delayMs: 20_000});
  void deferRejection(backend.startForeground(NOTIFICATION));
  await timer.advanceTime(100);
  await backend.stopForeground();
  await backend.startForeground(NEWER_NOTIFICATION);
  await timer.advanceTime(20_000);
  expect(phone.service.isWakeLockHeld).toBe(true);
});

it('keeps a newer service when a slow stop finishes', async () => {
  const {backend, phone, timer, completeCall} = createBackendFixture();
  await backend.startForeground(NOTIFICATION);
  phone.faults.inject('stopService', {kind: 'delay', delayMs: 2000});
  void backend.stopForeground();
  await completeCall(backend.startForeground(NEWER_NOTIFICATION));
  await timer.advanceTime(2000);
  expect(phone.service.notification).toEqual(NEWER_NOTIFICATION);
});

it('stops on a retry after a stop that never finished', async () => {
  const {backend, phone, completeCall} = createBackendFixture();
  await backend.startForeground(NOTIFICATION);
  phone.faults.inject('stopService', {kind: 'hang'});
  await expect(completeCall(backend.stopForeground())).rejects.toMatchObject({
    code: 'TIMEOUT',
  });
  await backend.stopForeground();
  expect(phone.service.isWakeLockHeld).toBe(false);
});
