import appConfig from '../app.json' with { type: 'json' };

import { createAppearance } from './appearance.js';
import { createBackButton } from './backButton.js';
import { createClipboard } from './clipboard.js';
import { createClock } from './clock.js';
import { createFiles } from './files.js';
import { createHaptics } from './haptics.js';
import { createId } from './ids.js';
import { createKeepAwake } from './keepAwake.js';
import { createLocale } from './locale.js';
import { createSharing } from './sharing.js';
import { createSpeech } from './speech/index.js';
import { createSplashScreen } from './splashScreen.js';
import { createStorage } from './storage.js';

export function createDeviceServices() {
  return {
    appearance: createAppearance(),
    appVersion: appConfig.expo.version,
    backButton: createBackButton(),
    clipboard: createClipboard(),
    clock: createClock(),
    createId,
    files: createFiles(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    locale: createLocale(),
    sharing: createSharing(),
    speech: createSpeech(),
    splashScreen: createSplashScreen(),
    storage: createStorage(),
  };
}
