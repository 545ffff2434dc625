/**
 * Functions that keep the valid part of a parsed value. Each `salvage…` function returns
 * `{ value, isIntact }`, where `isIntact` is false when anything was dropped or replaced.
 */
import { GROUP_SIZES } from '../constants/options.js';
import { contactSchema, groupSchema } from '../domain/schemas.js';
import { indexById } from '../utils/collections.js';

/** Returns undefined, which JSON cannot represent, when `text` is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function salvageArray(input, selectItems) {
  if (!Array.isArray(input)) {
    return { value: [], isIntact: false };
  }
  const value = selectItems(input);
  return { value, isIntact: value.length === input.length };
}

function parseRecords(schema, items) {
  return items.map((item) => schema.safeParse(item).data).filter(isObject);
}

export function salvageObjects(input) {
  return salvageArray(input, (items) => items.filter(isObject));
}

export function salvageRecords(schema, input) {
  return salvageArray(input, (items) => parseRecords(schema, items));
}

/** Replaces each field of `input` that fails the object `schema` with that of `getDefaults()`. */
export function salvageFields(schema, input, getDefaults) {
  const { success, data } = schema.safeParse(input);
  if (success) {
    return { value: data, isIntact: true };
  }
  const defaults = getDefaults();
  const fields = Object.entries(schema.shape).map(([name, fieldSchema]) => [
    name,
    fieldSchema.catch(defaults[name]).parse(input?.[name]),
  ]);
  return { value: Object.fromEntries(fields), isIntact: false };
}

function parseUniqueRecords(schema, items) {
  return [...indexById(parseRecords(schema, items)).values()];
}

export function salvageContacts(input) {
  return salvageArray(input, (items) => parseUniqueRecords(contactSchema, items));
}

/** Also drops members that are not in `contacts`, and groups that are then too small. */
export function salvageGroups(input, contacts) {
  const contactsById = indexById(contacts);
  const isContactId = (id) => contactsById.has(id);
  const { value: groups, isIntact } = salvageArray(input, (items) =>
    parseUniqueRecords(groupSchema, items),
  );
  return {
    value: groups
      .map((group) => ({ ...group, memberIds: group.memberIds.filter(isContactId) }))
      .filter(({ kind, memberIds }) => memberIds.length >= GROUP_SIZES[kind].min),
    isIntact: isIntact && groups.every((group) => group.memberIds.every(isContactId)),
  };
}
