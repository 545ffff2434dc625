import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createAppearance } from '../../services/appearance.js';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const DARK_SETTINGS = { appearance: 'dark', backgroundColor: '#111827' };

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies appearance=%s as the color scheme %s', async (appearance, expectedColorScheme) => {
  jest.spyOn(Appearance, 'setColorScheme');
  await createAppearance().apply({ ...DARK_SETTINGS, appearance });
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

it('sets the background color of the root view', async () => {
  await createAppearance().apply(DARK_SETTINGS);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#111827');
});

it('resolves when the background color cannot be set', async () => {
  setBackgroundColorAsync.mockRejectedValueOnce(new Error('The current activity is unavailable'));
  await expect(createAppearance().apply(DARK_SETTINGS)).resolves.toBeUndefined();
});
