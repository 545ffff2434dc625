import { resolveGroups } from '../../../domain/rotation/groups.js';

import { createContext, createData, createGroup, createPlayers } from './support/factories.js';

function resolve(groups, { fieldsById, ...sessionFields } = {}) {
  const data = createData({ players: createPlayers('abcdef', fieldsById), ...sessionFields });
  return resolveGroups(data, createContext(groups));
}

const getLinkedIds = (rules, id) => rules.mergedGroupByPlayerId.get(id)?.playerIds.join('');

describe('resolveGroups', () => {
  const pair = createGroup('fixedPartners', 'ab');

  it('merges groups that share a member', () => {
    const groups = [pair, createGroup('fixedPartners', 'cd'), createGroup('playTogether', 'bc')];
    expect(getLinkedIds(resolve(groups), 'a')).toBe('abcd');
  });

  it('ignores the later group that would link more than 4 players', () => {
    const group = createGroup('playTogether', 'bcde');
    expect(resolve([pair, group]).ignoredGroups).toEqual([
      { group, conflictingGroup: pair, reason: 'tooManyPlayers' },
    ]);
  });

  it('ignores the later group that gives a player a second fixed partner', () => {
    const group = createGroup('fixedPartners', 'bc');
    expect(resolve([pair, group]).ignoredGroups).toEqual([
      { group, conflictingGroup: pair, reason: 'twoPartners' },
    ]);
  });

  it('accepts the same fixed partners twice', () => {
    expect(resolve([pair, createGroup('fixedPartners', 'ba')]).ignoredGroups).toEqual([]);
  });

  it.each(['resting', 'absent'])('leaves out a member who is %s', (status) => {
    const rules = resolve([createGroup('playTogether', 'abc')], { fieldsById: { b: { status } } });
    expect(getLinkedIds(rules, 'a')).toBe('ac');
  });

  it('forms no group from one present member', () => {
    expect(getLinkedIds(resolve([createGroup('fixedPartners', 'az')]), 'a')).toBeUndefined();
  });

  it('skips a group that is switched off for the session', () => {
    expect(getLinkedIds(resolve([pair], { disabledGroupIds: [pair.id] }), 'a')).toBeUndefined();
  });

  it('applies no group in a singles session', () => {
    expect(getLinkedIds(resolve([pair], { defaultType: 'singles' }), 'a')).toBeUndefined();
  });
});
