import { screen } from '@testing-library/react-native';

import { MS_PER_SECOND } from '../../constants/time.js';
import { createRange } from '../../utils/collections.js';
import { getLabels, tap } from '../support/app/controls.js';
import { advanceTime, WINDOW_SIZES } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  PLAYER_NAMES,
  startFirstCourt,
  startTwoCourts,
} from '../support/app/seedStorage.js';
import {
  chooseFromSessionMenu,
  finishCourt,
  getCourtState,
  renderSession,
  tapCourt,
} from '../support/app/sessionHome.js';

const PAGE_INTERVAL_MS = 8 * MS_PER_SECOND;

async function openDisplay(options) {
  const services = await renderSession({ seed: startFirstCourt, ...options });
  await chooseFromSessionMenu('Display for players');
  return services;
}

const getTexts = (pattern) =>
  screen.queryAllByText(pattern).map(({ children }) => children.join(''));

describe('the display', () => {
  it('shows the courts, the next match and the waiting order', async () => {
    await openDisplay({
      playerCount: 9,
      seed(seeder) {
        startFirstCourt(seeder);
        seeder.queueMatch(['Hal', 'Gus', 'Fay', 'Eli']);
      },
    });

    expect(getTexts(new RegExp(`^(${PLAYER_NAMES.join('|')})$`))).toEqual([
      ...FIRST_FOUR,
      ...['Hal', 'Gus', 'Fay', 'Eli'],
      ...['Eli', 'Fay', 'Gus', 'Hal', 'Ivy'],
    ]);
  });

  it('shows "Next in line" without teams when exactly four are off court', async () => {
    await openDisplay({
      seed(seeder) {
        startTwoCourts(seeder);
        generateMatches(seeder);
      },
    });

    expect(screen.getByText('Next in line')).toBeVisible();
    expect(screen.queryByText('vs')).toBeNull();
  });

  it('has no control but the one that closes it', async () => {
    await openDisplay();
    expect(getLabels('button', /./)).toEqual(['Close display']);

    await tap('Close display');

    expect(getCourtState('Court 1')).toBe('Playing');
  });

  it('pages by itself through courts that do not fit, and starts over', async () => {
    const services = await openDisplay({ courtCount: 20 });
    const pageCount = Number(
      getTexts(/^Page 1 of \d+$/)[0]
        .split(' ')
        .at(-1),
    );
    const courtNames = [];

    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      courtNames.push(...getTexts(/^Court \d+$/));
      await advanceTime(services, PAGE_INTERVAL_MS);
    }

    expect(courtNames).toEqual(createRange(20).map((index) => `Court ${index + 1}`));
    expect(screen.getByText(/^Page 1 of /)).toBeVisible();
  });

  it('does not page when the courts fit', async () => {
    await openDisplay({ courtCount: 4, windowSize: WINDOW_SIZES.tabletLandscape });

    expect(getTexts(/^Court \d+$/)).toHaveLength(4);
    expect(screen.queryByText(/^Page /)).toBeNull();
  });
});

describe('the screen stays on', () => {
  it('while the display is open', async () => {
    const { keepAwake } = await openDisplay({ seed: undefined });
    expect(keepAwake.activeTags.size).toBe(1);

    await tap('Close display');

    expect(keepAwake.activeTags.size).toBe(0);
  });

  it('on Session home while a match is in play', async () => {
    const { keepAwake } = await renderSession();
    await tapCourt('Court 1');
    expect(keepAwake.activeTags.size).toBe(1);

    await finishCourt('Court 1');

    expect(keepAwake.activeTags.size).toBe(0);
  });

  it('until Session home is left', async () => {
    const { keepAwake } = await renderSession({ seed: startFirstCourt });

    await tap('Back');

    expect(keepAwake.activeTags.size).toBe(0);
  });
});
