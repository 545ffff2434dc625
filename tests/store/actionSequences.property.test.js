import * as fc from 'fast-check';

import { MS_PER_MINUTE } from '../../constants/time.js';
import { formatUndoStep } from '../../domain/text/undoSteps.js';
import * as transitions from '../../domain/transitions/index.js';
import { createTranslator } from '../../locales/createTranslator.js';
import { openTestSession } from '../support/testSession.js';
import { launchStore, relaunchStore } from '../support/testStore.js';

import { createChooser, NoChoiceError, requireChoice } from './support/chooser.js';
import { expectSessionInvariants, expectStepInvariants } from './support/invariants.js';
import { SESSION_INPUT_GENERATORS } from './support/sessionInputs.js';
import { STORE_INPUT_GENERATORS } from './support/storeInputs.js';

const SEED = 1;
const RUN_COUNT = 40;
const COMMAND_COUNT = 120;

const INPUT_GENERATORS = { ...SESSION_INPUT_GENERATORS, ...STORE_INPUT_GENERATORS };
const ACTION_NAMES = Object.keys(INPUT_GENERATORS).sort();

/** Play is frequent and what ends a session is rare, so that most commands meet a busy session. */
const DEFAULT_WEIGHT = 4;
const WEIGHTS = {
  finishAndStartNext: 24,
  finishMatch: 10,
  generateMatches: 20,
  startAllCourts: 10,
  resumePlayers: 10,
  openSession: 10,
  restoreSession: 30,
  redo: 20,
  archiveSession: 1,
  endSession: 1,
  createSession: 1,
  duplicateSession: 1,
  deleteSession: 1,
  deleteAllData: 1,
  launch: 1,
};

const t = createTranslator('en');

const commandArbitrary = fc.record({
  actionName: fc.oneof(
    ...ACTION_NAMES.map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? DEFAULT_WEIGHT,
    })),
  ),
  numbers: fc.array(fc.nat(9999), { minLength: 11, maxLength: 11 }),
  // A negative value is a clock that was set back.
  elapsedMs: fc.integer({ min: -MS_PER_MINUTE, max: 8 * MS_PER_MINUTE }),
});

const commandsArbitrary = fc.noBias(
  fc.array(commandArbitrary, { maxLength: 2 * COMMAND_COUNT, size: 'max' }),
);

/** Returns `{ input }`, or null when the action does not apply to the state of `app`. */
function chooseInput(app, { actionName, numbers }, results) {
  const data = app.getData();
  const source = { data, state: app.getState(), context: app.getContext(), results };
  try {
    if (actionName in SESSION_INPUT_GENERATORS) {
      const expectedStatus = actionName === 'restoreSession' ? 'archived' : 'active';
      requireChoice(data?.session.status === expectedStatus);
    }
    return { input: INPUT_GENERATORS[actionName]({ ...source, ...createChooser(numbers) }) };
  } catch (error) {
    if (error instanceof NoChoiceError) {
      return null;
    }
    throw error;
  }
}

async function expectInMemoryAndStorage(app, expectedSnapshot) {
  expect(app.getSnapshot()).toEqual(expectedSnapshot);
  await app.actions.flushWrites();
  const relaunchedApp = await relaunchStore(app);
  expect(relaunchedApp.getState().unreadableKeys).toEqual([]);
  expect(relaunchedApp.getSnapshot()).toEqual(expectedSnapshot);
}

/** Adds to `coverage` the name of the action if it succeeds, and the group members it schedules. */
async function runCommand(app, command, results, coverage) {
  const { actionName, elapsedMs } = command;
  const choice = chooseInput(app, command, results);
  if (choice === null) {
    return;
  }
  const stateBefore = app.getState();
  const snapshotBefore = app.getSnapshot();
  app.clock.advance(elapsedMs);
  const result = await app.actions[actionName](choice.input);
  const isSessionAction = actionName in SESSION_INPUT_GENERATORS;
  if (isSessionAction && !result.step) {
    expect(app.getState()).toBe(stateBefore);
    return;
  }
  expect(result?.refusal).toBeUndefined();
  results.set(actionName, result);
  coverage.succeededNames.add(actionName);

  const snapshotAfter = app.getSnapshot();
  if (isSessionAction) {
    coverage.groupedPlayerCount += expectStepInvariants(result.step, app.getContext());
    expect(formatUndoStep(t, result.step, app.getState().contacts)).not.toContain('undefined');
    app.actions.undo();
    await expectInMemoryAndStorage(app, snapshotBefore);
    app.actions.redo();
  }
  await expectInMemoryAndStorage(app, snapshotAfter);
  if (app.getData() !== null) {
    expectSessionInvariants(app.getData(), app.getContext());
  }
}

it('has an input generator for every transition', () => {
  expect(Object.keys(SESSION_INPUT_GENERATORS).sort()).toEqual(Object.keys(transitions).sort());
});

it('has an input generator for every store action', async () => {
  expect(ACTION_NAMES).toEqual(Object.keys((await launchStore()).actions).sort());
});

it('keeps the invariants through any action, its undo, its redo and a relaunch', async () => {
  const coverage = { succeededNames: new Set(), groupedPlayerCount: 0 };
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const app = await openTestSession({ names: 'abcdefghijklmn', ratings: { a: 9, c: 1, f: 8 } });
    app.addGroup('fixedPartners', 'ab');
    app.addGroup('playTogether', 'cde');
    const results = new Map();
    for (const command of commands) {
      await runCommand(app, command, results, coverage);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  expect([...coverage.succeededNames].sort()).toEqual(ACTION_NAMES);
  expect(coverage.groupedPlayerCount).toBeGreaterThan(0);
});
