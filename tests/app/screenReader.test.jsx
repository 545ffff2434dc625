import { fireEvent, screen } from '@testing-library/react-native';

import {
  getLabel,
  getLabels,
  runAccessibilityAction,
  tapElement,
  typeText,
} from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  PLAYER_NAMES,
  SESSION_NAME,
  startFirstCourt,
} from '../support/app/seedStorage.js';
import {
  getCourtLineup,
  getCourtState,
  getQueueLineups,
  renderSession,
  sortNames,
} from '../support/app/sessionHome.js';

/** Finds each control by role and label alone, so that visible text cannot stand in for a label. */
function getControl(role, label) {
  const controls = screen.getAllByLabelText(label).filter(({ props }) => props.role === role);
  expect(controls).toHaveLength(1);
  return controls[0];
}

async function activate(role, ...labels) {
  for (const label of labels) {
    await tapElement(getControl(role, label));
  }
}

it('runs a night from an empty app by roles, labels and accessibility actions', async () => {
  await renderApp();

  await activate('button', 'Create session');
  await typeText('Session name', 'Friday');
  await activate('button', 'Save', 'Add players');
  for (const name of PLAYER_NAMES.slice(0, 12)) {
    await typeText('Name', name);
    await activate('button', 'Save and add another');
  }
  await activate('button', 'Close');

  await activate('tab', 'Queue');
  await activate('button', 'Generate');
  const [firstLineup, , thirdLineup] = getQueueLineups();
  await runAccessibilityAction(getControl('button', /^Match 3, /), 'Play next');
  await runAccessibilityAction(getControl('button', /^Match 3, /), 'Cancel match');

  await activate('tab', 'Courts');
  await activate('button', /^Court 1, Free/, /^Court 2, Free/);
  expect(['Court 1', 'Court 2'].map(getCourtLineup)).toEqual([thirdLineup, firstLineup]);

  const winners = thirdLineup.slice(0, 2);
  await activate('button', /^Court 1, Playing/);
  await activate('checkbox', `${winners.join(' and ')} won`);
  await activate('button', 'Finish and start next');

  await activate('button', 'Session menu', 'End session', 'Finish the matches and end');
  const leaderLabels = screen.getAllByLabelText(/^1, /).map(getLabel);
  expect(sortNames(leaderLabels.map((label) => label.split(', ')[1]))).toEqual(sortNames(winners));
});

it('hides the screen and the sheets under the top sheet', async () => {
  await renderSession({ seed: startFirstCourt });

  await activate('button', /^Court 1, Playing/, 'Swap');

  expect(getLabels('button', /./)).toEqual([
    'Close',
    ...FIRST_FOUR.map((name) => `Swap ${name}`),
    'Move to Court 2',
  ]);
});

it('closes a sheet with the escape gesture', async () => {
  await renderSession();
  await activate('button', 'Session menu');

  fireEvent(getControl('dialog', SESSION_NAME), 'accessibilityEscape');

  expect(getCourtState('Court 1')).toBe('Free');
});
