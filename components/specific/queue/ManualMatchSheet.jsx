import { useState } from 'react';

import { MATCH_TYPES } from '../../../constants/options.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { createSlots, isComplete, toLineup, toSlots } from '../../../domain/lineupSlots.js';
import { selectUnlockedPlayers } from '../../../domain/rotation/waitingOrder.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import SegmentedControl from '../../SegmentedControl.jsx';
import LineupPicker from '../matches/LineupPicker.jsx';

export default function ManualMatchSheet({ initialLineup }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { runAndCloseSheets } = useSessionActions();
  const players = useSession(selectUnlockedPlayers);
  const defaultType = useSession((data) => data.session.defaultType);
  const [slots, setSlots] = useState(
    initialLineup ? toSlots(initialLineup) : createSlots(defaultType),
  );

  const renderSubmitButton = (label, variant, isNext) => (
    <Button
      label={label}
      variant={variant}
      isDisabled={!isComplete(slots)}
      onPress={() => runAndCloseSheets('addManualMatch', { ...toLineup(slots), isNext })}
      style={tw`grow`}
    />
  );
  return (
    <BottomSheet
      hasList
      title={t('queue.manualMatch')}
      subtitle={t(isComplete(slots) ? 'lineup.fullHint' : 'lineup.hint')}
      footer={
        <ButtonRow>
          {renderSubmitButton(t('queue.addToEnd'), 'secondary', false)}
          {renderSubmitButton(t('queue.commands.playNext'), 'primary', true)}
        </ButtonRow>
      }
    >
      <SegmentedControl
        label={t('editor.matchType')}
        options={MATCH_TYPES.map((value) => ({ value, label: t(`matchTypes.${value}`) }))}
        value={slots.length === 2 ? 'singles' : 'doubles'}
        onChange={(matchType) => setSlots(createSlots(matchType, slots))}
        style={tw`mx-5 mb-3`}
      />
      <LineupPicker players={players} slots={slots} onChange={setSlots} />
    </BottomSheet>
  );
}
