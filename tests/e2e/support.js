import assert from 'node:assert/strict';
import { after, before } from 'node:test';

import { startPreviewBrowser } from '../../dev/automation/previewBrowser.js';

/** Starts one browser for the calling file. The result's `preview` is set once its tests run. */
export function setUpBrowser() {
  const fixture = {
    /** Opens the app for `test`, which fails if the page logs an error. */
    async openApp(test, options) {
      const driver = await fixture.preview.openApp(options);
      test.after(async () => {
        await driver.close();
        assert.deepEqual(driver.errors, []);
      });
      return driver;
    },
  };
  before(async () => {
    fixture.preview = await startPreviewBrowser();
  });
  after(() => fixture.preview.stop());
  return fixture;
}

/** The accessible names of the visible buttons that match `pattern`, from top to bottom. */
export async function getButtonNames({ page }, pattern) {
  const buttons = page.getByRole('button', { name: pattern });
  await buttons.first().waitFor();
  return buttons.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.getAttribute('aria-label')),
  );
}

/** The number of taps that `runSteps` makes with `driver`. */
export async function countTaps(driver, runSteps) {
  const initialCount = driver.getTapCount();
  await runSteps();
  return driver.getTapCount() - initialCount;
}

/** The "A and B vs C and D" part of an accessible name. */
export function getLineup(accessibleName) {
  return accessibleName.split(', ').find((part) => part.includes(' vs '));
}
