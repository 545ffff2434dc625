/** Transitions of `contacts` and `groups`. Each returns the collections that it changes. */
import { DEFAULT_RATING } from '../../constants/limits.js';
import { GROUP_SIZES } from '../../constants/options.js';
import { findById, removeWhere, updateById, updateByIds } from '../../utils/collections.js';
import { assertLegal, checkLimit, parseFields } from '../refusals.js';
import { contactFieldsSchema, groupFieldsSchema } from '../schemas.js';
import { indexContacts } from '../selectors/contacts.js';

import { getRecord } from './records.js';

function createContact(fields, { now, createId }) {
  return { ...fields, id: createId(), createdAt: now };
}

export function saveContact({ contactId, ...input }, context) {
  const { contacts } = context;
  const { fields, refusal } = parseFields(contactFieldsSchema, input);
  if (refusal) {
    return { refusal };
  }
  if (contactId) {
    getRecord(contacts, contactId, 'contact');
    return { contacts: updateById(contacts, contactId, fields) };
  }
  const contact = createContact(fields, context);
  return checkLimit('contacts', contacts.length + 1) ?? { contacts: [...contacts, contact] };
}

/**
 * Resolves entries to `profiles` (`{ contactId, name, rating }`) and the resulting `contacts`.
 * `{ contactId, rating? }` is an existing contact, whose rating is updated if one is given.
 * `{ name, rating?, note?, isGuest? }` is a new contact, or for a guest no contact at all.
 */
export function resolveEntries(entries, context) {
  const contactsById = indexContacts(context.contacts);
  const changedRatingsById = new Map();
  const newContacts = [];
  const profiles = [];
  for (const { contactId, isGuest, ...input } of entries) {
    const contact = contactsById.get(contactId);
    assertLegal(!contactId || contact !== undefined, `contact ${contactId} does not exist`);
    const { fields, refusal } = parseFields(contactFieldsSchema, {
      rating: DEFAULT_RATING,
      ...contact,
      ...input,
    });
    if (refusal) {
      return { refusal };
    }
    if (contact && contact.rating !== fields.rating) {
      changedRatingsById.set(contactId, fields.rating);
    }
    const newContact = contact || isGuest ? null : createContact(fields, context);
    if (newContact) {
      newContacts.push(newContact);
    }
    const { name, rating } = fields;
    profiles.push({ contactId: (contact ?? newContact)?.id ?? null, name, rating });
  }

  const updatedContacts = updateByIds(context.contacts, changedRatingsById.keys(), ({ id }) => ({
    rating: changedRatingsById.get(id),
  }));
  const contacts = newContacts.length > 0 ? [...updatedContacts, ...newContacts] : updatedContacts;
  return checkLimit('contacts', contacts.length) ?? { contacts, profiles };
}

export function importContacts({ entries }, context) {
  const { contacts, refusal } = resolveEntries(entries, context);
  return refusal ? { refusal } : { contacts };
}

/** The groups that deleting `contactId` would leave with too few members. */
export function findGroupsDeletedWith(groups, contactId) {
  return groups.filter(
    ({ kind, memberIds }) =>
      memberIds.includes(contactId) && memberIds.length <= GROUP_SIZES[kind].min,
  );
}

export function deleteContact({ contactId }, { contacts, groups }) {
  const contact = getRecord(contacts, contactId, 'contact');
  const deletedGroups = findGroupsDeletedWith(groups, contactId);
  const remainingGroups = removeWhere(groups, (group) => deletedGroups.includes(group));
  const reducedGroupIds = remainingGroups
    .filter((group) => group.memberIds.includes(contactId))
    .map((group) => group.id);
  return {
    contacts: contacts.filter((other) => other !== contact),
    groups: updateByIds(remainingGroups, reducedGroupIds, ({ memberIds }) => ({
      memberIds: memberIds.filter((id) => id !== contactId),
    })),
  };
}

export function saveGroup({ groupId, ...input }, { contacts, groups, createId }) {
  const { fields, refusal } = parseFields(groupFieldsSchema, input);
  if (refusal) {
    return { refusal };
  }
  const unknownIds = fields.memberIds.filter((id) => !findById(contacts, id));
  assertLegal(unknownIds.length === 0, `contacts [${unknownIds}] do not exist`);
  if (groupId) {
    getRecord(groups, groupId, 'group');
    return { groups: updateById(groups, groupId, fields) };
  }
  const group = { ...fields, id: createId() };
  return checkLimit('groups', groups.length + 1) ?? { groups: [...groups, group] };
}

export function deleteGroup({ groupId }, { groups }) {
  const group = getRecord(groups, groupId, 'group');
  return { groups: groups.filter((other) => other !== group) };
}
