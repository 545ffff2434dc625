import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_ROSTER_BYTES } from '../../constants/limits.js';

/** 小安 in Big5. */
const BIG5_BYTES = Uint8Array.of(0xa4, 0x70, 0xa6, 0x77);

let inputDirectory;

beforeAll(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'parse-roster-'));
});

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInput(name, content) {
  const filePath = path.join(inputDirectory, name);
  writeFileSync(filePath, content);
  return filePath;
}

function runScript(...scriptArguments) {
  return spawnSync(process.execPath, ['scripts/parseRoster.js', ...scriptArguments], {
    encoding: 'utf8',
  });
}

it('prints the players, with a rating only where the input has one', () => {
  const { stdout } = runScript(writeInput('list.txt', '1. Amy L7\nWaitlist\n1. Bob'));
  expect(JSON.parse(stdout)).toStrictEqual({
    players: [
      { name: 'Amy', status: 'confirmed', rating: 7 },
      { name: 'Bob', status: 'waitlisted' },
    ],
  });
});

it('decodes with the encoding in --encoding', () => {
  const { stdout } = runScript(writeInput('big5.txt', BIG5_BYTES), '--encoding', 'big5');
  expect(JSON.parse(stdout).players).toEqual([{ name: '小安', status: 'confirmed' }]);
});

it.each([
  ['undecodable text', () => [writeInput('big5.txt', BIG5_BYTES)], /not valid utf-8.*--encoding/],
  ['an unknown encoding', () => [writeInput('list.txt', 'Amy'), '--encoding', 'utf-9'], /utf-9/],
  ['an unsupported extension', () => [writeInput('list.xlsx', 'PK')], /\.xlsx.*CSV/],
  ['a file over 1 MB', () => [writeInput('large.txt', 'a'.repeat(MAX_ROSTER_BYTES + 1))], /1 MB/],
  ['a missing file', () => [path.join(inputDirectory, 'missing.txt')], /missing\.txt/],
  ['no file argument', () => [], /Usage/],
])('exits with status 1 for %s', (_, createArguments, expectedMessage) => {
  expect(runScript(...createArguments())).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
  });
});
