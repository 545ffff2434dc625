/** Steps that scenarios are built from. Each takes the `scene` that loadScenario creates. */
import { MS_PER_HOUR } from '../../constants/time.js';
import { selectCourtMatch, selectOnCourtMatches } from '../../domain/selectors/matches.js';
import { createTranslator } from '../../locales/createTranslator.js';
import { createRange } from '../../utils/collections.js';
import { toCalendarDate } from '../../utils/dates.js';

import { DEMO_RATINGS, DEMO_TEXT } from './demoNames.js';

const DEMO_SCORES = [
  [21, 18],
  [15, 21],
  [21, 19],
  [21, 12],
  [20, 22],
];
const MATCH_MINUTES = 14;

export function getOpenSession({ store }) {
  return store.getState().openSession;
}

export function getPlayerIds(scene, indexes) {
  return indexes.map((index) => getOpenSession(scene).players[index].id);
}

export function createNames({ locale }, count) {
  const { names } = DEMO_TEXT[locale];
  return createRange(count).map((index) => {
    const cycle = Math.floor(index / names.length);
    return names[index % names.length] + (cycle > 0 ? ` ${cycle + 1}` : '');
  });
}

/** Creates a session with players called `names`, reusing the contacts that exist. */
export function createDemoSession(
  scene,
  { courtCount, names, dayOffset = 0, isAbsent, ...fields },
) {
  const { actions, store, now, locale } = scene;
  const t = createTranslator(locale);
  actions.createSession({
    name: DEMO_TEXT[locale].clubNight,
    sport: 'badminton',
    defaultType: 'doubles',
    date: toCalendarDate(now + dayOffset * 24 * MS_PER_HOUR),
    courts: createRange(courtCount).map((index) => ({
      name: t('courts.defaultName', { number: index + 1 }),
    })),
    ...fields,
  });
  const entries = names.map((name, index) => {
    const contact = store.getState().contacts.find((other) => other.name === name);
    return contact
      ? { contactId: contact.id }
      : { name, rating: DEMO_RATINGS[index % DEMO_RATINGS.length] };
  });
  actions.addPlayers({ entries, isAbsent });
}

export function createDemoGroup(scene, name, kind, playerIndexes) {
  const memberIds = playerIndexes.map((index) => getOpenSession(scene).players[index].contactId);
  scene.actions.saveGroup({ name, kind, memberIds });
}

/** Starts every court, then turns each over `roundCount` times, the last shortly before now. */
export function playRounds(scene, roundCount) {
  const { actions, setMinutesAgo } = scene;
  setMinutesAgo((roundCount + 1) * MATCH_MINUTES);
  actions.startAllCourts();
  const courtIds = selectOnCourtMatches(getOpenSession(scene)).map((match) => match.courtId);
  for (const turnIndex of createRange(roundCount * courtIds.length)) {
    setMinutesAgo((roundCount - turnIndex / courtIds.length) * MATCH_MINUTES - 0.2);
    const match = selectCourtMatch(getOpenSession(scene), courtIds[turnIndex % courtIds.length]);
    const [scoreA, scoreB] = DEMO_SCORES[turnIndex % DEMO_SCORES.length];
    actions.finishAndStartNext({ matchId: match.id, scoreA, scoreB });
  }
  setMinutesAgo(0);
  actions.generateMatches();
}

export function finishCourt(scene, courtIndex, input) {
  const data = getOpenSession(scene);
  scene.actions.finishMatch({
    matchId: selectCourtMatch(data, data.courts[courtIndex].id).id,
    ...input,
  });
}
