import { formatContactsCsv, formatMatchesCsv, formatPlayersCsv } from '../../domain/csvExports.js';
import { openTestSession } from '../support/testSession.js';

const getRows = (csv) => csv.split('\r\n').slice(1, -1);
const exportPlayers = (app) => formatPlayersCsv(app.getData(), app.getState().contacts);

describe('formatPlayersCsv', () => {
  it('starts with a byte order mark and the English header', async () => {
    expect(exportPlayers(await openTestSession({ names: '' }))).toBe(
      '\ufeffname,rating,status,gamesPlayed,tags\r\n',
    );
  });

  it('has the current rating, the status, the games and the joined tags', async () => {
    const app = await openTestSession({ names: '王b' });
    app.playMatch('王-b');
    app.actions.saveContact({ contactId: app.getContact('王').id, name: '王', rating: 9 });
    app.actions.restPlayers({ playerIds: app.getIds('b') });
    ['新手', 'Paid'].forEach((text) => app.addTag(text, '王'));
    expect(getRows(exportPlayers(app))).toEqual(['王,9,waiting,1,新手; Paid', 'b,5,resting,1,']);
  });

  it.each(['=', '+', '-', '@'])('keeps a name that starts with %s as text', async (character) => {
    const app = await openTestSession({ names: [`${character}1`] });
    expect(getRows(exportPlayers(app))).toEqual([`"'${character}1",5,waiting,0,`]);
  });
});

it('exports contacts with quoted notes', () => {
  expect(formatContactsCsv([{ name: 'Amy', rating: 3, note: 'tall, "fast"' }])).toBe(
    '\ufeffname,rating,note\r\nAmy,3,"tall, ""fast"""\r\n',
  );
});

it('exports the ended matches, oldest first, with local start times', async () => {
  const app = await openTestSession();
  app.clock.setTime(new Date('2026-03-03T19:05').getTime());
  app.playMatch('ab-cd', { minutes: 12, scoreA: 0, scoreB: 21 });
  app.actions.cancelQueuedMatch({ matchId: app.queueMatch('e-f') });
  app.startMatch('g-h');
  expect(getRows(formatMatchesCsv(app.getData(), app.getState().contacts))).toEqual([
    '2026-03-03 19:05,Court 1,a; b,c; d,0,21,B,12,finished',
    ',,e,f,,,,0,cancelled',
  ]);
});
