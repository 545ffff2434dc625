import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useFormFields } from '../../../hooks/useFormFields.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import TextField from '../../TextField.jsx';

export default function RenameCourtSheet({ court }) {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const form = useFormFields({ name: court.name });

  function submitName() {
    if (form.acceptResult(runAction('renameCourt', { courtId: court.id, ...form.values }))) {
      closeSheet();
    }
  }

  return (
    <BottomSheet
      title={t('courts.rename')}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={t('common.save')} onPress={submitName} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('courts.name')}
        onSubmitEditing={submitName}
        {...form.getInputProps('name')}
      />
    </BottomSheet>
  );
}
