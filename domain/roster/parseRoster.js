/**
 * Reads a sign-up list into a roster, `{ players, skippedLines }`:
 * - a player is `{ name, status, rating, invalidLevel, isGuest }`, in order of first appearance;
 * - a skipped line is `{ lineNumber, text, suggestedName }`, at most one per line number.
 * docs/importing.md lists the rules.
 */
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { MAX_ROSTER_BYTES } from '../../constants/limits.js';
import { isOverByteLimit } from '../../utils/byteLength.js';
import { createRefusal, createSizeRefusal } from '../refusals.js';

import { parseList } from './parseList.js';
import { parseTable } from './parseTable.js';
import { detectTable } from './tableDetection.js';

const TABLE_EXTENSIONS = ['csv', 'tsv'];
/** Some document providers report a file name with no extension. */
const TEXT_EXTENSIONS = ['txt', 'text', ''];

function parseText(rawText, isTableFile) {
  const text = rawText.replace(/\r\n?/g, '\n');
  const table = detectTable(text, isTableFile);
  return table ? parseTable(table) : parseList(text);
}

/** Returns `{ roster }`, or the refusal `fileTooLarge`. */
export function parsePastedRoster(text) {
  if (isOverByteLimit(text, MAX_ROSTER_BYTES)) {
    return createSizeRefusal(MAX_ROSTER_BYTES);
  }
  return { roster: parseText(text, false) };
}

/**
 * Returns `{ roster, hasUndecodableText }`, or the refusal `unsupportedFile` (with `extension` in
 * lower case, without the dot) or `fileTooLarge`. A byte order mark overrides `encoding`.
 */
export function parseRosterFile({ name, bytes, encoding = 'utf-8' }) {
  const extension = /\.([a-z\d]+)$/.exec(name.toLowerCase())?.[1] ?? '';
  const isTableFile = TABLE_EXTENSIONS.includes(extension);
  if (!isTableFile && !TEXT_EXTENSIONS.includes(extension)) {
    return createRefusal('unsupportedFile', { extension });
  }
  if (bytes.byteLength > MAX_ROSTER_BYTES) {
    return createSizeRefusal(MAX_ROSTER_BYTES);
  }
  const text = legacyHookDecode(bytes, encoding);
  return { roster: parseText(text, isTableFile), hasUndecodableText: text.includes('\ufffd') };
}
