import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectPlayerProfile } from '../../../domain/selectors/players.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import { sumBy } from '../../../utils/collections.js';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';
import Touchable from '../../Touchable.jsx';

/** One team's slots with its rating sum. Tapping a filled slot empties it. */
export default function TeamSlots({ title, slots, onClear }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const names = usePlayerNames(slots);
  const ratingSum = useSession((data, { contacts }) =>
    sumBy(slots.filter(Boolean), (id) => selectPlayerProfile(data, id, contacts).rating),
  );
  return (
    <View style={tw`flex-1 gap-1.5`}>
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        <AppText variant="overline" color="textMuted">
          {title}
        </AppText>
        <AppText variant="label" color="accent" hasTabularDigits>
          {t('common.rating', { rating: ratingSum })}
        </AppText>
      </View>
      {slots.map((playerId, index) =>
        playerId === null ? (
          <View
            key={index}
            style={tw`min-h-11 justify-center px-3 rounded-xl border border-dashed border-borderStrong`}
          >
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {t('lineup.emptySlot')}
            </AppText>
          </View>
        ) : (
          <Touchable
            key={index}
            label={t('common.removeItem', { name: names[index] })}
            onPress={() => onClear(playerId)}
            style={tw`flex-row items-center gap-1 pl-3 pr-2 rounded-xl bg-accentSoft`}
          >
            <AppText variant="name" color="onAccentSoft" numberOfLines={1} style={tw`flex-1`}>
              {names[index]}
            </AppText>
            <Icon name="close" size={18} color="onAccentSoft" />
          </Touchable>
        ),
      )}
    </View>
  );
}
