import { screen } from '@testing-library/react-native';

import { MAX_COUNTS } from '../../constants/limits.js';
import { createRange } from '../../utils/collections.js';
import { getAlert, tap, tapCheckboxes, tapRadio, typeText } from '../support/app/controls.js';
import { FIRST_FOUR } from '../support/app/seedStorage.js';
import {
  getPlayerNames,
  getPlayerRow,
  getPlayerRows,
  openPlayer,
  renderSession,
  selectPlayers,
} from '../support/app/sessionHome.js';

function renderTaggedPlayers() {
  return renderSession({
    playerCount: 4,
    segment: 'Players',
    seed: ({ addTag }) => addTag('Café', ['Ada']),
  });
}

async function openTagSheet(...names) {
  await selectPlayers(...names);
  await tap('Apply tag');
}

const getBadges = () => getPlayerRows().map((row) => row.badges);

it('offers 8 colors', async () => {
  await renderTaggedPlayers();

  await openTagSheet('Ben');

  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

it('reuses an existing tag for a selection', async () => {
  await renderTaggedPlayers();
  await openTagSheet('Ben', 'Dov');

  await tapCheckboxes('Café');

  expect(getBadges()).toEqual([['Café'], ['Café'], [], ['Café']]);
});

it("takes a tag off in the player's sheet", async () => {
  await renderTaggedPlayers();
  await openPlayer('Ada');

  await tapCheckboxes('Café');
  await tap('Close');

  expect(getBadges().flat()).toEqual([]);
});

it.each([
  ['ＣＡＦＥ', 'This session already has that tag.'],
  [' ', 'This cannot be empty.'],
  ['a'.repeat(21), 'Use 20 characters or fewer.'],
])('rejects the text "%s"', async (text, expectedError) => {
  await renderTaggedPlayers();
  await openTagSheet('Ben');

  await typeText('New tag', text);
  await tap('Create and apply');

  expect(getAlert(expectedError)).toBeVisible();
});

it('refuses a tag past the limit, and names the limit', async () => {
  await renderSession({
    playerCount: 2,
    segment: 'Players',
    seed: ({ addTag }) =>
      createRange(MAX_COUNTS.tags).forEach((index) => addTag(`T${index}`, ['Ada'])),
  });
  await openTagSheet('Ben');

  await typeText('New tag', 'Extra');
  await tap('Create and apply');

  expect(getAlert(/^A session holds up to 50 tags/)).toBeVisible();
});

it('renames a tag', async () => {
  await renderTaggedPlayers();
  await openTagSheet('Ben');

  await tap('Edit Café');
  await typeText('Tag text', 'Coach');
  await tap('Save', 'Close');

  expect(getPlayerRow('Ada').badges).toEqual(['Coach']);
});

it('lists everyone again when the filtering tag is deleted', async () => {
  await renderTaggedPlayers();
  await tapRadio('Café 1');
  await openTagSheet('Ada');

  await tap('Edit Café', 'Delete tag from session', 'Close');

  expect(getBadges()).toEqual([[], [], [], []]);
});

it('lists everyone again on a second tap of the tag', async () => {
  await renderTaggedPlayers();
  await tapRadio('Café 1');

  await tapRadio('Café 1');

  expect(getPlayerNames()).toEqual(FIRST_FOUR);
});
