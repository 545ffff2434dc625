import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useFormFields } from '../../../hooks/useFormFields.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';

import TagFields from './TagFields.jsx';

export default function EditTagSheet({ tag }) {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const form = useFormFields({ text: tag.text, color: tag.color });

  function runTagAction(actionName) {
    if (form.acceptResult(runAction(actionName, { tagId: tag.id, ...form.values }))) {
      closeSheet();
    }
  }

  return (
    <BottomSheet
      title={t('tags.edit')}
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          <Button label={t('common.save')} onPress={() => runTagAction('editTag')} />
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={t('tags.delete')}
            onPress={() => runTagAction('deleteTag')}
          />
        </>
      }
    >
      <TagFields label={t('tags.text')} form={form} onSubmit={() => runTagAction('editTag')} />
    </BottomSheet>
  );
}
