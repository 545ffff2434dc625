import { useState } from 'react';
import { View } from 'react-native';

import { useActions, useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatRecordCounts, joinSentences } from '../../../domain/text/formatters.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { selectRecordCounts } from '../../../store/state.js';
import { formatDate } from '../../../utils/dates.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import Notice from '../../Notice.jsx';

const RESTORE_MODES = ['merge', 'replace'];

/** Shows what a validated `backup` holds, restores it, and reports the result. */
export default function RestoreSheet({ backup, counts, createdAt }) {
  const { t, locale } = useTranslation();
  const { restoreBackup } = useActions();
  const { closeSheet } = useOverlays();
  const { attemptAction } = useFeedback();
  const currentItems = formatRecordCounts(t, useAppStore(selectRecordCounts));
  const [mode, setMode] = useState('merge');
  const [result, setResult] = useState(null);

  if (result?.addedCounts) {
    const message = joinSentences(t, [
      t('backup.added', { items: formatRecordCounts(t, result.addedCounts) }),
      mode === 'merge' && t('backup.kept', { items: formatRecordCounts(t, result.keptCounts) }),
    ]);
    return (
      <BottomSheet
        title={t('backup.restored')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Notice tone="accent" icon="checkmark-circle" message={message} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t('backup.restore')}
      footer={
        <Button
          variant={mode === 'replace' ? 'danger' : 'primary'}
          label={t(`backup.${mode}.confirm`)}
          onPress={() => setResult(attemptAction(() => restoreBackup({ backup, mode })))}
        />
      }
    >
      <Notice
        tone="neutral"
        icon="document-text"
        title={t('backup.createdAt', { date: formatDate(createdAt, 'lll', locale) })}
        message={formatRecordCounts(t, counts)}
      />
      <View role="radiogroup">
        {RESTORE_MODES.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`backup.${value}.name`)}
            detail={t(`backup.${value}.description`, { items: currentItems })}
            isChecked={value === mode}
            onPress={() => setMode(value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
