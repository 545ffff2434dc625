/**
 * A session on the real store. Each player is named by one letter, so `ab-cd` is the lineup of a
 * and b against c and d.
 */
import { MS_PER_MINUTE } from '../../constants/time.js';
import { getPlayerIds, selectCourtMatch, selectQueue } from '../../domain/selectors/matches.js';
import { createRange, findById } from '../../utils/collections.js';

import { launchStore } from './testStore.js';

export const TWELVE_NAMES = 'abcdefghijkl';

export function createSessionForm({ courtCount = 2, ...fields } = {}) {
  return {
    name: 'Club Night',
    sport: 'badminton',
    date: '2026-03-03',
    defaultType: 'doubles',
    courts: createRange(courtCount).map((index) => ({ name: `Court ${index + 1}` })),
    ...fields,
  };
}

export function createEntries(count, prefix = 'Player') {
  return createRange(count).map((index) => ({
    name: `${prefix} ${index}`,
    rating: 1 + (index % 10),
  }));
}

function createReaders({ getState, clock }) {
  const getData = () => getState().openSession;
  const getPlayer = (name) => getData().players.find((player) => player.name === name);
  const getId = (name) => getPlayer(name).id;
  const getIds = (names) => [...names].map(getId);
  const getNames = (ids) => ids.map((id) => findById(getData().players, id).name).join('');
  const getCourtId = (courtIndex) => getData().courts[courtIndex].id;
  return {
    getData,
    getPlayer,
    getId,
    getIds,
    getNames,
    getCourtId,
    getContact: (name) => getState().contacts.find((contact) => contact.name === name),
    getFieldValues: (names, field) => [...names].map((name) => getPlayer(name)[field]),
    getQueue: () => selectQueue(getData()),
    getMatch: (matchId) => findById(getData().matches, matchId),
    getCourtMatch: (courtIndex) => selectCourtMatch(getData(), getCourtId(courtIndex)),
    getContext() {
      const { contacts, groups } = getState();
      return { now: clock.getTime(), contacts, groups };
    },
    parseLineup(text) {
      const [teamA, teamB] = text.split('-').map(getIds);
      return { teamA, teamB };
    },
    formatLineup: ({ teamA, teamB }) => `${getNames(teamA)}-${getNames(teamB)}`,
    /** The players of `lineup` in alphabetical order, such as `abcd`. */
    formatPlayers: (lineup) => [...getNames(getPlayerIds(lineup))].sort().join(''),
  };
}

/** Steps that set a test up. Those that create a record return its id. */
function createSetupSteps(app) {
  const { actions } = app;
  const advanceMinutes = (minutes) => app.clock.advance(minutes * MS_PER_MINUTE);

  function queueMatch(lineupText) {
    actions.addManualMatch(app.parseLineup(lineupText));
    return app.getQueue().at(-1).id;
  }

  function startMatch(lineupText, courtIndex = 0) {
    const matchId = queueMatch(lineupText);
    actions.startMatch({ matchId, courtId: app.getCourtId(courtIndex) });
    return matchId;
  }

  function playMatch(lineupText, { minutes = 10, courtIndex = 0, ...result } = {}) {
    const matchId = startMatch(lineupText, courtIndex);
    advanceMinutes(minutes);
    actions.finishMatch({ matchId, ...result });
    return matchId;
  }

  function addGroup(kind, names) {
    const memberIds = [...names].map((name) => app.getContact(name).id);
    actions.saveGroup({ name: names, kind, memberIds });
    return app.getState().groups.at(-1).id;
  }

  function addTag(text, names = '') {
    actions.createTag({ text, color: 'red', playerIds: app.getIds(names) });
    return app.getData().tags.at(-1).id;
  }

  return { advanceMinutes, queueMatch, startMatch, playMatch, addGroup, addTag };
}

/** Adds the readers and setup steps above to the launched store `app`. */
export function addSessionHelpers(app) {
  const readableApp = { ...app, ...createReaders(app) };
  return { ...readableApp, ...createSetupSteps(readableApp) };
}

/** Opens a new session with a new contact for each of `names`, rated 5 unless in `ratings`. */
export async function openTestSession({
  names = 'abcdefgh',
  ratings = {},
  isAbsent,
  ...form
} = {}) {
  const app = addSessionHelpers(await launchStore());
  const { sessionId } = app.actions.createSession(createSessionForm(form));
  const entries = [...names].map((name) => ({ name, rating: ratings[name] ?? 5 }));
  app.actions.addPlayers({ entries, isAbsent });
  return { ...app, sessionId };
}
