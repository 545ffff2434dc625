import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import {
  NOT_ARRIVED_FILTER_ID,
  selectNotArrivedCount,
} from '../../../domain/selectors/playerList.js';
import { selectTaggedPlayerIds } from '../../../domain/selectors/players.js';
import { useSession } from '../../../hooks/useAppStore.js';
import Chip from '../../Chip.jsx';
import IconButton from '../../IconButton.jsx';
import SearchField from '../../SearchField.jsx';

export default function PlayerFilterBar({ filterId, onFilterChange, query, onQueryChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const playerCount = useSession((data) => data.players.length);
  const notArrivedCount = useSession(selectNotArrivedCount);
  const tags = useSession((data) => data.tags);
  const tagCounts = useSession((data) =>
    data.tags.map((tag) => selectTaggedPlayerIds(data, tag.id).size),
  );

  const filters = [
    { id: null, text: t('players.all'), count: playerCount },
    notArrivedCount > 0 && {
      id: NOT_ARRIVED_FILTER_ID,
      text: t('status.notArrived'),
      count: notArrivedCount,
    },
    ...tags.map((tag, index) => ({ ...tag, count: tagCounts[index] })),
  ].filter(Boolean);

  function toggleSearch() {
    setIsSearching(!isSearching);
    onQueryChange('');
    onFilterChange(null);
  }

  return (
    <View style={tw`flex-row items-center min-h-15 pr-2`}>
      {isSearching ? (
        <SearchField
          autoFocus
          label={t('players.search')}
          value={query}
          onChangeText={onQueryChange}
          style={tw`flex-1 ml-4`}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={tw`items-center gap-2 pl-4 pr-2`}
        >
          {filters.map(({ id, text, count, color }) => (
            <Chip
              key={String(id)}
              label={`${text} ${count}`}
              dotColor={color}
              isSelected={id === filterId}
              onPress={() => onFilterChange(id === filterId ? null : id)}
            />
          ))}
        </ScrollView>
      )}
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        variant="plain"
        label={t(isSearching ? 'players.closeSearch' : 'players.search')}
        onPress={toggleSearch}
      />
    </View>
  );
}
