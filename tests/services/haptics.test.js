import { impactAsync, notificationAsync } from 'expo-haptics';

import { createHaptics } from '../../services/haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const haptics = createHaptics();

it('signals a match start with a medium impact', async () => {
  await haptics.signalMatchStart();
  expect(impactAsync).toHaveBeenLastCalledWith('medium');
});

it('signals a match finish with a success notification', async () => {
  await haptics.signalMatchFinish();
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});

it.each([
  ['signalMatchStart', impactAsync],
  ['signalMatchFinish', notificationAsync],
])('resolves %s when haptics are unavailable', async (methodName, libraryFunction) => {
  libraryFunction.mockRejectedValueOnce(new Error('Haptics are unavailable'));
  await expect(haptics[methodName]()).resolves.toBeUndefined();
});
