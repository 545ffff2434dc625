import { View } from 'react-native';

import { GROUP_KINDS } from '../../../constants/options.js';
import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { getContactNames } from '../../../domain/selectors/contacts.js';
import { formatNamesOrCount } from '../../../domain/text/formatters.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useContactActions } from '../../../hooks/useContactActions.js';
import { useFormFields } from '../../../hooks/useFormFields.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import Field from '../../Field.jsx';
import FieldError from '../../FieldError.jsx';
import SegmentedControl from '../../SegmentedControl.jsx';
import TextField from '../../TextField.jsx';

import ContactPicker from './ContactPicker.jsx';

const EMPTY_GROUP = { name: '', kind: GROUP_KINDS[0], memberIds: [] };

/** Edits `group`, or creates a group if none is given. */
export default function GroupSheet({ group }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const runContactAction = useContactActions();
  const form = useFormFields(group ?? EMPTY_GROUP);
  const { name, kind, memberIds } = form.values;
  const memberNames = useAppStore((state) =>
    memberIds.map((id) => getContactNames(state.contacts).get(id)),
  );

  function runGroupAction(actionName, message) {
    if (
      form.acceptResult(
        runContactAction(actionName, { groupId: group?.id, name, kind, memberIds }, message),
      )
    ) {
      closeSheet();
    }
  }

  const header = (
    <View style={tw`gap-3 pb-1`}>
      <TextField label={t('groups.name')} {...form.getInputProps('name')} />
      <Field hint={t(`groups.hints.${kind}`)}>
        <SegmentedControl
          label={t('groups.kind')}
          options={GROUP_KINDS.map((value) => ({ value, label: t(`groups.${value}`) }))}
          value={kind}
          onChange={(value) => form.setValue('kind', value)}
        />
      </Field>
    </View>
  );
  const footer = (
    <>
      <FieldError
        error={form.getError('memberIds') ?? (form.getError('name') && t('groups.checkName'))}
      />
      <Button
        label={t('common.save')}
        onPress={() => runGroupAction('saveGroup', t('common.saved', { name: name.trim() }))}
      />
      {group && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('groups.delete')}
          onPress={() => runGroupAction('deleteGroup', t('common.deleted', { name: group.name }))}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      hasList
      title={t(group ? 'groups.edit' : 'groups.new')}
      subtitle={formatNamesOrCount(t, memberNames) || t('groups.pickMembers')}
      hasUnsavedInput={form.isDirty}
      footer={footer}
    >
      <ContactPicker
        header={header}
        selectedIds={memberIds}
        onChange={(ids) => form.setValue('memberIds', ids)}
      />
    </BottomSheet>
  );
}
