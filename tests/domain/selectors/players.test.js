import {
  NOT_ARRIVED_FILTER_ID,
  selectIsFilterOffered,
  selectListedPlayerIds,
} from '../../../domain/selectors/playerList.js';
import {
  selectPlayerGroups,
  selectPlayerNames,
  selectStatusCounts,
} from '../../../domain/selectors/players.js';
import { openTestSession } from '../../support/testSession.js';

/** a left, b rests, c and d play, e waits after a match with f, g has not played, h is not here. */
async function openWithEveryStatus() {
  const app = await openTestSession({ names: 'abcdefg' });
  app.actions.addPlayers({ entries: [{ name: 'h' }], isAbsent: true });
  app.playMatch('e-f');
  app.actions.checkOutPlayers({ playerIds: app.getIds('a') });
  app.actions.restPlayers({ playerIds: app.getIds('b') });
  app.startMatch('c-d');
  return app;
}

function listNames(app, { filterId = null, query = '' } = {}) {
  const { contacts } = app.getState();
  return app.getNames(selectListedPlayerIds(app.getData(), { filterId, query }, contacts));
}

describe('selectListedPlayerIds', () => {
  it('lists the longest wait first, then playing, resting, not here yet and left', async () => {
    expect(listNames(await openWithEveryStatus())).toBe('gefcdbha');
  });

  it('filters by tag', async () => {
    const app = await openTestSession();
    expect(listNames(app, { filterId: app.addTag('New', 'beg') })).toBe('beg');
  });

  it('filters the players who are not here yet', async () => {
    expect(listNames(await openWithEveryStatus(), { filterId: NOT_ARRIVED_FILTER_ID })).toBe('h');
  });

  it("searches the contact's current name", async () => {
    const app = await openTestSession();
    app.actions.saveContact({ contactId: app.getContact('c').id, name: 'Zoë', rating: 5 });
    expect(listNames(app, { query: 'ZOE' })).toBe('c');
  });
});

it('stops offering the filter of a deleted tag', async () => {
  const app = await openTestSession();
  const tagId = app.addTag('New');
  app.actions.deleteTag({ tagId });
  expect(selectIsFilterOffered(app.getData(), tagId)).toBe(false);
});

it('counts the players of each status', async () => {
  const counts = selectStatusCounts((await openWithEveryStatus()).getData());
  expect(counts).toEqual({ waiting: 3, playing: 2, resting: 1, absent: 2 });
});

it('tells namesakes apart only when both are in the session', async () => {
  const app = await openTestSession({ names: 'aab' });
  app.actions.saveContact({ name: 'b', rating: 5 });
  const namesById = selectPlayerNames(app.getData(), app.getState().contacts);
  expect([...namesById.values()]).toEqual(['a (1)', 'a (2)', 'b']);
});

it("lists a player's groups that have two members in the session", async () => {
  const app = await openTestSession({ names: 'ab' });
  app.actions.saveContact({ name: 'z', rating: 5 });
  ['ab', 'az'].forEach((names) => app.addGroup('playTogether', names));
  const groups = selectPlayerGroups(app.getData(), app.getPlayer('a'), app.getState().groups);
  expect(groups.map((group) => group.name)).toEqual(['ab']);
});
