import { selectSummary } from '../../../domain/selectors/summary.js';
import { formatMatchLocation } from '../../../domain/text/matchLocation.js';
import { formatMatchReason } from '../../../domain/text/matchReason.js';
import { formatSummaryText } from '../../../domain/text/summaryText.js';
import { formatUndoStep } from '../../../domain/text/undoSteps.js';
import { formatWaitOutlook } from '../../../domain/text/waitOutlook.js';
import { createTranslator } from '../../../locales/createTranslator.js';
import { openTestSession } from '../../support/testSession.js';

const t = createTranslator('en');

describe('formatMatchReason', () => {
  const formatHead = (app) =>
    formatMatchReason(t, app.getData(), app.getQueue()[0], app.getContext());

  it('gives the balance, the longest wait and the pairing of a generated match', async () => {
    const app = await openTestSession({ names: 'abcd', ratings: { a: 9, b: 7, d: 3 } });
    app.advanceMinutes(14);
    app.actions.generateMatches();
    expect(formatHead(app)).toBe('Even 12 : 12 · a waited 14 min · new partners');
  });

  it('gives only the balance of a manual match', async () => {
    const app = await openTestSession({ ratings: { a: 10 } });
    app.advanceMinutes(14);
    app.queueMatch('a-b');
    expect(formatHead(app)).toBe('Uneven 10 : 5');
  });
});

describe('formatWaitOutlook', () => {
  const formatOutlook = (app, name) =>
    formatWaitOutlook(t, app.getData(), app.getPlayer(name), app.getContext());

  it('gives the position in the queue', async () => {
    const app = await openTestSession();
    ['a-b', 'c-d'].forEach(app.queueMatch);
    expect(formatOutlook(app, 'c')).toContain(t('outlook.queued', { number: 2 }));
  });

  it('names a partner who is still on court', async () => {
    const app = await openTestSession();
    app.addGroup('fixedPartners', 'ac');
    app.startMatch('a-b');
    expect(formatOutlook(app, 'c')).toContain(
      t('outlook.memberOnCourt', { name: 'a', group: 'ac' }),
    );
  });
});

it('locates a match by its court or its position in the queue', async () => {
  const app = await openTestSession();
  const matchIds = [app.startMatch('a-b', 1), app.queueMatch('c-d'), app.queueMatch('e-f')];
  const locations = matchIds.map((id) => formatMatchLocation(t, app.getData(), app.getMatch(id)));
  expect(locations).toEqual(['Court 2', 'Up next', 'Match 2']);
});

it.each([
  ['restPlayers', (app) => ({ playerIds: app.getIds('ab') }), 'a, b'],
  ['removePlayer', (app) => ({ playerId: app.getId('c') }), 'c'],
  ['addPlayers', () => ({ entries: [{ name: 'z' }] }), 'z'],
  ['finishMatch', (app) => ({ matchId: app.startMatch('a-b', 1) }), 'Court 2'],
  ['closeCourt', (app) => ({ courtId: app.getCourtId(0) }), 'Court 1'],
])('names the subject of the undo step of %s', async (actionName, getInput, subject) => {
  const app = await openTestSession();
  const { step } = app.actions[actionName](getInput(app));
  expect(formatUndoStep(t, step, app.getState().contacts)).toBe(
    `${t(`actions.${actionName}`)} · ${subject}`,
  );
});

it('formats the summary for a group chat', async () => {
  const app = await openTestSession({ names: 'ab' });
  app.playMatch('a-b', { minutes: 12, scoreA: 18, scoreB: 21 });
  const summary = selectSummary(app.getData(), app.getContext());
  expect(
    formatSummaryText({ t, locale: 'en' }, app.getData().session, summary).split('\n'),
  ).toEqual([
    'Club Night · Mar 3, 2026',
    '1 match · 2 players · 12 min',
    '',
    '1. b — 1 game · 1 win · +3',
    '2. a — 1 game · 0 wins · -3',
  ]);
});
