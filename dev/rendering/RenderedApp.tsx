import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  BackHandler,
  Text,
} from 'react-native';

import type {TestPhone} from 'dev/standIns/TestPhone';
import {flushPromises} from 'dev/standIns/timers';
import {App} from 'src/App';

const TRANSITION_DURATION_MS = 500;
const WINDOW_METRICS = {
  insets: {top: 24, right: 0, bottom: 24, left: 0},
  frame: {x: 0, y: 0, width: 390, height: 844},
};

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** The app in React Native's test renderer, with the events that Android sends. */
export class RenderedApp {
  /** How many times React has committed a change. */
  commitCount = 0;

  private readonly backListeners = new Set<BackListener>();
  private readonly appStateListeners = new Set<
    (state: AppStateStatus) => void
  >();

  private constructor(private readonly phone: TestPhone) {
    jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
    AppState.currentState = 'active';
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_type, listener) => {
        this.appStateListeners.add(listener);
        return {remove: () => this.appStateListeners.delete(listener)};
      });
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_type, listener) => {
        this.backListeners.add(listener);
        return {remove: () => this.backListeners.delete(listener)};
      });
  }

  /** Reduced motion is the default, because it makes navigation immediate. */
  static async render(
    phone: TestPhone,
    {isMotionReduced = true} = {},
  ): Promise<RenderedApp> {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(isMotionReduced);
    const app = new RenderedApp(phone);
    render(
      <Profiler id="app" onRender={() => (app.commitCount += 1)}>
        <App runtime={phone.runtime} />
      </Profiler>,
    );
    const safeAreaProvider = await screen.findByTestId('safe-area');
    await app.perform(() =>
      fireEvent(safeAreaProvider, 'insetsChange', {
        nativeEvent: WINDOW_METRICS,
      }),
    );
    return app;
  }

  /** Runs `action`, then lets promises, renders and transitions finish. */
  async perform(action: () => unknown): Promise<void> {
    await act(async () => {
      action();
      await flushPromises();
    });
    await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
  }

  press(name: string | RegExp): Promise<void> {
    const button = screen.getByRole('button', {name});
    return this.perform(() => fireEvent.press(button));
  }

  /** As on Android, the newest listener is asked first. */
  pressHardwareBack(): Promise<void> {
    return this.perform(() =>
      [...this.backListeners].reverse().some(listener => listener({} as never)),
    );
  }

  setInForeground(isInForeground: boolean): Promise<void> {
    return this.perform(() => {
      AppState.currentState = isInForeground ? 'active' : 'background';
      this.appStateListeners.forEach(listener =>
        listener(AppState.currentState),
      );
      this.phone.services.lifecycle.setInForeground(isInForeground);
    });
  }

  emitTick(): Promise<void> {
    return this.perform(() => this.phone.services.sharing.emitTicks(1));
  }

  /** Returns the content of each Text, on any screen, that `action` re-renders. */
  async listRenderedTexts(action: () => Promise<void>): Promise<unknown[]> {
    const listProps = (): {children?: unknown}[] =>
      screen.UNSAFE_getAllByType(Text).map(text => text.props);
    const previousProps = new Set(listProps());
    await action();
    return listProps()
      .filter(props => !previousProps.has(props))
      .map(props => props.children);
  }
}
