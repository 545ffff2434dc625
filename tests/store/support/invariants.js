/** What must hold in every state, and across every undo step of a session action. */
import { formatMatchesCsv, formatPlayersCsv } from '../../../domain/csvExports.js';
import { findGroupOffer } from '../../../domain/rotation/groupOffer.js';
import { resolveGroups } from '../../../domain/rotation/groups.js';
import {
  getPlayerIds,
  hasPlayer,
  selectCourtMatch,
  selectFinishedMatches,
  selectOnCourtMatches,
  selectQueue,
} from '../../../domain/selectors/matches.js';
import { selectSummary } from '../../../domain/selectors/summary.js';
import { selectTurnover } from '../../../domain/selectors/turnover.js';
import { formatMatchReason } from '../../../domain/text/matchReason.js';
import { haveSameTeams } from '../../../domain/transitions/queueRebuild.js';
import { createTranslator } from '../../../locales/createTranslator.js';
import { createRange, findById } from '../../../utils/collections.js';

const t = createTranslator('en');

const sortIds = (records) => records.map((record) => record.id).sort();
const selectActiveMatches = (data) => [...selectQueue(data), ...selectOnCourtMatches(data)];

function expectNobodyInTwoMatches(data) {
  const playerIds = selectActiveMatches(data).flatMap(getPlayerIds);
  expect(playerIds).toEqual([...new Set(playerIds)]);
}

function expectStatesToAgree(data) {
  const onCourtMatches = selectOnCourtMatches(data);
  const queue = selectQueue(data);
  expect(onCourtMatches.map((match) => match.courtId).sort()).toEqual(
    sortIds(data.courts.filter((court) => court.state === 'playing')),
  );
  expect(onCourtMatches.flatMap(getPlayerIds).sort()).toEqual(
    sortIds(data.players.filter((player) => player.status === 'playing')),
  );
  const queuedPlayers = queue.flatMap(getPlayerIds).map((id) => findById(data.players, id));
  expect(queuedPlayers.filter((player) => player.status !== 'waiting')).toEqual([]);
  expect(queue.map((match) => match.queuePos)).toEqual(createRange(queue.length));
}

function expectGamesToEqualFinishedMatches(data) {
  const countMatches = ({ id }) =>
    selectFinishedMatches(data).filter((match) => hasPlayer(match, id)).length;
  expect(data.players.map((player) => player.gamesPlayed)).toEqual(data.players.map(countMatches));
}

/** Runs what the screens derive from a session. None of it may throw. */
function runSelectors(data, context) {
  selectSummary(data, context);
  findGroupOffer(data, context);
  formatPlayersCsv(data, context.contacts);
  formatMatchesCsv(data, context.contacts);
  selectQueue(data).forEach((match) => formatMatchReason(t, data, match, context));
  selectOnCourtMatches(data).forEach(({ id }) => selectTurnover(data, { matchId: id }, context));
}

export function expectSessionInvariants(data, context) {
  expectNobodyInTwoMatches(data);
  expectStatesToAgree(data);
  expectGamesToEqualFinishedMatches(data);
  runSelectors(data, context);
}

function isEditedByHost(match, { actionName, input }) {
  const isPlayerEdit = actionName === 'exchangePlayers' || input.resolution !== undefined;
  return (
    actionName === 'endSession' ||
    actionName === 'archiveSession' ||
    input.matchId === match.id ||
    (isPlayerEdit && input.playerIds.some((id) => hasPlayer(match, id)))
  );
}

/** A locked match keeps its lineup, and moves up only as the matches ahead leave the queue. */
function expectLockedMatchesKept(step) {
  const { actionName, input, before, after } = step;
  const queue = selectQueue(before);
  for (const match of queue.filter((other) => other.isLocked && !isEditedByHost(other, step))) {
    const nextMatch = findById(after.matches, match.id);
    const isStillQueued = ({ id }) => findById(selectQueue(after), id) !== undefined;
    if (nextMatch.state === 'onCourt') {
      expect(input.isEdited || haveSameTeams(match, nextMatch)).toBe(true);
    } else if (actionName === 'reorderQueue') {
      expect(nextMatch).toEqual({ ...match, queuePos: nextMatch.queuePos });
    } else {
      const aheadCount = queue.slice(0, match.queuePos).filter(isStillQueued).length;
      expect(nextMatch).toEqual({ ...match, queuePos: aheadCount + (input.isNext ? 1 : 0) });
    }
  }
}

function expectGroupsKept({ before, after }, context) {
  const { mergedGroupByPlayerId, partnerIdByPlayerId } = resolveGroups(after, context);
  const generatedMatches = selectActiveMatches(after).filter((match) => {
    const previousMatch = findById(before.matches, match.id);
    return !match.isLocked && !(previousMatch && haveSameTeams(previousMatch, match));
  });
  let groupedPlayerCount = 0;
  for (const match of generatedMatches) {
    for (const playerId of getPlayerIds(match).filter((id) => mergedGroupByPlayerId.has(id))) {
      const { playerIds } = mergedGroupByPlayerId.get(playerId);
      expect(getPlayerIds(match)).toEqual(expect.arrayContaining(playerIds));
      const team = match.teamA.includes(playerId) ? match.teamA : match.teamB;
      expect(team).toContain(partnerIdByPlayerId.get(playerId) ?? playerId);
      groupedPlayerCount += 1;
    }
  }
  return groupedPlayerCount;
}

function expectPreviewedLineupStarted({ input, before, after }) {
  const startedMatch = selectCourtMatch(after, findById(before.matches, input.matchId).courtId);
  expect(startedMatch && { teamA: startedMatch.teamA, teamB: startedMatch.teamB }).toEqual(
    input.nextLineup,
  );
}

/** Returns the number of group members in the matches that `step` generated. */
export function expectStepInvariants(step, context) {
  expectLockedMatchesKept(step);
  if (step.actionName === 'finishAndStartNext') {
    expectPreviewedLineupStarted(step);
  }
  return expectGroupsKept(step, context);
}
