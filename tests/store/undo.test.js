import { MAX_UNDO_STEPS } from '../../constants/limits.js';
import { selectUndoHistory } from '../../store/state.js';
import { createRange } from '../../utils/collections.js';
import { createSessionForm, openTestSession, TWELVE_NAMES } from '../support/testSession.js';

const listStepNames = (app, stackName) =>
  selectUndoHistory(app.getState())[stackName].map((step) => step.actionName);

it('puts a finished match back on its court with the waits, the games and the queue', async () => {
  const app = await openTestSession({ names: TWELVE_NAMES });
  app.actions.startAllCourts();
  const expectedData = app.getData();
  app.advanceMinutes(12);
  app.actions.finishAndStartNext({ matchId: app.getCourtMatch(0).id, winner: 'A' });
  app.actions.undo();
  expect(app.getData()).toEqual(expectedData);
});

it('keeps the last 20 steps', async () => {
  const app = await openTestSession();
  createRange(25).forEach((index) => app.actions.setColumnCount({ columnCount: index + 1 }));
  createRange(MAX_UNDO_STEPS).forEach(() => app.actions.undo());
  expect(app.getData().session.columnCount).toBe(5);
  expect(() => app.actions.undo()).toThrow('undoStack is empty');
});

it('discards the redo steps at the next action', async () => {
  const app = await openTestSession();
  app.actions.generateMatches();
  app.actions.undo();
  app.actions.startAllCourts();
  expect(() => app.actions.redo()).toThrow('redoStack is empty');
});

it('records no step for a refusal', async () => {
  const app = await openTestSession({ names: 'a' });
  app.actions.generateMatches();
  expect(listStepNames(app, 'undoStack')).toEqual(['addPlayers']);
});

it('keeps a separate history for each session', async () => {
  const app = await openTestSession();
  app.actions.createSession(createSessionForm());
  expect(listStepNames(app, 'undoStack')).toEqual([]);
  app.actions.openSession({ sessionId: app.sessionId });
  expect(listStepNames(app, 'undoStack')).toEqual(['addPlayers']);
});

it('reopens an ended session', async () => {
  const app = await openTestSession();
  app.actions.endSession({ shouldFinishMatches: true });
  app.actions.undo();
  expect(app.getData().session.status).toBe('active');
});

describe('undoing an add', () => {
  const getContactNames = (app) => app.getState().contacts.map((contact) => contact.name);

  function useInOtherSession(app) {
    app.actions.createSession(createSessionForm());
    app.actions.addPlayers({ entries: [{ contactId: app.getContact('a').id }] });
    app.actions.openSession({ sessionId: app.sessionId });
  }

  it('removes the contacts that it created, and no others', async () => {
    const app = await openTestSession({ names: 'a' });
    app.actions.saveContact({ name: 'z', rating: 5 });
    app.actions.undo();
    expect(getContactNames(app)).toEqual(['z']);
  });

  it.each([
    [
      'edited',
      (app) => app.actions.saveContact({ contactId: app.getContact('a').id, name: 'a', rating: 9 }),
    ],
    ['used in another session', useInOtherSession],
  ])('keeps a contact that has since been %s', async (_, useContact) => {
    const app = await openTestSession({ names: 'ab' });
    useContact(app);
    app.actions.undo();
    expect(getContactNames(app)).toEqual(['a']);
  });

  it('keeps contacts that have since joined a group', async () => {
    const app = await openTestSession({ names: 'abc' });
    app.addGroup('fixedPartners', 'ab');
    app.actions.undo();
    expect(getContactNames(app)).toEqual(['a', 'b']);
  });

  it('removes a contact whose rating change was undone first', async () => {
    const app = await openTestSession({ names: 'a' });
    app.actions.setPlayerRating({ playerId: app.getId('a'), rating: 9 });
    app.actions.undo();
    app.actions.undo();
    expect(getContactNames(app)).toEqual([]);
  });

  it('is redone without a second copy of a contact that was kept', async () => {
    const app = await openTestSession({ names: 'ab' });
    useInOtherSession(app);
    app.actions.undo();
    app.actions.redo();
    expect(getContactNames(app)).toEqual(['a', 'b']);
  });

  it('is redone without a contact that the host deleted', async () => {
    const app = await openTestSession({ names: 'ab' });
    app.actions.deleteContact({ contactId: app.getContact('a').id });
    app.actions.undo();
    app.actions.redo();
    expect(getContactNames(app)).toEqual(['b']);
  });
});

describe('undoing a rating change', () => {
  async function openWithRatingChange() {
    const app = await openTestSession();
    app.actions.setPlayerRating({ playerId: app.getId('a'), rating: 9 });
    return app;
  }

  it("restores the contact's rating", async () => {
    const app = await openWithRatingChange();
    app.actions.undo();
    expect(app.getContact('a').rating).toBe(5);
  });

  it('keeps a later edit in Contacts', async () => {
    const app = await openWithRatingChange();
    app.actions.saveContact({ contactId: app.getContact('a').id, name: 'a', rating: 2 });
    app.actions.undo();
    expect(app.getContact('a').rating).toBe(2);
  });
});
