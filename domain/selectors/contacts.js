import { indexById } from '../../utils/collections.js';
import { memoizeByReference } from '../../utils/memoize.js';
import { compareText, normalizeForSearch } from '../../utils/text.js';

import { createDisplayNames } from './displayNames.js';

export const indexContacts = memoizeByReference(indexById);

/** The comparison key of the name of a contact or a player. */
export const getNameKey = memoizeByReference((record) => normalizeForSearch(record.name));

/** The record that supplies `player`'s name and rating: the contact while it exists. */
export function getProfile(player, contacts) {
  return indexContacts(contacts).get(player.contactId) ?? player;
}

/** A Map from contact id to the name to display, which tells namesakes apart. */
export const getContactNames = memoizeByReference((contacts) =>
  createDisplayNames(contacts.map((contact) => ({ ...contact, nameKey: getNameKey(contact) }))),
);

// Intl.Collator is a native call for each comparison on Hermes, so the search keys are compared.
const sortByName = memoizeByReference((records) =>
  records
    .map((record) => ({ record, key: getNameKey(record) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ record }) => record),
);

const getSearchKey = memoizeByReference(({ name, note = '' }) =>
  normalizeForSearch(`${name} ${note}`),
);

/** Returns a predicate that tests whether a record's name or note contains `query`. */
export function createSearchFilter(query) {
  const queryKey = normalizeForSearch(query);
  return (record) => queryKey === '' || getSearchKey(record).includes(queryKey);
}

/** The contacts or groups that match `query`, sorted by name. */
export function searchByName(records, query) {
  return sortByName(records).filter(createSearchFilter(query));
}

export function hasNamesake(contacts, name, contactId) {
  const nameKey = normalizeForSearch(name);
  return contacts.some((contact) => contact.id !== contactId && getNameKey(contact) === nameKey);
}
