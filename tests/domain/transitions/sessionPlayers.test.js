import { selectPlayerProfile } from '../../../domain/selectors/players.js';
import { openTestSession } from '../../support/testSession.js';

describe('addPlayers', () => {
  it('creates a contact, rated 5 by default, and a player who waits from now', async () => {
    const app = await openTestSession({ names: '' });
    app.advanceMinutes(5);
    app.actions.addPlayers({ entries: [{ name: '  Ada ' }] });
    expect(app.getPlayer('Ada')).toMatchObject({
      contactId: app.getContact('Ada').id,
      rating: 5,
      status: 'waiting',
      gamesPlayed: 0,
      waitingSince: app.clock.getTime(),
    });
  });

  it('skips a contact who is already in the session', async () => {
    const app = await openTestSession();
    expect(app.actions.addPlayers({ entries: [{ contactId: app.getContact('a').id }] })).toEqual(
      {},
    );
  });

  it('adds a contact once when two entries name it', async () => {
    const app = await openTestSession({ names: '' });
    app.actions.saveContact({ name: 'a', rating: 5 });
    const entry = { contactId: app.getContact('a').id };
    app.actions.addPlayers({ entries: [entry, entry] });
    expect(app.getData().players).toHaveLength(1);
  });

  it('adds guests without contacts', async () => {
    const app = await openTestSession({ names: '' });
    const entries = ['a +1', 'a +2'].map((name) => ({ name, isGuest: true }));
    app.actions.addPlayers({ entries });
    expect(app.getData().players.map((player) => player.contactId)).toEqual([null, null]);
    expect(app.getState().contacts).toEqual([]);
  });

  it('adds players as not here yet with isAbsent', async () => {
    const app = await openTestSession({ isAbsent: true });
    expect(app.getPlayer('a')).toMatchObject({ status: 'absent', hasArrived: false });
  });

  it('adds nobody when one entry is invalid', async () => {
    const app = await openTestSession({ names: '' });
    const { refusal } = app.actions.addPlayers({ entries: [{ name: 'a' }, { name: ' ' }] });
    expect(refusal.fieldErrors).toEqual({ name: { code: 'required' } });
    expect(app.getState().contacts).toEqual([]);
  });
});

describe('removePlayer', () => {
  it('removes the player and their tags, and keeps the contact', async () => {
    const app = await openTestSession();
    app.addTag('New', 'a');
    app.actions.removePlayer({ playerId: app.getId('a') });
    expect(app.getPlayer('a')).toBeUndefined();
    expect(app.getData().playerTags).toEqual([]);
    expect(app.getContact('a')).toBeDefined();
  });

  it('rebuilds the provisional match that held the player', async () => {
    const app = await openTestSession({ names: 'abcde' });
    app.actions.generateMatches();
    app.actions.removePlayer({ playerId: app.getId('a') });
    expect(app.getQueue().map(app.formatPlayers)).toEqual(['bcde']);
  });

  it.each(['queueMatch', 'startMatch', 'playMatch'])('throws after %s', async (stepName) => {
    const app = await openTestSession();
    app[stepName]('a-b');
    expect(() => app.actions.removePlayer({ playerId: app.getId('a') })).toThrow('has matches');
  });
});

describe('setPlayerRating', () => {
  it('edits the contact', async () => {
    const app = await openTestSession();
    app.actions.setPlayerRating({ playerId: app.getId('a'), rating: 9 });
    expect(app.getContact('a').rating).toBe(9);
  });

  it('edits the player when the contact has been deleted', async () => {
    const app = await openTestSession();
    app.actions.deleteContact({ contactId: app.getContact('a').id });
    app.actions.setPlayerRating({ playerId: app.getId('a'), rating: 9 });
    const { contacts } = app.getState();
    expect(selectPlayerProfile(app.getData(), app.getId('a'), contacts).rating).toBe(9);
  });

  it('records no undo step for the current rating', async () => {
    const app = await openTestSession();
    expect(app.actions.setPlayerRating({ playerId: app.getId('a'), rating: 5 })).toEqual({});
  });

  it.each([0, 11, 5.5])('throws for rating=%d', async (rating) => {
    const app = await openTestSession();
    expect(() => app.actions.setPlayerRating({ playerId: app.getId('a'), rating })).toThrow(
      `rating=${rating}`,
    );
  });
});
