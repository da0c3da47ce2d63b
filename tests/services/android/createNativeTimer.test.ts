import {createNativeTimer} from 'src/services/android/createNativeTimer';

function setUp() {
  const nativeModule = {
    addListener: jest.fn(),
    startTimer: jest.fn(),
    cancelTimer: jest.fn(),
  };
  const timer = createNativeTimer(nativeModule);
  const getTimerId = (index: number) =>
    nativeModule.startTimer.mock.calls[index][0];
  const fireTimer = (index: number) =>
    nativeModule.addListener.mock.calls[0][1]({timerId: getTimerId(index)});
  return {timer, nativeModule, getTimerId, fireTimer};
}

test('passes the delay to Android', () => {
  const {timer, nativeModule} = setUp();
  timer.schedule(1500, jest.fn());
  expect(nativeModule.startTimer).toHaveBeenCalledWith(
    expect.any(Number),
    1500,
  );
});

test('runs only the callback of the timer that fired', () => {
  const {timer, fireTimer} = setUp();
  const firedNames: string[] = [];
  timer.schedule(2000, () => firedNames.push('first'));
  timer.schedule(1000, () => firedNames.push('second'));
  fireTimer(1);
  expect(firedNames).toEqual(['second']);
});

test('cancels the native timer', () => {
  const {timer, nativeModule, getTimerId} = setUp();
  timer.schedule(1000, jest.fn())();
  expect(nativeModule.cancelTimer).toHaveBeenCalledWith(getTimerId(0));
});

test('ignores an event that was in flight when its timer was cancelled', () => {
  const {timer, fireTimer} = setUp();
  const callback = jest.fn();
  timer.schedule(1000, callback)();
  fireTimer(0);
  expect(callback).not.toHaveBeenCalled();
});
