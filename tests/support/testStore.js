import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createFakeIdGenerator } from '../../dev/fakes/fakeIdGenerator.js';
import { createInMemoryStorage } from '../../dev/fakes/inMemoryStorage.js';
import { createAppStore } from '../../store/createAppStore.js';
import { toSnapshot } from '../../store/state.js';

import { START_TIME } from './testData.js';

/** Launches the real store on a storage that holds `entries`. */
export async function launchStore(entries = {}) {
  const storage = createInMemoryStorage(entries);
  const clock = createFakeClock(START_TIME);
  const { actions, getState } = createAppStore({
    storage,
    clock,
    createId: createFakeIdGenerator(),
  });
  await actions.launch();
  await actions.flushWrites();
  const getSnapshot = () => toSnapshot(getState(), getState().closedSessions);
  return { storage, clock, actions, getState, getSnapshot };
}

/** Launches a second store on what `app` has written, and opens each session to validate it. */
export async function relaunchStore(app) {
  const nextApp = await launchStore(app.storage.getEntries());
  for (const sessionId of nextApp.getState().closedSessions.keys()) {
    nextApp.actions.openSession({ sessionId });
  }
  return nextApp;
}
