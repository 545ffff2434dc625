import { SESSION_COLLECTION_SCHEMAS } from '../domain/schemas.js';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** The fields of a snapshot that are stored under their own names. */
export const GLOBAL_KEYS = ['preferences', 'contacts', 'groups'];
export const COLLECTION_NAMES = Object.keys(SESSION_COLLECTION_SCHEMAS);
/** The fields of SessionData. Each is stored under `<field>:<sessionId>`. */
export const SESSION_FIELDS = ['session', ...COLLECTION_NAMES];

const SESSION_KEY_PATTERN = new RegExp(`^(?:${SESSION_FIELDS.join('|')}):(.+)$`);
const BACKUP_KEY_PREFIX = 'backup:';

export function getSessionKey(field, sessionId) {
  return `${field}:${sessionId}`;
}

/** Returns the id of the session that owns `key`, or undefined for any other key. */
export function parseSessionId(key) {
  return SESSION_KEY_PATTERN.exec(key)?.[1];
}

export function isBackupKey(key) {
  return key.startsWith(BACKUP_KEY_PREFIX);
}

/** Returns the first `backup:<key>:<number>` that the Map `backupValues` does not hold. */
export function findUnusedBackupKey(key, backupValues) {
  for (let number = 1; ; number += 1) {
    const backupKey = `${BACKUP_KEY_PREFIX}${key}:${number}`;
    if (!backupValues.has(backupKey)) {
      return backupKey;
    }
  }
}
