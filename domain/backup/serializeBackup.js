import { yieldToEventLoop } from './yieldToEventLoop.js';

export const BACKUP_FORMAT = 'rallyrota-backup';
export const BACKUP_FORMAT_VERSION = 1;

const SESSIONS_PER_TASK = 20;

async function serializeSessions(sessions) {
  const texts = [];
  for (const data of sessions.values()) {
    texts.push(JSON.stringify(data));
    if (texts.length % SESSIONS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
  }
  return `[${texts.join()}]`;
}

/**
 * Resolves to the JSON text of a backup file. `format` is written first, because `parseBackup`
 * recognizes a truncated file by it.
 */
export async function serializeBackup({ preferences, contacts, groups, sessions }, createdAt) {
  const headerText = JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    preferences,
    contacts,
    groups,
  });
  const unclosedHeaderText = headerText.slice(0, -1);
  return `${unclosedHeaderText},"sessions":${await serializeSessions(sessions)}}`;
}
