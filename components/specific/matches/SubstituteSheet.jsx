import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectSwapOptions } from '../../../domain/selectors/swaps.js';
import { formatMatchLocation } from '../../../domain/text/matchLocation.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import { useFrozenRotationContext } from '../../../hooks/useRotationContext.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { findById } from '../../../utils/collections.js';
import Badge from '../../Badge.jsx';
import BottomSheet from '../../BottomSheet.jsx';
import List from '../../List.jsx';
import SectionTitle from '../../SectionTitle.jsx';

import CandidateRow from './CandidateRow.jsx';

/** One list of section titles and options, so that a single tap completes any kind of swap. */
function toListItems(optionsBySection) {
  return Object.entries(optionsBySection)
    .filter(([, options]) => options.length > 0)
    .flatMap(([section, options]) => [
      { key: section, section },
      ...options.map((option) => ({ ...option, key: `${section}:${option.player.id}` })),
    ]);
}

export default function SubstituteSheet({ matchId, playerId }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { runAndCloseSheets } = useSessionActions();
  const context = useFrozenRotationContext();
  const data = useSession((openSession) => openSession);
  const [name] = usePlayerNames([playerId]);
  const options = selectSwapOptions(data, findById(data.matches, matchId), playerId, context);

  function swapWith({ player, match }) {
    if (match) {
      runAndCloseSheets('exchangePlayers', { playerIds: [playerId, player.id] });
    } else {
      runAndCloseSheets('replacePlayer', { matchId, playerId, substituteId: player.id });
    }
  }

  function renderItem({ item }) {
    if (item.section) {
      return <SectionTitle title={t(`swap.${item.section}`)} style={tw`pt-3 pb-1`} />;
    }
    const isBest = !item.match && item.player === options.substitutes[0].player;
    return (
      <CandidateRow
        player={item.player}
        now={context.now}
        location={item.match && formatMatchLocation(t, data, item.match)}
        trailing={isBest && <Badge tone="accent" label={t('swap.bestFit')} />}
        onPress={() => swapWith(item)}
      />
    );
  }

  return (
    <BottomSheet hasList title={t('swap.swapPlayer', { name })} subtitle={t('swap.keepsWait')}>
      <List data={toListItems(options)} renderItem={renderItem} contentContainerStyle={tw`px-5`} />
    </BottomSheet>
  );
}
