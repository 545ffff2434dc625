import { MAX_COUNTS } from '../../../constants/limits.js';
import { LOCALES } from '../../../constants/options.js';
import { MS_PER_MINUTE } from '../../../constants/time.js';
import { checkLimit, createFieldRefusal } from '../../../domain/refusals.js';
import { formatContact } from '../../../domain/text/contactText.js';
import { appendCourtDraft } from '../../../domain/text/courtDrafts.js';
import { formatNamesOrCount, formatRefusal, formatWait } from '../../../domain/text/formatters.js';
import { formatGroupDetail } from '../../../domain/text/groupText.js';
import { formatLockState } from '../../../domain/text/matchLocation.js';
import { createTranslator } from '../../../locales/createTranslator.js';

const t = createTranslator('en');

it.each([
  [-1, '0 min'],
  [14.9, '14 min'],
  [60, '60 min'],
  [61, '60+ min'],
])('shows a wait of %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatWait(t, minutes * MS_PER_MINUTE)).toBe(expectedText);
});

it.each([
  ['abcd', 'a, b, c, d'],
  ['abcde', '5 players'],
])('shows the names %s as "%s"', (names, expectedText) => {
  expect(formatNamesOrCount(t, [...names])).toBe(expectedText);
});

describe.each(LOCALES)('a refusal in %s', (locale) => {
  const format = (result) => formatRefusal(createTranslator(locale), result.refusal);

  it.each(Object.entries(MAX_COUNTS))('names the limit of %s', (item, max) => {
    expect(format(checkLimit(item, max + 1))).toContain(max.toLocaleString('en-US'));
  });

  it('names the length limit of a field', () => {
    expect(format(createFieldRefusal({ name: { code: 'tooLong', max: 60 } }))).toContain('60');
  });
});

it.each([
  [{ manual: true, isLocked: true }, 'Manual'],
  [{ manual: false, isLocked: true }, 'Locked'],
  [{ manual: false, isLocked: false }, 'May change'],
])('labels the queued match %j "%s"', (match, expectedText) => {
  expect(formatLockState(t, match)).toBe(expectedText);
});

it('gives a new court the next default name that is not in use', () => {
  const courts = appendCourtDraft(t, [{ key: 'a', name: 'Court 2' }]);
  expect(courts.map((court) => court.name)).toEqual(['Court 2', 'Court 3']);
});

describe('contacts', () => {
  const contacts = [
    { id: 'a', name: 'Al', rating: 3, note: 'tall' },
    { id: 'b', name: 'Al', rating: 4, note: '' },
    { id: 'c', name: 'Cy', rating: 5, note: 'new' },
  ];

  it.each([
    [0, { title: 'Al (tall)', detail: 'Rating 3' }],
    [2, { title: 'Cy', detail: 'Rating 5 · new' }],
  ])('show the note of contact %i once', (index, expectedText) => {
    expect(formatContact(t, contacts[index], contacts)).toEqual(expectedText);
  });

  it("are told apart in a group's detail", () => {
    const group = { kind: 'fixedPartners', memberIds: ['a', 'b'] };
    expect(formatGroupDetail(t, group, contacts)).toBe('Fixed partners · Al (tall), Al (2)');
  });
});
