/**
 * Turns stored strings into state. A repair is `{ key, rawValue, value }`: the string that could
 * not be read in full (undefined when the key is missing), and the value that replaces it.
 */
import { MATCH_TYPES, ROTATION_MODES } from '../constants/options.js';
import { MS_PER_MINUTE } from '../constants/time.js';
import { PLACEHOLDER_NAME, repairSession } from '../domain/repairSession.js';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  SESSION_COLLECTION_SCHEMAS,
  sessionSchema,
} from '../domain/schemas.js';

import {
  COLLECTION_NAMES,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getSessionKey,
  parseSessionId,
} from './keys.js';
import {
  parseJson,
  salvageContacts,
  salvageFields,
  salvageGroups,
  salvageObjects,
  salvageRecords,
} from './salvage.js';

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

function createSessionDefaults(id, now) {
  const localTime = now - new Date(now).getTimezoneOffset() * MS_PER_MINUTE;
  return {
    id,
    name: PLACEHOLDER_NAME,
    sport: 'other',
    date: new Date(localTime).toISOString().slice(0, ISO_DATE_LENGTH),
    endTime: null,
    defaultType: MATCH_TYPES[0],
    rotationMode: ROTATION_MODES[0],
    status: 'active',
    createdAt: now,
    sourceSessionId: null,
    columnCount: null,
    disabledGroupIds: [],
  };
}

function salvageSessionRecord(input, id, now) {
  const { value, isIntact } = salvageFields(sessionSchema, input, () =>
    createSessionDefaults(id, now),
  );
  return value.id === id ? { value, isIntact } : { value: { ...value, id }, isIntact: false };
}

/** Any of a session's keys identifies it, so a lost session record orphans no collection. */
function findSessionIds(keys) {
  const ids = new Set([...keys].map(parseSessionId));
  return [...ids].filter((id) => sessionSchema.shape.id.safeParse(id).success);
}

/**
 * Returns `{ snapshot, repairs }` for the Map `entries`. The records that a session owns are not
 * validated here; see `validateSessionData`. `now` dates a session whose record is lost.
 */
export function decodeSnapshot(entries, now) {
  const repairs = [];
  function decodeValue(key, valueIfMissing, salvageValue) {
    const rawValue = entries.get(key);
    const { value, isIntact } = salvageValue(
      rawValue === undefined ? valueIfMissing : parseJson(rawValue),
    );
    if (!isIntact) {
      repairs.push({ key, rawValue, value });
    }
    return value;
  }

  function decodeSession(id) {
    const data = {
      session: decodeValue(getSessionKey('session', id), null, (input) =>
        salvageSessionRecord(input, id, now),
      ),
    };
    for (const name of COLLECTION_NAMES) {
      data[name] = decodeValue(getSessionKey(name, id), [], salvageObjects);
    }
    return data;
  }

  decodeValue(FORMAT_VERSION_KEY, FORMAT_VERSION, (input) => ({
    value: FORMAT_VERSION,
    isIntact: input === FORMAT_VERSION,
  }));
  const preferences = decodeValue('preferences', DEFAULT_PREFERENCES, (input) =>
    salvageFields(preferencesSchema, input, () => DEFAULT_PREFERENCES),
  );
  const contacts = decodeValue('contacts', [], salvageContacts);
  const groups = decodeValue('groups', [], (input) => salvageGroups(input, contacts));
  const sessions = new Map(findSessionIds(entries.keys()).map((id) => [id, decodeSession(id)]));
  return { snapshot: { preferences, contacts, groups, sessions }, repairs };
}

/** Returns `{ data, repairs }`, where `data` holds only valid records that agree with each other. */
export function validateSessionData(storedData) {
  const validData = { session: storedData.session };
  const damagedNames = new Set();
  for (const name of COLLECTION_NAMES) {
    const { value, isIntact } = salvageRecords(SESSION_COLLECTION_SCHEMAS[name], storedData[name]);
    validData[name] = value;
    if (!isIntact) {
      damagedNames.add(name);
    }
  }
  const data = repairSession(validData);
  const repairs = COLLECTION_NAMES.filter(
    (name) => damagedNames.has(name) || data[name] !== validData[name],
  ).map((name) => ({
    key: getSessionKey(name, data.session.id),
    // Serialized again, so that launch need not keep the string of every stored session.
    rawValue: JSON.stringify(storedData[name]),
    value: data[name],
  }));
  return { data, repairs };
}
