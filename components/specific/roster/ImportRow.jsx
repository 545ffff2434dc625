import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatFieldError, joinDetails } from '../../../domain/text/formatters.js';
import Badge from '../../Badge.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import IconButton from '../../IconButton.jsx';

const MAX_DISPLAYED_NAME_LENGTH = 80;

function formatRowDetail(t, { outcome, resolvedRating, rating, invalidLevel, editedRating }) {
  const isRatingUnedited = editedRating === null;
  return joinDetails([
    t(`roster.outcomes.${outcome}`),
    t('common.rating', { rating: resolvedRating }),
    isRatingUnedited &&
      rating !== null &&
      rating !== resolvedRating &&
      t('roster.listedRating', { rating }),
    isRatingUnedited && invalidLevel !== null && t('roster.invalidLevel', { level: invalidLevel }),
  ]);
}

export default function ImportRow({ row, onToggle, onEdit }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const name = [...row.name].slice(0, MAX_DISPLAYED_NAME_LENGTH).join('');
  const problem =
    formatFieldError(t, row.nameError) ??
    (row.outcome === 'ambiguous' ? t('roster.outcomes.ambiguous') : null);
  return (
    <View style={tw`flex-row items-center -mr-2`}>
      <ChoiceRow
        title={name}
        detail={problem ?? formatRowDetail(t, row)}
        detailColor={problem ? 'danger' : 'textMuted'}
        isChecked={row.isTicked}
        trailing={
          row.status !== 'confirmed' && (
            <Badge tone="warning" label={t(`roster.statuses.${row.status}`)} />
          )
        }
        onPress={onToggle}
        style={tw`flex-1`}
      />
      <IconButton
        icon="create-outline"
        variant="plain"
        label={t('common.editItem', { name })}
        onPress={() => onEdit(row)}
      />
    </View>
  );
}
