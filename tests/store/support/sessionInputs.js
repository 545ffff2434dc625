/**
 * A generator of a legal input for each session action. It takes the members of a chooser, the
 * open session's `data` and the rotation `context`.
 */
import { ROTATION_MODES, TAG_COLORS } from '../../../constants/options.js';
import {
  createImportPlan,
  createPreviewRow,
  findUnlistedPlayerIds,
  resolvePreviewRows,
} from '../../../domain/importPreview.js';
import { toLineup } from '../../../domain/lineupSlots.js';
import { selectUnlockedPlayers } from '../../../domain/rotation/waitingOrder.js';
import {
  getPlayerIds,
  hasPlayer,
  selectActiveMatch,
  selectFinishedMatches,
  selectFreeCourts,
  selectHistory,
  selectOnCourtMatches,
  selectQueue,
} from '../../../domain/selectors/matches.js';
import { selectCanRemovePlayer } from '../../../domain/selectors/players.js';
import { selectTurnover } from '../../../domain/selectors/turnover.js';

import { requireChoice } from './chooser.js';
import { chooseName, chooseProfiles, chooseResult, chooseSessionForm } from './formInputs.js';

const chooseNoInput = () => ({});
const chooseFreeCourt = ({ data, chooseId }) => ({ courtId: chooseId(selectFreeCourts(data)) });
const chooseQueuedMatch = ({ data, chooseId }) => ({ matchId: chooseId(selectQueue(data)) });
const chooseTag = ({ data, chooseId }) => ({ tagId: chooseId(data.tags) });
const chooseGroup = ({ context, chooseId }) => ({ groupId: chooseId(context.groups) });

function choosePlayers({ data, chooseIds, chooseInteger }, players = data.players) {
  requireChoice(players.length > 0);
  return { playerIds: chooseIds(players, chooseInteger(1, Math.min(3, players.length))) };
}

function chooseInactivePlayers(source) {
  const isInactive = (player) => player.pendingStatus || player.waitingSince === null;
  return choosePlayers(source, source.data.players.filter(isInactive));
}

function chooseWithdrawal(source) {
  const resolution = source.chooseItem([undefined, 'substitute', 'cancel']);
  return { ...choosePlayers(source), resolution };
}

function chooseLineup({ chooseIds, chooseItem }, players) {
  return toLineup(chooseIds(players, chooseItem([2, 4])));
}

function chooseMatchEnd({ data, chooseItem }) {
  const match = chooseItem(selectOnCourtMatches(data));
  const status = chooseItem(['waiting', 'waiting', 'resting', 'absent']);
  return { matchId: match.id, nextStatuses: { [chooseItem(getPlayerIds(match))]: status } };
}

function chooseMatchStop(source) {
  return { ...chooseMatchEnd(source), shouldCloseCourt: source.chooseInteger(0, 5) === 5 };
}

/** The input of the finish sheet, whose previewed lineup the host sometimes edits. */
function chooseTurnover(source) {
  const input = chooseMatchEnd(source);
  const turnover = selectTurnover(source.data, input, source.context);
  const isEdited = turnover !== null && source.chooseInteger(0, 3) === 3;
  const nextLineup = isEdited ? chooseLineup(source, turnover.availablePlayers) : turnover?.lineup;
  return { ...input, ...chooseResult(source), nextLineup, isEdited };
}

function chooseImport(source) {
  const { data, context, chooseBoolean } = source;
  const draftRows = chooseProfiles(source).map((profile, key) => ({
    ...createPreviewRow({ ...profile, status: 'confirmed', isGuest: chooseBoolean() }, key, data),
    editedRating: chooseBoolean() ? profile.rating : null,
  }));
  const rows = resolvePreviewRows(draftRows, data, context.contacts);
  const plan = createImportPlan(rows, data);
  requireChoice(!plan.unresolvedRow);
  const unlistedPlayerIds = findUnlistedPlayerIds(rows, data).slice(0, 3);
  return { ...plan, unlistedPlayerIds, isAbsent: chooseBoolean() };
}

function chooseSessionEdit(source) {
  const form = chooseSessionForm(source);
  const keptCourts = source.data.courts.filter(() => source.chooseInteger(0, 3) < 3);
  return { ...form, courts: [...keptCourts, ...form.courts].slice(0, 4) };
}

function chooseReplacement({ data, chooseItem, chooseId }) {
  const match = chooseItem([...selectQueue(data), ...selectOnCourtMatches(data)]);
  return {
    matchId: match.id,
    playerId: chooseItem(getPlayerIds(match)),
    substituteId: chooseId(selectUnlockedPlayers(data).filter(({ id }) => !hasPlayer(match, id))),
  };
}

function chooseTagFields(source) {
  return { text: chooseName(source), color: source.chooseItem(TAG_COLORS) };
}

export const SESSION_INPUT_GENERATORS = {
  addManualMatch: (source) => ({
    ...chooseLineup(source, selectUnlockedPlayers(source.data)),
    isNext: source.chooseBoolean(),
  }),
  addPlayers: (source) => ({
    entries: [
      ...source.context.contacts.slice(0, 12).map(({ id }) => ({ contactId: id })),
      ...chooseProfiles(source).slice(0, 2),
    ],
    isAbsent: source.chooseInteger(0, 3) === 3,
  }),
  announceNextMatch: chooseNoInput,
  applyTag: (source) => ({ ...chooseTag(source), ...choosePlayers(source) }),
  archiveSession: chooseNoInput,
  cancelCourtMatch: chooseMatchStop,
  cancelQueuedMatch: chooseQueuedMatch,
  checkInPlayers: chooseInactivePlayers,
  checkOutPlayers: chooseWithdrawal,
  closeCourt: chooseFreeCourt,
  correctResult: (source) => ({
    matchId: source.chooseId(selectFinishedMatches(source.data)),
    ...chooseResult(source),
  }),
  createTag: (source) => ({ ...chooseTagFields(source), ...choosePlayers(source) }),
  deleteMatch: ({ data, chooseId }) => ({ matchId: chooseId(selectHistory(data)) }),
  deleteTag: chooseTag,
  disableGroup: chooseGroup,
  editSession: chooseSessionEdit,
  editTag: (source) => ({ ...chooseTag(source), ...chooseTagFields(source) }),
  enableGroup: ({ data, chooseItem }) => ({ groupId: chooseItem(data.session.disabledGroupIds) }),
  endSession: ({ chooseBoolean }) => ({ shouldFinishMatches: chooseBoolean() }),
  exchangePlayers: ({ data, chooseIds }) => {
    const activePlayers = data.players.filter(({ id }) => selectActiveMatch(data, id));
    return { playerIds: chooseIds(activePlayers, 2) };
  },
  finishAndStartNext: chooseTurnover,
  finishMatch: (source) => ({ ...chooseMatchStop(source), ...chooseResult(source) }),
  generateMatches: chooseNoInput,
  importPlayers: chooseImport,
  lockMatch: chooseQueuedMatch,
  moveMatch: (source) => ({
    matchId: source.chooseId(selectOnCourtMatches(source.data)),
    ...chooseFreeCourt(source),
  }),
  removePlayer: ({ data, chooseId }) => ({
    playerId: chooseId(data.players.filter(({ id }) => selectCanRemovePlayer(data, id))),
  }),
  removeTag: ({ data, chooseItem }) => {
    const { tagId, sessionPlayerId } = chooseItem(data.playerTags);
    return { tagId, playerIds: [sessionPlayerId] };
  },
  renameCourt: (source) => ({
    courtId: source.chooseId(source.data.courts),
    name: chooseName(source),
  }),
  reopenCourt: ({ data, chooseId }) => ({
    courtId: chooseId(data.courts.filter((court) => court.state === 'unavailable')),
  }),
  reorderQueue: (source) => ({
    ...chooseQueuedMatch(source),
    toIndex: source.chooseItem(selectQueue(source.data)).queuePos,
  }),
  replacePlayer: chooseReplacement,
  restoreSession: chooseNoInput,
  restPlayers: chooseWithdrawal,
  resumePlayers: chooseInactivePlayers,
  setColumnCount: ({ chooseInteger }) => ({ columnCount: chooseInteger(1, 4) }),
  setPlayerRating: ({ data, chooseId, chooseInteger }) => ({
    playerId: chooseId(data.players),
    rating: chooseInteger(1, 10),
  }),
  setRotationMode: ({ chooseItem }) => ({ rotationMode: chooseItem(ROTATION_MODES) }),
  startAllCourts: ({ data }) => {
    requireChoice(selectFreeCourts(data).length > 0);
    return {};
  },
  startMatch: (source) => ({ ...chooseQueuedMatch(source), ...chooseFreeCourt(source) }),
  startNextMatch: chooseFreeCourt,
  unlockMatch: chooseQueuedMatch,
};
