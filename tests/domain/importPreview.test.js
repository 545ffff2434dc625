import {
  createImportPlan,
  createPreviewRow,
  createRowFromSkippedLine,
  findUnlistedPlayerIds,
  resolvePreviewRows,
} from '../../domain/importPreview.js';
import { parsePastedRoster } from '../../domain/roster/parseRoster.js';
import { getDisplayStatus } from '../../domain/selectors/players.js';
import { openTestSession } from '../support/testSession.js';

const formatList = (names) => names.map((name, index) => `${index + 1}. ${name}`).join('\n');
const getOutcomes = (rows) => rows.map((row) => row.outcome);
const getNames = (records) => records.map((record) => record.name);

/** `edits` holds the host's changes to each row, by index. `data` is null for Contacts. */
function previewText(app, text, { edits = [], data = app.getData() } = {}) {
  const draftRows = parsePastedRoster(text).roster.players.map((player, index) => ({
    ...createPreviewRow(player, index, data),
    ...edits[index],
  }));
  const rows = resolvePreviewRows(draftRows, data, app.getState().contacts);
  const unlistedPlayerIds = findUnlistedPlayerIds(rows, data);
  return { rows, unlistedPlayerIds, ...createImportPlan(rows, data) };
}

const previewList = (app, names, options) => previewText(app, formatList(names), options);
const importList = (...parameters) =>
  parameters[0].actions.importPlayers(previewList(...parameters));

/** An empty session, with a contact rated 7 for each of `contactNames`. */
async function openWithContacts(...contactNames) {
  const app = await openTestSession({ names: [] });
  app.actions.importContacts({ entries: contactNames.map((name) => ({ name, rating: 7 })) });
  return app;
}

describe('the rows', () => {
  it('are ticked for confirmed players only', async () => {
    const text = 'Players:\n1. Amy\nWaitlist:\n1. Ben\nNot coming:\n1. Cy';
    const { rows } = previewText(await openWithContacts(), text);
    expect(rows.map((row) => row.isTicked)).toEqual([true, false, false]);
  });

  it('match contacts whatever the case, accents and width', async () => {
    const app = await openWithContacts('Zoë', 'Ben');
    const { rows } = previewList(app, ['ZOE', 'Ｂｅｎ', 'Amy']);
    expect(getOutcomes(rows)).toEqual(['contact', 'contact', 'new']);
  });

  it("take the contact's rating before the list's, and the default last", async () => {
    const { rows } = previewList(await openWithContacts('Amy'), ['Amy Lv3', 'Ben Lv3', 'Cy']);
    expect(rows.map((row) => row.resolvedRating)).toEqual([7, 3, 5]);
  });

  it('hold up the import while a ticked name is too long', async () => {
    const edits = [{ name: 'x'.repeat(41) }];
    const { unresolvedRow } = previewList(await openWithContacts(), ['Amy', 'Ben'], { edits });
    expect(unresolvedRow.nameError).toEqual({ code: 'tooLong', max: 40 });
  });

  it.each([
    ['Amy', 'Amy'],
    ['', 'Amy is coming'],
  ])('include a skipped line with suggestedName="%s"', (suggestedName, name) => {
    const row = createRowFromSkippedLine({ suggestedName, text: 'Amy is coming' }, 'key', null);
    expect(row).toMatchObject({ name, isTicked: true });
  });
});

describe('importing', () => {
  const names = ['Amy', 'Ben +1', 'Cy', 'Cy'];

  it('adds the players, and contacts for all but guests and existing ones', async () => {
    const app = await openWithContacts('Amy');
    importList(app, names);
    expect(getNames(app.getData().players)).toEqual(['Amy', 'Ben', 'Ben +1', 'Cy', 'Cy']);
    expect(getNames(app.getState().contacts)).toEqual(['Amy', 'Ben', 'Cy', 'Cy']);
  });

  it('the same list twice changes nothing', async () => {
    const app = await openWithContacts('Amy');
    importList(app, names);
    expect(previewList(app, names).addedCount).toBe(0);
    expect(importList(app, names)).toEqual({});
  });

  it('the same list twice into Contacts adds nobody twice, even a ticked guest', async () => {
    const app = await openWithContacts();
    const options = { data: null, edits: [{}, {}, { isTicked: true }] };
    app.actions.importContacts(previewList(app, names, options));
    app.actions.importContacts(previewList(app, names, options));
    expect(getNames(app.getState().contacts)).toEqual(['Amy', 'Ben', 'Ben +1', 'Cy', 'Cy']);
  });

  it('into Contacts leaves a guest unticked', async () => {
    const { entries } = previewList(await openWithContacts(), names, { data: null });
    expect(getNames(entries)).not.toContain('Ben +1');
  });

  it('recognizes a player whose contact has been deleted', async () => {
    const app = await openTestSession({ names: ['Amy', 'Ben'] });
    app.actions.deleteContact({ contactId: app.getContact('Amy').id });
    expect(importList(app, ['Amy', 'Ben'])).toEqual({});
  });

  it('is reverted by one undo, with its contacts and ratings', async () => {
    const app = await openWithContacts('Amy');
    const expectedSnapshot = app.getSnapshot();
    importList(app, names, { edits: [{ editedRating: 2 }] });
    app.actions.undo();
    expect(app.getSnapshot()).toEqual(expectedSnapshot);
  });

  it("applies the host's rating to a contact", async () => {
    const app = await openWithContacts('Amy');
    importList(app, names, { edits: [{ editedRating: 2 }] });
    expect(app.getContact('Amy').rating).toBe(2);
  });

  it("applies the host's rating to a guest who is already in the session", async () => {
    const app = await openWithContacts();
    importList(app, names);
    importList(app, names, { edits: [{}, {}, { editedRating: 2 }] });
    expect(app.getPlayer('Ben +1').rating).toBe(2);
  });
});

describe('namesakes', () => {
  it('are asked about when two contacts match one row', async () => {
    const { unresolvedRow } = previewList(await openWithContacts('Al', 'al'), ['Al', 'Ben']);
    expect(unresolvedRow).toMatchObject({ outcome: 'ambiguous', candidates: [{}, {}] });
  });

  it('are asked about when both are in the session and the list names one', async () => {
    const app = await openTestSession({ names: ['Al', 'Al'] });
    expect(getOutcomes(previewList(app, ['Al', 'Ben']).rows)).toEqual(['ambiguous', 'new']);
  });

  it('are not asked about when the list names both', async () => {
    const { rows } = previewList(await openWithContacts('Al', 'Al'), ['Al', 'Al']);
    expect(new Set(rows.map((row) => row.contact.id)).size).toBe(2);
  });

  it('follow the choice of a contact, also at the next import', async () => {
    const app = await openWithContacts('Al', 'Al');
    const chosenContactId = app.getState().contacts[1].id;
    importList(app, ['Al', 'Ben'], { edits: [{ chosenContactId }] });
    expect(previewList(app, ['Al', 'Ben']).rows[0].player.contactId).toBe(chosenContactId);
  });

  it('get a new contact when the host chooses someone else', async () => {
    const app = await openWithContacts('Al');
    importList(app, ['Al', 'Ben'], { edits: [{ chosenContactId: null }] });
    expect(getNames(app.getState().contacts)).toEqual(['Al', 'Al', 'Ben']);
  });

  it('give the contact to the ticked row when the other is unticked', async () => {
    const app = await openWithContacts('Al');
    importList(app, ['Al', 'Al'], { edits: [{ isTicked: false }] });
    expect(app.getState().contacts).toHaveLength(1);
  });
});

describe("next week's list", () => {
  const getStatuses = (app) => app.getData().players.map(getDisplayStatus);

  it('marks the players who are not on it as not here yet', async () => {
    const app = await openTestSession({ names: ['Amy', 'Ben'] });
    importList(app, ['Ben', 'Cy']);
    expect(getStatuses(app)).toEqual(['notArrived', 'waiting', 'waiting']);
  });

  it('checks in the listed players who were not here yet', async () => {
    const app = await openTestSession({ names: ['Amy', 'Ben'], isAbsent: true });
    importList(app, ['Ben', 'Cy']);
    expect(getStatuses(app)).toEqual(['notArrived', 'waiting', 'waiting']);
  });

  it('checks in nobody with isAbsent', async () => {
    const app = await openTestSession({ names: ['Amy'], isAbsent: true });
    app.actions.importPlayers({ ...previewList(app, ['Amy', 'Ben']), isAbsent: true });
    expect(getStatuses(app)).toEqual(['notArrived', 'notArrived']);
  });

  it('takes unlisted players out of provisional matches', async () => {
    const app = await openTestSession({ names: ['Amy', 'Ben'], defaultType: 'singles' });
    app.actions.generateMatches();
    importList(app, ['Ben', 'Cy']);
    expect(app.getQueue().map(app.formatLineup)).toEqual(['Ben-Cy']);
  });

  it('marks nobody once the session has a match', async () => {
    const app = await openTestSession({ names: 'ab' });
    app.playMatch('a-b');
    expect(previewList(app, ['Amy', 'Ben']).unlistedPlayerIds).toEqual([]);
  });
});
