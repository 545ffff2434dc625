import * as fc from 'fast-check';

import { ROTATION_MODES } from '../../../../constants/options.js';

import {
  createContext,
  createData,
  createGroup,
  createMatch,
  createPlayer,
  NOW,
} from './factories.js';

const PLAYER_IDS = 'abcdefghijklm';

/** The few distinct values produce ties, and the arbitrary ones produce near ties. */
const waitMsArbitrary = fc.oneof(
  fc.constantFrom(0, 600_000, 1_800_000),
  fc.integer({ min: 0, max: 3_000_000 }),
);

function createPlayerArbitrary(id) {
  return fc
    .record({
      rating: fc.oneof(fc.constant(5), fc.integer({ min: 1, max: 10 })),
      gamesPlayed: fc.integer({ min: 0, max: 2 }),
      gamesCredit: fc.constantFrom(0, 0, 0, 0.25, 1),
      status: fc.constantFrom(...Array(10).fill('waiting'), 'playing', 'resting'),
      waitMs: waitMsArbitrary,
    })
    .map(({ waitMs, ...fields }) =>
      createPlayer(id, {
        ...fields,
        waitingSince: fields.status === 'waiting' ? NOW - waitMs : null,
      }),
    );
}

function createSubsetArbitrary(ids, minLength, maxLength = minLength) {
  return fc.shuffledSubarray(ids, { minLength, maxLength }).map((subset) => subset.join(''));
}

function createMatchArbitrary(ids) {
  return fc
    .tuple(
      createSubsetArbitrary(ids, 4),
      fc.constantFrom(1, 2, 2, 2),
      fc.constantFrom('finished', 'finished', 'finished', 'cancelled'),
    )
    .map(([players, teamSize, state]) =>
      createMatch(`${players.slice(0, teamSize)}-${players.slice(-teamSize)}`, state, {
        startedAt: 0,
      }),
    );
}

function createGroupArbitrary(ids) {
  return fc.oneof(
    createSubsetArbitrary(ids, 2).map((members) => createGroup('fixedPartners', members)),
    createSubsetArbitrary(ids, 2, 4).map((members) => createGroup('playTogether', members)),
  );
}

/** `{ data, context }` with up to 13 players, any mode, a random history and an empty queue. */
export function createSessionArbitrary({ defaultType = 'doubles', maxGroupCount = 0 }) {
  return fc.integer({ min: 4, max: PLAYER_IDS.length }).chain((playerCount) => {
    const ids = [...PLAYER_IDS.slice(0, playerCount)];
    return fc
      .record({
        players: fc.tuple(...ids.map(createPlayerArbitrary)),
        matches: fc.array(createMatchArbitrary(ids), { maxLength: 24, size: 'max' }),
        groups: fc.array(createGroupArbitrary(ids), { maxLength: maxGroupCount }),
        rotationMode: fc.constantFrom(...ROTATION_MODES),
        isTied: fc.boolean(),
      })
      .map(({ players, groups, isTied, ...fields }) => ({
        data: createData({
          ...fields,
          defaultType,
          players: isTied ? players.map(equalizeGain) : players,
        }),
        context: createContext(groups),
      }));
  });
}

/** Equal waits and games, as after a round, which leaves the choice to the other terms. */
function equalizeGain(player) {
  return { ...player, gamesPlayed: 0, gamesCredit: 0, waitingSince: player.waitingSince && NOW };
}
