import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { ignoreFailure } from './ignoreFailure.js';

export function createAppearance() {
  return {
    /** Themes the native parts: the keyboard, system sheets, and the window during a rotation. */
    apply: ignoreFailure(({ appearance, backgroundColor }) => {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      return setBackgroundColorAsync(backgroundColor);
    }),
  };
}
