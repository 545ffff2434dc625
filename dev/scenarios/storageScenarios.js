import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '../../storage/keys.js';

import { buildClubNight } from './demoScenarios.js';

const createScenario = (afterSave) => ({ build: buildClubNight, afterSave });

export const STORAGE_SCENARIOS = {
  'failed-write': createScenario(({ storage }) => storage.setWritesFailing(true)),
  'failed-read': createScenario(({ storage }) => storage.setReadsFailing(true)),
  'corrupt-data': createScenario(({ storage }) => storage.multiSet([['groups', '[{"id":']])),
  'newer-format': createScenario(({ storage }) =>
    storage.multiSet([[FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1)]]),
  ),
};
