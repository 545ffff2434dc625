/**
 * Times taps through the rendered preview: from the click until the action, React's render and the
 * commit have finished. `--jitless` runs Chromium's JavaScript interpreted, as Hermes does.
 */
import { parseArgs } from 'node:util';

import { getMedian } from '../benchmarks/speed/report.js';
import { startPreviewBrowser } from '../dev/automation/previewBrowser.js';

const RUN_COUNT = 7;
const IDLE_TIME_MS = 400;
const LAUNCH_TIME_MS = 2000;
const SCENARIOS = ['club-night', 'forty-courts'];

/** `[label, control name]`, in an order that returns to the Sessions list. */
const TAPS = [
  ['Open a session', 'Tuesday Club Night'],
  ['Open the finish sheet', 'Court 1'],
  ['Mark a player as resting', /, Stays$/],
  ['Finish and start next', 'Finish and start next'],
  ['Undo', 'Undo'],
  ['Show Queue', 'Queue'],
  ['Open a queued match', 'Up next'],
  ['Lock or unlock it', /^(Unlock|Lock) lineup$/],
  ['Show Players', 'Players'],
  ['Select a player', /^Select /],
  ['Show History', 'History'],
  ['Show Courts', 'Courts'],
  ['Back', 'Back'],
];

/** Runs in the page. React flushes a click's updates in the click's task or in a microtask. */
function recordTapDurations() {
  addEventListener(
    'click',
    () => {
      const startTime = performance.now();
      globalThis.scheduler.postTask(
        () => (globalThis.tapDurationMs = performance.now() - startTime),
        { priority: 'user-blocking' },
      );
    },
    { capture: true },
  );
}

async function measureScenario(preview, scenario) {
  const driver = await preview.openApp({ scenario });
  await driver.page.evaluate(recordTapDurations);
  const durations = TAPS.map(() => []);
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    for (const [tapIndex, [, controlName]] of TAPS.entries()) {
      await driver.tap(controlName);
      await driver.page.waitForTimeout(IDLE_TIME_MS);
      durations[tapIndex].push(await driver.page.evaluate(() => globalThis.tapDurationMs));
    }
  }
  await driver.close();
  return durations.map((values) => Math.round(getMedian(values)));
}

/** JavaScript time from loading the bundle to the Sessions list, with empty storage. */
async function measureLaunch(preview) {
  const { page, close } = await preview.openApp();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Performance.enable');
  const durations = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    await page.reload();
    await page.waitForTimeout(LAUNCH_TIME_MS);
    const { metrics } = await devTools.send('Performance.getMetrics');
    durations.push(1000 * metrics.find(({ name }) => name === 'ScriptDuration').value);
  }
  await close();
  return Math.round(getMedian(durations));
}

const { values: options } = parseArgs({ options: { jitless: { type: 'boolean' } } });
const preview = await startPreviewBrowser({
  args: options.jitless ? ['--js-flags=--jitless'] : [],
});
try {
  const rows = Object.fromEntries(TAPS.map(([label]) => [label, {}]));
  for (const scenario of SCENARIOS) {
    const medians = await measureScenario(preview, scenario);
    TAPS.forEach(([label], index) => (rows[label][`${scenario} (ms)`] = medians[index]));
  }
  console.table(rows);
  console.log(`Launch with empty storage: ${await measureLaunch(preview)} ms of JavaScript`);
} finally {
  await preview.stop();
}
