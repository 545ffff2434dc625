/** Faults that hosts report against other rotation apps, played through the store. */
import {
  averageMetrics,
  countGamesFrom,
  measureLatecomer,
} from '../../../benchmarks/simulation/metrics.js';
import { simulateScenario } from '../../../benchmarks/simulation/playScenario.js';
import { createRandomScenario } from '../../../benchmarks/simulation/randomScenario.js';
import { createStoreDriver } from '../../../benchmarks/simulation/storeDriver.js';
import { ROTATION_MODES } from '../../../constants/options.js';
import { getPlayerIds, selectQueue } from '../../../domain/selectors/matches.js';
import { createRange, groupBy } from '../../../utils/collections.js';

const SEEDS = [1, 2, 3, 4, 5];

function createDriver(options) {
  return createStoreDriver(createRandomScenario({ seed: 1, ...options }));
}

/** The players who sit out the first `playerCount` rounds, in ascending order. */
async function listSitOuts(options) {
  const durationMinutes = 15 * options.playerCount;
  const matches = await simulateScenario(
    createRandomScenario({
      schedulingMode: 'rounds',
      distribution: 'uniform',
      durationMinutes,
      ...options,
    }),
  );
  return [...groupBy(matches, (match) => match.startMinute).values()]
    .map((round) => round.flatMap(getPlayerIds))
    .flatMap((players) =>
      createRange(options.playerCount).filter((index) => !players.includes(index)),
    )
    .sort();
}

describe('sitting out', () => {
  // In similarRatings, the range term can outweigh one game, so an outlier may sit out twice.
  it.each(['standard', 'balanced', 'variety'])(
    'sits out each of 5 players on 1 court once in 5 matches in %s',
    async (rotationMode) => {
      for (const seed of SEEDS) {
        const sitOuts = await listSitOuts({ seed, rotationMode, playerCount: 5, courtCount: 1 });
        expect(sitOuts).toEqual(createRange(5));
      }
    },
  );

  it.each(ROTATION_MODES)(
    'sits out each of 9 players on 2 courts once before anyone twice in %s',
    async (rotationMode) => {
      for (const seed of SEEDS) {
        const sitOuts = await listSitOuts({ seed, rotationMode, playerCount: 9, courtCount: 2 });
        expect(sitOuts).toEqual(createRange(9));
      }
    },
  );
});

it.each(['continuous', 'rounds'])(
  'gives a latecomer at most one game more than the others in %s play',
  async (schedulingMode) => {
    for (const playerCount of [16, 17, 18, 19, 20]) {
      const options = { seed: playerCount, playerCount, courtCount: 3, schedulingMode };
      const scenario = createRandomScenario({ ...options, arrivalMinute: 60 });

      const gameCounts = countGamesFrom(scenario, await simulateScenario(scenario), 60);

      expect(gameCounts.at(-1)).toBeLessThanOrEqual(Math.max(...gameCounts.slice(0, -1)) + 1);
    }
  },
);

it.each([
  [13, 2],
  [14, 2],
  [19, 3],
  [20, 3],
])(
  "gives a latecomer within 10%% of the others' games in rounds of %i players on %i courts",
  async (playerCount, courtCount) => {
    const metricsList = [];
    for (const seed of createRange(30)) {
      const options = { seed, playerCount, courtCount, schedulingMode: 'rounds' };
      const scenario = createRandomScenario({ ...options, arrivalMinute: 60 });
      metricsList.push(measureLatecomer(scenario, await simulateScenario(scenario)));
    }
    const { latecomerGamesPercent } = averageMetrics(metricsList);
    expect(Math.abs(latecomerGamesPercent - 100)).toBeLessThanOrEqual(10);
  },
);

it('plays ratings 9 and 3 against 7 and 5 in a first match', async () => {
  const driver = await createDriver({ courtCount: 1, ratings: [9, 7, 5, 3] });

  driver.startFreeCourts();

  expect(driver.getLineup(0)).toEqual({ teamA: [0, 3], teamB: [1, 2] });
});

it('calls a player with many games and a long wait', async () => {
  const driver = await createDriver({ playerCount: 9, courtCount: 1 });
  const { actions, getData } = driver;
  const ids = getData().players.map((player) => player.id);
  const playManualMatch = (endMinute, playerIds) => {
    actions.addManualMatch({ teamA: playerIds.slice(0, 1), teamB: playerIds.slice(1) });
    actions.startAllCourts();
    driver.setMinute(endMinute);
    driver.finishMatch(0);
  };
  createRange(8).forEach((index) => playManualMatch(index + 1, [ids[0], ids[index + 1]]));
  [1, 3, 5, 7].forEach((index) => playManualMatch(30 + index, ids.slice(index, index + 2)));

  driver.startFreeCourts();

  expect(getPlayerIds(driver.getLineup(0))).toContain(0);
});

describe('a generated queue', () => {
  it.each([
    ['closing a free court', (actions, data) => actions.closeCourt({ courtId: data.courts[0].id })],
    ['adding a player', (actions) => actions.addPlayers({ entries: [{ name: 'Ada' }] })],
  ])('keeps its order and lineups after %s', async (_, act) => {
    const { actions, getData } = await createDriver({ playerCount: 15, courtCount: 3 });
    actions.generateMatches();
    const expectedQueue = selectQueue(getData());

    const { step } = act(actions, getData());

    expect(selectQueue(step.after)).toEqual(expectedQueue);
  });
});

it('keeps separate records for two players with the same name', async () => {
  const driver = await createDriver({ courtCount: 1, ratings: [5, 5, 5] });
  driver.actions.addPlayers({ entries: [{ name: 'Alex' }, { name: 'Alex' }] });

  driver.startFreeCourts();
  driver.finishMatch(0);

  const namesakes = driver.getData().players.filter((player) => player.name === 'Alex');
  expect(namesakes.map((player) => player.gamesPlayed)).toEqual([1, 0]);
});
