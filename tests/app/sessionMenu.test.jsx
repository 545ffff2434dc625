import { screen } from '@testing-library/react-native';

import {
  getAlert,
  getButton,
  getHeading,
  getLabels,
  queryButton,
  tap,
  tapRadio,
  tapSwitch,
  tapTab,
} from '../support/app/controls.js';
import { relaunchApp } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  SECOND_FOUR,
  startFirstCourt,
  startTwoCourts,
} from '../support/app/seedStorage.js';
import {
  chooseFromSessionMenu,
  getCourtLineup,
  getCourtState,
  getHistoryLabels,
  openSession,
  renderSession,
} from '../support/app/sessionHome.js';

it('starts every free court', async () => {
  await renderSession();

  await chooseFromSessionMenu('Start all');

  expect(['Court 1', 'Court 2'].map(getCourtState)).toEqual(['Playing', 'Playing']);
});

it('omits Start all when no court is free', async () => {
  await renderSession({ seed: startTwoCourts });

  await tap('Session menu');

  expect(queryButton('Start all')).toBeNull();
});

it('changes the rotation mode, each mode with a sentence on what it favors', async () => {
  await renderSession();

  await chooseFromSessionMenu('Rotation, Standard');
  expect(getLabels('radio', /, Favors .+\.$/)).toHaveLength(4);
  await tapRadio('Balanced');

  await tap('Session menu');
  expect(getButton('Rotation, Balanced')).toBeVisible();
});

it('keeps the column count of the court grid', async () => {
  const services = await renderSession();
  await chooseFromSessionMenu('Court layout');
  expect(getButton('Increase: Columns')).toBeDisabled();

  await tap('Decrease: Columns');

  await relaunchApp(services);
  await openSession();
  await chooseFromSessionMenu('Court layout');
  expect(getButton('Decrease: Columns')).toBeDisabled();
});

it('switches a group off for this session only', async () => {
  await renderSession({
    seed: ({ addGroup }) => addGroup('Pair', 'fixedPartners', ['Ada', 'Ben']),
  });
  await tap('Back', 'Options for Club Night', 'Duplicate');

  await chooseFromSessionMenu('Groups');
  await tapSwitch('Pair');

  expect(screen.getByRole('switch', { name: 'Pair' })).not.toBeChecked();
  await tap('Close', 'Back');
  await openSession();
  await chooseFromSessionMenu('Groups');
  expect(screen.getByRole('switch', { name: 'Pair' })).toBeChecked();
});

it('offers only Summary and Restore for an archived session', async () => {
  await renderSession({ seed: ({ actions }) => actions.archiveSession() });

  await tap('Session menu');

  expect(getLabels('button', /^(?!Close|Undo|Redo)/)).toEqual(['Summary', 'Restore']);
});

describe('End session', () => {
  function seedMatches(seeder) {
    startFirstCourt(seeder);
    seeder.queueMatch(SECOND_FOUR);
  }

  it('finishes the match on court, opens the summary and archives the session', async () => {
    await renderSession({ seed: seedMatches });

    await chooseFromSessionMenu('End session');
    await tap('Finish the match and end');

    expect(screen.getByLabelText(/^1, Ada, 1 game/)).toBeVisible();
    await tap('Back');
    expect(getAlert(/^This session is archived/)).toBeVisible();
  });

  it('cancels the match on court and drops the queue', async () => {
    await renderSession({ seed: seedMatches });

    await chooseFromSessionMenu('End session');
    await tap('Cancel the match and end', 'Back');

    await tapTab('History');
    expect(getHistoryLabels()).toEqual([expect.stringMatching(/^Ada and Ben .*, Cancelled, /)]);
    await tapTab('Queue');
    expect(getHeading('The queue is empty')).toBeVisible();
  });

  it('is undone from the summary', async () => {
    await renderSession({ seed: seedMatches });
    await chooseFromSessionMenu('End session');
    await tap('Finish the match and end');

    await tap('Undo', 'Back');

    expect(getCourtLineup('Court 1')).toEqual(FIRST_FOUR);
  });
});
