import { screen } from '@testing-library/react-native';

import {
  getButton,
  getHeading,
  getRadio,
  runAccessibilityAction,
  tap,
  tapCheckboxes,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  PLAYER_NAMES,
  startFirstCourt,
} from '../support/app/seedStorage.js';
import {
  finishCourt,
  getCourtLineup,
  getCourtState,
  getHistoryLabels,
  getPlayerNames,
  getPlayerRow,
  getQueueLineups,
  getQueueRows,
  getSharedFile,
  openSession,
  renderSession,
  selectPlayers,
  sortNames,
  tapCourt,
  typeScores,
} from '../support/app/sessionHome.js';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

async function createSessionFromContacts(contactCount) {
  const names = PLAYER_NAMES.slice(0, contactCount);
  await renderApp({
    seed: ({ addContacts }) =>
      names.forEach((name, index) => addContacts([name], { rating: 1 + (index % 10) })),
  });
  await tap('Create session');
  await typeText('Session name', 'Friday');
  await tapRadio('Doubles');
  await tap('Save', 'Add players');
  await tapCheckboxes(...names);
  await tap(`Add ${contactCount} players`);
}

async function finishWithScore(courtName, ...scores) {
  await tapCourt(courtName);
  await typeScores(...scores);
  await tap('Finish');
}

it('check 1: a fresh install shows the empty Sessions list and asks for no sign-in', async () => {
  await renderApp();

  expect(getHeading('No sessions yet')).toBeVisible();
  expect(getButton('Create session')).toBeEnabled();
  expect(screen.queryByText(/sign in|log in|password|account/i)).toBeNull();
});

it.each([
  [8, 2],
  [12, 3],
])('check 2: %i players on 2 courts give %i queued matches', async (playerCount, matchCount) => {
  await createSessionFromContacts(playerCount);

  await tapTab('Queue');
  await tap('Generate');

  expect(getQueueLineups().map((lineup) => lineup.length)).toEqual(Array(matchCount).fill(4));
  expect(sortNames(getQueueLineups().flat())).toEqual(PLAYER_NAMES.slice(0, playerCount));
});

it('check 3: tapping a free court starts the top match on it', async () => {
  await renderSession({ seed: generateMatches, segment: 'Queue' });
  const [topLineup, ...laterLineups] = getQueueLineups();

  await tapTab('Courts');
  await tapCourt('Court 1');

  expect(getCourtState('Court 1')).toBe('Playing');
  expect(getCourtLineup('Court 1')).toEqual(topLineup);
  await tapTab('Players');
  expect(getPlayerNames({ status: 'Playing' })).toEqual(sortNames(topLineup));
  await tapTab('Queue');
  expect(laterLineups).toHaveLength(2);
  expect(getQueueLineups()).toEqual(laterLineups);
});

it('check 4: finishing 21–18 records the match and returns its players to waiting', async () => {
  await renderSession({ seed: startFirstCourt });

  await finishWithScore('Court 1', '21', '18');

  await tapTab('History');
  expect(getHistoryLabels()).toEqual([
    expect.stringContaining('Ada and Ben vs Cleo and Dov, 21 – 18'),
  ]);
  await tapTab('Players');
  expect(getPlayerNames({ status: 'Waiting', gameCount: 1 })).toEqual(FIRST_FOUR);
});

it('check 5: fixed partners are on the same team whenever they play', async () => {
  await renderSession({
    playerCount: 7,
    courtCount: 1,
    seed({ addGroup, setRatings }) {
      // With these ratings, even teams would separate the pair.
      setRatings({ Ada: 10, Ben: 10 });
      addGroup('Pair', 'fixedPartners', ['Ada', 'Ben']);
    },
  });
  const teams = [];

  for (let matchIndex = 0; matchIndex < 5; matchIndex += 1) {
    await tap('Generate');
    await tapCourt('Court 1');
    const lineup = getCourtLineup('Court 1');
    teams.push(sortNames(lineup.slice(0, 2)), sortNames(lineup.slice(2)));
    await finishCourt('Court 1');
  }

  const pairTeams = teams.filter((team) => team.includes('Ada') || team.includes('Ben'));
  expect(pairTeams.length).toBeGreaterThan(1);
  expect(pairTeams).toEqual(pairTeams.map(() => ['Ada', 'Ben']));
});

it('check 6: a play-together group of 4 is not split', async () => {
  const memberNames = ['Ben', 'Dov', 'Fay', 'Gus'];
  await renderSession({
    playerCount: 7,
    segment: 'Queue',
    seed: ({ addGroup }) => addGroup('Friends', 'playTogether', memberNames),
  });

  await tap('Generate');

  expect(getQueueLineups().map(sortNames)).toEqual([memberNames]);
});

it('check 7: tapping a new tag lists exactly the 3 tagged players', async () => {
  await renderSession({ playerCount: 10, segment: 'Players' });

  await selectPlayers('Ben', 'Eli', 'Jo');
  await tap('Apply tag');
  await typeText('New tag', 'Beginner');
  await tapRadio('Red');
  await tap('Create and apply');
  await tapRadio('Beginner 3');

  expect(getPlayerNames()).toEqual(['Ben', 'Eli', 'Jo']);
});

it('check 8: moving the last match to the top and cancelling the second keeps the order', async () => {
  await renderSession({ seed: generateMatches, segment: 'Queue' });
  const [firstLineup, secondLineup, thirdLineup] = getQueueLineups();

  await runAccessibilityAction(getQueueRows()[2], 'Play next');
  await runAccessibilityAction(getQueueRows()[1], 'Cancel match');

  expect(getQueueLineups()).toEqual([thirdLineup, secondLineup]);
  await tapTab('Players');
  expect(getPlayerNames({ status: 'Waiting' })).toEqual(expect.arrayContaining(firstLineup));
});

it('check 9: a duplicate has the same courts, players and tags, and no matches', async () => {
  await renderSession({
    seed(seeder) {
      seeder.addTag('Coach', ['Eli']);
      seeder.playMatch('Court 1', FIRST_FOUR);
      startFirstCourt(seeder);
      generateMatches(seeder);
    },
  });

  await tap('Back', 'Options for Club Night', 'Duplicate');

  expect(getHeading('Club Night (copy)')).toBeVisible();
  expect(['Court 1', 'Court 2'].map(getCourtState)).toEqual(['Free', 'Free']);
  await tapTab('Players');
  expect(getPlayerNames({ status: 'Waiting', gameCount: 0 })).toEqual(PLAYER_NAMES.slice(0, 12));
  expect(getRadio('Coach 1')).toBeVisible();
  expect(getPlayerRow('Eli').badges).toEqual(['Coach']);
  await tapTab('Queue');
  expect(getHeading('The queue is empty')).toBeVisible();
  await tapTab('History');
  expect(getHeading('No matches yet')).toBeVisible();
});

it.each([
  ['is spoken and shown', true],
  ['is shown in a banner when there is no voice', false],
])('check 10: an announcement in Traditional Chinese %s', async (_title, hasVoice) => {
  const expectedText = '3 號場：Ada、Ben 對 Cleo、Dov，請上場';
  const { speech } = await renderApp({
    preferences: { locale: 'zh-Hant' },
    seed({ addSession, queueMatch }) {
      addSession({ courts: [{ name: '3 號場' }] });
      queueMatch(FIRST_FOUR);
    },
  });
  speech.setHasVoice(hasVoice);
  await openSession();

  await tap('叫號');

  expect(speech.calls.at(-1)).toMatchObject({ method: 'speak', locale: 'zh-Hant' });
  expect(speech.spokenTexts).toEqual(hasVoice ? [expectedText] : []);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('in airplane mode', () => {
  const descriptors = Object.getOwnPropertyDescriptors(globalThis);
  const callNetwork = jest.fn(() => {
    throw new Error('callNetwork: the network is unavailable');
  });

  beforeEach(() => {
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, { value: callNetwork, configurable: true });
    }
  });

  afterEach(() => {
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, descriptors[name] ?? { value: undefined });
    }
  });

  it('check 11: the flows of checks 2 to 4 work without a network call', async () => {
    await createSessionFromContacts(12);

    await tap('Generate');
    await tapCourt('Court 1');
    await finishWithScore('Court 1', '21', '18');

    await tapTab('History');
    expect(getHistoryLabels()).toEqual([expect.stringContaining('21 – 18')]);
    expect(callNetwork).not.toHaveBeenCalled();
  });
});

it('check 12: Export shares a CSV file with the correct columns', async () => {
  const services = await renderSession({
    names: ['Ada', '小安'],
    segment: 'Players',
    seed: ({ addTag }) => addTag('Coach', ['Ada']),
  });

  await tap('Export');

  const { fileName, format, text } = getSharedFile(services);
  expect({ fileName, format }).toEqual({ fileName: 'Club Night 2027-01-12.csv', format: 'csv' });
  expect(text.trimEnd().split('\r\n')).toEqual([
    '\uFEFFname,rating,status,gamesPlayed,tags',
    'Ada,5,waiting,0,Coach',
    '小安,5,waiting,0,',
  ]);
});
