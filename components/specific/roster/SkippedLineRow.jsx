import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';
import Touchable from '../../Touchable.jsx';

const MAX_DISPLAYED_LENGTH = 200;

/** A line that gave no player. One tap makes it one. */
export default function SkippedLineRow({ line, onAdd }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const text = line.text.slice(0, MAX_DISPLAYED_LENGTH);
  return (
    <Touchable
      label={t('roster.addLine', { text })}
      onPress={() => onAdd(line)}
      style={tw`flex-row items-center gap-3 py-1`}
    >
      <Icon name="add-circle-outline" size={26} color="accent" />
      <AppText variant="caption" color="textMuted" numberOfLines={2} style={tw`flex-1`}>
        {text}
      </AppText>
    </Touchable>
  );
}
