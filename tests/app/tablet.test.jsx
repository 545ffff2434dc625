import { screen } from '@testing-library/react-native';

import { getHeading, getLabels } from '../support/app/controls.js';
import { setWindowSize, WINDOW_SIZES } from '../support/app/renderApp.jsx';
import { generateMatches } from '../support/app/seedStorage.js';
import {
  getCourtLineup,
  getCourtState,
  getPlayerNames,
  getQueueRows,
  renderSession,
  sortNames,
  tapCourt,
} from '../support/app/sessionHome.js';

const getSegmentNames = () => getLabels('tab', /./).map((label) => label.split(' ')[0]);

it.each(['tabletPortrait', 'tabletLandscape'])(
  'shows the courts beside the other three segments on %s',
  async (sizeName) => {
    await renderSession({ windowSize: WINDOW_SIZES[sizeName], seed: generateMatches });

    expect(getSegmentNames()).toEqual(['Queue', 'Players', 'History']);
    expect(getCourtState('Court 1')).toBe('Free');
    expect(getQueueRows()).toHaveLength(3);
  },
);

it('updates the side pane when a court is tapped', async () => {
  await renderSession({ windowSize: WINDOW_SIZES.tabletLandscape, segment: 'Players' });

  await tapCourt('Court 1');

  expect(getPlayerNames({ status: 'Playing' })).toEqual(sortNames(getCourtLineup('Court 1')));
});

it('opens on Players while the session has none', async () => {
  await renderSession({ windowSize: WINDOW_SIZES.tabletLandscape, playerCount: 0 });

  expect(getHeading('No players yet')).toBeVisible();
});

it('returns to four segments when the window narrows, and keeps the chosen one', async () => {
  await renderSession({ windowSize: WINDOW_SIZES.tabletLandscape, segment: 'History' });

  setWindowSize(WINDOW_SIZES.phone);

  expect(getSegmentNames()).toEqual(['Courts', 'Queue', 'Players', 'History']);
  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});
