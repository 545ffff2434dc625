import { useState } from 'react';

import { FLOATING_BAR_CLEARANCE } from '../../../constants/layout.js';
import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { hasPlayer, selectHistory } from '../../../domain/selectors/matches.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import AppText from '../../AppText.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import EmptyState from '../../EmptyState.jsx';
import List from '../../List.jsx';
import ListMessage from '../../ListMessage.jsx';

import HistoryItem from './HistoryItem.jsx';
import PlayerFilterSheet from './PlayerFilterSheet.jsx';

export default function MatchHistoryList() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const [playerId, setPlayerId] = useState(null);
  const [playerName] = usePlayerNames([playerId]);
  const history = useSession(selectHistory);
  if (history.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  const matches = playerName ? history.filter((match) => hasPlayer(match, playerId)) : history;
  return (
    <List
      data={matches}
      keyExtractor={(match) => match.id}
      renderItem={({ item }) => <HistoryItem match={item} />}
      contentContainerStyle={[tw`gap-2.5 px-4 pt-2`, { paddingBottom: FLOATING_BAR_CLEARANCE }]}
      ListHeaderComponent={
        <ButtonRow style={tw`justify-between`}>
          <AppText variant="label" color="textMuted">
            {t('common.matchCount', { count: matches.length })}
          </AppText>
          <Button
            isCompact
            variant={playerName ? 'soft' : 'plainAccent'}
            icon="funnel-outline"
            label={playerName ?? t('history.filter')}
            onPress={() =>
              openSheet(<PlayerFilterSheet playerId={playerId} onSelect={setPlayerId} />)
            }
          />
        </ButtonRow>
      }
      ListEmptyComponent={
        <ListMessage message={t('history.noPlayerMatches', { name: playerName })} />
      }
    />
  );
}
