import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { MAX_BACKUP_BYTES, MAX_COUNTS } from '../../constants/limits.js';
import { indexById } from '../../utils/collections.js';
import { createRefusal, createSizeRefusal } from '../refusals.js';
import { repairSession } from '../repairSession.js';
import {
  contactSchema,
  groupSchema,
  preferencesSchema,
  SESSION_COLLECTION_SCHEMAS,
  sessionSchema,
} from '../schemas.js';

import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from './serializeBackup.js';
import { yieldToEventLoop } from './yieldToEventLoop.js';

const SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;
/** Leaves room for the whitespace of a file that an editor has reformatted. */
const SIGNATURE_SEARCH_LENGTH = 100;

const COLLECTION_NAMES = Object.keys(SESSION_COLLECTION_SCHEMAS);
const MAX_RECORD_COUNTS = { ...MAX_COUNTS, playerTags: MAX_COUNTS.players * MAX_COUNTS.tags };

/** The count is checked first, so that an oversized list is refused without reading its records. */
function createListSchema(name, recordSchema) {
  return z.array(z.unknown()).max(MAX_RECORD_COUNTS[name]).pipe(z.array(recordSchema));
}

const fileSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: z.int(),
  preferences: preferencesSchema,
  contacts: createListSchema('contacts', contactSchema),
  groups: createListSchema('groups', groupSchema),
  sessions: createListSchema('sessions', z.unknown()),
});

const sessionDataSchema = z.object({
  session: sessionSchema,
  ...Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      createListSchema(name, SESSION_COLLECTION_SCHEMAS[name]),
    ]),
  ),
});

function createInvalidRefusal(pathSegments) {
  return createRefusal('backupInvalid', { path: pathSegments.join('.') });
}

function parseJsonFile(text) {
  try {
    return { file: JSON.parse(text) };
  } catch {
    const prefix = text.slice(0, SIGNATURE_SEARCH_LENGTH).replace(/\s/g, '');
    const isTruncated = SIGNATURE.startsWith(prefix.slice(0, SIGNATURE.length));
    return createRefusal(isTruncated ? 'backupTruncated' : 'backupForeign');
  }
}

function checkFormat(file) {
  if (file?.format !== BACKUP_FORMAT) {
    return createRefusal('backupForeign');
  }
  const isNewer = Number.isFinite(file.formatVersion) && file.formatVersion > BACKUP_FORMAT_VERSION;
  return isNewer ? createRefusal('backupNewer') : null;
}

function checkUniqueIds(name, records) {
  const recordsById = indexById(records);
  const index = records.findIndex((record) => recordsById.get(record.id) !== record);
  return index === -1 ? null : createInvalidRefusal([name, index, 'id']);
}

function checkGroupMembers({ groups, contacts }) {
  const contactsById = indexById(contacts);
  const index = groups.findIndex((group) => group.memberIds.some((id) => !contactsById.has(id)));
  return index === -1 ? null : createInvalidRefusal(['groups', index, 'memberIds']);
}

/** A session is consistent exactly when `repairSession` leaves every collection as it is. */
function parseSessionData(input, index) {
  const { data, error } = sessionDataSchema.safeParse(input);
  if (error) {
    return createInvalidRefusal(['sessions', index, ...error.issues[0].path]);
  }
  const repairedData = repairSession(data);
  const changedName = COLLECTION_NAMES.find((name) => repairedData[name] !== data[name]);
  return changedName ? createInvalidRefusal(['sessions', index, changedName]) : { data };
}

async function parseSessions(inputs) {
  const sessions = new Map();
  for (const [index, input] of inputs.entries()) {
    await yieldToEventLoop();
    const { data, refusal } = parseSessionData(input, index);
    if (refusal) {
      return { refusal };
    }
    if (sessions.has(data.session.id)) {
      return createInvalidRefusal(['sessions', index, 'session', 'id']);
    }
    sessions.set(data.session.id, data);
  }
  return { sessions };
}

async function parseContents(file) {
  const { data, error } = fileSchema.safeParse(file);
  if (error) {
    return createInvalidRefusal(error.issues[0].path);
  }
  const { preferences, contacts, groups, createdAt } = data;
  const result =
    checkUniqueIds('contacts', contacts) ??
    checkUniqueIds('groups', groups) ??
    checkGroupMembers(data) ??
    (await parseSessions(data.sessions));
  return result.refusal
    ? result
    : { backup: { preferences, contacts, groups, sessions: result.sessions }, createdAt };
}

/**
 * Validates the whole backup file in the Uint8Array `bytes`. Resolves to `{ backup, createdAt }`,
 * where `backup` is a snapshot, or to a refusal.
 */
export async function parseBackup(bytes) {
  if (bytes.length > MAX_BACKUP_BYTES) {
    return createSizeRefusal(MAX_BACKUP_BYTES);
  }
  const text = legacyHookDecode(bytes, 'utf-8');
  await yieldToEventLoop();
  const { file, refusal } = parseJsonFile(text);
  if (refusal) {
    return { refusal };
  }
  await yieldToEventLoop();
  return checkFormat(file) ?? parseContents(file);
}
