import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { findById } from '../../../utils/collections.js';
import BottomSheet from '../../BottomSheet.jsx';

import FreeCourtButtons from './FreeCourtButtons.jsx';
import PlayerButtons from './PlayerButtons.jsx';
import SubstituteSheet from './SubstituteSheet.jsx';

/** Edits a match on court: choose the player to swap, or move the match to a free court. */
export default function SwapSheet({ matchId }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();
  const match = useSession((data) => findById(data.matches, matchId));
  return (
    <BottomSheet title={t('swap.swap')} subtitle={t('swap.hint')}>
      <PlayerButtons
        match={match}
        onSelect={(playerId) =>
          openSheet(<SubstituteSheet matchId={matchId} playerId={playerId} />)
        }
      />
      <FreeCourtButtons
        icon="arrow-forward"
        formatLabel={(court) => t('swap.moveTo', { court })}
        onSelect={(courtId) => runAndCloseSheets('moveMatch', { matchId, courtId })}
      />
    </BottomSheet>
  );
}
