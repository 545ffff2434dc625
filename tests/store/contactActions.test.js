import { openTestSession } from '../support/testSession.js';

const getNames = (records) => records.map((record) => record.name);

/** Deletes contact a, who is in a pair with b and in a group with c and d. */
async function openWithDeletedContact() {
  const app = await openTestSession({ names: 'abcd' });
  app.addGroup('fixedPartners', 'ab');
  app.addGroup('playTogether', 'acd');
  const snapshotBefore = app.getSnapshot();
  const { changes } = app.actions.deleteContact({ contactId: app.getContact('a').id });
  return { ...app, snapshotBefore, undoDeletion: () => app.actions.undoContactAction(changes) };
}

describe('undoing the deletion of a contact', () => {
  it('restores the contact and its groups in their positions', async () => {
    const app = await openWithDeletedContact();
    app.undoDeletion();
    expect(app.getSnapshot()).toEqual(app.snapshotBefore);
  });

  it('restores nothing twice on a double tap', async () => {
    const app = await openWithDeletedContact();
    app.undoDeletion();
    app.undoDeletion();
    expect(app.getSnapshot()).toEqual(app.snapshotBefore);
  });

  it('does not restore a group whose other member has since been deleted', async () => {
    const app = await openWithDeletedContact();
    app.actions.deleteContact({ contactId: app.getContact('b').id });
    app.undoDeletion();
    expect(getNames(app.getState().groups)).toEqual(['acd']);
  });

  it('keeps a later edit of a group', async () => {
    const app = await openWithDeletedContact();
    const [group] = app.getState().groups;
    app.actions.saveGroup({ ...group, groupId: group.id, name: 'Renamed' });
    app.undoDeletion();
    expect(app.getState().groups[1]).toEqual({ ...group, name: 'Renamed' });
  });
});

it('undoes an import except for the contacts that have joined a session', async () => {
  const app = await openTestSession({ names: '' });
  const { changes } = app.actions.importContacts({ entries: [{ name: 'a' }, { name: 'b' }] });
  app.actions.addPlayers({ entries: [{ contactId: app.getContact('b').id }] });
  app.actions.undoContactAction(changes);
  expect(getNames(app.getState().contacts)).toEqual(['b']);
});
