import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRosterFile } from '../../../domain/roster/parseRoster.js';

const FIXTURE_DIRECTORY = path.resolve('tests/fixtures/rosters');

function readFixture(name) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
}

/** Returns `{ name, text, expectedPlayers }` for each sample with the given extension. */
export function readSamples(extension) {
  return readdirSync(FIXTURE_DIRECTORY)
    .filter((name) => name.endsWith(extension))
    .map((name) => ({
      name,
      text: readFixture(name),
      expectedPlayers: JSON.parse(readFixture(name.replace(extension, '.expected.json'))).players,
    }));
}

/** Returns `{ title, text, expectedSummary }` for each case in a file of `cases/`. */
export function readCases(name) {
  return [...readFixture(`cases/${name}`).matchAll(/^#### (.*)\n([^]*?)\n=>(.*)$/gm)].map(
    ([, title, text, summary]) => ({ title, text, expectedSummary: summary.trim() }),
  );
}

/** Formats `players` in the notation of the files in `cases/`. */
export function summarizePlayers(players) {
  return players
    .map(({ name, status, rating, invalidLevel }) => {
      const level = rating ?? (invalidLevel && '?');
      return [name, level && `@${level}`, status !== 'confirmed' && `~${status[0]}`]
        .filter(Boolean)
        .join(' ');
    })
    .join(' | ');
}

export function parseFileText(name, text) {
  return parseRosterFile({ name, bytes: Buffer.from(text) }).roster;
}
