import * as fc from 'fast-check';

import { MAX_BACKUP_BYTES, MAX_COUNTS } from '../../../constants/limits.js';
import { parseBackup } from '../../../domain/backup/parseBackup.js';
import { serializeBackup } from '../../../domain/backup/serializeBackup.js';
import { createRange } from '../../../utils/collections.js';
import {
  createTestContacts,
  createTestSessionData,
  createTestSnapshot,
  START_TIME,
} from '../../support/testData.js';

const snapshot = createTestSnapshot();
const backupText = JSON.stringify({
  format: 'rallyrota-backup',
  formatVersion: 1,
  createdAt: START_TIME,
  ...snapshot,
  sessions: [...snapshot.sessions.values()],
});
const formattedText = JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n');

const parseText = (text, encoding = 'utf8') =>
  parseBackup(new Uint8Array(Buffer.from(text, encoding)));

function parseEditedBackup(editFile) {
  const file = JSON.parse(backupText);
  editFile(file);
  return parseText(JSON.stringify(file));
}

it('is given the documented format by serializeBackup', async () => {
  expect(await serializeBackup(snapshot, START_TIME)).toBe(backupText);
});

it.each([0, 45])('reads back a backup of %i sessions', async (sessionCount) => {
  const backup = createTestSnapshot(createRange(sessionCount).map((index) => `s${index}`));
  const result = await parseText(await serializeBackup(backup, START_TIME));
  expect(result.backup).toEqual(backup);
});

it.each([
  ['as written', backupText, 'utf8'],
  ['with a BOM and CRLF', `\uFEFF${formattedText}\r\n`, 'utf8'],
  ['in UTF-16 with a BOM', `\uFEFF${backupText}`, 'utf16le'],
])('returns the serialized snapshot from a file %s', async (_, text, encoding) => {
  expect(await parseText(text, encoding)).toEqual({ backup: snapshot, createdAt: START_TIME });
});

it('accepts a player whose contact was deleted', async () => {
  expect(await parseEditedBackup((file) => file.contacts.pop())).toHaveProperty('backup');
});

it.each([
  ['compact', backupText],
  ['formatted', formattedText],
])('refuses a %s file cut at any length as truncated', async (_, text) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
      const { refusal } = await parseText(text.slice(0, length));
      expect(refusal).toEqual({ code: 'backupTruncated' });
    }),
    { seed: 1, examples: [[0], [5], [text.length - 1]] },
  );
});

it.each(['name,rating\nAmy,5', 'null', '[]', '{}', '{"format":"other"}', '{"name":', 'PK\x03\x04'])(
  'refuses %j as foreign',
  async (text) => {
    expect(await parseText(text)).toEqual({ refusal: { code: 'backupForeign' } });
  },
);

it('refuses a newer format version before it validates the contents', async () => {
  const result = await parseText('{"format":"rallyrota-backup","formatVersion":2}');
  expect(result).toEqual({ refusal: { code: 'backupNewer' } });
});

it('refuses a file over the size limit', async () => {
  expect(await parseBackup(new Uint8Array(MAX_BACKUP_BYTES + 1))).toEqual({
    refusal: { code: 'fileTooLarge', maxMegabytes: 100 },
  });
});

it.each([
  ['formatVersion', (file) => (file.formatVersion = '1')],
  ['preferences.locale', (file) => (file.preferences.locale = 'fr')],
  ['contacts.3.rating', (file) => (file.contacts[3].rating = 11)],
  ['contacts.0.id', (file) => file.contacts.push(file.contacts[0])],
  ['groups.1.id', (file) => file.groups.push(file.groups[1])],
  ['groups.0.memberIds', (file) => file.contacts.shift()],
  ['sessions.1', (file) => (file.sessions[1] = null)],
  ['sessions.2.session.id', (file) => file.sessions.push(file.sessions[0])],
  ['sessions.1.matches.0.scoreA', (file) => (file.sessions[1].matches[0].scoreA = 100)],
  ['sessions.1.players', (file) => file.sessions[1].players.shift()],
  ['sessions.1.courts', (file) => (file.sessions[1].courts[1].state = 'playing')],
  ['sessions.1.playerTags', (file) => file.sessions[1].tags.shift()],
  ['sessions.1.tags', (file) => (file.sessions[1].tags[0].sessionId = 's1')],
])('refuses an invalid file with path=%s', async (path, editFile) => {
  expect(await parseEditedBackup(editFile)).toEqual({ refusal: { code: 'backupInvalid', path } });
});

it('refuses more contacts than the limit', async () => {
  const contacts = createTestContacts(MAX_COUNTS.contacts + 1);
  const { refusal } = await parseEditedBackup((file) => (file.contacts = contacts));
  expect(refusal).toEqual({ code: 'backupInvalid', path: 'contacts' });
});

it.each([
  ['players', { playerCount: MAX_COUNTS.players + 1 }],
  ['courts', { courtCount: MAX_COUNTS.courts + 1 }],
  ['tags', { playerCount: 60, tagCount: MAX_COUNTS.tags + 1 }],
  ['matches', { finishedCount: MAX_COUNTS.matches - 1 }],
])('refuses a session with more %s than the limit', async (name, size) => {
  const sessions = [createTestSessionData('s1', size)];
  const { refusal } = await parseEditedBackup((file) => (file.sessions = sessions));
  expect(refusal).toEqual({ code: 'backupInvalid', path: `sessions.0.${name}` });
});

it('never throws when any one value is replaced', async () => {
  const listPaths = (value) =>
    Object.entries(typeof value === 'object' && value !== null ? value : {}).flatMap(
      ([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])],
    );
  const pathArbitrary = fc.constantFrom(...listPaths(JSON.parse(backupText)));
  await fc.assert(
    fc.asyncProperty(pathArbitrary, fc.jsonValue({ maxDepth: 1 }), async (path, value) => {
      const result = await parseEditedBackup((file) => {
        path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value;
      });
      expect(result.backup ?? result.refusal).toBeDefined();
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('yields to the event loop between sessions', async () => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  const promise = parseText(backupText).then(onSettled);
  await jest.advanceTimersToNextTimerAsync();
  expect(onSettled).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  await promise;
  jest.useRealTimers();
});
