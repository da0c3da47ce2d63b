import {EventEmitter} from 'eventemitter3';
import {AppState} from 'react-native';

import {createLifecycleService} from 'src/services/android/createLifecycleService';

function setUp() {
  const nativeEvents = new EventEmitter();
  const lifecycle = createLifecycleService({
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return {remove: () => nativeEvents.off(eventName, listener)};
    },
  });
  return {lifecycle, nativeEvents};
}

test.each([
  ['active', true],
  ['background', false],
] as const)('reads the state %s as foreground: %s', (state, expected) => {
  AppState.currentState = state;
  expect(setUp().lifecycle.isInForeground()).toBe(expected);
});

test('reports leaving and entering the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  setUp().lifecycle.addForegroundListener(listener);
  const [, changeState] = addEventListener.mock.lastCall!;
  changeState('background');
  changeState('active');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports a notification tap until the listener is removed', () => {
  const {lifecycle, nativeEvents} = setUp();
  const listener = jest.fn();
  const removeListener = lifecycle.addHomeRequestListener(listener);
  nativeEvents.emit('homeRequested');
  removeListener();
  nativeEvents.emit('homeRequested');
  expect(listener).toHaveBeenCalledTimes(1);
});
