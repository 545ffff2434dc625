import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '../../constants/time.js';
import { getAlert, getHeading, getLabel, tap, tapTab } from '../support/app/controls.js';
import { FIRST_FOUR, startFirstCourt } from '../support/app/seedStorage.js';
import { chooseFromSessionMenu, renderSession } from '../support/app/sessionHome.js';

/** Ada wins both 10-minute matches on Court 1. Eli waits through the first, Dov through the second. */
async function openSummary() {
  const services = await renderSession({
    playerCount: 5,
    seed({ clock, playMatch }) {
      // The players join long before the first match, which must not count as waiting.
      clock.advance(MS_PER_HOUR);
      playMatch('Court 1', FIRST_FOUR, { scoreA: 21, scoreB: 18 });
      playMatch('Court 1', ['Ada', 'Eli', 'Ben', 'Cleo'], { scoreA: 21, scoreB: 11 });
    },
  });
  await chooseFromSessionMenu('Summary');
  return services;
}

const getRowLabels = () => screen.getAllByLabelText(/ games?\b/).map(getLabel);

it('is empty until a match has finished', async () => {
  await renderSession({ seed: startFirstCourt });

  await chooseFromSessionMenu('Summary');

  expect(getHeading('Nothing to sum up yet')).toBeVisible();
});

it('ranks the players by wins, then by point difference', async () => {
  await openSummary();

  expect(getRowLabels()).toEqual([
    '1, Ada, 2 games · 2 wins · +13',
    '2, Eli, 1 game · 1 win · +10',
    '3, Ben, 2 games · 1 win · -7',
    '4, Dov, 1 game · 0 wins · -3',
    '5, Cleo, 2 games · 0 wins · -13',
  ]);
});

it("charts each player's games and wait since the first match", async () => {
  await openSummary();

  await tapTab('Fairness');

  expect(getRowLabels()).toEqual([
    'Ada, 2 games, waited 0 min',
    'Ben, 2 games, waited 0 min',
    'Cleo, 2 games, waited 0 min',
    'Eli, 1 game, waited 10 min',
    'Dov, 1 game, waited 10 min',
  ]);
});

it('shows the use of each court', async () => {
  await openSummary();

  await tapTab('Court use');

  expect(screen.getAllByText(/%$/).map(({ children }) => children.join(''))).toEqual([
    '100%',
    '0%',
  ]);
});

it('is shared as text', async () => {
  const { sharing } = await openSummary();

  await tap('Share');

  expect(sharing.sharedTexts[0].split('\n').slice(0, 4)).toEqual([
    'Club Night · Jan 12, 2027',
    '2 matches · 5 players · 20 min',
    '',
    '1. Ada — 2 games · 2 wins · +13',
  ]);
});

it('says when the share sheet does not open', async () => {
  const { sharing } = await openSummary();
  sharing.setShouldFail(true);

  await tap('Share');

  expect(getAlert(/^Could not open the share sheet/)).toBeVisible();
});
