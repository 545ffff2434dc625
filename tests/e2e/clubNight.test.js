import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEMO_TEXT } from '../../dev/scenarios/demoNames.js';
import { createRange } from '../../utils/collections.js';

import { getButtonNames, setUpBrowser } from './support.js';

const browser = setUpBrowser();

async function enterContacts(driver, names) {
  await driver.tap('Contacts');
  await driver.tap('Add your first contact');
  for (const [index, name] of names.entries()) {
    await driver.typeText('Name', name);
    await driver.tap(`Rating ${1 + (index % 10)}`);
    await driver.tap('Save and add another');
  }
  await driver.tap('Close');
}

async function createSession(driver) {
  await driver.tap('Sessions');
  await driver.tap('Create session');
  await driver.typeText('Session name', 'Friday Night');
  await driver.tap('Save');
  await driver.tap('Add players');
  await driver.tap('Select all');
  await driver.tap('Add 12 players');
}

async function playMatches(driver, matchCount) {
  await driver.tap('Generate');
  await driver.tap('Court 1');
  await driver.tap('Court 2');
  for (const index of createRange(matchCount)) {
    await driver.tap(`Court ${1 + (index % 2)}`);
    await driver.page.getByRole('textbox').first().fill('21');
    await driver.page
      .getByRole('textbox')
      .last()
      .fill(String(10 + index));
    await driver.tap('Finish and start next');
  }
}

async function readSession(driver) {
  const courts = await getButtonNames(driver, /^Court \d, /);
  const [upNext] = await getButtonNames(driver, /^(Up next|Next in line), /);
  await driver.tap('Players');
  const players = await getButtonNames(driver, /, (Waiting|Playing), Rating/);
  await driver.tap('History');
  return { courts, upNext, players, history: await getButtonNames(driver, /, 21 – \d+, /) };
}

test('a night played from an empty app is the same after a reload', async (context) => {
  const driver = await browser.openApp(context);
  await enterContacts(driver, DEMO_TEXT.en.names.slice(0, 12));
  await createSession(driver);
  await playMatches(driver, 6);
  const expectedSession = await readSession(driver);

  await driver.page.reload();
  await driver.tap('Friday Night');

  assert.equal(expectedSession.players.length, 12);
  assert.equal(expectedSession.history.length, 6);
  assert.deepEqual(await readSession(driver), expectedSession);
});

test('the club-night scenario has 26 players, four courts in play and a queue', async (context) => {
  const driver = await browser.openApp(context, { scenario: 'club-night' });

  await driver.tap(/^Tuesday Club Night, .*26 players/);

  assert.equal((await getButtonNames(driver, /^Court [1-4], Playing, /)).length, 4);
  assert.equal((await getButtonNames(driver, /^Up next, /)).length, 1);
});

test('a turnover requests nothing from the network', async (context) => {
  const driver = await browser.openApp(context, { scenario: 'club-night' });
  const requestedUrls = [];
  await driver.page.waitForLoadState('networkidle');
  driver.page.on('request', (request) => requestedUrls.push(request.url()));

  await driver.tap('Tuesday Club Night');
  await driver.tap('Court 1');
  await driver.tap('Finish and start next');

  assert.deepEqual(
    requestedUrls.filter((url) => !url.startsWith(browser.preview.origin)),
    [],
  );
});
