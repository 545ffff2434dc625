import { useState } from 'react';
import { View } from 'react-native';

import { useActions, useOverlays, useServices } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectSessionCounts } from '../../../domain/selectors/sessions.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { selectSession } from '../../../store/state.js';
import { formatDate, toCalendarDate } from '../../../utils/dates.js';
import BottomSheet from '../../BottomSheet.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import ConfirmationSheet from '../../ConfirmationSheet.jsx';
import MenuItem from '../../MenuItem.jsx';

export default function SessionCardMenu({ session, onEdit, onDuplicated }) {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { clock } = useServices();
  const actions = useActions();
  const { openSheet, closeAllSheets } = useOverlays();
  const { attemptAction, showUndoToast } = useFeedback();
  const { runAndCloseSheets } = useSessionActions();
  const [isAbsent, setIsAbsent] = useState(false);
  const { id: sessionId, name } = session;
  const counts = useAppStore((state) => selectSessionCounts(selectSession(state, sessionId)));

  function runOnSession(actionName) {
    actions.openSession({ sessionId });
    runAndCloseSheets(actionName);
  }

  function editSession() {
    actions.openSession({ sessionId });
    closeAllSheets();
    onEdit();
  }

  function duplicateSession() {
    const input = {
      sessionId,
      isAbsent,
      nameSuffix: t('sessions.copySuffix'),
      date: toCalendarDate(clock.getTime()),
    };
    if (!attemptAction(() => actions.duplicateSession(input)).refusal) {
      closeAllSheets();
      onDuplicated();
    }
  }

  function archiveSession() {
    const activeMatchCount = counts.playingCount + counts.queuedCount;
    if (activeMatchCount === 0) {
      runOnSession('archiveSession');
      return;
    }
    openSheet(
      <ConfirmationSheet
        title={t('sessions.archiveTitle', { name })}
        message={t('sessions.archiveMessage', { count: activeMatchCount })}
        choices={[
          { label: t('sessions.archiveConfirm'), onPress: () => runOnSession('archiveSession') },
        ]}
      />,
    );
  }

  function deleteSession() {
    const { deletedSession } = attemptAction(() => actions.deleteSession({ sessionId }));
    if (deletedSession) {
      showUndoToast(t('common.deleted', { name }), () =>
        actions.undeleteSession({ deletedSession }),
      );
    }
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmationSheet
        title={t('common.deleteTitle', { name })}
        message={t('sessions.deleteMessage', {
          players: t('common.playerCount', { count: counts.playerCount }),
          matches: t('common.matchCount', { count: counts.matchCount }),
        })}
        choices={[{ label: t('common.delete'), onPress: deleteSession }]}
      />,
    );
  }

  return (
    <BottomSheet title={name} subtitle={formatDate(session.date, 'LL', locale)}>
      <View>
        <MenuItem
          icon="copy-outline"
          title={t('sessions.duplicate')}
          detail={t('sessions.duplicateDetail')}
          onPress={duplicateSession}
        />
        <ChoiceRow
          title={t('players.checkInLater')}
          isChecked={isAbsent}
          onPress={() => setIsAbsent(!isAbsent)}
          style={tw`ml-13 min-h-11 py-0`}
        />
        {session.status === 'active' ? (
          <>
            <MenuItem icon="create-outline" title={t('common.edit')} onPress={editSession} />
            <MenuItem
              icon="archive-outline"
              title={t('sessions.archive')}
              onPress={archiveSession}
            />
          </>
        ) : (
          <MenuItem
            icon="arrow-undo-outline"
            title={t('sessions.restore')}
            onPress={() => runOnSession('restoreSession')}
          />
        )}
        <MenuItem
          isDestructive
          icon="trash-outline"
          title={t('common.delete')}
          onPress={confirmDeletion}
        />
      </View>
    </BottomSheet>
  );
}
