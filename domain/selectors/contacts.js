import { indexById } from '../../utils/collections.js';
import { memoizeByReference } from '../../utils/memoize.js';
import { normalizeForSearch } from '../../utils/text.js';

export const indexContacts = memoizeByReference(indexById);

/** The comparison key of the name of a contact or a player. */
export const getNameKey = memoizeByReference((record) => normalizeForSearch(record.name));

/** The record that supplies `player`'s name and rating: the contact while it exists. */
export function getProfile(player, contacts) {
  return indexContacts(contacts).get(player.contactId) ?? player;
}
