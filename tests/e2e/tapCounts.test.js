import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEMO_TEXT } from '../../dev/scenarios/demoNames.js';

import { countTaps, getButtonNames, getLineup, setUpBrowser } from './support.js';

const browser = setUpBrowser();

async function openSession(context, scenario) {
  const driver = await browser.openApp(context, { scenario });
  await driver.tap('Tuesday Club Night');
  return driver;
}

async function getCourtLineup(driver) {
  return getLineup((await getButtonNames(driver, /^Court 1, /))[0]);
}

test('a turnover takes 2 taps and announces the previewed match', async (context) => {
  const driver = await openSession(context, 'club-night');
  let previewedLineup;

  const tapCount = await countTaps(driver, async () => {
    await driver.tap('Court 1');
    previewedLineup = getLineup((await getButtonNames(driver, /^Goes on next, /))[0]);
    await driver.tap('Finish and start next');
  });

  assert.equal(tapCount, 2);
  assert.equal(await getCourtLineup(driver), previewedLineup);
  assert.deepEqual(
    await driver.page.evaluate(() => globalThis.previewServices.speech.spokenTexts),
    [`Court 1: ${previewedLineup.replace(' vs ', ' versus ')}`],
  );
});

test('a turnover with a winner takes 3 taps', async (context) => {
  const driver = await openSession(context, 'club-night');
  const [, winners] = (await getCourtLineup(driver)).split(' vs ');

  const tapCount = await countTaps(driver, async () => {
    await driver.tap('Court 1');
    await driver.tap(`${winners} won`);
    await driver.tap('Finish and start next');
  });

  assert.equal(tapCount, 3);
  await driver.tap('History');
  assert.ok((await getButtonNames(driver, / vs .* min$/))[0].includes(`${winners} won`));
});

test('undoing a turnover takes 1 tap', async (context) => {
  const driver = await openSession(context, 'club-night');
  const expectedLineup = await getCourtLineup(driver);
  await driver.tap('Court 1');
  await driver.tap('Finish and start next');

  const tapCount = await countTaps(driver, () => driver.tap('Undo'));

  assert.equal(tapCount, 1);
  assert.equal(await getCourtLineup(driver), expectedLineup);
});

test('a double tap on "Finish and start next" is one action', async (context) => {
  const driver = await openSession(context, 'club-night');
  await driver.tap('Court 1');

  await driver.findControl('Finish and start next').dblclick();

  await driver.tap('Undo');
  await driver.page.getByText('Undone: Finished, next match on · Court 1').waitFor();
  assert.equal(await driver.page.getByRole('dialog').count(), 0);
});

/** Taps the first player and then the best substitute. Returns `lineup` as it should then be. */
async function swapFirstPlayer(driver, lineup) {
  const [name] = lineup.split(' and ');
  await driver.tap(`Swap ${name}`);
  const [substituteName] = (await getButtonNames(driver, /, Rating .* waited /))[0].split(', ');
  await driver.tap(substituteName);
  return lineup.replace(name, substituteName);
}

test('a swap takes 3 taps from the finish sheet', async (context) => {
  const driver = await openSession(context, 'club-night');
  let expectedLineup = await getCourtLineup(driver);
  await driver.tap('Court 1');

  const tapCount = await countTaps(driver, async () => {
    await driver.tap('Swap');
    expectedLineup = await swapFirstPlayer(driver, expectedLineup);
  });

  assert.equal(tapCount, 3);
  assert.equal(await getCourtLineup(driver), expectedLineup);
});

test('a swap takes 3 taps from a queued match', async (context) => {
  const driver = await openSession(context, 'club-night');
  const getQueuedLineup = async () => getLineup((await getButtonNames(driver, /^Up next, /))[0]);
  let expectedLineup = await getQueuedLineup();

  const tapCount = await countTaps(driver, async () => {
    await driver.tap('Up next');
    expectedLineup = await swapFirstPlayer(driver, expectedLineup);
  });

  assert.equal(tapCount, 3);
  assert.equal(await getQueuedLineup(), expectedLineup);
});

test('a check-in takes 1 tap', async (context) => {
  const driver = await openSession(context, 'check-in');
  await driver.tap('Players');

  const tapCount = await countTaps(driver, () => driver.tap('Check in Marlon'));

  assert.equal(tapCount, 1);
  assert.match((await getButtonNames(driver, /^Marlon, /))[0], /^Marlon, Waiting, /);
});

test('30 players go from a copied chat message into a session in 3 taps', async (context) => {
  const driver = await openSession(context, 'new-session');
  const lines = DEMO_TEXT.en.names.slice(0, 30).map((name, index) => `${index + 1}. ${name}`);
  await driver.setClipboardText(
    ['Friday badminton 7-9pm', '', ...lines, '', 'See you there!'].join('\n'),
  );

  const tapCount = await countTaps(driver, async () => {
    await driver.tap('Add players');
    await driver.tap('Paste list');
    await driver.tap('Add 30 players');
  });

  assert.equal(tapCount, 3);
  await driver.page.getByText('0 playing · 30 waiting').waitFor();
});
