import { useDeferredValue, useState } from 'react';

import { FLOATING_BAR_CLEARANCE } from '../../../constants/layout.js';
import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import {
  selectIsFilterOffered,
  selectListedPlayerIds,
} from '../../../domain/selectors/playerList.js';
import { indexPlayers } from '../../../domain/selectors/players.js';
import { useIsReadOnly, useSession } from '../../../hooks/useAppStore.js';
import { toggleItem } from '../../../utils/collections.js';
import Button from '../../Button.jsx';
import EmptyState from '../../EmptyState.jsx';
import List from '../../List.jsx';
import ListMessage from '../../ListMessage.jsx';
import ImportButtons from '../roster/ImportButtons.jsx';

import AddPlayersSheet from './AddPlayersSheet.jsx';
import PlayerFilterBar from './PlayerFilterBar.jsx';
import PlayerRow from './PlayerRow.jsx';
import PlayersBar from './PlayersBar.jsx';
import SelectionBar from './SelectionBar.jsx';

function NoPlayers() {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  if (useIsReadOnly()) {
    return (
      <EmptyState icon="people" title={t('players.emptyTitle')} message={t('session.readOnly')} />
    );
  }
  return (
    <EmptyState icon="people" title={t('players.emptyTitle')} message={t('players.emptyMessage')}>
      <Button
        icon="person-add"
        label={t('players.add')}
        onPress={() => openSheet(<AddPlayersSheet />)}
      />
      <ImportButtons target="session" />
    </EmptyState>
  );
}

function PlayerList() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [query, setQuery] = useState('');
  const [chosenFilterId, setChosenFilterId] = useState(null);
  const [tappedIds, setTappedIds] = useState([]);
  // An undo or a deletion can remove the chosen filter or a selected player.
  const filterId = useSession((data) =>
    selectIsFilterOffered(data, chosenFilterId) ? chosenFilterId : null,
  );
  const selectedIds = useSession((data) =>
    tappedIds.filter((id) => indexPlayers(data.players).has(id)),
  );
  const playerIds = useSession((data, { contacts }) =>
    selectListedPlayerIds(data, { filterId, query }, contacts),
  );
  const isSelecting = selectedIds.length > 0 && !isReadOnly;
  // Entering a selection changes what every row does, which need not delay the tapped row.
  const isRowSelectionOn = useDeferredValue(isSelecting);
  const toggleSelection = (playerId) => setTappedIds((ids) => toggleItem(ids, playerId));

  return (
    <>
      <PlayerFilterBar
        filterId={filterId}
        onFilterChange={setChosenFilterId}
        query={query}
        onQueryChange={setQuery}
      />
      <List
        data={playerIds}
        keyExtractor={(playerId) => playerId}
        contentContainerStyle={[tw`gap-2 px-4`, { paddingBottom: FLOATING_BAR_CLEARANCE }]}
        ListEmptyComponent={<ListMessage message={t('players.noResults')} />}
        renderItem={({ item: playerId }) => (
          <PlayerRow
            playerId={playerId}
            isSelected={isSelecting && selectedIds.includes(playerId)}
            isSelecting={isRowSelectionOn}
            onToggle={toggleSelection}
          />
        )}
      />
      {isSelecting ? (
        <SelectionBar
          playerIds={selectedIds}
          onSelectAll={() => setTappedIds(playerIds)}
          onDone={() => setTappedIds([])}
        />
      ) : (
        <PlayersBar />
      )}
    </>
  );
}

export default function PlayersPane() {
  const hasPlayers = useSession((data) => data.players.length > 0);
  return hasPlayers ? <PlayerList /> : <NoPlayers />;
}
