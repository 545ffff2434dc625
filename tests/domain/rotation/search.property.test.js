import * as fc from 'fast-check';

import { generateLineups } from '../../../domain/rotation/generateLineups.js';
import { findSchedulableIds } from '../../../domain/rotation/groupAvailability.js';
import { resolveGroups } from '../../../domain/rotation/groups.js';
import { getPlayerIds } from '../../../domain/selectors/matches.js';

import { createReference, findMax, listCombinations } from './support/enumeration.js';
import { createSessionArbitrary } from './support/sessionArbitrary.js';

const PARAMETERS = { seed: 20270112, numRuns: 200 };

const listWaitingPlayers = (data) => data.players.filter(({ status }) => status === 'waiting');
const listWaitingIds = (data) => listWaitingPlayers(data).map(({ id }) => id);

function assertProperty(sessionOptions, predicate) {
  fc.assert(fc.property(createSessionArbitrary(sessionOptions), predicate), PARAMETERS);
}

describe('the search', () => {
  it.each([
    ['singles', { defaultType: 'singles' }],
    ['doubles without groups', {}],
    ['doubles with groups', { maxGroupCount: 5 }],
  ])('equals exhaustive enumeration for each lineup in turn in %s', (_, sessionOptions) => {
    assertProperty(sessionOptions, ({ data, context }) => {
      const reference = createReference(data, context);
      let candidateIds = listWaitingIds(data);

      const lineups = generateLineups(data, { lineupCount: 7, simultaneousCount: 1 }, context);

      for (const lineup of lineups) {
        const optimum = reference.findOptimum(candidateIds);
        const playerIds = getPlayerIds(lineup);
        expect(candidateIds.filter((id) => playerIds.includes(id))).toEqual([...playerIds].sort());
        expect(reference.isLegal(lineup)).toBe(true);
        expect(playerIds).toContain(optimum.requiredId);
        expect(`${optimum.scoreWithRequired(lineup)}`).toBe(`${optimum.score}`);
        candidateIds = candidateIds.filter((id) => !playerIds.includes(id));
      }
      expect(reference.listLegalLineups(candidateIds)).toEqual([]);
    });
  });
});

describe('repartitioning', () => {
  it.each([
    ['without groups', {}],
    ['with groups', { maxGroupCount: 3 }],
  ])('leaves no two lineups with a better division %s', (_, sessionOptions) => {
    assertProperty(sessionOptions, ({ data, context }) => {
      const { isLegal, listLegalLineups, getScore } = createReference(data, context);
      const listScores = (ids) => listLegalLineups(ids).map((lineup) => getScore(lineup, 0));

      const lineups = generateLineups(data, { lineupCount: 3, simultaneousCount: 3 }, context);

      expect(lineups.every(isLegal)).toBe(true);
      for (const [first, second] of listCombinations(lineups, 2)) {
        const playerIds = [...getPlayerIds(first), ...getPlayerIds(second)];
        const totals = listLegalLineups(playerIds)
          .filter((lineup) => lineup.teamA[0] === playerIds[0])
          .flatMap((lineup) =>
            listScores(playerIds.filter((id) => !getPlayerIds(lineup).includes(id))).map(
              (score) => score + getScore(lineup, 0),
            ),
          );
        expect(new Set(playerIds).size).toBe(8);
        expect(`${getScore(first, 0) + getScore(second, 0)}`).toBe(`${findMax(totals)}`);
      }
    });
  });
});

describe('findSchedulableIds', () => {
  it('returns the players of the enumerated legal lineups', () => {
    assertProperty({ maxGroupCount: 5 }, ({ data, context }) => {
      const lineups = createReference(data, context).listLegalLineups(listWaitingIds(data));

      const actualIds = findSchedulableIds(listWaitingPlayers(data), resolveGroups(data, context));

      expect(actualIds).toEqual(new Set(lineups.flatMap(getPlayerIds)));
    });
  });
});
