import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PALETTES } from '../../constants/colors.js';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/time.js';
import {
  doubleTap,
  getAlert,
  getButton,
  getLabel,
  tap,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { advanceMinutes, advanceTime, returnToForeground } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  startFirstCourt,
  startTwoCourts,
  THIRD_FOUR,
} from '../support/app/seedStorage.js';
import {
  chooseFromSessionMenu,
  finishCourt,
  getCourt,
  getCourtLineup,
  getCourtState,
  getHistoryLabels,
  getQueueLineups,
  renderSession,
  sortNames,
  tapCourt,
} from '../support/app/sessionHome.js';

const getTimer = () => screen.getByRole('timer');

describe('starting', () => {
  it('generates a match first when the queue is empty', async () => {
    await renderSession();

    await tapCourt('Court 2');

    expect(getCourtLineup('Court 2')).toHaveLength(4);
  });

  it('starts two players in a singles session', async () => {
    await renderSession({ defaultType: 'singles', playerCount: 2 });

    await tapCourt('Court 1');

    expect(sortNames(getCourtLineup('Court 1'))).toEqual(['Ada', 'Ben']);
  });

  it('says when too few players are waiting', async () => {
    await renderSession({ playerCount: 3 });

    await tapCourt('Court 1');

    expect(getAlert('Not enough waiting players')).toBeVisible();
  });

  it('starts one match on a double tap', async () => {
    const { haptics } = await renderSession();

    await doubleTap(getCourt('Court 1'));

    expect(haptics.signals).toEqual(['matchStart']);
  });

  it('fills every free court with Start all, and skips an unavailable one', async () => {
    await renderSession({
      courtCount: 3,
      seed: ({ actions, getCourtId }) => actions.closeCourt({ courtId: getCourtId('Court 2') }),
    });

    await tap('Start all');

    expect(['Court 1', 'Court 2', 'Court 3'].map(getCourtState)).toEqual([
      'Playing',
      'Unavailable',
      'Playing',
    ]);
  });
});

describe('the court menu', () => {
  it('reopens an unavailable court from a tap on it', async () => {
    await renderSession();
    await tap('Options for Court 1', 'Unavailable');
    expect(getCourtState('Court 1')).toBe('Unavailable');

    await tapCourt('Court 1');
    await tap('Reopen court');

    expect(getCourtState('Court 1')).toBe('Free');
  });

  it('leaves the queue as it was when a free court is closed', async () => {
    await renderSession({ seed: generateMatches, segment: 'Queue' });
    const lineups = getQueueLineups();

    await tapTab('Courts');
    await tap('Options for Court 1', 'Unavailable');

    await tapTab('Queue');
    expect(getQueueLineups()).toEqual(lineups);
  });

  it('renames a court', async () => {
    await renderSession();

    await tap('Options for Court 1', 'Rename');
    await typeText('Court name', 'Show court');
    await tap('Save');

    expect(getCourtState('Show court')).toBe('Free');
  });

  it('rejects an empty court name', async () => {
    await renderSession();

    await tap('Options for Court 1', 'Rename');
    await typeText('Court name', ' ');
    await tap('Save');

    expect(getAlert('This cannot be empty.')).toBeVisible();
  });
});

describe('the timer', () => {
  it('shows the elapsed time', async () => {
    const services = await renderSession({ seed: startFirstCourt });

    await advanceTime(services, 65 * MS_PER_SECOND);

    expect(getTimer()).toHaveTextContent('01:05');
  });

  it('turns amber at 1.5 times the default match length', async () => {
    const services = await renderSession({ seed: startFirstCourt });
    const getTimerColor = () => StyleSheet.flatten(getTimer().props.style).color;

    await advanceMinutes(services, 22);
    expect(getTimerColor()).not.toBe(PALETTES.light.warning);
    await advanceMinutes(services, 0.5);

    expect(getTimerColor()).toBe(PALETTES.light.warning);
  });

  it('catches up as soon as the app returns to the foreground', async () => {
    const { clock } = await renderSession({ seed: startFirstCourt });

    clock.advance(7 * MS_PER_MINUTE);
    returnToForeground();

    expect(getTimer()).toHaveTextContent('07:00');
  });
});

describe('after the clock goes backwards', () => {
  async function renderWithEarlierClock() {
    const { clock } = await renderSession({ seed: startFirstCourt });
    clock.advance(-MS_PER_HOUR);
    returnToForeground();
  }

  it('shows zero for the timer and the longest wait', async () => {
    await renderWithEarlierClock();

    expect(getTimer()).toHaveTextContent('00:00');
    expect(screen.getByText('Longest wait 0 min')).toBeVisible();
  });

  it('turns the court over and shows no negative time in History or the summary', async () => {
    await renderWithEarlierClock();

    await finishCourt('Court 1', 'Finish and start next');

    await tapTab('History');
    expect(getHistoryLabels()).toEqual([expect.stringMatching(/ · 0 min$/)]);
    await chooseFromSessionMenu('Summary');
    await tapTab('Fairness');
    expect(screen.queryByText(/-\d|NaN/)).toBeNull();
  });
});

describe('the "Up next" panel', () => {
  it('shows the head of the queue with its teams', async () => {
    await renderSession({ seed: ({ queueMatch }) => queueMatch(FIRST_FOUR) });

    expect(getButton('Up next, Ada and Ben vs Cleo and Dov')).toBeVisible();
  });

  it('shows "Next in line" without teams when exactly four are off court', async () => {
    await renderSession({ seed: startTwoCourts });

    await tap('Generate');

    const [, ...names] = getLabel(getButton(/^Next in line, /)).split(', ');
    expect(sortNames(names)).toEqual(THIRD_FOUR);
  });

  it('caps the longest wait at "60+ min"', async () => {
    const services = await renderSession();

    await advanceMinutes(services, 24 * 60);

    expect(screen.getByText('Longest wait 60+ min')).toBeVisible();
  });
});
