import { screen } from '@testing-library/react-native';

import { MAX_COUNTS } from '../../constants/limits.js';
import {
  getAlert,
  getButton,
  getHeading,
  getInput,
  getLabels,
  queryAlert,
  queryButton,
  tap,
  tapElement,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';
import { FIRST_FOUR, SESSION_NAME, startFirstCourt } from '../support/app/seedStorage.js';
import {
  chooseFromSessionMenu,
  getCourtState,
  getHistoryLabels,
  renderSession,
} from '../support/app/sessionHome.js';

async function openNewSessionEditor(options) {
  const services = await renderApp(options);
  await tap('New session');
  return services;
}

async function openSessionEditor(options) {
  await renderSession(options);
  await chooseFromSessionMenu('Edit session');
}

describe('a new session', () => {
  it('opens on Session home with the courts as they were named', async () => {
    await openNewSessionEditor();
    await typeText('Session name', 'Friday');
    await tap('Increase: Number of courts');
    await typeText('Name of court 1', 'Show court');

    await tap('Save');

    expect(getHeading('Friday')).toBeVisible();
    expect(['Show court', 'Court 2', 'Court 3'].map(getCourtState)).toEqual([
      'Free',
      'Free',
      'Free',
    ]);
  });

  it('is listed with its sport, match type, date, counts and status', async () => {
    await openNewSessionEditor();
    await typeText('Session name', 'Friday');
    await tapRadio('Tennis');
    await tapRadio('Singles');

    await tap('Save', 'Back');

    expect(
      getButton('Friday, January 12, 2027, Tennis · Singles, 2 courts, 0 players, Active'),
    ).toBeVisible();
  });

  it('takes the rotation mode that was chosen', async () => {
    await openNewSessionEditor();
    await typeText('Session name', 'Friday');
    await tapRadio('Variety');

    await tap('Save', 'Session menu');

    expect(getButton('Rotation, Variety')).toBeVisible();
  });

  it('is created once by a double tap on Save', async () => {
    await openNewSessionEditor();
    await typeText('Session name', 'Friday');

    const saveButton = getButton('Save');
    await tapElement(saveButton);
    await tapElement(saveButton);

    await tap('Back');
    expect(getLabels('button', /^Friday, /)).toHaveLength(1);
  });
});

describe('validation', () => {
  it.each([
    ['a blank name', '   ', 'This cannot be empty.'],
    ['a name of 61 characters', '球'.repeat(61), 'Use 60 characters or fewer.'],
  ])('rejects %s and keeps the text', async (_title, name, expectedError) => {
    await openNewSessionEditor();
    await typeText('Session name', name);

    await tap('Save');

    expect(getAlert(expectedError)).toBeVisible();
    expect(getInput('Session name')).toHaveDisplayValue(name, { normalizer: (text) => text });
  });

  it('clears the error when the name is edited', async () => {
    await openNewSessionEditor();
    await tap('Save');

    await typeText('Session name', 'F');

    expect(queryAlert('This cannot be empty.')).toBeNull();
  });

  it('rejects an empty court name', async () => {
    await openNewSessionEditor();
    await typeText('Session name', 'Friday');
    await typeText('Name of court 2', '');

    await tap('Save');

    expect(getAlert('This cannot be empty.')).toBeVisible();
    expect(getAlert(/^A court name is empty or too long/)).toBeVisible();
  });
});

describe('courts', () => {
  it('keeps at least one court', async () => {
    await openNewSessionEditor();

    await tap('Decrease: Number of courts');

    expect(getButton('Decrease: Number of courts')).toBeDisabled();
    expect(queryButton('Remove Court 1')).toBeNull();
  });

  it('refuses a court past the limit, and names the limit', async () => {
    await openSessionEditor({ courtCount: MAX_COUNTS.courts });

    await tap('Increase: Number of courts');

    expect(getAlert('A session holds up to 40 courts.')).toBeVisible();
    expect(screen.queryByLabelText('Name of court 41')).toBeNull();
  });

  it('refuses to remove a court in play', async () => {
    await openSessionEditor({ seed: startFirstCourt });

    await tap('Remove Court 1');

    expect(getAlert(/^Court 1 is in play/)).toBeVisible();
    expect(getInput('Name of court 1')).toHaveDisplayValue('Court 1');
  });

  it('keeps the name of a removed court in History', async () => {
    await openSessionEditor({ seed: ({ playMatch }) => playMatch('Court 2', FIRST_FOUR) });

    await tap('Remove Court 2', 'Save');

    expect(queryButton(/^Court 2, /)).toBeNull();
    await tapTab('History');
    expect(getHistoryLabels()).toEqual([expect.stringContaining('Court 2 · ')]);
  });
});

describe('going back', () => {
  it('asks nothing when nothing was changed', async () => {
    await openNewSessionEditor();

    await tap('Back');

    expect(getHeading('No sessions yet')).toBeVisible();
  });

  it('keeps the input after "Keep editing"', async () => {
    await openNewSessionEditor();
    await typeText('Session name', 'Friday');

    await tap('Back', 'Keep editing');

    expect(getInput('Session name')).toHaveDisplayValue('Friday');
  });

  it('saves nothing after "Discard"', async () => {
    await openSessionEditor();
    await typeText('Session name', 'Friday');

    await tap('Back', 'Discard');

    expect(getHeading(SESSION_NAME)).toBeVisible();
  });
});

describe('date and end time', () => {
  it('defaults to the local calendar date late in the evening', async () => {
    await openNewSessionEditor({
      seed: ({ clock }) => clock.setTime(new Date(2027, 0, 12, 23, 59).getTime()),
    });

    expect(getButton('Date, Jan 12, 2027')).toBeVisible();
  });

  it('takes a date from another month', async () => {
    await openNewSessionEditor();

    await tap(/^Date, /, 'Next month');
    await tapRadio('February 16, 2027');

    expect(getButton('Date, Feb 16, 2027')).toBeVisible();
  });

  it('saves an end time', async () => {
    await openSessionEditor();

    await tap('End time, Not set');
    await tapRadio('Hour 22');
    await tapRadio('Minute 15');
    await tap('End at 22:15', 'Save');

    await chooseFromSessionMenu('Edit session');
    expect(getButton('End time, 22:15')).toBeVisible();
  });

  it('removes an end time', async () => {
    await openSessionEditor({ endTime: '21:00' });

    await tap('End time, 21:00', 'No end time');

    expect(getButton('End time, Not set')).toBeVisible();
  });
});
