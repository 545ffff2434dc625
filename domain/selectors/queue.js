import { TEAM_SIZES } from '../../constants/options.js';
import { selectWaitingOrder } from '../rotation/waitingOrder.js';

import { getPlayerIds, selectFreeCourts, selectQueue } from './matches.js';

export function selectMatchSize(data) {
  return 2 * TEAM_SIZES[data.session.defaultType];
}

/**
 * True when no court is free and the provisional head of the queue holds everyone who waits. Its
 * teams almost always change at the next Finish, so they are neither shown nor locked.
 */
export function selectIsNextInLine(data) {
  const [head] = selectQueue(data);
  return (
    head !== undefined &&
    !head.isLocked &&
    selectFreeCourts(data).length === 0 &&
    selectWaitingOrder(data).length === getPlayerIds(head).length
  );
}
