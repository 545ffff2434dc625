export const BACKUP_FORMAT = 'rallyrota-backup';
export const BACKUP_FORMAT_VERSION = 1;

/**
 * Returns the JSON text of a backup file. `format` is written first, because `parseBackup`
 * recognizes a truncated file by it.
 */
export function serializeBackup({ preferences, contacts, groups, sessions }, createdAt) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    preferences,
    contacts,
    groups,
    sessions: [...sessions.values()],
  });
}
