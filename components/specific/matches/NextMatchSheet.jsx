import { useState } from 'react';

import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { isComplete, toLineup, toSlots } from '../../../domain/lineupSlots.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';

import LineupPicker from './LineupPicker.jsx';

/** Edits the lineup that the finish sheet previews. Nothing changes until that sheet is confirmed. */
export default function NextMatchSheet({ turnover, onSave }) {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const [slots, setSlots] = useState(toSlots(turnover.lineup));

  function saveLineup() {
    onSave(toLineup(slots));
    closeSheet();
  }

  return (
    <BottomSheet
      hasList
      title={t('lineup.editNext')}
      subtitle={t(isComplete(slots) ? 'lineup.fullHint' : 'lineup.hint')}
      footer={
        <Button label={t('common.done')} isDisabled={!isComplete(slots)} onPress={saveLineup} />
      }
    >
      <LineupPicker players={turnover.availablePlayers} slots={slots} onChange={setSlots} />
    </BottomSheet>
  );
}
