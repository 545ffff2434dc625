import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectPlayerNames } from '../../../domain/selectors/players.js';
import { useSession } from '../../../hooks/useAppStore.js';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';
import Touchable from '../../Touchable.jsx';

/** The two teams of `match`, each player as a button that starts a swap. */
export default function PlayerButtons({ match, onSelect }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const namesById = useSession((data, { contacts }) => selectPlayerNames(data, contacts));
  const renderTeam = (playerIds) => (
    <View style={tw`flex-1 gap-2`}>
      {playerIds.map((playerId) => (
        <Touchable
          key={playerId}
          label={t('swap.swapPlayer', { name: namesById.get(playerId) })}
          onPress={() => onSelect(playerId)}
          style={tw`flex-row items-center gap-1 min-h-13 pl-3 pr-2 rounded-xl bg-surfaceMuted`}
        >
          <AppText variant="name" numberOfLines={1} style={tw`flex-1`}>
            {namesById.get(playerId)}
          </AppText>
          <Icon name="swap-horizontal" size={17} color="accent" />
        </Touchable>
      ))}
    </View>
  );
  return (
    <View style={tw`flex-row items-center gap-2`}>
      {renderTeam(match.teamA)}
      <AppText variant="overline" color="textMuted">
        {t('match.versus')}
      </AppText>
      {renderTeam(match.teamB)}
    </View>
  );
}
