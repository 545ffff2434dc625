import { PALETTES } from '../../constants/colors.js';
import {
  doubleTap,
  getAlert,
  getButton,
  getCheckbox,
  queryAlert,
  queryButton,
  tap,
  tapCheckboxes,
  tapTab,
} from '../support/app/controls.js';
import { advanceMinutes } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  PLAYER_NAMES,
  SECOND_FOUR,
  startFirstCourt,
  startTwoCourts,
} from '../support/app/seedStorage.js';
import {
  finishCourt,
  getCourtLineup,
  getCourtState,
  getHistoryLabels,
  getPlayerNames,
  getPlayerRow,
  getPreviewLineup,
  matchFirstPart,
  renderSession,
  sortNames,
  tapCourt,
  typeScores,
} from '../support/app/sessionHome.js';

async function openFinishSheet(options) {
  const services = await renderSession({ seed: startFirstCourt, ...options });
  await tapCourt('Court 1');
  return services;
}

async function finishAndReadHistory(buttonName = 'Finish') {
  await tap(buttonName);
  await tapTab('History');
  return getHistoryLabels();
}

describe('the result', () => {
  it('is optional', async () => {
    const services = await openFinishSheet();
    await advanceMinutes(services, 12);

    expect(await finishAndReadHistory()).toEqual([
      'Ada and Ben vs Cleo and Dov, Court 1 · 19:12 · 12 min',
    ]);
  });

  it('can be a winner without a score', async () => {
    await openFinishSheet();

    await tapCheckboxes('Cleo and Dov won');

    expect(await finishAndReadHistory()).toEqual([
      expect.stringContaining('vs Cleo and Dov, Cleo and Dov won'),
    ]);
  });

  it('takes the winner from the score', async () => {
    await openFinishSheet();

    await typeScores('15', '21');

    expect(getCheckbox('Cleo and Dov won')).toBeChecked();
  });

  it.each([
    ['full-width digits', ['２１', '１８'], '21 – 18, Ada and Ben won, Court 1'],
    ['a tie', ['0', '0'], '0 – 0, Court 1'],
  ])('accepts %s', async (_title, scores, expectedText) => {
    await openFinishSheet();

    await typeScores(...scores);

    expect(await finishAndReadHistory()).toEqual([expect.stringContaining(expectedText)]);
  });

  it.each([
    [['21', ''], 'Enter both scores, or leave both empty.'],
    [['100', '5'], 'A score is a whole number from 0 to 99.'],
    [['21', '1.5'], 'A score is a whole number from 0 to 99.'],
  ])('rejects the scores %j', async (scores, expectedError) => {
    await openFinishSheet();
    await typeScores(...scores);

    await tap('Finish and start next');

    expect(getAlert(expectedError)).toBeVisible();
  });

  it('is not discarded without a question', async () => {
    await openFinishSheet();
    await typeScores('21');

    await tap('Close');

    expect(getAlert('Discard your changes?')).toBeVisible();
  });
});

describe('Cancel match', () => {
  it('records the match as cancelled and counts no game', async () => {
    await openFinishSheet();

    expect(await finishAndReadHistory('Cancel match')).toEqual([
      expect.stringContaining('Cancelled'),
    ]);
    await tapTab('Players');
    expect(getPlayerNames({ status: 'Waiting', gameCount: 0 })).toHaveLength(12);
  });
});

describe('the preview', () => {
  it('is the lineup that starts, even after the waits have changed', async () => {
    const services = await openFinishSheet({ playerCount: 10 });
    const previewLineup = getPreviewLineup();

    await advanceMinutes(services, 30);
    await tap('Finish and start next');

    expect(getCourtLineup('Court 1')).toEqual(previewLineup);
  });

  it('names those who would play back to back', async () => {
    await openFinishSheet({ playerCount: 6, courtCount: 1 });

    const returningNames = getPreviewLineup().filter((name) => FIRST_FOUR.includes(name));

    expect(getButton(/^Goes on next, /)).toHaveAccessibleName(
      new RegExp(`Back to back: ${returningNames.join(', ')}$`),
    );
  });

  it('drops a player who is marked as resting', async () => {
    await openFinishSheet({ playerCount: 5, courtCount: 1 });
    const name = getPreviewLineup().find((other) => FIRST_FOUR.includes(other));

    await tap(`${name}, Stays`);

    expect(sortNames([name, ...getPreviewLineup()])).toEqual(PLAYER_NAMES.slice(0, 5));
  });

  it('says when no next match can be made', async () => {
    await openFinishSheet({ playerCount: 4 });

    await tap('Ada, Stays');

    expect(getAlert(/^No next match can be made/)).toBeVisible();
    expect(queryButton('Finish and start next')).toBeNull();
  });

  it('can be edited, and the edited lineup starts', async () => {
    await openFinishSheet();
    const [removedName, ...keptNames] = getPreviewLineup();
    const addedName = FIRST_FOUR.find((name) => name !== removedName && !keptNames.includes(name));

    await tap(/^Goes on next, /, `Remove ${removedName}`);
    await tapCheckboxes(matchFirstPart(addedName));
    await tap('Done', 'Finish and start next');

    expect(getCourtLineup('Court 1')).toEqual([addedName, ...keptNames]);
  });
});

it('rests a player after one tap, and checks a player out after two', async () => {
  await openFinishSheet();

  await tap('Ada, Stays', 'Ben, Stays', 'Ben, Rests', 'Finish');

  await tapTab('Players');
  expect(['Ada', 'Ben', 'Cleo'].map(getPlayerRow)).toMatchObject([
    { status: 'Resting', gameCount: 1 },
    { status: 'Left', gameCount: 1 },
    { status: 'Waiting', gameCount: 1 },
  ]);
});

it('offers to wait for the next court when the same four would go on again', async () => {
  await openFinishSheet({ playerCount: 8, seed: startTwoCourts });
  expect(getAlert(/^The same players would go on again/)).toBeVisible();

  await tap('Finish and wait to mix');
  await finishCourt('Court 2', 'Finish and start next');

  expect(getCourtState('Court 1')).toBe('Free');
  expect([FIRST_FOUR, SECOND_FOUR]).not.toContainEqual(sortNames(getCourtLineup('Court 2')));
});

describe('the end time', () => {
  const PRIMARY_STYLE = { backgroundColor: PALETTES.light.primary };

  it('changes nothing while a typical match fits', async () => {
    await openFinishSheet({ endTime: '19:20' });

    expect(queryAlert(/no longer fits/)).toBeNull();
    expect(getButton('Finish and start next')).toHaveStyle(PRIMARY_STYLE);
  });

  it('makes Finish the primary button once a typical match no longer fits', async () => {
    await openFinishSheet({ endTime: '19:10' });

    expect(getAlert(/^10 min left\. A typical match takes 15 min/)).toBeVisible();
    expect(getButton('Finish')).toHaveStyle(PRIMARY_STYLE);
  });
});

describe('closing a court in play', () => {
  it.each([
    ['Finish match', 'Cleo and Dov, Court 1'],
    ['Cancel match', 'Cancelled'],
  ])(
    'ends the match with "%s" and makes the court unavailable',
    async (buttonName, expectedText) => {
      await renderSession({ seed: startFirstCourt });

      await tap('Options for Court 1', 'Unavailable', buttonName);

      expect(getCourtState('Court 1')).toBe('Unavailable');
      await tapTab('History');
      expect(getHistoryLabels()).toEqual([expect.stringContaining(expectedText)]);
    },
  );

  it('changes nothing after going back', async () => {
    await renderSession({ seed: startFirstCourt });

    await tap('Options for Court 1', 'Unavailable', 'Close');

    expect(getCourtState('Court 1')).toBe('Playing');
  });

  it('keeps the score that was typed in the finish sheet', async () => {
    await openFinishSheet();
    await typeScores('21', '18');

    await tap('Options for Court 1', 'Unavailable');

    expect(await finishAndReadHistory('Finish match')).toEqual([
      expect.stringContaining('21 – 18'),
    ]);
  });
});

it.each(['Finish', 'Finish and start next', 'Cancel match'])(
  'ends one match on a double tap of "%s"',
  async (buttonName) => {
    await openFinishSheet();

    await doubleTap(getButton(buttonName));

    await tapTab('History');
    expect(getHistoryLabels()).toHaveLength(1);
  },
);
