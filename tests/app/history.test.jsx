import { screen } from '@testing-library/react-native';

import { tap, tapCheckboxes, tapRadio, tapTab, typeText } from '../support/app/controls.js';
import { FIRST_FOUR, SECOND_FOUR } from '../support/app/seedStorage.js';
import {
  getHistoryLabels,
  getPlayerNames,
  parseLineup,
  renderSession,
  typeScores,
} from '../support/app/sessionHome.js';

function renderHistory() {
  return renderSession({
    segment: 'History',
    seed({ playMatch }) {
      playMatch('Court 1', FIRST_FOUR, { minutes: 12, scoreA: 21, scoreB: 18 });
      playMatch('Court 2', SECOND_FOUR, { minutes: 9, winner: 'B' });
    },
  });
}

it('lists matches newest first, with players, result and duration', async () => {
  await renderHistory();

  expect(getHistoryLabels()).toEqual([
    'Eli and Fay vs Gus and Hal, Gus and Hal won, Court 2 · 19:21 · 9 min',
    'Ada and Ben vs Cleo and Dov, 21 – 18, Ada and Ben won, Court 1 · 19:12 · 12 min',
  ]);
});

it('corrects a score, and the winner follows', async () => {
  await renderHistory();

  await tap(/^Ada and Ben vs/);
  await typeScores('21', '23');
  await tap('Save');

  expect(getHistoryLabels()[1]).toContain('21 – 23, Cleo and Dov won');
});

it('corrects a winner', async () => {
  await renderHistory();

  await tap(/^Eli and Fay vs/);
  await tapCheckboxes('Eli and Fay won');
  await tap('Save');

  expect(getHistoryLabels()[0]).toContain('Eli and Fay won');
});

it('exchanges the scores when the losing team is marked as the winner', async () => {
  await renderHistory();

  await tap(/^Ada and Ben vs/);
  await tapCheckboxes('Cleo and Dov won');
  await tap('Save');

  expect(getHistoryLabels()[1]).toContain('18 – 21, Cleo and Dov won');
});

it('deletes a match, and the game counts follow', async () => {
  await renderHistory();

  await tap(/^Ada and Ben vs/, 'Delete match');

  expect(getHistoryLabels()).toHaveLength(1);
  await tapTab('Players');
  expect(getPlayerNames({ gameCount: 1 })).toEqual(SECOND_FOUR);
});

it('filters by player', async () => {
  await renderHistory();

  await tap('Filter by player');
  await tapRadio('Cleo');

  expect(getHistoryLabels().map(parseLineup)).toEqual([FIRST_FOUR]);
});

it('says when the chosen player has no matches', async () => {
  await renderHistory();

  await tap('Filter by player');
  await typeText('Search players', 'lea');
  await tapRadio('Lea');

  expect(screen.getByText('Lea has no matches yet.')).toBeVisible();
});
