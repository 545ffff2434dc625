import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, ScrollView } from 'react-native';

import AppRoot from '../../../app/AppRoot.jsx';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../constants/time.js';
import { createFakeServices } from '../../../dev/fakes/index.js';
import { loadScenario } from '../../../dev/scenarios/index.js';

import { seedStorage } from './seedStorage.js';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

/** Covers a few animation frames and the zero-delay timers that an action chains. */
const SETTLE_DURATION_MS = 50;
/** Covers the longest interval and timeout in the app. */
const MAX_TIMER_DURATION_MS = 20 * MS_PER_SECOND;

// Reanimated warns about a scroll view that has no native view tag.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

/** Runs pending promises, writes and short timers. The fake clock does not move. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

async function launchApp(services) {
  render(<AppRoot services={services} />);
  await flushUpdates();
}

/**
 * Launches the app on fake services, and returns them. The storage holds the dev `scenario`, the
 * `preferences`, and whatever `seed` adds (see seedStorage). `services` overrides single fakes.
 */
export async function renderApp({
  scenario = null,
  seed,
  preferences,
  services: overrides,
  windowSize = WINDOW_SIZES.phone,
} = {}) {
  const services = createFakeServices(overrides);
  jest.useFakeTimers({ now: services.clock.getTime() });
  AppState.addEventListener.mockClear();
  if (scenario !== null) {
    await loadScenario(scenario, services);
  }
  if (seed || preferences) {
    await seedStorage(services, { seed, preferences });
  }
  setWindowSize(windowSize);
  await launchApp(services);
  return services;
}

/** Ends the app and launches it again. Only what is in `services.storage` survives. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Moves the fake clock by `durationMs`, and fires the timers that are due. */
export async function advanceTime({ clock }, durationMs) {
  clock.advance(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(Math.min(durationMs, MAX_TIMER_DURATION_MS)));
}

export function advanceMinutes(services, minutes) {
  return advanceTime(services, minutes * MS_PER_MINUTE);
}

/** Emits the AppState change of a return from the background, without firing any timer. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener('active')));
}
