import { View } from 'react-native';

import { TAG_COLORS } from '../../../constants/options.js';
import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectTaggedPlayerIds } from '../../../domain/selectors/players.js';
import { formatNamesOrCount } from '../../../domain/text/formatters.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import { useFormFields } from '../../../hooks/useFormFields.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import Field from '../../Field.jsx';
import IconButton from '../../IconButton.jsx';

import EditTagSheet from './EditTagSheet.jsx';
import TagFields from './TagFields.jsx';

function ExistingTagRow({ tag, playerIds, onToggle }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const taggedIds = useSession((data) => selectTaggedPlayerIds(data, tag.id));
  const isApplied = playerIds.every((playerId) => taggedIds.has(playerId));
  return (
    <View style={tw`flex-row items-center`}>
      <ChoiceRow
        title={tag.text}
        isChecked={isApplied}
        trailing={<View style={tw.style(`w-4 h-4 mr-2 rounded-full bg-${tag.color}`)} />}
        onPress={() => onToggle(isApplied ? 'removeTag' : 'applyTag', { tagId: tag.id })}
        style={tw`flex-1`}
      />
      <IconButton
        icon="create-outline"
        variant="plain"
        label={t('common.editItem', { name: tag.text })}
        onPress={() => openSheet(<EditTagSheet tag={tag} />)}
      />
    </View>
  );
}

/** Applies a new or an existing tag to `playerIds`, or takes one off them. */
export default function TagSheet({ playerIds, onDone }) {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const tags = useSession((data) => data.tags);
  const names = usePlayerNames(playerIds);
  const form = useFormFields({ text: '', color: TAG_COLORS[tags.length % TAG_COLORS.length] });

  function runTagAction(actionName, input) {
    if (form.acceptResult(runAction(actionName, { ...input, playerIds }))) {
      closeSheet();
      onDone?.();
    }
  }
  const submitNewTag = () => runTagAction('createTag', form.values);

  return (
    <BottomSheet
      title={t('tags.apply')}
      subtitle={formatNamesOrCount(t, names)}
      hasUnsavedInput={form.values.text !== ''}
      footer={<Button label={t('tags.createAndApply')} onPress={submitNewTag} />}
    >
      <TagFields label={t('tags.new')} form={form} onSubmit={submitNewTag} />
      {tags.length > 0 && (
        <Field label={t('tags.existing')}>
          <View>
            {tags.map((tag) => (
              <ExistingTagRow
                key={tag.id}
                tag={tag}
                playerIds={playerIds}
                onToggle={runTagAction}
              />
            ))}
          </View>
        </Field>
      )}
    </BottomSheet>
  );
}
