import { MS_PER_MINUTE } from '../../../constants/time.js';
import { explainMatch } from '../../../domain/rotation/explainMatch.js';

import {
  createContext,
  createData,
  createGroup,
  createMatch,
  createPlayers,
  parseLineup,
} from './support/factories.js';

function explain(lineupText, { fieldsById, history = [], groups } = {}) {
  const matches = history.map((text) => createMatch(text));
  const data = createData({ players: createPlayers('abcd', fieldsById), matches });
  return explainMatch(data, parseLineup(lineupText), createContext(groups));
}

describe('explainMatch', () => {
  it.each([
    [5, 'even'],
    [7, 'close'],
    [8, 'uneven'],
  ])('classifies %i + 5 against 5 + 5 as %s', (rating, balance) => {
    expect(explain('ab-cd', { fieldsById: { a: { rating } } })).toMatchObject({
      ratingSumA: rating + 5,
      ratingSumB: 10,
      balance,
    });
  });

  it('names the longest wait', () => {
    const fieldsById = { a: { waitMinutes: 3 }, c: { waitMinutes: 14 } };
    expect(explain('ab-cd', { fieldsById })).toMatchObject({
      longestWaitPlayerId: 'c',
      longestWaitMs: 14 * MS_PER_MINUTE,
    });
  });

  it('reports no negative wait after a clock change', () => {
    const fieldsById = { a: { waitMinutes: -5 }, b: { waitMinutes: -5 } };
    expect(explain('a-b', { fieldsById }).longestWaitMs).toBe(0);
  });

  it('counts a pair that is among the last 3 matches of only one of its players', () => {
    expect(explain('ab-cd', { history: ['a-b', 'a-x', 'a-y', 'a-z'] }).repeatCount).toBe(1);
  });

  it('does not count a pair that is older than the last 3 matches of both', () => {
    const history = ['a-b', 'a-x', 'a-y', 'a-z', 'b-x', 'b-y', 'b-z'];
    expect(explain('ab-cd', { history }).repeatCount).toBe(0);
  });

  it('does not count the pairs within a group', () => {
    const groups = [createGroup('playTogether', 'abc')];
    expect(explain('ab-cd', { history: ['ab-cd'], groups }).repeatCount).toBe(3);
  });

  it.each([
    ['ac-bd', true],
    ['ab-cd', false],
    ['a-c', false],
  ])('after ab-xy, gives %s hasNewPartners=%s', (lineupText, expected) => {
    expect(explain(lineupText, { history: ['ab-xy'] }).hasNewPartners).toBe(expected);
  });

  it('does not call fixed partners new once they have played', () => {
    const groups = [createGroup('fixedPartners', 'ab')];
    expect(explain('ab-cd', { history: ['ab-xy'], groups }).hasNewPartners).toBe(false);
  });

  it.each([
    ['fixedPartners', 'ab-cd', 'fixedPartners'],
    ['fixedPartners', 'ac-bd', null],
    ['playTogether', 'ac-bd', 'playTogether'],
    ['playTogether', 'a-b', null],
  ])('with a and b as %s, gives %s keptGroupKind=%s', (kind, lineupText, expected) => {
    expect(explain(lineupText, { groups: [createGroup(kind, 'ab')] }).keptGroupKind).toBe(expected);
  });
});
