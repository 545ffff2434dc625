import { MAX_COUNTS, MAX_ROSTER_BYTES } from '../../../constants/limits.js';
import { MAX_ENTRY_COUNT } from '../../../domain/roster/entries.js';
import { parsePastedRoster, parseRosterFile } from '../../../domain/roster/parseRoster.js';

import { parseFileText, summarizePlayers } from './fixtures.js';

const SIZE_REFUSAL = { refusal: { code: 'fileTooLarge', maxMegabytes: 1 } };
/** 小安 in Big5. */
const BIG5_BYTES = Uint8Array.of(0xa4, 0x70, 0xa6, 0x77);

function parseText(text) {
  return parsePastedRoster(text).roster;
}

describe('parsePastedRoster', () => {
  it('returns an empty roster for empty text', () => {
    expect(parseText('')).toEqual({ players: [], skippedLines: [] });
  });

  it('marks guests and gives them no rating', () => {
    expect(parseText('1. Amy L7 +1').players).toEqual([
      { name: 'Amy', status: 'confirmed', rating: 7, invalidLevel: null, isGuest: false },
      { name: 'Amy +1', status: 'confirmed', rating: null, invalidLevel: null, isGuest: true },
    ]);
  });

  it.each(['12級', 'Lv0', '7.5級', 'DUPR 4.0'])('reports %s as an invalid level', (level) => {
    expect(parseText(`1. Amy ${level}`).players).toMatchObject([
      { name: 'Amy', rating: null, invalidLevel: level },
    ]);
  });

  it('takes the rating from a later heading when the first has none', () => {
    expect(summarizePlayers(parseText('6-8pm\n1. Amy\n8-10pm\n1. amy L7').players)).toBe('Amy @7');
  });

  it('lists the lines that give no player, without empty slots and decoration', () => {
    expect(
      parseText('🏸 Smash Crew 🏸\n-----\n\nHosts\n1. Sam ✅\nPlayers\n1. Amy\n2.').skippedLines,
    ).toEqual([
      { lineNumber: 1, text: '🏸 Smash Crew 🏸', suggestedName: 'Smash Crew' },
      { lineNumber: 4, text: 'Hosts', suggestedName: 'Hosts' },
      { lineNumber: 5, text: '1. Sam ✅', suggestedName: 'Sam' },
      { lineNumber: 6, text: 'Players', suggestedName: 'Players' },
    ]);
  });

  it('lists the part of a comma list that is not a name', () => {
    expect(parseText('Amy, Bob, Badminton Ben').skippedLines).toMatchObject([
      { lineNumber: 1, suggestedName: 'Badminton Ben' },
    ]);
  });

  it('keeps a name of more than 40 code points in a slot', () => {
    const name = '王'.repeat(41);
    expect(parseText(`1. ${name}`).players).toMatchObject([{ name }]);
  });

  it('lists a line with an implausible guest count and adds no guests', () => {
    expect(parseText('1. Amy +500')).toMatchObject({
      players: [{ name: 'Amy' }],
      skippedLines: [{ lineNumber: 1 }],
    });
  });

  it('adds no more guests than a session can hold', () => {
    const { players } = parseText('- Amy +20\n'.repeat(100));
    expect(players.filter(({ isGuest }) => isGuest)).toHaveLength(MAX_COUNTS.players);
  });

  it('lists the lines after MAX_ENTRY_COUNT entries as skipped', () => {
    const { players, skippedLines } = parseText(`${'Amy\n'.repeat(MAX_ENTRY_COUNT)}Bob`);
    expect(players).toHaveLength(MAX_ENTRY_COUNT);
    expect(skippedLines.at(-1)).toMatchObject({ suggestedName: 'Bob' });
  });

  it('lists the lines after the cost limit as skipped', () => {
    const lines = Array.from({ length: 5000 }, (_, index) => `Amy (${'late '.repeat(20)}${index})`);
    const { players, skippedLines } = parseText(lines.join('\n'));
    expect(players.length).toBeLessThan(lines.length);
    expect(skippedLines.at(-1).lineNumber).toBe(lines.length);
  });

  it('accepts one line of exactly 1 MB', () => {
    expect(parsePastedRoster('a'.repeat(MAX_ROSTER_BYTES))).toHaveProperty('roster');
  });

  it('refuses text of more than 1 MB in UTF-8', () => {
    expect(parsePastedRoster('王'.repeat(Math.ceil(MAX_ROSTER_BYTES / 3)))).toEqual(SIZE_REFUSAL);
  });
});

describe('parseRosterFile', () => {
  it('refuses an unsupported extension', () => {
    expect(parseRosterFile({ name: 'Club.v2.XLSX', bytes: new Uint8Array() })).toEqual({
      refusal: { code: 'unsupportedFile', extension: 'xlsx' },
    });
  });

  it.each(['list.CSV', 'list.tsv', 'list.txt', 'list'])('accepts the file name %s', (name) => {
    expect(summarizePlayers(parseFileText(name, 'Amy').players)).toBe('Amy');
  });

  it('refuses a file of more than 1 MB', () => {
    expect(
      parseRosterFile({ name: 'list.csv', bytes: new Uint8Array(MAX_ROSTER_BYTES + 1) }),
    ).toEqual(SIZE_REFUSAL);
  });

  it('reports text that is not UTF-8', () => {
    expect(parseRosterFile({ name: 'list.txt', bytes: BIG5_BYTES }).hasUndecodableText).toBe(true);
  });

  it.each([
    ['big5', BIG5_BYTES, '小安'],
    ['windows-1252', Buffer.from('Zoë', 'latin1'), 'Zoë'],
  ])('decodes %s on request', (encoding, bytes, name) => {
    expect(parseRosterFile({ name: 'list.txt', bytes, encoding })).toMatchObject({
      roster: { players: [{ name }] },
      hasUndecodableText: false,
    });
  });

  it('decodes tab-separated UTF-16 by its byte order mark', () => {
    const bytes = Buffer.from('\ufeff姓名\t程度\r\n小安\t7\r\n', 'utf16le');
    expect(summarizePlayers(parseRosterFile({ name: 'list.txt', bytes }).roster.players)).toBe(
      '小安 @7',
    );
  });

  it('reports the text of an invalid level cell', () => {
    expect(parseFileText('list.csv', 'Name,Level\nAmy,beginner').players).toMatchObject([
      { rating: null, invalidLevel: 'beginner' },
    ]);
  });

  it('keeps a name cell of more than 40 code points', () => {
    const name = 'Amy '.repeat(15).trim();
    expect(parseFileText('list.csv', `Name\n${name}`).players).toMatchObject([{ name }]);
  });

  it('counts the lines of a multi-line cell in the line number of a skipped row', () => {
    const { skippedLines } = parseFileText('list.csv', 'Name,Notes\nAmy,"a\nb"\n,\n,Bob?');
    expect(skippedLines.at(-1)).toEqual({ lineNumber: 5, text: 'Bob?', suggestedName: 'Bob?' });
  });

  it('finds the columns of a long file whose quoted cells hold the delimiter', () => {
    const text = `"Venue, court","Name"\n${`"${'Hall, '.repeat(300)}","Amy"\n`.repeat(80)}`;
    expect(parseFileText('list.csv', text).players.map(({ name }) => name)).toEqual(
      Array(80).fill('Amy'),
    );
  });
});
