import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../constants/time.js';
import { getButton, getLabels, tap, tapTab } from '../support/app/controls.js';
import { advanceMinutes } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  PLAYER_NAMES,
  SECOND_FOUR,
  startFirstCourt,
  startTwoCourts,
} from '../support/app/seedStorage.js';
import {
  getCourtLineup,
  getCourtState,
  getQueueLineups,
  getQueueLockStates,
  matchFirstPart,
  renderSession,
  tapCourt,
} from '../support/app/sessionHome.js';

async function openSwapSheet(options) {
  const services = await renderSession({ seed: startFirstCourt, ...options });
  await tapCourt('Court 1');
  await tap('Swap');
  return services;
}

describe('a match on court', () => {
  it('takes a substitute in three taps from the finish sheet', async () => {
    await openSwapSheet();

    await tap('Swap Ben', /^Jo, /);

    expect(getCourtLineup('Court 1')).toEqual(['Ada', 'Jo', 'Cleo', 'Dov']);
  });

  it('lists the best substitute first', async () => {
    await openSwapSheet({
      playerCount: 6,
      seed(seeder) {
        seeder.setRatings({ Eli: 1 });
        startFirstCourt(seeder);
      },
    });

    await tap('Swap Ben');

    expect(getLabels('button', /, Rating /)[0]).toMatch(/^Fay, /);
    expect(getButton(/^Fay, /)).toHaveTextContent(/Best fit/);
  });

  it('gives the wait back to the player who is swapped out', async () => {
    await openSwapSheet({
      seed(seeder) {
        seeder.clock.advance(9 * MS_PER_MINUTE);
        startFirstCourt(seeder);
      },
    });

    await tap('Swap Ben', /^Jo, /);

    await tapTab('Players');
    expect(getButton(/^Ben, Waiting/)).toHaveTextContent(/9 min/);
  });

  it('lets two opponents change sides', async () => {
    await openSwapSheet({ playerCount: 4 });

    await tap('Swap Ben', /^Cleo, /);

    expect(getCourtLineup('Court 1')).toEqual(['Ada', 'Cleo', 'Ben', 'Dov']);
  });

  it('exchanges a player with another court', async () => {
    await openSwapSheet({ playerCount: 8, seed: startTwoCourts });

    await tap('Swap Ben', /^Eli, .* · Court 2$/);

    expect(['Court 1', 'Court 2'].map(getCourtLineup)).toEqual([
      ['Ada', 'Eli', 'Cleo', 'Dov'],
      ['Ben', 'Fay', 'Gus', 'Hal'],
    ]);
  });

  it('moves to a free court with its timer', async () => {
    const services = await openSwapSheet();
    await advanceMinutes(services, 4);

    await tap('Move to Court 2');

    expect(getCourtState('Court 1')).toBe('Free');
    expect(getCourtLineup('Court 2')).toEqual(FIRST_FOUR);
    expect(screen.getByRole('timer')).toHaveTextContent('04:00');
  });
});

describe('a queued match', () => {
  it('takes a substitute in three taps, and is then locked', async () => {
    await renderSession({ playerCount: 5, seed: generateMatches, segment: 'Queue' });
    const [[removedName, ...keptNames]] = getQueueLineups();
    const addedName = PLAYER_NAMES.find(
      (name) => name !== removedName && !keptNames.includes(name),
    );

    await tap(/^Up next, /, `Swap ${removedName}`, matchFirstPart(addedName));

    expect(getQueueLineups()).toEqual([[addedName, ...keptNames]]);
    expect(getQueueLockStates()).toEqual(['Locked']);
  });

  it('exchanges a player with another queued match', async () => {
    await renderSession({
      playerCount: 8,
      segment: 'Queue',
      seed: ({ queueMatch }) => [FIRST_FOUR, SECOND_FOUR].forEach(queueMatch),
    });

    await tap(/^Up next, /, 'Swap Ada', /^Hal, /);

    expect(getQueueLineups()).toEqual([
      ['Hal', 'Ben', 'Cleo', 'Dov'],
      ['Eli', 'Fay', 'Gus', 'Ada'],
    ]);
  });
});
