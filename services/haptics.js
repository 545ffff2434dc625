import * as Haptics from 'expo-haptics';

import { ignoreFailure } from './ignoreFailure.js';

export function createHaptics() {
  return {
    signalMatchStart: ignoreFailure(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
    signalMatchFinish: ignoreFailure(() =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    ),
  };
}
