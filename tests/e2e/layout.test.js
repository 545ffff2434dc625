import assert from 'node:assert/strict';
import { test } from 'node:test';

import { VIEWPORTS } from '../../dev/automation/previewBrowser.js';

import { setUpBrowser } from './support.js';

const browser = setUpBrowser();

async function openCourts(context, scenario, viewport) {
  const driver = await browser.openApp(context, { scenario, viewport });
  await driver.tap('Tuesday Club Night');
  await driver.findControl('Court 1').hover();
  return driver;
}

/** Whether the bottom right corner of the control `name` can be tapped without scrolling. */
function isOnScreen(driver, name) {
  return driver.findControl(name).evaluate((element) => {
    const { right, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(right - 8, bottom - 8));
  });
}

for (const width of [360, 390]) {
  test(`four courts fit a phone ${width} points wide without scrolling`, async (context) => {
    const driver = await openCourts(context, 'club-night', { ...VIEWPORTS.phone, width });

    assert.equal(await isOnScreen(driver, 'Court 4'), true);
  });
}

test('the grid scrolls in both directions', async (context) => {
  const driver = await openCourts(context, 'forty-courts', VIEWPORTS.phone);
  assert.equal(await isOnScreen(driver, 'Court 40'), false);

  await driver
    .findControl('Court 40')
    .evaluate((element) => element.scrollIntoView({ block: 'center', inline: 'center' }));

  assert.equal(await isOnScreen(driver, 'Court 40'), true);
});

for (const device of ['tablet', 'tabletPortrait']) {
  test(`${device} shows the courts and the queue together`, async (context) => {
    const driver = await openCourts(context, 'club-night', VIEWPORTS[device]);
    await driver.findControl('Up next').hover();

    assert.deepEqual(
      [await isOnScreen(driver, 'Court 4'), await isOnScreen(driver, 'Up next')],
      [true, true],
    );
  });
}

test('a sheet opens in its final position with reduced motion', async (context) => {
  const driver = await browser.openApp(context, {
    scenario: 'club-night',
    contextOptions: { reducedMotion: 'reduce' },
  });
  await driver.tap('Tuesday Club Night');
  await driver.page.evaluate(() => {
    globalThis.sheetOffsets = new Set();
    const recordOffset = () => {
      const sheet = document.querySelector('[role=dialog]');
      if (sheet) {
        globalThis.sheetOffsets.add(new DOMMatrix(getComputedStyle(sheet).transform).f);
      }
      requestAnimationFrame(recordOffset);
    };
    recordOffset();
  });

  await driver.tap('Court 1');
  await driver.findControl('Finish').hover();

  assert.deepEqual(await driver.page.evaluate(() => [...globalThis.sheetOffsets]), [0]);
});
