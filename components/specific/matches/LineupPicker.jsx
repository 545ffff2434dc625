import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { isComplete, toLineup, togglePlayer } from '../../../domain/lineupSlots.js';
import { useFrozenRotationContext } from '../../../hooks/useRotationContext.js';
import List from '../../List.jsx';
import ListMessage from '../../ListMessage.jsx';

import CandidateRow from './CandidateRow.jsx';
import TeamSlots from './TeamSlots.jsx';

/** Fills `slots` from `players`, which are listed in the order given. */
export default function LineupPicker({ players, slots, onChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { now } = useFrozenRotationContext();
  const { teamA, teamB } = toLineup(slots);
  const toggleSlot = (playerId) => onChange(togglePlayer(slots, playerId));
  return (
    <List
      data={players}
      extraData={slots}
      keyExtractor={(player) => player.id}
      contentContainerStyle={tw`px-5`}
      stickyHeaderIndices={[0]}
      ListHeaderComponent={
        <View style={tw`flex-row gap-2.5 pb-2 bg-surface`}>
          <TeamSlots title={t('lineup.teamA')} slots={teamA} onClear={toggleSlot} />
          <TeamSlots title={t('lineup.teamB')} slots={teamB} onClear={toggleSlot} />
        </View>
      }
      ListEmptyComponent={<ListMessage message={t('lineup.nobodyAvailable')} />}
      renderItem={({ item: player }) => (
        <CandidateRow
          player={player}
          now={now}
          isChecked={slots.includes(player.id)}
          isDisabled={isComplete(slots) && !slots.includes(player.id)}
          onPress={() => toggleSlot(player.id)}
        />
      )}
    />
  );
}
