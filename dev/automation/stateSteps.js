/** Steps that lead to a screen state. A step is an async function of the page driver. */

export const tapKey = (key, parameters) => (driver) => driver.tapKey(key, parameters);

/** Taps the first control whose name matches `pattern` with `%s` replaced by the string `key`. */
export const tapMatching = (pattern, key, parameters) => (driver) =>
  driver.tap(new RegExp(pattern.replace('%s', driver.t(key, parameters))));

export const typeText = (labelKey, text, parameters) => (driver) =>
  driver.typeText(driver.t(labelKey, parameters), text);

export const chooseFile = (key, fileName, content) => (driver) =>
  driver.chooseFile(driver.t(key), fileName, content);

export const setClipboardText = (text) => (driver) => driver.setClipboardText(text);

export const openSession = (driver) => driver.tap(/20\d\d/);
export const openSegment = (segment) => tapKey(`session.segments.${segment}`);
export const openSessionMenu = tapKey('session.menu');
export const openFinishSheet = tapMatching(', %s, ', 'courts.playing');
export const openOptions = tapMatching('^%s$', 'common.optionsFor', { name: '.*' });
export const openQueuedMatch = tapMatching('^%s, ', 'queue.upNext');
export const openScoredMatch = (driver) => driver.tap(/\d+ – \d+/);
export const openWaitingPlayer = tapMatching(', %s, ', 'status.waiting');
export const swapFirstPlayer = tapMatching('^%s$', 'swap.swapPlayer', { name: '.+' });

/** Taps the checkboxes at `indexes`, in document order. */
export const tapCheckboxes =
  (...indexes) =>
  async ({ page, tapLocator }) => {
    for (const index of indexes) {
      await tapLocator(page.getByRole('checkbox').nth(index));
    }
  };

export const typeScores =
  (...scores) =>
  async ({ page }) => {
    for (const [index, score] of scores.entries()) {
      await page.getByRole('textbox').nth(index).fill(score);
    }
  };

export const scrollTo = (key) => (driver) =>
  driver.findControl(driver.t(key)).evaluate((element) => element.scrollIntoView());

/** Downloads a backup and chooses it for restoring. */
export async function restoreOwnBackup(driver) {
  const downloadPromise = driver.page.waitForEvent('download');
  await driver.tapKey('backup.create');
  const chunks = await (await (await downloadPromise).createReadStream()).toArray();
  await driver.chooseFile(driver.t('backup.restore'), 'backup.json', Buffer.concat(chunks));
  await driver.page.getByRole('dialog').waitFor();
}

/** Makes the next render that reads the clock throw. */
export const breakClock = ({ page }) =>
  page.evaluate(() => {
    globalThis.previewServices.clock.getTime = () => {
      throw new Error('clock.getTime was made to fail');
    };
  });
