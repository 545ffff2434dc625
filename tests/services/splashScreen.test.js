import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createSplashScreen } from '../../services/splashScreen.js';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

it('keeps the splash screen visible once created', () => {
  createSplashScreen();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  createSplashScreen().hide();
  expect(hide).toHaveBeenCalledTimes(1);
});
