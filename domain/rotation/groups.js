import { TEAM_SIZES } from '../../constants/options.js';
import { memoizeLatest } from '../../utils/memoize.js';

import { isInRotation } from './gamesCredit.js';

export const DOUBLES_PLAYER_COUNT = 2 * TEAM_SIZES.doubles;

function createEmptyRules() {
  return { mergedGroupByPlayerId: new Map(), partnerIdByPlayerId: new Map(), ignoredGroups: [] };
}

export const NO_GROUP_RULES = createEmptyRules();

/** The accepted group that gives a member of the `fixedPartners` group another partner, if any. */
function findPartnerConflict(acceptedGroups, { group, playerIds }) {
  if (group.kind !== 'fixedPartners') {
    return undefined;
  }
  return acceptedGroups.find(
    (accepted) =>
      accepted.group.kind === 'fixedPartners' &&
      accepted.playerIds.filter((id) => playerIds.includes(id)).length === 1,
  );
}

/** Merges `activeGroup` into `rules`, or records in `rules.ignoredGroups` why it cannot apply. */
function addGroup(rules, activeGroup) {
  const { group, playerIds } = activeGroup;
  const overlappingGroups = new Set(playerIds.map((id) => rules.mergedGroupByPlayerId.get(id)));
  overlappingGroups.delete(undefined);
  const linkedGroups = [...overlappingGroups].flatMap((merged) => merged.activeGroups);
  const activeGroups = [...linkedGroups, activeGroup];
  const linkedIds = [...new Set(activeGroups.flatMap((active) => active.playerIds))];

  const partnerConflict = findPartnerConflict(linkedGroups, activeGroup);
  if (partnerConflict) {
    const conflictingGroup = partnerConflict.group;
    rules.ignoredGroups.push({ group, conflictingGroup, reason: 'twoPartners' });
    return;
  }
  if (linkedIds.length > DOUBLES_PLAYER_COUNT) {
    const conflictingGroup = linkedGroups.find((linked) =>
      linked.playerIds.some((id) => playerIds.includes(id)),
    ).group;
    rules.ignoredGroups.push({ group, conflictingGroup, reason: 'tooManyPlayers' });
    return;
  }

  const mergedGroup = { playerIds: linkedIds, activeGroups };
  linkedIds.forEach((id) => rules.mergedGroupByPlayerId.set(id, mergedGroup));
  if (group.kind === 'fixedPartners') {
    rules.partnerIdByPlayerId.set(playerIds[0], playerIds[1]).set(playerIds[1], playerIds[0]);
  }
}

/** The rules of `groups`, except `disabledGroupIds`, with `players` as their only members. */
export function createGroupRules(players, groups, disabledGroupIds) {
  const playerIdByContactId = new Map();
  players.forEach((player) => playerIdByContactId.set(player.contactId, player.id));
  const disabledIds = new Set(disabledGroupIds);
  const rules = createEmptyRules();
  for (const group of groups) {
    const presentIds = group.memberIds.filter((contactId) => playerIdByContactId.has(contactId));
    if (presentIds.length > 1 && !disabledIds.has(group.id)) {
      const playerIds = presentIds.map((contactId) => playerIdByContactId.get(contactId));
      addGroup(rules, { group, playerIds });
    }
  }
  return rules;
}

const createSessionRules = memoizeLatest((players, groups, disabledGroupIds) =>
  createGroupRules(players.filter(isInRotation), groups, disabledGroupIds),
);

/**
 * The group rules of the session for matches of `matchType`. Groups apply to doubles only.
 *
 * - `mergedGroupByPlayerId`: `{ playerIds, activeGroups }`, the players who are scheduled together
 *   and the `{ group, playerIds }` entries that link them.
 * - `partnerIdByPlayerId`: each fixed partner's partner.
 * - `ignoredGroups`: `{ group, conflictingGroup, reason }` for each group that cannot merge with an
 *   earlier one. `reason` is `tooManyPlayers` or `twoPartners`.
 */
export function resolveGroups(data, { groups }, matchType = data.session.defaultType) {
  if (matchType !== 'doubles' || groups.length === 0) {
    return NO_GROUP_RULES;
  }
  return createSessionRules(data.players, groups, data.session.disabledGroupIds);
}

/** The group rules for the match type of `lineup`, which may differ from the session's. */
export function resolveLineupGroups(data, lineup, context) {
  const matchType = lineup.teamA.length === TEAM_SIZES.doubles ? 'doubles' : 'singles';
  return resolveGroups(data, context, matchType);
}
