import { groupBy } from '../../utils/collections.js';
import { countCodePoints } from '../../utils/text.js';

/** A longer note would crowd the name off a court tile. */
const MAX_SUFFIX_LENGTH = 16;

/** A note of digits alone could equal the number of another namesake. */
function isUsableSuffix(note = '') {
  return /\D/.test(note) && countCodePoints(note) <= MAX_SUFFIX_LENGTH;
}

/**
 * Returns a Map from id to a name that tells namesakes apart: by a short note if unique,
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
        const canUseNote = isUsableSuffix(note) && entriesByNote.get(note).length === 1;
        namesById.set(id, `${name} (${canUseNote ? note : index + 1})`);
      }
    });
  }
  return namesById;
}
