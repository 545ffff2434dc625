import { indexById } from '../../utils/collections.js';
import { checkLimit } from '../refusals.js';

export function countRecords({ contacts, groups, sessions }) {
  return { contacts: contacts.length, groups: groups.length, sessions: sessions.size };
}

function subtractCounts(counts, subtrahends) {
  return Object.fromEntries(
    Object.entries(counts).map(([item, count]) => [item, count - subtrahends[item]]),
  );
}

function appendAbsentRecords(records, backupRecords) {
  const recordsById = indexById(records);
  const absentRecords = backupRecords.filter((record) => !recordsById.has(record.id));
  return absentRecords.length === 0 ? records : [...records, ...absentRecords];
}

/**
 * Adds to the snapshot `current` the contacts, groups and whole sessions of `backup` whose ids it
 * lacks. Returns `{ snapshot, addedCounts, keptCounts }` or a limit refusal. `keptCounts` counts
 * the records of `backup` that were already present and are left unchanged.
 */
export function mergeBackup(current, backup) {
  const absentSessions = [...backup.sessions].filter(([id]) => !current.sessions.has(id));
  const snapshot = {
    preferences: current.preferences,
    contacts: appendAbsentRecords(current.contacts, backup.contacts),
    groups: appendAbsentRecords(current.groups, backup.groups),
    sessions: new Map([...current.sessions, ...absentSessions]),
  };
  const counts = countRecords(snapshot);
  const addedCounts = subtractCounts(counts, countRecords(current));
  const keptCounts = subtractCounts(countRecords(backup), addedCounts);
  const limitRefusal = Object.entries(counts)
    .map(([item, count]) => checkLimit(item, count))
    .find(Boolean);
  return limitRefusal ?? { snapshot, addedCounts, keptCounts };
}

/** The result of `mergeBackup` for a restore that discards the current data and preferences. */
export function replaceWithBackup(backup) {
  const emptySnapshot = { ...backup, contacts: [], groups: [], sessions: new Map() };
  return mergeBackup(emptySnapshot, backup);
}
