import { createFakeServices } from '../fakes/index.js';

import { createBrowserAppearance } from './browserAppearance.js';
import { createBrowserBackButton } from './browserBackButton.js';
import { createBrowserFiles } from './browserFiles.js';
import { createBrowserSharing } from './browserSharing.js';

/** The fakes, with the device adapters whose libraries also run in a browser. */
export function createBrowserServices({ appVersion, clipboard, clock, createId, locale, storage }) {
  const files = createBrowserFiles();
  return createFakeServices({
    appearance: createBrowserAppearance(),
    appVersion,
    backButton: createBrowserBackButton(),
    clipboard,
    clock,
    createId,
    files,
    locale,
    sharing: createBrowserSharing(files.exportedFiles),
    storage,
  });
}
