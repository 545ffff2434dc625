import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectQueue } from '../../../domain/selectors/matches.js';
import { useIsReadOnly, useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomBar from '../../BottomBar.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import EmptyState from '../../EmptyState.jsx';
import IconButton from '../../IconButton.jsx';

import ManualMatchSheet from './ManualMatchSheet.jsx';
import QueueList from './QueueList.jsx';

export default function QueuePane() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAction, announceNextMatch } = useSessionActions();
  const isReadOnly = useIsReadOnly();
  const isEmpty = useSession((data) => selectQueue(data).length === 0);
  // The sortable grid loses its gestures while its screen is covered, so it remounts on focus.
  const isFocused = useIsFocused();
  return (
    <>
      <View style={tw`flex-1`}>
        {isEmpty ? (
          <EmptyState
            icon="list"
            title={t('queue.emptyTitle')}
            message={t(isReadOnly ? 'session.readOnly' : 'queue.emptyMessage')}
          />
        ) : (
          <QueueList key={isFocused} />
        )}
      </View>
      {!isReadOnly && (
        <BottomBar>
          <ButtonRow>
            <IconButton
              icon="megaphone"
              label={t('queue.announce')}
              isDisabled={isEmpty}
              onPress={announceNextMatch}
              style={tw`w-13 h-13 rounded-2xl`}
            />
            <Button
              variant="secondary"
              label={t('queue.manualMatch')}
              onPress={() => openSheet(<ManualMatchSheet />)}
              style={tw`grow`}
            />
            <Button
              icon="shuffle"
              label={t('queue.generate')}
              onPress={() => runAction('generateMatches')}
              style={tw`grow`}
            />
          </ButtonRow>
        </BottomBar>
      )}
    </>
  );
}
