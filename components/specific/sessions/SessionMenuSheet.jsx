import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectFreeCourts } from '../../../domain/selectors/matches.js';
import { formatUndoStep } from '../../../domain/text/undoSteps.js';
import { useAppStore, useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { selectUndoHistory } from '../../../store/state.js';
import BottomSheet from '../../BottomSheet.jsx';
import MenuItem from '../../MenuItem.jsx';
import CourtLayoutSheet from '../courts/CourtLayoutSheet.jsx';

import EndSessionSheet from './EndSessionSheet.jsx';
import RotationModeSheet from './RotationModeSheet.jsx';
import SessionGroupsSheet from './SessionGroupsSheet.jsx';

/** The menu stays open after an undo, so that several steps take one tap each. */
function UndoItems() {
  const { t } = useTranslation();
  const { undo, redo } = useSessionActions();
  const [undoText, redoText] = useAppStore((state) => {
    const { undoStack, redoStack } = selectUndoHistory(state);
    return [undoStack.at(-1), redoStack.at(-1)].map(
      (step) => step && formatUndoStep(t, step, state.contacts),
    );
  });
  return (
    <>
      <MenuItem
        icon="arrow-undo"
        title={t('undo.undo')}
        detail={undoText ?? t('undo.nothingToUndo')}
        isDisabled={!undoText}
        onPress={undo}
      />
      <MenuItem
        icon="arrow-redo"
        title={t('undo.redo')}
        detail={redoText ?? t('undo.nothingToRedo')}
        isDisabled={!redoText}
        onPress={redo}
      />
    </>
  );
}

export default function SessionMenuSheet({ onNavigate }) {
  const { t } = useTranslation();
  const { replaceSheet, closeAllSheets } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();
  const session = useSession((data) => data.session);
  const hasFreeCourt = useSession((data) => selectFreeCourts(data).length > 0);

  function openScreen(screenName, parameters) {
    closeAllSheets();
    onNavigate(screenName, parameters);
  }

  const summaryItem = (
    <MenuItem icon="stats-chart" title={t('summary.title')} onPress={() => openScreen('Summary')} />
  );
  const activeItems = (
    <>
      {hasFreeCourt && (
        <MenuItem
          icon="play"
          title={t('courts.startAll')}
          onPress={() => runAndCloseSheets('startAllCourts')}
        />
      )}
      <MenuItem
        icon="tv-outline"
        title={t('display.title')}
        onPress={() => openScreen('Display')}
      />
      {summaryItem}
      <MenuItem
        icon="shuffle"
        title={t('editor.rotation')}
        detail={t(`rotationModes.${session.rotationMode}.name`)}
        onPress={() => replaceSheet(<RotationModeSheet />)}
      />
      <MenuItem
        icon="people-outline"
        title={t('groups.title')}
        onPress={() => replaceSheet(<SessionGroupsSheet />)}
      />
      <MenuItem
        icon="grid-outline"
        title={t('courts.layout')}
        onPress={() => replaceSheet(<CourtLayoutSheet />)}
      />
      <MenuItem
        icon="create-outline"
        title={t('editor.editTitle')}
        onPress={() => openScreen('SessionEditor', { isEditing: true })}
      />
      <MenuItem
        isDestructive
        icon="flag-outline"
        title={t('session.end')}
        onPress={() => replaceSheet(<EndSessionSheet onEnded={() => onNavigate('Summary')} />)}
      />
    </>
  );
  const archivedItems = (
    <>
      {summaryItem}
      <MenuItem
        icon="archive-outline"
        title={t('sessions.restore')}
        onPress={() => runAndCloseSheets('restoreSession')}
      />
    </>
  );
  return (
    <BottomSheet title={session.name}>
      <View>
        <UndoItems />
        {session.status === 'active' ? activeItems : archivedItems}
      </View>
    </BottomSheet>
  );
}
