import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getButtonNames, getLineup, setUpBrowser } from './support.js';

const QUEUE_ITEM_PATTERN = /^(Up next|Match \d), /;
const FRAME_MS = 30;
const STEP_COUNT = 15;

const browser = setUpBrowser();

async function getQueuedLineups(driver) {
  return (await getButtonNames(driver, QUEUE_ITEM_PATTERN)).map(getLineup);
}

async function getCenter(locator) {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragPointer({ page }, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const ratio = step / STEP_COUNT;
    await page.mouse.move(from.x + ratio * (to.x - from.x), from.y + ratio * (to.y - from.y));
    await page.waitForTimeout(FRAME_MS);
  }
  await page.mouse.up();
}

test('check 8: a drag moves the last match to the top and a swipe cancels the second', async (context) => {
  const driver = await browser.openApp(context, { scenario: 'ready-to-start' });
  const { page } = driver;
  await driver.tap('Tuesday Club Night');
  await driver.tap('Queue');
  await driver.tap('Generate');
  await getCenter(driver.findControl('Match 3'));
  const [first, second, third] = await getQueuedLineups(driver);

  const top = await getCenter(page.getByTestId('drag-handle-0'));
  await dragPointer(driver, await getCenter(page.getByTestId('drag-handle-2')), {
    ...top,
    y: top.y - 30,
  });
  await page.getByText('Queue reordered').waitFor();
  const swipeStart = await getCenter(driver.findControl('Match 2'));
  await dragPointer(driver, swipeStart, { ...swipeStart, x: swipeStart.x - 160 });
  await page.getByText('Queued match cancelled').waitFor();
  await driver.findControl('Match 3').waitFor({ state: 'hidden' });

  assert.deepEqual(await getQueuedLineups(driver), [third, second]);
  await driver.tap('Players');
  for (const name of first.split(/ and | vs /)) {
    assert.equal((await getButtonNames(driver, new RegExp(`^${name}, Waiting, `))).length, 1);
  }
});
