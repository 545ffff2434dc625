import { selectCourtName } from '../selectors/matches.js';

export function formatQueuePosition(t, queueIndex) {
  return queueIndex === 0 ? t('queue.upNext') : t('queue.matchNumber', { number: queueIndex + 1 });
}

/** The court of a match in play, or the position of a queued one. */
export function formatMatchLocation(t, data, match) {
  return match.state === 'queued'
    ? formatQueuePosition(t, match.queuePos)
    : selectCourtName(data, match);
}

export function formatLockState(t, { manual, isLocked }) {
  if (manual) {
    return t('queue.manual');
  }
  return t(isLocked ? 'queue.locked' : 'queue.mayChange');
}
