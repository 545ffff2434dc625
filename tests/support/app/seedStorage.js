import { selectCourtMatch, selectQueue } from '../../../domain/selectors/matches.js';
import { createAppStore } from '../../../store/createAppStore.js';
import { createRange } from '../../../utils/collections.js';
import { toCalendarDate } from '../../../utils/dates.js';

export const SESSION_NAME = 'Club Night';

/** In check-in order. All of them fit the first render of a virtualized list. */
export const PLAYER_NAMES = 'Ada Ben Cleo Dov Eli Fay Gus Hal Ivy Jo Kai Lea Max Nora'.split(' ');

/** Store actions that take names in place of ids. A lineup is the names of team A, then team B. */
function createSeeder({ actions, getState }, clock) {
  const getData = () => getState().openSession;
  const findIds = (records, names) =>
    names.map((name) => records.find((record) => record.name === name).id);
  const getPlayerIds = (names) => findIds(getData().players, names);
  const getCourtId = (courtName) => findIds(getData().courts, [courtName])[0];

  function addContacts(names, fields) {
    names.forEach((name) => actions.saveContact({ name, rating: 5, ...fields }));
  }

  function addGroup(name, kind, memberNames) {
    actions.saveGroup({ name, kind, memberIds: findIds(getState().contacts, memberNames) });
  }

  function addSession({ playerCount = 12, names, courtCount = 2, isAbsent, ...fields } = {}) {
    actions.createSession({
      name: SESSION_NAME,
      sport: 'badminton',
      defaultType: 'doubles',
      date: toCalendarDate(clock.getTime()),
      courts: createRange(courtCount).map((index) => ({ name: `Court ${index + 1}` })),
      ...fields,
    });
    const playerNames = names ?? PLAYER_NAMES.slice(0, playerCount);
    actions.addPlayers({ entries: playerNames.map((name) => ({ name, rating: 5 })), isAbsent });
  }

  function queueMatch(lineup) {
    const playerIds = getPlayerIds(lineup);
    const teamSize = playerIds.length / 2;
    actions.addManualMatch({
      teamA: playerIds.slice(0, teamSize),
      teamB: playerIds.slice(teamSize),
    });
  }

  function startMatch(courtName, lineup) {
    queueMatch(lineup);
    actions.startMatch({
      matchId: selectQueue(getData()).at(-1).id,
      courtId: getCourtId(courtName),
    });
  }

  function playMatch(courtName, lineup, { minutes = 10, ...result } = {}) {
    startMatch(courtName, lineup);
    clock.advance(minutes * 60_000);
    const matchId = selectCourtMatch(getData(), getCourtId(courtName)).id;
    actions.finishMatch({ matchId, ...result });
  }

  function addTag(text, names) {
    actions.createTag({ text, color: 'blue', playerIds: getPlayerIds(names) });
  }

  function setRatings(ratingsByName) {
    for (const [name, rating] of Object.entries(ratingsByName)) {
      actions.setPlayerRating({ playerId: getPlayerIds([name])[0], rating });
    }
  }

  return {
    actions,
    clock,
    getPlayerIds,
    getCourtId,
    addContacts,
    addGroup,
    addSession,
    addTag,
    queueMatch,
    startMatch,
    playMatch,
    setRatings,
  };
}

/** Writes `preferences`, and the changes that `seed(seeder)` makes, to `services.storage`. */
export async function seedStorage(services, { seed, preferences }) {
  const store = createAppStore(services);
  await store.actions.launch();
  store.actions.setPreferences({ ...preferences });
  seed?.(createSeeder(store, services.clock));
  await store.actions.flushWrites();
}

export const FIRST_FOUR = PLAYER_NAMES.slice(0, 4);
export const SECOND_FOUR = PLAYER_NAMES.slice(4, 8);
export const THIRD_FOUR = PLAYER_NAMES.slice(8, 12);

export function startFirstCourt({ startMatch }) {
  startMatch('Court 1', FIRST_FOUR);
}

export function startTwoCourts({ startMatch }) {
  startMatch('Court 1', FIRST_FOUR);
  startMatch('Court 2', SECOND_FOUR);
}

export function generateMatches({ actions }) {
  actions.generateMatches();
}

/** Each stored key with its parsed JSON value. */
export function readStoredValues({ storage }) {
  const entries = Object.entries(storage.getEntries());
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}
