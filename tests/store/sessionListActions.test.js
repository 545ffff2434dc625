import { createSessionForm, openTestSession } from '../support/testSession.js';
import { launchStore, relaunchStore } from '../support/testStore.js';

describe('createSession', () => {
  it('opens an active session with free courts and the standard rotation', async () => {
    const app = await launchStore();
    const { sessionId } = app.actions.createSession(createSessionForm({ courtCount: 1 }));
    expect(app.getState().openSession).toMatchObject({
      session: { id: sessionId, status: 'active', rotationMode: 'standard', endTime: null },
      courts: [{ sessionId, name: 'Court 1', state: 'free' }],
    });
  });

  it('refuses a session without a name', async () => {
    const app = await launchStore();
    const { refusal } = app.actions.createSession(createSessionForm({ name: '' }));
    expect(refusal.fieldErrors).toEqual({ name: { code: 'required' } });
  });
});

describe('openSession', () => {
  it('writes nothing', async () => {
    const app = await openTestSession();
    app.actions.createSession(createSessionForm());
    await app.actions.flushWrites();
    const expectedCount = app.storage.getWriteCount();
    app.actions.openSession({ sessionId: app.sessionId });
    await app.actions.flushWrites();
    expect(app.storage.getWriteCount()).toBe(expectedCount);
  });

  it('throws for an unknown session', async () => {
    const app = await launchStore();
    expect(() => app.actions.openSession({ sessionId: 'x' })).toThrow('session x does not exist');
  });

  it('must precede a session action', async () => {
    const app = await launchStore();
    expect(() => app.actions.generateMatches()).toThrow('no session is open');
  });
});

describe('deleteSession', () => {
  it("removes the session's keys and keeps the contacts", async () => {
    const app = await openTestSession();
    app.actions.deleteSession({ sessionId: app.sessionId });
    await app.actions.flushWrites();
    expect(Object.keys(app.storage.getEntries()).sort()).toEqual(['contacts', 'formatVersion']);
  });

  it('keeps another session that was open', async () => {
    const app = await openTestSession();
    const { sessionId } = app.actions.createSession(createSessionForm());
    app.actions.deleteSession({ sessionId: app.sessionId });
    expect([...app.getSnapshot().sessions.keys()]).toEqual([sessionId]);
  });

  it('is undone in storage too', async () => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    const expectedSnapshot = app.getSnapshot();
    app.actions.undeleteSession(app.actions.deleteSession({ sessionId: app.sessionId }));
    await app.actions.flushWrites();
    expect((await relaunchStore(app)).getSnapshot()).toEqual(expectedSnapshot);
  });

  it('cannot be undone twice', async () => {
    const app = await openTestSession();
    const deletion = app.actions.deleteSession({ sessionId: app.sessionId });
    app.actions.undeleteSession(deletion);
    expect(() => app.actions.undeleteSession(deletion)).toThrow('exists');
  });
});
