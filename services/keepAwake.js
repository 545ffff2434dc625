import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreFailure } from './ignoreFailure.js';

/** The screen stays on while any tag is active. Android rejects both calls without an activity. */
export function createKeepAwake() {
  return {
    activate: ignoreFailure(activateKeepAwakeAsync),
    deactivate: ignoreFailure(deactivateKeepAwake),
  };
}
