import { MS_PER_MINUTE } from '../../../constants/time.js';
import { findGroupOffer } from '../../../domain/rotation/groupOffer.js';

import {
  createContext,
  createData,
  createGroup,
  createLockedMatch,
  createMatch,
  createPlayers,
  formatPlayers,
  NOW,
} from './support/factories.js';

function findOffer({ ids, fieldsById, groups, ...dataFields }) {
  const data = createData({ players: createPlayers(ids, fieldsById), ...dataFields });
  return findGroupOffer(data, createContext(groups));
}

describe('an empty court', () => {
  const groups = [createGroup('playTogether', 'abc'), createGroup('fixedPartners', 'de')];

  it('offers a match for the longest-waiting player when no group fits', () => {
    const offer = findOffer({ ids: 'abcde', fieldsById: { d: { waitMinutes: 2 } }, groups });
    expect(offer).toMatchObject({ reason: 'emptyCourt', playerId: 'd' });
    expect(formatPlayers(offer.lineup)).toContain('d');
  });

  it('keeps the available members of a group together in the offer', () => {
    const offer = findOffer({
      ids: 'abcde',
      fieldsById: { a: { status: 'playing' }, d: { rating: 10 }, e: { rating: 10 } },
      groups,
    });
    expect(offer.lineup).toEqual({ teamA: ['b', 'c'], teamB: ['d', 'e'] });
  });

  it.each([
    ['Generate would fill the court', { ids: 'abcdef' }],
    ['fewer than 4 players wait', { ids: 'abd' }],
    ['no court is free', { ids: 'abcde', freeCourtCount: 0 }],
    [
      'a match is queued for the court',
      { ids: 'abcdewxyz', matches: [createLockedMatch('wx-yz')] },
    ],
    ['no group applies', { ids: 'abcde', groups: [] }],
  ])('offers nothing when %s', (_, options) => {
    expect(findOffer({ groups, ...options })).toBeNull();
  });
});

describe('a long wait', () => {
  const createOptions = ({ waitMinutes = 21, playMinutes = 60, queue = [] }) => ({
    ids: 'abcdefghi',
    fieldsById: { a: { waitMinutes }, b: { status: 'playing' } },
    groups: [createGroup('fixedPartners', 'ab')],
    matches: [
      createMatch('bx-yz', 'onCourt', { startedAt: NOW - playMinutes * MS_PER_MINUTE }),
      ...queue,
    ],
    freeCourtCount: 0,
  });

  it('offers a match of players outside locked matches', () => {
    const offer = findOffer(createOptions({ queue: [createLockedMatch('cd-ef')] }));
    expect(offer).toMatchObject({ reason: 'longWait', playerId: 'a' });
    expect(formatPlayers(offer.lineup)).toBe('aghi');
  });

  it('offers a match to an ungrouped player whom the groups exclude', () => {
    const groups = [createGroup('fixedPartners', 'cd'), createGroup('fixedPartners', 'ef')];
    const offer = findOffer({ ...createOptions({}), ids: 'acdef', groups });
    expect(offer).toMatchObject({ reason: 'longWait', playerId: 'a' });
  });

  it('offers nothing at exactly 20 minutes', () => {
    expect(findOffer(createOptions({ waitMinutes: 20 }))).toBeNull();
  });

  it('counts the wait from the first match at the earliest', () => {
    expect(findOffer(createOptions({ waitMinutes: 600, playMinutes: 10 }))).toBeNull();
  });

  it('offers nothing when no group rule causes the wait', () => {
    const groups = [createGroup('fixedPartners', 'cd')];
    expect(findOffer({ ...createOptions({}), groups })).toBeNull();
  });
});
