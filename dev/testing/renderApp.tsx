import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { type Seed, seedStorage } from '@/dev/seedStorage';
import { NOW_MS } from '@/dev/testing/testClock';
import { createTestServices, type TestServices } from '@/dev/testing/testServices';
import { App } from '@/src/App';
import { DOUBLE_TAP_DELAY_MS } from '@/src/components/ui/DoubleTapGuard';
import { openStorage } from '@/src/storage/storage';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await AsyncStorage.clear();
});

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the screen has reacted to the last event and accepts the next tap. */
export async function waitForIdle(): Promise<void> {
  await advanceTime(0);
  await advanceTime(DOUBLE_TAP_DELAY_MS);
}

/** Starts the app on whatever is stored. With empty storage, that is a new install. */
export async function launchApp(services = createTestServices()): Promise<TestServices> {
  render(<App services={services} />);
  await waitForIdle();
  return services;
}

/** Starts the app on Home, for a learner who has finished onboarding and has the data of `seed`. */
export async function renderApp(seed?: Seed, services?: TestServices): Promise<TestServices> {
  await seedStorage(seed);
  return launchApp(services);
}

/** Ends the app without a background event, as the system does, and starts it again. */
export async function restartApp(services?: TestServices): Promise<TestServices> {
  screen.unmount();
  await advanceTime(0);
  return launchApp(services);
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await waitForIdle();
}

export async function pressElement(element: Parameters<typeof userEvent.press>[0]): Promise<void> {
  await userEvent.press(element);
  await waitForIdle();
}

export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  await pressElement(screen.getByRole(role, { name }));
}

export async function readStoredData() {
  return (await openStorage(AsyncStorage)).loadedData;
}
