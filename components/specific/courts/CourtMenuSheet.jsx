import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useCourt } from '../../../hooks/useCourt.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import MenuItem from '../../MenuItem.jsx';

import RenameCourtSheet from './RenameCourtSheet.jsx';

/** `onCloseInPlay` asks how to end the match when a playing court is marked unavailable. */
export default function CourtMenuSheet({ courtId, onCloseInPlay }) {
  const { t } = useTranslation();
  const { replaceSheet } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();
  const { court, match } = useCourt(courtId);
  return (
    <BottomSheet title={court.name} subtitle={t(`courts.${court.state}`)}>
      <View>
        {court.state === 'unavailable' ? (
          <MenuItem
            icon="checkmark-circle-outline"
            title={t('courts.reopen')}
            onPress={() => runAndCloseSheets('reopenCourt', { courtId })}
          />
        ) : (
          <MenuItem
            icon="ban"
            title={t('courts.unavailable')}
            detail={t('courts.unavailableDetail')}
            onPress={match ? onCloseInPlay : () => runAndCloseSheets('closeCourt', { courtId })}
          />
        )}
        <MenuItem
          icon="create-outline"
          title={t('courts.rename')}
          onPress={() => replaceSheet(<RenameCourtSheet court={court} />)}
        />
      </View>
    </BottomSheet>
  );
}
