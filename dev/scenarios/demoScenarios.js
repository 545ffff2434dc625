import { MAX_COUNTS } from '../../constants/limits.js';
import { MS_PER_MINUTE } from '../../constants/time.js';
import { selectUnlockedPlayers } from '../../domain/rotation/waitingOrder.js';
import { selectQueue } from '../../domain/selectors/matches.js';
import { createRange } from '../../utils/collections.js';
import { formatDate } from '../../utils/dates.js';

import {
  createDemoGroup,
  createDemoSession,
  createNames,
  finishCourt,
  getOpenSession,
  getPlayerIds,
  playRounds,
} from './builders.js';
import { DEMO_TEXT, LONG_NAMES } from './demoNames.js';

const SETUP_MINUTES_AGO = 75;

function createNight(scene, { playerCount, roundCount, ...fields }) {
  scene.setMinutesAgo(SETUP_MINUTES_AGO);
  createDemoSession(scene, { names: createNames(scene, playerCount), ...fields });
  if (roundCount !== undefined) {
    playRounds(scene, roundCount);
  }
}

export function buildClubNight(scene) {
  const { actions, locale } = scene;
  const text = DEMO_TEXT[locale];
  createNight(scene, { playerCount: 26, courtCount: 4 });
  actions.createTag({
    text: text.tags[0],
    color: 'red',
    playerIds: getPlayerIds(scene, [6, 16, 19]),
  });
  actions.createTag({ text: text.tags[1], color: 'blue', playerIds: getPlayerIds(scene, [0, 7]) });
  actions.restPlayers({ playerIds: getPlayerIds(scene, [24]) });
  playRounds(scene, 3);
}

/** Several sessions, and in the first a free court, a closed one and each kind of queued match. */
function buildBusyClub(scene) {
  const { actions, locale } = scene;
  const text = DEMO_TEXT[locale];
  createNight(scene, {
    name: text.ladder,
    sport: 'tableTennis',
    defaultType: 'singles',
    dayOffset: -5,
    playerCount: 9,
    courtCount: 2,
    roundCount: 3,
  });
  actions.endSession({ shouldFinishMatches: true });
  createNight(scene, {
    name: text.openPlay,
    sport: 'pickleball',
    dayOffset: -2,
    playerCount: 31,
    courtCount: 6,
    isAbsent: true,
  });
  createDemoGroup(scene, text.groups[0], 'fixedPartners', [0, 1]);
  createDemoGroup(scene, text.groups[1], 'playTogether', [27, 28, 29]);

  buildClubNight(scene);
  finishCourt(scene, 2);
  finishCourt(scene, 3, { shouldCloseCourt: true, winner: 'B' });
  actions.generateMatches();
  actions.cancelQueuedMatch({ matchId: selectQueue(getOpenSession(scene))[1].id });
  actions.generateMatches();
  actions.lockMatch({ matchId: selectQueue(getOpenSession(scene))[1].id });
  const playerIds = selectUnlockedPlayers(getOpenSession(scene)).map((player) => player.id);
  actions.addManualMatch({ teamA: playerIds.slice(-4, -2), teamB: playerIds.slice(-2) });
}

function buildLongNames(scene) {
  const { actions } = scene;
  const longTitle = `${LONG_NAMES[0]} Memorial Open Night`;
  const names = [
    ...LONG_NAMES,
    ...createNames(scene, 3),
    ...LONG_NAMES.map((name) => `${name.slice(0, 38)} 2`),
  ];
  createNight(scene, { name: longTitle, names, playerCount: 0, courtCount: 2 });
  actions.renameCourt({ courtId: getOpenSession(scene).courts[0].id, name: longTitle });
  actions.createTag({
    text: LONG_NAMES[1].slice(0, 20),
    color: 'purple',
    playerIds: getPlayerIds(scene, [0, 1, 2, 3]),
  });
  createDemoGroup(scene, longTitle, 'fixedPartners', [0, 1]);
  playRounds(scene, 2);
  finishCourt(scene, 1);
  actions.generateMatches();
}

/** Two groups of three that cannot share a court, and a third group that has to be ignored. */
function buildGroupConflict(scene) {
  const { groups } = DEMO_TEXT[scene.locale];
  createNight(scene, { playerCount: 6, courtCount: 2 });
  createDemoGroup(scene, groups[0], 'playTogether', [0, 1, 2]);
  createDemoGroup(scene, groups[1], 'playTogether', [3, 4, 5]);
  createDemoGroup(scene, groups[2], 'fixedPartners', [2, 3]);
}

function buildLimits(scene) {
  createNight(scene, {
    playerCount: MAX_COUNTS.players,
    courtCount: MAX_COUNTS.courts,
    roundCount: 1,
  });
  for (const index of createRange(MAX_COUNTS.tags)) {
    scene.actions.createTag({
      text: `Tag ${index + 1}`,
      color: 'teal',
      playerIds: getPlayerIds(scene, [index]),
    });
  }
}

function buildNearEnd(scene) {
  const endTime = formatDate(scene.now + 7 * MS_PER_MINUTE, 'HH:mm', 'en');
  createNight(scene, { endTime, playerCount: 14, courtCount: 2, roundCount: 3 });
}

function buildOvertime(scene) {
  createNight(scene, { playerCount: 14, courtCount: 2 });
  getOpenSession(scene).courts.forEach((court, index) => {
    scene.setMinutesAgo([64, 26][index]);
    scene.actions.startNextMatch({ courtId: court.id });
  });
}

function buildEndedNight(scene) {
  buildClubNight(scene);
  scene.actions.endSession({ shouldFinishMatches: true });
}

const createNightScenario = (options) => ({ build: (scene) => createNight(scene, options) });

export const DEMO_SCENARIOS = {
  empty: {},
  'club-night': { build: buildClubNight },
  'busy-club': { build: buildBusyClub },
  'new-session': createNightScenario({ playerCount: 0, courtCount: 2 }),
  'ready-to-start': createNightScenario({ playerCount: 12, courtCount: 2 }),
  'check-in': createNightScenario({ playerCount: 14, courtCount: 3, isAbsent: true }),
  'next-in-line': createNightScenario({ playerCount: 20, courtCount: 4, roundCount: 2 }),
  'exact-fit': createNightScenario({ playerCount: 8, courtCount: 2, roundCount: 0 }),
  'one-court': createNightScenario({
    playerCount: 7,
    courtCount: 1,
    roundCount: 2,
    sport: 'other',
  }),
  'forty-courts': createNightScenario({ playerCount: 170, courtCount: 40, roundCount: 1 }),
  pickleball: createNightScenario({
    playerCount: 31,
    courtCount: 6,
    roundCount: 2,
    sport: 'pickleball',
  }),
  tennis: createNightScenario({ playerCount: 15, courtCount: 3, roundCount: 2, sport: 'tennis' }),
  singles: createNightScenario({
    playerCount: 11,
    courtCount: 4,
    roundCount: 2,
    sport: 'tableTennis',
    defaultType: 'singles',
  }),
  'long-names': { build: buildLongNames },
  'group-conflict': { build: buildGroupConflict },
  'near-end': { build: buildNearEnd },
  overtime: { build: buildOvertime },
  ended: { build: buildEndedNight },
  limits: { build: buildLimits },
};
