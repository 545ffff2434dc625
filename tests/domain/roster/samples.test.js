import Papa from 'papaparse';

import { parsePastedRoster } from '../../../domain/roster/parseRoster.js';

import { parseFileText, readCases, readSamples, summarizePlayers } from './fixtures.js';

function replaceLineEnds(text, lineEnd) {
  return text.replace(/\r?\n/g, lineEnd);
}

function rewriteTable(text, { delimiter = ',', quotes = false, transformRows = (rows) => rows }) {
  const { data } = Papa.parse(text.trim(), { delimitersToGuess: [',', ';'] });
  return Papa.unparse(transformRows(data), { delimiter, quotes });
}

const COMMON_VARIANTS = [
  ['no change', (text) => text],
  ['LF line ends', (text) => replaceLineEnds(text, '\n')],
  ['CRLF line ends', (text) => replaceLineEnds(text, '\r\n')],
  ['CR line ends', (text) => replaceLineEnds(text, '\r')],
  ['an empty line after each line', (text) => replaceLineEnds(text, '\n\n')],
  ['a title', (text) => `Thursday club night\n\n${text.replace('\ufeff', '')}`],
];

const MESSAGE_VARIANTS = [
  ...COMMON_VARIANTS,
  ['no empty lines', (text) => text.replace(/\n+/g, '\n')],
  ['indented lines', (text) => text.replace(/^/gm, '\t')],
  ['bracket markers', (text) => text.replace(/^( ?\d)\./gm, '$1)')],
  ['bullet markers', (text) => text.replace(/^ ?\d\./gm, '• ')],
  ['commas for 、', (text) => text.replace(/(?<!\d)、/g, ', ')],
];

const TABLE_VARIANTS = [
  ...COMMON_VARIANTS,
  ...[',', ';', '\t', '|'].map((delimiter) => [
    `the delimiter ${JSON.stringify(delimiter)}`,
    (text) => rewriteTable(text, { delimiter }),
  ]),
  ['every cell quoted', (text) => rewriteTable(text, { quotes: true })],
  [
    'reversed columns',
    (text) => rewriteTable(text, { transformRows: (rows) => rows.map((cells) => cells.reverse()) }),
  ],
];

const LETTER_CASES = ['toLowerCase', 'toUpperCase'];

function selectSampleFields({ players }) {
  return players.map(({ name, status, rating }) => ({ name, status, rating: rating ?? undefined }));
}

describe.each([
  ['.txt', MESSAGE_VARIANTS],
  ['.csv', TABLE_VARIANTS],
])('%s samples', (extension, variants) => {
  describe.each(readSamples(extension))('$name', ({ name, text, expectedPlayers }) => {
    it.each(variants)('gives the expected players with %s', (_, createVariant) => {
      expect(selectSampleFields(parseFileText(name, createVariant(text)))).toEqual(expectedPlayers);
    });

    it.each(LETTER_CASES)('gives the expected players after %s', (method) => {
      expect(selectSampleFields(parseFileText(name, text[method]()))).toEqual(
        expectedPlayers.map((player) => ({ ...player, name: player.name[method]() })),
      );
    });

    it('gives the expected players when pasted', () => {
      expect(selectSampleFields(parsePastedRoster(text).roster)).toEqual(expectedPlayers);
    });
  });
});

it.each(readCases('messages.txt'))('parses pasted text: $title', ({ text, expectedSummary }) => {
  expect(summarizePlayers(parsePastedRoster(text).roster.players)).toBe(expectedSummary);
});

it.each(readCases('tables.txt'))('parses CSV: $title', ({ text, expectedSummary }) => {
  expect(summarizePlayers(parseFileText('players.csv', text).players)).toBe(expectedSummary);
});
