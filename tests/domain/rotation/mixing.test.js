/** Whole continuous sessions, played through the store. */
import { averageMetrics, measureSession } from '../../../benchmarks/simulation/metrics.js';
import { playScenario } from '../../../benchmarks/simulation/playScenario.js';
import { createRandomScenario } from '../../../benchmarks/simulation/randomScenario.js';
import { createStoreDriver } from '../../../benchmarks/simulation/storeDriver.js';
import { createRange } from '../../../utils/collections.js';

const SEED_COUNT = 30;

async function measureSessions(size, wrapDriver = (driver) => driver) {
  const metricsList = [];
  for (const seed of createRange(SEED_COUNT)) {
    const scenario = createRandomScenario({ ...size, seed });
    const matches = playScenario(scenario, wrapDriver(await createStoreDriver(scenario)));
    metricsList.push(measureSession(scenario, matches));
  }
  return averageMetrics(metricsList);
}

describe.each([
  { playerCount: 20, courtCount: 4 },
  { playerCount: 12, courtCount: 2 },
])('$playerCount players on $courtCount courts', (size) => {
  let metrics;
  beforeAll(async () => {
    metrics = await measureSessions(size);
  });

  it('repeats at most 1% of the lineups', () => {
    expect(metrics.repeatedLineupPercent).toBeLessThanOrEqual(1);
  });

  it('has a mean rating gap of at most 1', () => {
    expect(metrics.ratingGap).toBeLessThanOrEqual(1);
  });

  it('leaves no court idle', () => {
    expect(metrics.idleEventCount).toBe(0);
  });
});

it('repeats at most 1% of the lineups when the host announces before every Finish', async () => {
  const metrics = await measureSessions({ playerCount: 20, courtCount: 4 }, (driver) => ({
    ...driver,
    finishAndStartNext(courtIndex) {
      expect(driver.actions.announceNextMatch().refusal).toBeUndefined();
      driver.finishAndStartNext(courtIndex);
    },
  }));

  expect(metrics.repeatedLineupPercent).toBeLessThanOrEqual(1);
});
