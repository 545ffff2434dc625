/** Hosts have data in format version 1, so its fixtures never change. */
import { readFileSync } from 'node:fs';

import { launchStore, relaunchStore } from '../support/testStore.js';

const readFixture = (fileName) => readFileSync(`tests/fixtures/format-1/${fileName}`);

const backupBytes = new Uint8Array(readFixture('backup.json'));
const storedEntries = JSON.parse(readFixture('storedEntries.json'));

/** Both fixtures hold the same data. A later version may add fields, but loses none. */
function expectFixtureData(app) {
  const { preferences, contacts, groups, sessions } = JSON.parse(readFixture('backup.json'));
  const snapshot = app.getSnapshot();
  expect(app.getState().unreadableKeys).toEqual([]);
  expect(snapshot).toMatchObject({ preferences, contacts, groups });
  expect(sessions.map(({ session }) => snapshot.sessions.get(session.id))).toMatchObject(sessions);
}

it('opens stored data of format version 1', async () => {
  const app = await launchStore(storedEntries);
  expect(app.getState().unreadableKeys).toEqual([]);
  expectFixtureData(await relaunchStore(app));
});

it('restores a backup of format version 1', async () => {
  const app = await launchStore();
  const { backup } = await app.actions.readBackup(backupBytes);
  app.actions.restoreBackup({ backup, mode: 'replace' });
  await app.actions.flushWrites();
  expectFixtureData(await relaunchStore(app));
});
