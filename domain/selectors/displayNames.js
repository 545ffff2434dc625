import { groupBy } from '../../utils/collections.js';

/**
 * Returns a Map from id to a name that tells namesakes apart: by note where the notes differ,
 * otherwise by a number in list order. Each entry is `{ id, name, nameKey, note }`.
 */
export function createDisplayNames(entries) {
  const namesById = new Map();
  for (const namesakes of groupBy(entries, (entry) => entry.nameKey).values()) {
    const entriesByNote = groupBy(namesakes, (entry) => entry.note);
    namesakes.forEach(({ id, name, note }, index) => {
      if (namesakes.length === 1) {
        namesById.set(id, name);
      } else {
        const hasUniqueNote = note && entriesByNote.get(note).length === 1;
        namesById.set(id, `${name} (${hasUniqueNote ? note : index + 1})`);
      }
    });
  }
  return namesById;
}
