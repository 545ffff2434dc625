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

  function withdrawPlayers(actionName, playerIds, resolution) {
    const { refusal } = runAndCloseSheets(actionName, { playerIds, resolution });
    if (refusal?.code === 'lockedMatch') {
      const onResolve = (choice) => withdrawPlayers(actionName, playerIds, choice);
      openSheet(<LockedMatchSheet conflict={refusal} onResolve={onResolve} />);
    } else {
      onDone?.();
    }
  }

  return withdrawPlayers;
}
