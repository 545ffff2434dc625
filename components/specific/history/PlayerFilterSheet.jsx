import { useState } from 'react';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { searchByName } from '../../../domain/selectors/contacts.js';
import { selectPlayerNames } from '../../../domain/selectors/players.js';
import { useSession } from '../../../hooks/useAppStore.js';
import BottomSheet from '../../BottomSheet.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import List from '../../List.jsx';
import SearchField from '../../SearchField.jsx';

/** `onSelect` receives a player id, or null for everyone. */
export default function PlayerFilterSheet({ playerId, onSelect }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const [query, setQuery] = useState('');
  const namesById = useSession((data, { contacts }) => selectPlayerNames(data, contacts));
  const players = [...namesById].map(([id, name]) => ({ id, name }));

  function selectPlayer(selectedId) {
    onSelect(selectedId);
    closeSheet();
  }

  return (
    <BottomSheet hasList title={t('history.filter')}>
      <SearchField
        label={t('players.search')}
        value={query}
        onChangeText={setQuery}
        style={tw`mx-5 mb-1`}
      />
      <List
        data={[{ id: null, name: t('history.everyone') }, ...searchByName(players, query)]}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={tw`px-5`}
        renderItem={({ item: { id, name } }) => (
          <ChoiceRow
            role="radio"
            title={name}
            isChecked={id === playerId}
            onPress={() => selectPlayer(id)}
          />
        )}
      />
    </BottomSheet>
  );
}
