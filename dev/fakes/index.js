import { createFakeAppearance } from './fakeAppearance.js';
import { createFakeBackButton } from './fakeBackButton.js';
import { createFakeClipboard } from './fakeClipboard.js';
import { createFakeClock } from './fakeClock.js';
import { createFakeFiles } from './fakeFiles.js';
import { createFakeHaptics } from './fakeHaptics.js';
import { createFakeIdGenerator } from './fakeIdGenerator.js';
import { createFakeKeepAwake } from './fakeKeepAwake.js';
import { createFakeLocale } from './fakeLocale.js';
import { createFakeSharing } from './fakeSharing.js';
import { createFakeSpeech } from './fakeSpeech.js';
import { createFakeSplashScreen } from './fakeSplashScreen.js';
import { createInMemoryStorage } from './inMemoryStorage.js';

export {
  createFakeAppearance,
  createFakeBackButton,
  createFakeClipboard,
  createFakeClock,
  createFakeFiles,
  createFakeHaptics,
  createFakeIdGenerator,
  createFakeKeepAwake,
  createFakeLocale,
  createFakeSharing,
  createFakeSpeech,
  createFakeSplashScreen,
  createInMemoryStorage,
};

/** The interface of `createDeviceServices`, with no dependency on React Native or a browser. */
export function createFakeServices(overrides = {}) {
  return {
    appearance: createFakeAppearance(),
    appVersion: '1.0.0',
    backButton: createFakeBackButton(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    createId: createFakeIdGenerator(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    locale: createFakeLocale(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    splashScreen: createFakeSplashScreen(),
    storage: createInMemoryStorage(),
    ...overrides,
  };
}
