import { selectTurnover } from '../../../domain/selectors/turnover.js';
import { openTestSession } from '../../support/testSession.js';

/** Players a to d have been on the first court for 10 minutes. */
async function openInPlay(options) {
  const app = await openTestSession(options);
  const matchId = app.startMatch('ab-cd');
  app.advanceMinutes(10);
  const preview = (input) => selectTurnover(app.getData(), { matchId, ...input }, app.getContext());
  return { ...app, matchId, preview };
}

it('previews the lineup that Finish and start next starts', async () => {
  const app = await openInPlay({ names: 'abcdefghi' });
  const { lineup } = app.preview();
  app.actions.finishAndStartNext({ matchId: app.matchId });
  expect(app.getCourtMatch(0)).toMatchObject(lineup);
});

it('marks who would play back to back', async () => {
  const app = await openInPlay({ names: 'abcdefg', courtCount: 1 });
  expect(app.getNames(app.preview().backToBackIds)).toBe('a');
});

it('leaves out a player who is marked to rest', async () => {
  const app = await openInPlay({ names: 'abcde' });
  const { lineup } = app.preview({ nextStatuses: { [app.getId('a')]: 'resting' } });
  expect(app.formatPlayers(lineup)).toBe('bcde');
});

it('is null when no match can be made', async () => {
  const app = await openInPlay({ names: 'abcd' });
  expect(app.preview({ nextStatuses: { [app.getId('a')]: 'absent' } })).toBeNull();
});

it('shows an edited lineup', async () => {
  const app = await openInPlay();
  const editedLineup = app.parseLineup('ae-fg');
  expect(app.preview({ editedLineup }).lineup).toEqual(editedLineup);
});

it('drops an edited lineup once one of its players is marked to rest', async () => {
  const app = await openInPlay({ courtCount: 1 });
  const { lineup } = app.preview({
    editedLineup: app.parseLineup('ae-fg'),
    nextStatuses: { [app.getId('a')]: 'resting' },
  });
  expect(app.formatPlayers(lineup)).not.toContain('a');
});

it('offers the players of a locked head for editing, but not those of a later match', async () => {
  const app = await openInPlay();
  app.queueMatch('e-f');
  app.queueMatch('g-h');
  expect(app.getNames(app.preview().availablePlayers.map(({ id }) => id))).toBe('efabcd');
});

it('offers to wait and mix when everyone fits on court exactly', async () => {
  const app = await openInPlay();
  app.startMatch('ef-gh', 1);
  expect(app.preview().canMixByWaiting).toBe(true);
});

it('does not offer to wait when no other court is in play', async () => {
  const app = await openInPlay({ names: 'abcd' });
  expect(app.preview().canMixByWaiting).toBe(false);
});
