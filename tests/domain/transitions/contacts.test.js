import { selectPlayerProfile } from '../../../domain/selectors/players.js';
import { findGroupsDeletedWith } from '../../../domain/transitions/contacts.js';
import { openTestSession } from '../../support/testSession.js';

const getProfile = (app, name) =>
  selectPlayerProfile(app.getData(), app.getId(name), app.getState().contacts);

describe('saveContact', () => {
  it('accepts a namesake as a second contact', async () => {
    const app = await openTestSession({ names: 'a' });
    app.actions.saveContact({ name: 'a', rating: 3 });
    expect(app.getState().contacts.map((contact) => contact.rating)).toEqual([5, 3]);
  });

  it("shows an edit on the contact's player", async () => {
    const app = await openTestSession();
    app.actions.saveContact({ contactId: app.getContact('a').id, name: 'Ada', rating: 8 });
    expect(getProfile(app, 'a')).toMatchObject({ name: 'Ada', rating: 8 });
  });

  it('stores a name on one line', async () => {
    const app = await openTestSession({ names: '' });
    app.actions.saveContact({ name: 'Ada\r\nLee\t', rating: 5 });
    expect(app.getState().contacts[0].name).toBe('Ada Lee');
  });

  it('reports each invalid field', async () => {
    const app = await openTestSession();
    expect(app.actions.saveContact({ name: '', rating: 11 }).refusal.fieldErrors).toEqual({
      name: { code: 'required' },
      rating: { code: 'rating' },
    });
  });
});

describe('deleteContact', () => {
  it('keeps the player with the name from join time', async () => {
    const app = await openTestSession();
    const contactId = app.getContact('a').id;
    app.actions.saveContact({ contactId, name: 'Ada', rating: 8 });
    app.actions.deleteContact({ contactId });
    expect(getProfile(app, 'a')).toMatchObject({ name: 'a', rating: 5 });
  });

  it('removes the contact from its groups and deletes those that fall below 2', async () => {
    const app = await openTestSession();
    app.addGroup('fixedPartners', 'ab');
    app.addGroup('playTogether', 'acd');
    app.actions.deleteContact({ contactId: app.getContact('a').id });
    const memberIds = [...'cd'].map((name) => app.getContact(name).id);
    expect(app.getState().groups).toMatchObject([{ name: 'acd', memberIds }]);
  });

  it('names the groups that it would delete', async () => {
    const app = await openTestSession();
    ['ab', 'acd', 'ef'].forEach((names) => app.addGroup('playTogether', names));
    const groups = findGroupsDeletedWith(app.getState().groups, app.getContact('a').id);
    expect(groups.map((group) => group.name)).toEqual(['ab']);
  });
});

describe('saveGroup', () => {
  it.each([
    ['fixedPartners', 'a'],
    ['fixedPartners', 'abc'],
    ['fixedPartners', 'aa'],
    ['playTogether', 'a'],
    ['playTogether', 'abcde'],
  ])('refuses %s with the members %s', async (kind, names) => {
    const app = await openTestSession();
    const memberIds = [...names].map((name) => app.getContact(name).id);
    const { refusal } = app.actions.saveGroup({ name: 'Group', kind, memberIds });
    expect(refusal.fieldErrors).toEqual({ memberIds: { code: 'groupSize' } });
  });

  it('edits a group in place', async () => {
    const app = await openTestSession();
    const groupId = app.addGroup('fixedPartners', 'ab');
    app.actions.saveGroup({ ...app.getState().groups[0], groupId, kind: 'playTogether' });
    expect(app.getState().groups).toMatchObject([{ id: groupId, kind: 'playTogether' }]);
  });

  it('throws for a member who is not a contact', async () => {
    const app = await openTestSession();
    const input = { name: 'Pair', kind: 'fixedPartners', memberIds: ['x', app.getContact('a').id] };
    expect(() => app.actions.saveGroup(input)).toThrow('contacts [x] do not exist');
  });
});

it('deletes a group and keeps its members', async () => {
  const app = await openTestSession({ names: 'ab' });
  app.actions.deleteGroup({ groupId: app.addGroup('fixedPartners', 'ab') });
  expect(app.getState()).toMatchObject({ groups: [], contacts: [{ name: 'a' }, { name: 'b' }] });
});
