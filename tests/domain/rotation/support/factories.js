/** Session data for the rotation's tests. Player `a` has the contact id `contact-a`. */
import { MS_PER_MINUTE } from '../../../../constants/time.js';
import { getPlayerIds } from '../../../../domain/selectors/matches.js';

export const NOW = 1_800_000_000_000;

export function createPlayer(id, { waitMinutes = 0, status = 'waiting', ...fields } = {}) {
  return {
    id,
    contactId: `contact-${id}`,
    name: id,
    rating: 5,
    status,
    gamesPlayed: 0,
    gamesCredit: 0,
    waitingSince: status === 'waiting' ? NOW - waitMinutes * MS_PER_MINUTE : null,
    ...fields,
  };
}

/** One player for each letter of `ids`, with the fields in `fieldsById`. */
export function createPlayers(ids, fieldsById = {}) {
  return [...ids].map((id) => createPlayer(id, fieldsById[id]));
}

/** `ab-cd` is players a and b against c and d. */
export function parseLineup(text) {
  const [teamA, teamB] = text.split('-').map((team) => [...team]);
  return { teamA, teamB };
}

export function formatLineup({ teamA, teamB }) {
  return `${teamA.join('')}-${teamB.join('')}`;
}

/** The players of `lineup` in alphabetical order, such as `abcd`. */
export function formatPlayers(lineup) {
  return getPlayerIds(lineup).sort().join('');
}

export function createMatch(lineupText, state = 'finished', fields = {}) {
  const hasStarted = state === 'finished' || state === 'onCourt';
  return {
    ...parseLineup(lineupText),
    state,
    queuePos: state === 'queued' ? 0 : null,
    isLocked: false,
    startedAt: hasStarted ? NOW - 60 * MS_PER_MINUTE : null,
    ...fields,
  };
}

export function createLockedMatch(lineupText) {
  return createMatch(lineupText, 'queued', { isLocked: true });
}

export function createGroup(kind, playerIds) {
  const id = `${kind}-${playerIds}`;
  return { id, name: id, kind, memberIds: [...playerIds].map((member) => `contact-${member}`) };
}

export function createData({ players, matches = [], freeCourtCount = 1, ...sessionFields }) {
  return {
    session: {
      defaultType: 'doubles',
      rotationMode: 'standard',
      disabledGroupIds: [],
      ...sessionFields,
    },
    courts: Array.from({ length: freeCourtCount }, () => ({ state: 'free' })),
    players,
    matches,
  };
}

export function createContext(groups = [], contacts = []) {
  return { now: NOW, contacts, groups };
}
