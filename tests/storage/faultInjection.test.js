import { createRange } from '../../utils/collections.js';
import { NIGHT_STEPS, runSteps } from '../support/nightSteps.js';
import { launchStore, relaunchStore } from '../support/testStore.js';

const APPLIED_FRACTIONS = [0, 0.5, 1];

async function launchAtStep(stepIndex) {
  const app = await launchStore();
  await runSteps(app, NIGHT_STEPS.slice(0, stepIndex));
  return app;
}

/** A fault in each of `writeCount` write calls: before, partway through and after its keys. */
function listFaults(writeCount) {
  return createRange(writeCount).flatMap((skippedWriteCount) =>
    APPLIED_FRACTIONS.map((appliedFraction) => ({ skippedWriteCount, appliedFraction })),
  );
}

async function readRelaunchedSnapshot(app) {
  const nextApp = await relaunchStore(app);
  expect(nextApp.getState().unreadableKeys).toEqual([]);
  return nextApp.getSnapshot();
}

const stepCases = NIGHT_STEPS.map(([actionName], stepIndex) => [stepIndex, actionName]);

describe.each(stepCases)('step %i, %s', (stepIndex) => {
  const step = NIGHT_STEPS[stepIndex];
  let snapshotBefore;
  let snapshotAfter;
  let faults;

  beforeAll(async () => {
    const app = await launchAtStep(stepIndex);
    const writeCountBefore = app.storage.getWriteCount();
    snapshotBefore = app.getSnapshot();
    await runSteps(app, [step]);
    snapshotAfter = app.getSnapshot();
    faults = listFaults(app.storage.getWriteCount() - writeCountBefore);
  });

  async function runStepWithFault(fault) {
    const app = await launchAtStep(stepIndex);
    app.storage.scheduleFault(fault);
    await runSteps(app, [step]);
    expect(app.getState().hasSaveFailed).toBe(true);
    return app;
  }

  it('shows the state before or after it, after a crash at any write', async () => {
    expect(faults).not.toHaveLength(0);
    for (const fault of faults) {
      const app = await runStepWithFault({ ...fault, isCrash: true });
      expect([snapshotBefore, snapshotAfter]).toContainEqual(await readRelaunchedSnapshot(app));
    }
  });

  it('loses nothing when any write fails and the host keeps tapping before Retry', async () => {
    for (const fault of faults) {
      const app = await runStepWithFault(fault);
      app.storage.setWritesFailing(true);
      await runSteps(app, NIGHT_STEPS.slice(stepIndex + 1, stepIndex + 3));
      app.storage.setWritesFailing(false);
      await app.actions.retrySave();
      expect(app.getState().hasSaveFailed).toBe(false);
      expect(await readRelaunchedSnapshot(app)).toEqual(app.getSnapshot());
    }
  });
});

it('writes a whole night at the first action after the storage recovers', async () => {
  const lastIndex = NIGHT_STEPS.findIndex(([actionName]) => actionName === 'endSession');
  const app = await launchStore();
  app.storage.setWritesFailing(true);
  await runSteps(app, NIGHT_STEPS.slice(0, lastIndex));
  app.storage.setWritesFailing(false);
  await runSteps(app, [NIGHT_STEPS[lastIndex]]);
  expect(await readRelaunchedSnapshot(app)).toEqual(app.getSnapshot());
});
