import { formatMatchCall, formatNextMatchCall } from '../../../domain/text/announcements.js';
import { createTranslator } from '../../../locales/createTranslator.js';
import { openTestSession } from '../../support/testSession.js';

it.each([
  ['en', 'Court 2', 'ab-cd', 'Court 2: a and b versus c and d'],
  ['en', 'Show court', 'a-b', 'Show court: a versus b'],
  ['zh-Hant', '3 號場', 'ab-cd', '3 號場：a、b 對 c、d，請上場'],
])('calls a match in %s to "%s"', async (locale, name, lineupText, expectedText) => {
  const app = await openTestSession({ courts: [{ name }] });
  const match = app.getMatch(app.startMatch(lineupText));
  const t = createTranslator(locale);
  expect(formatMatchCall(t, app.getData(), match, app.getState().contacts)).toBe(expectedText);
});

describe('formatNextMatchCall', () => {
  const formatCall = (app) =>
    formatNextMatchCall(createTranslator('en'), app.getData(), app.getState().contacts);

  it.each([
    [3, 'Court 2: e versus f'],
    [1, 'Up next: e versus f'],
  ])('with %i courts and the first in play says "%s"', async (courtCount, expectedText) => {
    const app = await openTestSession({ courtCount });
    app.startMatch('ab-cd');
    app.queueMatch('e-f');
    expect(formatCall(app)).toBe(expectedText);
  });

  it('calls the players who are next in line without teams', async () => {
    const app = await openTestSession({ courtCount: 1 });
    app.startMatch('ab-cd');
    app.actions.generateMatches();
    expect(formatCall(app)).toMatch(/^Next in line: [e-h], [e-h], [e-h], [e-h]$/);
  });
});
