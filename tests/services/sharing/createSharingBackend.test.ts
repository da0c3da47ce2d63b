import {
  NOTIFICATION,
  createBackendFixture,
} from 'dev/nativeModule/backendFixture';

it('reports a change of upstream without a session', () => {
  const {phone, changes} = createBackendFixture();
  phone.setUpstream(null);
  expect(changes).toEqual([{kind: 'upstreamChanged', upstream: null}]);
});

it("passes on the notification's Stop", async () => {
  const {backend, phone} = createBackendFixture();
  const onStopRequested = jest.fn();
  backend.events.on('stopRequested', onStopRequested);
  await backend.startForeground(NOTIFICATION);
  phone.tapNotificationStop();
  expect(onStopRequested).toHaveBeenCalledTimes(1);
});

it('reports a service that Android destroys as INTERRUPTED', async () => {
  const {backend, phone, changes} = createBackendFixture();
  await backend.startForeground(NOTIFICATION);
  phone.events.emit('serviceDestroyed');
  expect(changes).toMatchObject([
    {kind: 'failed', error: {code: 'INTERRUPTED'}},
  ]);
});

it('passes on a tap on the idle tile', () => {
  const {backend, phone} = createBackendFixture();
  const onStartRequested = jest.fn();
  backend.events.on('startRequested', onStartRequested);
  phone.tapTile();
  expect(onStartRequested).toHaveBeenCalledTimes(1);
});

it('confirms a tap on the tile once', async () => {
  const {backend, phone} = createBackendFixture();
  phone.tapTile();
  expect(await backend.consumeStartRequest()).toBe(true);
  expect(await backend.consumeStartRequest()).toBe(false);
});

it('rejects with an AppError when a native call throws', async () => {
  const {backend, phone} = createBackendFixture();
  phone.faults.inject('getUpstream', {kind: 'reject'});
  await expect(backend.getUpstream()).rejects.toMatchObject({
    name: 'AppError',
    code: 'UNEXPECTED',
  });
});
