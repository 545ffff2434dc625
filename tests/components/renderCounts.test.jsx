import { screen } from '@testing-library/react-native';

import { MS_PER_SECOND } from '../../constants/time.js';
import { useCourt } from '../../hooks/useCourt.js';
import { createRange } from '../../utils/collections.js';
import { tap, tapTab } from '../support/app/controls.js';
import { advanceTime, renderApp, WINDOW_SIZES } from '../support/app/renderApp.jsx';
import {
  chooseFromSessionMenu,
  finishCourt,
  openSession,
  renderSession,
  selectPlayers,
  sortNames,
} from '../support/app/sessionHome.js';

/** Every component that draws calls `useTheme` once a render, and every tile `useCourt`. */
const mockRenderedNames = [];

jest.mock('../../context/ThemeContext.jsx', () => {
  const actualModule = jest.requireActual('../../context/ThemeContext.jsx');
  return {
    ...actualModule,
    useTheme() {
      const callerFrame = new Error().stack.split('\n')[2];
      mockRenderedNames.push(/at (\w+)/.exec(callerFrame)[1]);
      return actualModule.useTheme();
    },
  };
});

jest.mock('../../hooks/useCourt.js', () => ({
  useCourt: jest.fn(jest.requireActual('../../hooks/useCourt.js').useCourt),
}));

function resetRenderCounts() {
  mockRenderedNames.length = 0;
  useCourt.mockClear();
}

const countRenders = (name) => mockRenderedNames.filter((other) => other === name).length;
const getRenderedCourtNames = () => [
  ...new Set(useCourt.mock.results.map(({ value }) => value.court.name)),
];

async function openClubNight() {
  const services = await renderApp({ scenario: 'club-night' });
  await openSession('Tuesday Club Night');
  return services;
}

it('renders only the timers on a timer tick', async () => {
  const services = await openClubNight();
  resetRenderCounts();

  await advanceTime(services, MS_PER_SECOND);

  expect(sortNames(mockRenderedNames)).toEqual([
    ...Array(4).fill('AppText'),
    ...Array(4).fill('MatchTimer'),
  ]);
});

it.each(['Finish', 'Finish and start next'])(
  'renders no other tile for "%s" on one court',
  async (buttonName) => {
    await openClubNight();
    resetRenderCounts();

    await finishCourt('Court 2', buttonName);

    expect(getRenderedCourtNames()).toEqual(['Court 2']);
  },
);

it('renders no tile when a player is selected on a tablet, and one row for a second player', async () => {
  await renderSession({ windowSize: WINDOW_SIZES.tabletLandscape, segment: 'Players' });
  await selectPlayers('Ada');
  resetRenderCounts();

  await selectPlayers('Ben');

  expect(getRenderedCourtNames()).toEqual([]);
  expect(countRenders('Avatar')).toBe(1);
});

describe('a list of 200 records', () => {
  const RECORD_COUNT = 200;
  const MAX_RENDERED_ROW_COUNT = 40;
  const names = createRange(RECORD_COUNT).map((index) => `P${index}`);

  function seedRecords({ addSession, playMatch }) {
    createRange(RECORD_COUNT).forEach((index) =>
      addSession({ name: `S${index}`, names: [], date: '2027-01-01' }),
    );
    addSession({ names });
    createRange(RECORD_COUNT).forEach(() =>
      playMatch('Court 1', names.slice(0, 4), { minutes: 1 }),
    );
  }

  const openSegment = async (name) => {
    await openSession();
    await tapTab(name);
  };

  it.each([
    ['Sessions', /^S\d+, /, () => {}],
    ['Contacts', /^P\d+, /, () => tapTab('Contacts')],
    ['Players', /^P\d+, /, () => openSegment('Players')],
    ['History', / vs /, () => openSegment('History')],
    ['Add players', /^P\d+, /, () => openSegment('Players').then(() => tap('Add players'))],
    ['Manual match', /^P\d+, /, () => openSegment('Queue').then(() => tap('Manual match'))],
    ['Summary', /^\d+, P\d+, /, () => openSession().then(() => chooseFromSessionMenu('Summary'))],
  ])('is virtualized in %s', async (_title, rowLabel, openList) => {
    await renderApp({ seed: seedRecords });

    await openList();

    expect(screen.getAllByLabelText(rowLabel).length).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });
});
