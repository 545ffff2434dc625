import { rankSubstitutes } from '../../../domain/rotation/substitutes.js';

import {
  createContext,
  createData,
  createLockedMatch,
  createMatch,
  createPlayers,
  parseLineup,
} from './support/factories.js';

function rank({ ids = 'abcdef', fieldsById, matches }) {
  const data = createData({ players: createPlayers(ids, fieldsById), matches });
  return rankSubstitutes(data, parseLineup('ab-cd'), 'a', createContext()).join('');
}

describe('rankSubstitutes', () => {
  it.each([
    ['an even match', { fieldsById: { e: { rating: 9 } } }],
    ['a longer wait', { fieldsById: { f: { waitMinutes: 5 } } }],
    ['fewer games', { fieldsById: { e: { gamesPlayed: 1 } } }],
    ['fewer repeats', { matches: [createMatch('e-c')] }],
  ])('prefers %s', (_, options) => {
    expect(rank(options)).toBe('fe');
  });

  it('includes players of provisional matches but not of locked ones', () => {
    const matches = [createLockedMatch('e-f'), createMatch('g-h', 'queued')];
    expect(rank({ ids: 'abcdefgh', matches })).toBe('gh');
  });

  it('ranks substitutes for a match on court', () => {
    const fieldsById = Object.fromEntries([...'abcd'].map((id) => [id, { status: 'playing' }]));
    expect(rank({ fieldsById })).toBe('ef');
  });

  it('returns no ids when nobody else waits', () => {
    expect(rank({ ids: 'abcd' })).toBe('');
  });
});
