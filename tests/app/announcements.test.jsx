import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { tap } from '../support/app/controls.js';
import { advanceMinutes } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  SECOND_FOUR,
  startFirstCourt,
  startTwoCourts,
  THIRD_FOUR,
} from '../support/app/seedStorage.js';
import {
  finishCourt,
  getQueueLineups,
  getQueueLockStates,
  renderSession,
  tapCourt,
} from '../support/app/sessionHome.js';

const FIRST_CALL = 'Court 1: Ada and Ben versus Cleo and Dov';

const queueFirstFour = ({ queueMatch }) => queueMatch(FIRST_FOUR);
const getMethodNames = (speech) => speech.calls.map((call) => call.method);

describe('starting a match', () => {
  it('speaks the call in the locale, at the chosen rate', async () => {
    const { speech } = await renderSession({
      seed: queueFirstFour,
      preferences: { speechRate: 1.2 },
    });

    await tapCourt('Court 1');

    expect(speech.calls).toEqual([{ method: 'speak', text: FIRST_CALL, locale: 'en', rate: 1.2 }]);
  });

  it('calls singles to the court as the host named it', async () => {
    const { speech } = await renderSession({
      courts: [{ name: 'Show court' }],
      seed: ({ queueMatch }) => queueMatch(['Ada', 'Ben']),
    });

    await tapCourt('Show court');

    expect(speech.spokenTexts).toEqual(['Show court: Ada versus Ben']);
  });

  it('shows emoji but does not speak them', async () => {
    const names = ['Ada🏸', '★Ben'];
    const { speech } = await renderSession({ names, seed: ({ queueMatch }) => queueMatch(names) });

    await tapCourt('Court 1');

    expect(speech.spokenTexts).toEqual(['Court 1: Ada versus Ben']);
    expect(screen.getByText('Court 1: Ada🏸 versus ★Ben')).toBeOnTheScreen();
  });

  it.each([
    ['two quick taps', [/^Court 1, /, /^Court 2, /]],
    ['Start all', ['Start all']],
  ])('speaks every match in order after %s', async (_title, buttonNames) => {
    const { speech } = await renderSession({
      seed: ({ queueMatch }) => [FIRST_FOUR, SECOND_FOUR].forEach(queueMatch),
    });

    await tap(...buttonNames);

    expect(getMethodNames(speech)).toEqual(['speak', 'speak']);
    expect(speech.spokenTexts).toEqual([FIRST_CALL, 'Court 2: Eli and Fay versus Gus and Hal']);
  });

  it('speaks the next match after "Finish and start next"', async () => {
    const { speech } = await renderSession({
      seed(seeder) {
        seeder.startMatch('Court 1', SECOND_FOUR);
        queueFirstFour(seeder);
      },
    });

    await finishCourt('Court 1', 'Finish and start next');

    expect(speech.spokenTexts).toEqual([FIRST_CALL]);
  });

  it('is silenced by Undo, which also hides the banner', async () => {
    const { speech } = await renderSession({ seed: queueFirstFour });
    await tapCourt('Court 1');

    await tap('Undo');

    expect(getMethodNames(speech)).toEqual(['speak', 'stop']);
    expect(screen.queryByText(FIRST_CALL)).toBeNull();
  });
});

it('stops earlier speech before "Call again"', async () => {
  const { speech } = await renderSession({ seed: startFirstCourt });

  await tapCourt('Court 1');
  await tap('Call again');

  expect(speech.calls).toMatchObject([{ method: 'stop' }, { method: 'speak', text: FIRST_CALL }]);
});

describe('Announce', () => {
  it('calls the first queued match to the first free court, and locks it', async () => {
    const { speech } = await renderSession({
      segment: 'Queue',
      seed(seeder) {
        startFirstCourt(seeder);
        generateMatches(seeder);
      },
    });
    const [[first, second, third, fourth]] = getQueueLineups();

    await tap('Announce');

    expect(speech.spokenTexts).toEqual([
      `Court 2: ${first} and ${second} versus ${third} and ${fourth}`,
    ]);
    expect(getQueueLockStates()).toEqual(['Locked', 'May change']);
  });

  it('says "Up next" when no court is free', async () => {
    const { speech } = await renderSession({
      seed(seeder) {
        startTwoCourts(seeder);
        seeder.queueMatch(THIRD_FOUR);
      },
    });

    await tap('Announce');

    expect(speech.spokenTexts).toEqual(['Up next: Ivy and Jo versus Kai and Lea']);
  });

  it('calls those who are next in line by name, and locks nothing', async () => {
    const { speech } = await renderSession({ seed: startTwoCourts, segment: 'Queue' });

    await tap('Generate', 'Announce');

    expect(speech.spokenTexts).toEqual([`Next in line: ${getQueueLineups()[0].join(', ')}`]);
    expect(getQueueLockStates()).toEqual(['May change']);
  });
});

describe('with announcements off', () => {
  const options = { seed: queueFirstFour, preferences: { announce: false } };

  it('starting a match is silent and shows no banner', async () => {
    const { speech } = await renderSession(options);

    await tapCourt('Court 1');

    expect(speech.spokenTexts).toEqual([]);
    expect(screen.queryByText(FIRST_CALL)).toBeNull();
  });

  it('Announce shows the banner alone', async () => {
    const { speech } = await renderSession({ ...options, segment: 'Queue' });

    await tap('Announce');

    expect(speech.spokenTexts).toEqual([]);
    expect(screen.getByText(FIRST_CALL)).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  async function showBanner() {
    const services = await renderSession({ seed: queueFirstFour });
    await tapCourt('Court 1');
    expect(screen.getByText(FIRST_CALL)).toBeOnTheScreen();
    return services;
  }

  it('is read to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await showBanner();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(FIRST_CALL);
  });

  it('can be dismissed', async () => {
    await showBanner();

    await tap('Dismiss announcement');

    expect(screen.queryByText(FIRST_CALL)).toBeNull();
  });

  it('disappears by itself', async () => {
    const services = await showBanner();

    await advanceMinutes(services, 1);

    expect(screen.queryByText(FIRST_CALL)).toBeNull();
  });
});

describe('haptics', () => {
  it('signal the start and the finish of a match, also with announcements off', async () => {
    const { haptics } = await renderSession({ preferences: { announce: false } });

    await tapCourt('Court 1');
    await finishCourt('Court 1');

    expect(haptics.signals).toEqual(['matchStart', 'matchFinish']);
  });

  it('signal nothing for a cancelled match', async () => {
    const { haptics } = await renderSession({ seed: startFirstCourt });

    await finishCourt('Court 1', 'Cancel match');

    expect(haptics.signals).toEqual([]);
  });
});
