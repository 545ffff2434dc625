/**
 * Reversible changes to a collection that other actions may edit in the meantime. A change is
 * `{ id, index, before, after }`, where a missing record is undefined.
 */
import { indexById } from '../utils/collections.js';

export function diffRecords(previousRecords, nextRecords) {
  if (previousRecords === nextRecords) {
    return [];
  }
  const previousById = indexById(previousRecords);
  const nextById = indexById(nextRecords);
  const changes = [];
  previousRecords.forEach((before, index) => {
    const after = nextById.get(before.id);
    if (after !== before) {
      changes.push({ id: before.id, index, before, after });
    }
  });
  nextRecords.forEach((after, index) => {
    if (!previousById.has(after.id)) {
      changes.push({ id: after.id, index, before: undefined, after });
    }
  });
  return changes;
}

export function invertChanges(changes) {
  return changes.map((change) => ({ ...change, before: change.after, after: change.before }));
}

/** Applies each change whose record is still as the change found it, and skips the others. */
export function applyChanges(records, changes) {
  if (changes.length === 0) {
    return records;
  }
  const recordsById = indexById(records);
  const changesById = indexById(changes.filter(({ id, before }) => recordsById.get(id) === before));
  if (changesById.size === 0) {
    return records;
  }
  const nextRecords = records
    .map((record) => (changesById.has(record.id) ? changesById.get(record.id).after : record))
    .filter((record) => record !== undefined);
  for (const { index, before, after } of changesById.values()) {
    if (before === undefined) {
      nextRecords.splice(index, 0, after);
    }
  }
  return nextRecords;
}
