import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { FLOATING_BAR_CLEARANCE } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { selectQueue } from '../../../domain/selectors/matches.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { findById } from '../../../utils/collections.js';

import QueueItem from './QueueItem.jsx';

/** The grid keeps a removed item mounted for a moment, so the match is looked up by id. */
function QueueSlot({ matchId }) {
  const match = useSession((data) => findById(selectQueue(data), matchId));
  return match ? <QueueItem match={match} /> : null;
}

const renderQueueSlot = ({ item }) => <QueueSlot matchId={item} />;

export default function QueueList() {
  const { tw } = useTheme();
  const { runAction } = useSessionActions();
  const scrollViewRef = useAnimatedRef();
  const matchIds = useSession((data) => selectQueue(data).map((match) => match.id));

  function moveDraggedMatch({ key, fromIndex, toIndex }) {
    if (toIndex !== fromIndex) {
      runAction('reorderQueue', { matchId: key, toIndex });
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[tw`px-4 pt-3`, { paddingBottom: FLOATING_BAR_CLEARANCE }]}
    >
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={10}
        data={matchIds}
        renderItem={renderQueueSlot}
        scrollableRef={scrollViewRef}
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="vertical"
        onDragEnd={moveDraggedMatch}
      />
    </Animated.ScrollView>
  );
}
