import { useOverlays } from '../../../context/AppContext.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';

import LockedMatchSheet from './LockedMatchSheet.jsx';

/**
 * Returns a function that runs `restPlayers` or `checkOutPlayers`. If a locked match holds one of
 * the players, it first asks for a substitute or for the match to be cancelled.
 */
export function useWithdrawal(onDone) {
  const { openSheet } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();

  return function withdrawPlayers(actionName, playerIds) {
    const { refusal } = runAndCloseSheets(actionName, { playerIds });
    const resolveConflict = (resolution) => {
      runAndCloseSheets(actionName, { playerIds, resolution });
      onDone?.();
    };
    if (refusal?.code === 'lockedMatch') {
      openSheet(<LockedMatchSheet conflict={refusal} onResolve={resolveConflict} />);
    } else {
      onDone?.();
    }
  };
}
