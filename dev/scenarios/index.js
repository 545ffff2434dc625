import { MS_PER_MINUTE } from '../../constants/time.js';
import { createAppStore } from '../../store/createAppStore.js';
import { createFakeClock } from '../fakes/index.js';

import { DEMO_SCENARIOS } from './demoScenarios.js';
import { STORAGE_SCENARIOS } from './storageScenarios.js';

/** Each is `{ build?, afterSave? }`: store actions, then changes to the fake services. */
export const SCENARIOS = { ...DEMO_SCENARIOS, ...STORAGE_SCENARIOS };

/** Fills `services.storage` with the scenario `name`, if any, and with the given preferences. */
export async function loadScenario(name, services, { appearance, locale } = {}) {
  if (name !== null && !Object.hasOwn(SCENARIOS, name)) {
    throw new Error(
      `loadScenario: name=${name}, expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const { build, afterSave } = SCENARIOS[name] ?? {};
  const now = services.clock.getTime();
  const clock = createFakeClock(now);
  const store = createAppStore({ ...services, clock });
  await store.actions.launch();
  store.actions.setPreferences({ ...(appearance && { appearance }), ...(locale && { locale }) });

  build?.({
    store,
    actions: store.actions,
    now,
    locale: locale ?? 'en',
    setMinutesAgo: (minutes) => clock.setTime(Math.round(now - minutes * MS_PER_MINUTE)),
  });
  await store.actions.flushWrites();
  await afterSave?.(services);
}
