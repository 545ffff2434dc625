import {
  createSlots,
  isComplete,
  togglePlayer,
  toLineup,
  toSlots,
} from '../../domain/lineupSlots.js';

it.each([
  ['doubles', undefined, [null, null, null, null]],
  ['doubles', ['a', 'b'], ['a', 'b', null, null]],
  ['singles', [null, 'b', 'c', 'd'], ['b', 'c']],
])('creates %s slots from %j', (matchType, playerIds, expectedSlots) => {
  expect(createSlots(matchType, playerIds)).toEqual(expectedSlots);
});

it.each([
  ['fills the first empty slot', ['a', null, 'c', null], 'x', ['a', 'x', 'c', null]],
  ["empties the player's slot", ['a', 'b'], 'a', [null, 'b']],
  ['changes nothing in a full lineup', ['a', 'b'], 'x', ['a', 'b']],
])('togglePlayer %s', (_, slots, playerId, expectedSlots) => {
  expect(togglePlayer(slots, playerId)).toEqual(expectedSlots);
});

it('is complete without empty slots', () => {
  expect([isComplete(['a', 'b']), isComplete(['a', null])]).toEqual([true, false]);
});

it.each([
  { teamA: ['a'], teamB: ['b'] },
  { teamA: ['a', 'b'], teamB: ['c', 'd'] },
])('converts %j to slots and back', (lineup) => {
  expect(toLineup(toSlots(lineup))).toEqual(lineup);
});
