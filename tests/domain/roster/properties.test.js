import * as fc from 'fast-check';

import { parsePastedRoster, parseRosterFile } from '../../../domain/roster/parseRoster.js';
import { playerNameSchema, ratingSchema } from '../../../domain/schemas.js';
import { formatCsv } from '../../../utils/csv.js';

import { parseFileText } from './fixtures.js';

const RUN_OPTIONS = { seed: 20270111, numRuns: 500 };

const TOKENS = [
  ...'\n\n\n\r\t ,;|"\'=+-@()【】：、.*~①🏸\u2060\u2028\ufeff',
  ...['1.', '2.', '7級', 'Lv', '19:00', 'Amy', '小安', '候補', 'Out', 'Notes', 'Host', 'sep='],
  ...['name', 'rating', 'Total', 'First Name', '[1/11/27, 6:20 PM] Sam: '],
];
const createTextArbitrary = (maxLength) =>
  fc.string({
    unit: fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(...TOKENS) },
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
    maxLength,
    size: 'max',
  });

const nameArbitrary = createTextArbitrary(5)
  .map((text) => playerNameSchema.safeParse(text).data)
  .filter(Boolean);
const recordsArbitrary = fc.array(
  fc.record({
    name: nameArbitrary,
    rating: fc.integer({ min: 1, max: 10 }),
    note: createTextArbitrary(6),
  }),
);

function expectValidRoster({ players, skippedLines }) {
  for (const { name, status, rating } of players) {
    expect(name.trim()).not.toBe('');
    expect(['confirmed', 'waitlisted', 'absent']).toContain(status);
    expect(ratingSchema.nullable().safeParse(rating).success).toBe(true);
  }
  const lineNumbers = skippedLines.map(({ lineNumber }) => lineNumber);
  expect(lineNumbers).toEqual([...new Set(lineNumbers)].sort((a, b) => a - b));
}

it('returns a valid roster for any text', () => {
  fc.assert(
    fc.property(createTextArbitrary(60), (text) => {
      expectValidRoster(parsePastedRoster(text).roster);
      expectValidRoster(parseFileText('list.csv', text));
    }),
    RUN_OPTIONS,
  );
});

it('returns a valid roster for any bytes', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      fc.constantFrom('list.csv', 'list.txt'),
      fc.constantFrom('utf-8', 'big5', 'windows-1252'),
      (bytes, name, encoding) =>
        expectValidRoster(parseRosterFile({ name, bytes, encoding }).roster),
    ),
    RUN_OPTIONS,
  );
});

it.each([
  [
    'players',
    ['name', 'rating', 'status', 'gamesPlayed', 'tags'],
    ({ name, rating, note }) => [name, rating, 'waiting', 3, note],
  ],
  ['contacts', ['name', 'rating', 'note'], ({ name, rating, note }) => [name, rating, note]],
])('reads back every name and rating of exported %s', (_, header, createRow) => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const { players } = parseFileText('export.csv', formatCsv(header, records.map(createRow)));
      expect(players.map(({ name, rating }) => [name, rating])).toEqual(
        records.map(({ name, rating }) => [name, rating]),
      );
    }),
    RUN_OPTIONS,
  );
});
