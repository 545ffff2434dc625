/** A club night from an empty app, then the actions that span sessions. Each step is one action. */
import { selectOnCourtMatches } from '../../domain/selectors/matches.js';

import { createTestSnapshot } from './testData.js';
import { createEntries, createSessionForm } from './testSession.js';

const getData = (app) => app.getState().openSession;
const getSessionId = (app) => getData(app).session.id;
const getMatchId = (app) => selectOnCourtMatches(getData(app))[0].id;
const getContactIds = (app) => app.getState().contacts.map((contact) => contact.id);
const getPlayerIds = (app) => getData(app).players.map((player) => player.id);

/** Each entry is `[actionName, getInput(app)]`. */
export const NIGHT_STEPS = [
  ['importContacts', () => ({ entries: createEntries(9, 'Member') })],
  [
    'saveGroup',
    (app) => ({ name: 'Pair', kind: 'fixedPartners', memberIds: getContactIds(app).slice(0, 2) }),
  ],
  ['createSession', () => createSessionForm({ name: '週二 Club Night' })],
  ['addPlayers', (app) => ({ entries: getContactIds(app).map((contactId) => ({ contactId })) })],
  ['addPlayers', () => ({ entries: createEntries(4, 'Newcomer') })],
  ['createTag', (app) => ({ text: 'New', color: 'red', playerIds: getPlayerIds(app).slice(9) })],
  ['generateMatches', () => ({})],
  ['startAllCourts', () => ({})],
  ['finishMatch', (app) => ({ matchId: getMatchId(app), scoreA: 21, scoreB: 18 })],
  ['undo', () => ({})],
  ['finishAndStartNext', (app) => ({ matchId: getMatchId(app) })],
  ['restPlayers', (app) => ({ playerIds: getPlayerIds(app).slice(0, 3) })],
  ['cancelCourtMatch', (app) => ({ matchId: getMatchId(app) })],
  ['setPlayerRating', (app) => ({ playerId: getPlayerIds(app)[0], rating: 9 })],
  ['endSession', () => ({ shouldFinishMatches: true })],
  [
    'duplicateSession',
    (app) => ({ sessionId: getSessionId(app), nameSuffix: ' (copy)', date: '2026-03-10' }),
  ],
  ['deleteContact', (app) => ({ contactId: getContactIds(app)[0] })],
  ['deleteSession', (app) => ({ sessionId: getSessionId(app) })],
  ['restoreBackup', () => ({ backup: createTestSnapshot(['s1', 's2']), mode: 'merge' })],
  ['restoreBackup', () => ({ backup: createTestSnapshot(['s2', 's3']), mode: 'replace' })],
  ['deleteAllData', () => ({})],
  ['setPreferences', () => ({ locale: 'zh-Hant' })],
];

/** Runs each step a minute after the last, and waits until its write has succeeded or failed. */
export async function runSteps(app, steps) {
  for (const [actionName, getInput] of steps) {
    app.clock.advance(60_000);
    const result = app.actions[actionName](getInput(app));
    if (result?.refusal) {
      throw new Error(`${actionName}: refused with code=${result.refusal.code}`);
    }
    await app.actions.flushWrites();
  }
}
