import { explainWait } from '../../../domain/rotation/explainWait.js';

import {
  createContext,
  createData,
  createGroup,
  createLockedMatch,
  createPlayers,
} from './support/factories.js';

function explain(playerId, { ids = 'abcdef', fieldsById, matches, groups }) {
  const data = createData({ players: createPlayers(ids, fieldsById), matches });
  return explainWait(data, playerId, createContext(groups));
}

describe('explainWait', () => {
  const pair = createGroup('fixedPartners', 'ab');

  it('ranks the player by wait', () => {
    const fieldsById = { c: { waitMinutes: 5 }, f: { status: 'resting' } };
    expect(explain('a', { fieldsById })).toEqual({
      queueIndex: null,
      waitRank: 2,
      waitingCount: 5,
      blocker: null,
    });
  });

  it('gives the queue index of a queued player, and no blocker', () => {
    const options = { matches: [createLockedMatch('ac-de')], groups: [pair] };
    expect(explain('a', options)).toMatchObject({ queueIndex: 0, blocker: null });
  });

  it('gives no rank to a player who is not waiting', () => {
    expect(explain('a', { fieldsById: { a: { status: 'resting' } } }).waitRank).toBeNull();
  });

  it('names a member who is on court', () => {
    const options = { fieldsById: { b: { status: 'playing' } }, groups: [pair] };
    expect(explain('a', options).blocker).toEqual({
      code: 'memberOnCourt',
      playerId: 'b',
      groupName: pair.name,
    });
  });

  it('names a member who is in a locked match', () => {
    const options = { matches: [createLockedMatch('bc-de')], groups: [pair] };
    expect(explain('a', options).blocker).toEqual({
      code: 'memberInLockedMatch',
      playerId: 'b',
      groupName: pair.name,
    });
  });

  it('reports a group that fits no lineup', () => {
    const groups = [pair, createGroup('playTogether', 'cde')];
    expect(explain('a', { ids: 'abcde', groups }).blocker).toEqual({
      code: 'groupDoesNotFit',
      playerId: null,
      groupName: pair.name,
    });
  });

  it('does not attribute a shortage of players to the group', () => {
    expect(explain('a', { ids: 'abc', groups: [pair] }).blocker).toBeNull();
  });
});
