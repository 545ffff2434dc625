/**
 * Every undoable session action, by name. A transition is `(data, input, context)`, where `context`
 * is `{ now, createId, contacts, groups }`. It returns the next SessionData (`data` itself when
 * nothing changes), `{ data, contacts }` if it also edits contacts, or a refusal.
 */
export { closeCourt, renameCourt, reopenCourt } from './courts.js';
export { correctResult, deleteMatch } from './history.js';
export { cancelCourtMatch, finishAndStartNext, finishMatch } from './matchEnd.js';
export { moveMatch, startAllCourts, startMatch, startNextMatch } from './matchStart.js';
export {
  checkOutPlayers,
  restPlayers,
  resumePlayers,
  resumePlayers as checkInPlayers,
} from './playerStatus.js';
export {
  addManualMatch,
  announceNextMatch,
  cancelQueuedMatch,
  generateMatches,
  lockMatch,
  reorderQueue,
  unlockMatch,
} from './queue.js';
export { archiveSession, endSession, restoreSession } from './sessionLifecycle.js';
export { addPlayers, importPlayers, removePlayer, setPlayerRating } from './sessionPlayers.js';
export {
  disableGroup,
  editSession,
  enableGroup,
  setColumnCount,
  setRotationMode,
} from './sessionSettings.js';
export { exchangePlayers, replacePlayer } from './swaps.js';
export { applyTag, createTag, deleteTag, editTag, removeTag } from './tags.js';
