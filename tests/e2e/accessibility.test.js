import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { VIEWPORTS } from '../../dev/automation/previewBrowser.js';
import { openScreenState, SCREEN_STATES } from '../../dev/automation/screenStates.js';

import { auditPage } from './auditPage.js';
import { setUpBrowser } from './support.js';

const VARIANTS = [
  { device: 'smallPhone', appearance: 'light', locale: 'en' },
  { device: 'phone', appearance: 'dark', locale: 'zh-Hant' },
];

const browser = setUpBrowser();

it('the audit reports a small control and faint, small text', async (context) => {
  const { page } = await browser.openApp(context);
  await page.evaluate(() => {
    const style = 'width: 20px; height: 20px; font-size: 10px; color: #ccc; background: #fff';
    document
      .querySelector('#root')
      .insertAdjacentHTML('afterbegin', `<button aria-label="Tiny" style="${style}">x</button>`);
  });

  assert.deepEqual(await page.evaluate(auditPage), [
    'control "Tiny" has size=20x20',
    'text "x" has fontSize=10px',
    'text "x" has contrastRatio=1.61',
  ]);
});

for (const { device, appearance, locale } of VARIANTS) {
  describe(`${device}, ${appearance}, ${locale}`, { concurrency: 2 }, () => {
    for (const stateName of Object.keys(SCREEN_STATES)) {
      it(`${stateName} has named 44-point controls and legible text`, async () => {
        const options = { viewport: VIEWPORTS[device], appearance, locale };
        const driver = await openScreenState(browser.preview, stateName, options);
        const faults = await driver.page.evaluate(auditPage);
        await driver.close();

        assert.deepEqual(faults, []);
        assert.equal(driver.errors.length > 0, stateName === 'recovery', driver.errors.join('\n'));
      });
    }
  });
}
