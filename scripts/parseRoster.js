/** Prints the players of a sign-up list as JSON: parse-roster FILE [--encoding NAME] */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { normalizeEncoding } from '@exodus/bytes/encoding.js';

import { parseRosterFile } from '../domain/roster/parseRoster.js';

const USAGE = 'Usage: npm run -s parse-roster -- FILE [--encoding NAME]';

function describeRefusal({ code, extension, maxMegabytes }) {
  return code === 'fileTooLarge'
    ? `the file is larger than ${maxMegabytes} MB`
    : `the extension .${extension} is not supported; save the file as CSV`;
}

function readPlayers(path, encoding) {
  if (!normalizeEncoding(encoding)) {
    throw new Error(`--encoding ${encoding} is not a known encoding`);
  }
  const { refusal, roster, hasUndecodableText } = parseRosterFile({
    name: path,
    bytes: readFileSync(path),
    encoding,
  });
  if (refusal) {
    throw new Error(describeRefusal(refusal));
  }
  if (hasUndecodableText) {
    throw new Error(
      `the file is not valid ${encoding} text; select its encoding with --encoding NAME, ` +
        'such as big5 or windows-1252',
    );
  }
  return roster.players.map(({ name, status, rating }) => ({
    name,
    status,
    rating: rating ?? undefined,
  }));
}

try {
  const { values, positionals } = parseArgs({
    options: { encoding: { type: 'string', default: 'utf-8' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(`expected 1 file, got ${positionals.length}. ${USAGE}`);
  }
  console.log(JSON.stringify({ players: readPlayers(positionals[0], values.encoding) }, null, 2));
} catch (error) {
  console.error(`parse-roster: ${error.message}`);
  process.exitCode = 1;
}
