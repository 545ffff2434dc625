import * as fc from 'fast-check';

import { repairSession } from '../../domain/repairSession.js';
import { SESSION_COLLECTION_SCHEMAS } from '../../domain/schemas.js';
import { getPlayerIds, selectOnCourtMatches, selectQueue } from '../../domain/selectors/matches.js';
import { findById } from '../../utils/collections.js';
import { createTestSessionData, replaceFields } from '../support/testData.js';

const data = createTestSessionData('s1');
const [, , onCourtMatch, queuedMatch] = data.matches;
const COLLECTION_NAMES = Object.keys(SESSION_COLLECTION_SCHEMAS);

const repairWith = (changes) => repairSession({ ...data, ...changes });
const listIds = (records) => records.map((record) => record.id).sort();

it.each(COLLECTION_NAMES)('keeps the reference of consistent %s', (name) => {
  expect(repairSession(data)[name]).toBe(data[name]);
});

it.each(COLLECTION_NAMES)('removes a duplicate from %s', (name) => {
  expect(repairWith({ [name]: [...data[name], data[name][0]] })).toEqual(data);
});

it('adds an absent placeholder for a lost player of a finished match', () => {
  const { players } = repairWith({ players: data.players.slice(0, 7) });
  expect(players[7]).toMatchObject({
    id: data.players[7].id,
    name: '?',
    status: 'absent',
    gamesPlayed: 1,
  });
});

it('keeps a lost player on court until the match ends', () => {
  const { players } = repairWith({ players: data.players.slice(1) });
  expect(players.at(-1)).toMatchObject({ name: '?', status: 'playing', pendingStatus: 'absent' });
});

it('adds a placeholder for the lost court of a match in play', () => {
  const { courts } = repairWith({ courts: data.courts.slice(1) });
  expect(courts[1]).toMatchObject({ id: onCourtMatch.courtId, name: '?', state: 'playing' });
});

it('adds no court for an ended match', () => {
  expect(repairWith({ courts: data.courts.slice(0, 1) }).courts).toHaveLength(1);
});

it('adds a free placeholder when every court is lost', () => {
  const { courts } = repairWith({ courts: [], matches: [] });
  expect(courts).toMatchObject([{ name: '?', state: 'free' }]);
});

it('frees the court and the players of a lost match', () => {
  const { courts, players } = repairWith({ matches: [] });
  expect(courts[0].state).toBe('free');
  expect(players[0]).toMatchObject({ status: 'waiting', waitingSince: players[0].joinedAt });
});

it('keeps gamesPlayed when finished matches are lost', () => {
  expect(repairWith({ matches: data.matches.slice(2) }).players).toBe(data.players);
});

it('cancels the later of two matches on one court', () => {
  const { courtId, startedAt } = onCourtMatch;
  const matches = replaceFields(data.matches, 3, { state: 'onCourt', courtId, startedAt });
  expect(repairWith({ matches }).matches[3]).toMatchObject({
    state: 'cancelled',
    endedAt: startedAt,
  });
});

it('removes a queued match whose player is not waiting', () => {
  const players = replaceFields(data.players, 4, { status: 'resting', waitingSince: null });
  expect(repairWith({ players }).matches).not.toContain(queuedMatch);
});

it('numbers the queue from 0', () => {
  expect(repairWith({ matches: replaceFields(data.matches, 3, { queuePos: 4 }) })).toEqual(data);
});

it('sorts the courts by order', () => {
  expect(repairWith({ courts: [...data.courts].reverse() })).toEqual(data);
});

it('removes the assignments of a lost tag', () => {
  expect(repairWith({ tags: data.tags.slice(1) }).playerTags).toEqual(data.playerTags.slice(1));
});

describe('for any damage', () => {
  const damageRecords = (records, fieldArbitraries) =>
    fc
      .array(
        fc.tuple(fc.constantFrom(...records), fc.record(fieldArbitraries, { requiredKeys: [] })),
      )
      .map((pairs) => pairs.map(([record, changes]) => ({ ...record, ...changes })));
  const nullableNumber = fc.option(fc.nat(3));
  const damagedDataArbitrary = fc.record({
    session: fc.constant(data.session),
    courts: damageRecords(data.courts, {
      state: fc.constantFrom('free', 'playing', 'unavailable'),
      sessionId: fc.constant('other'),
    }),
    players: damageRecords(data.players, {
      status: fc.constantFrom('waiting', 'playing', 'resting', 'absent'),
      pendingStatus: fc.constantFrom(null, 'resting'),
      waitingSince: nullableNumber,
    }),
    tags: fc.subarray(data.tags),
    playerTags: fc.subarray(data.playerTags),
    matches: damageRecords(data.matches, {
      state: fc.constantFrom('queued', 'onCourt', 'finished', 'cancelled'),
      courtId: fc.constantFrom(null, 'lost', data.courts[0].id),
      queuePos: nullableNumber,
      startedAt: nullableNumber,
      endedAt: nullableNumber,
    }),
  });
  const checkRepairs = (checkResult) =>
    fc.assert(
      fc.property(damagedDataArbitrary, (damagedData) => checkResult(repairSession(damagedData))),
      { seed: 1, numRuns: 200 },
    );

  it('returns valid records that need no further repair', () => {
    checkRepairs((repairedData) => {
      for (const [name, schema] of Object.entries(SESSION_COLLECTION_SCHEMAS)) {
        repairedData[name].forEach((record) => schema.parse(record));
        expect(repairSession(repairedData)[name]).toBe(repairedData[name]);
      }
    });
  });

  it('resolves every player id, and puts nobody in two active matches', () => {
    checkRepairs((repairedData) => {
      const { matches, players } = repairedData;
      const activeMatches = [...selectOnCourtMatches(repairedData), ...selectQueue(repairedData)];
      const activeIds = activeMatches.flatMap(getPlayerIds);
      expect(new Set(activeIds).size).toBe(activeIds.length);
      expect(matches.flatMap(getPlayerIds).filter((id) => !findById(players, id))).toEqual([]);
    });
  });

  it('makes court, match and player states agree', () => {
    checkRepairs((repairedData) => {
      const matches = selectOnCourtMatches(repairedData);
      const courts = repairedData.courts.filter(({ state }) => state === 'playing');
      const players = repairedData.players.filter(({ status }) => status === 'playing');
      expect(listIds(courts)).toEqual(matches.map((match) => match.courtId).sort());
      expect(listIds(players)).toEqual(matches.flatMap(getPlayerIds).sort());
    });
  });
});
