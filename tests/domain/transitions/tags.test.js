import { selectTaggedPlayerIds } from '../../../domain/selectors/players.js';
import { openTestSession } from '../../support/testSession.js';

const DUPLICATE_ERRORS = { text: { code: 'duplicateTag' } };

async function openWithTag() {
  const app = await openTestSession();
  const tagId = app.addTag('Café', 'ab');
  const getTaggedNames = () => app.getNames([...selectTaggedPlayerIds(app.getData(), tagId)]);
  return { ...app, tagId, getTaggedNames };
}

it('applies a new tag to the selected players', async () => {
  expect((await openWithTag()).getTaggedNames()).toBe('ab');
});

it.each(['Café', ' cafe ', 'ＣＡＦＥ'])('refuses "%s" as a duplicate', async (text) => {
  const app = await openWithTag();
  expect(app.actions.createTag({ text, color: 'blue' }).refusal.fieldErrors).toEqual(
    DUPLICATE_ERRORS,
  );
});

it.each([
  ['text', { text: '  ', color: 'red' }],
  ['color', { text: 'New', color: 'black' }],
])('refuses an invalid %s', async (field, input) => {
  const app = await openTestSession();
  expect(Object.keys(app.actions.createTag(input).refusal.fieldErrors)).toEqual([field]);
});

it('links each player to a reused tag once', async () => {
  const app = await openWithTag();
  app.actions.applyTag({ tagId: app.tagId, playerIds: app.getIds('bcc') });
  expect(app.getNames(app.getData().playerTags.map((link) => link.sessionPlayerId))).toBe('abc');
});

it('removes a tag from some players and keeps the tag', async () => {
  const app = await openWithTag();
  app.actions.removeTag({ tagId: app.tagId, playerIds: app.getIds('a') });
  expect(app.getTaggedNames()).toBe('b');
});

it('renames a tag to another form of its own text', async () => {
  const app = await openWithTag();
  app.actions.editTag({ tagId: app.tagId, text: 'CAFE', color: 'blue' });
  expect(app.getData().tags).toMatchObject([{ id: app.tagId, text: 'CAFE', color: 'blue' }]);
});

it("refuses to rename a tag to another tag's text", async () => {
  const app = await openWithTag();
  const { refusal } = app.actions.editTag({ tagId: app.addTag('New'), text: 'cafe', color: 'red' });
  expect(refusal.fieldErrors).toEqual(DUPLICATE_ERRORS);
});

it('deletes a tag with its links', async () => {
  const app = await openWithTag();
  app.actions.deleteTag({ tagId: app.tagId });
  expect(app.getData()).toMatchObject({ tags: [], playerTags: [] });
});
