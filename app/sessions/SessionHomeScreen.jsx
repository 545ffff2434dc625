import { useDeferredValue, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '../../components/Screen.jsx';
import CourtGrid from '../../components/specific/courts/CourtGrid.jsx';
import UpNextPanel from '../../components/specific/courts/UpNextPanel.jsx';
import MatchHistoryList from '../../components/specific/history/MatchHistoryList.jsx';
import PlayersPane from '../../components/specific/players/PlayersPane.jsx';
import QueuePane from '../../components/specific/queue/QueuePane.jsx';
import SessionHeader from '../../components/specific/sessions/SessionHeader.jsx';
import SessionNotices from '../../components/specific/sessions/SessionNotices.jsx';
import SessionSegments from '../../components/specific/sessions/SessionSegments.jsx';
import { TWO_PANE_MIN_WIDTH } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { selectOnCourtMatches } from '../../domain/selectors/matches.js';
import { useAppStore, useIsReadOnly, useSession } from '../../hooks/useAppStore.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';

const SIDE_SEGMENTS = ['queue', 'players', 'history'];
const ALL_SEGMENTS = ['courts', ...SIDE_SEGMENTS];

function CourtsPane() {
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <CourtGrid />
      {!isReadOnly && <UpNextPanel />}
    </>
  );
}

const PANES = {
  courts: CourtsPane,
  queue: QueuePane,
  players: PlayersPane,
  history: MatchHistoryList,
};

function getInitialSegment(data) {
  return data.session.status === 'archived' ? 'history' : 'courts';
}

function SessionPanes() {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasTwoPanes = width >= TWO_PANE_MIN_WIDTH;
  const isSideBySide = hasTwoPanes && width > height;
  const [chosenSegment, setChosenSegment] = useState(useSession(getInitialSegment));
  const hasPlayers = useSession((data) => data.players.length > 0);
  useKeepAwake(
    'sessionHome',
    useSession((data) => selectOnCourtMatches(data).length > 0),
  );

  const defaultSideSegment = hasPlayers ? 'queue' : 'players';
  const segment = hasTwoPanes && chosenSegment === 'courts' ? defaultSideSegment : chosenSegment;
  // The tapped segment lights up at once, and its pane renders without blocking the next frame.
  const Pane = PANES[useDeferredValue(segment)];
  return (
    <View style={[tw`flex-1`, isSideBySide && tw`flex-row`]}>
      {hasTwoPanes && (
        <View style={isSideBySide ? [tw`flex-1`, { paddingBottom: insets.bottom }] : tw`h-[56%]`}>
          <SessionNotices />
          <CourtGrid />
        </View>
      )}
      <View style={isSideBySide ? tw`w-96 -ml-3` : tw`flex-1`}>
        <SessionSegments
          segments={hasTwoPanes ? SIDE_SEGMENTS : ALL_SEGMENTS}
          value={segment}
          onChange={setChosenSegment}
        />
        {!hasTwoPanes && <SessionNotices />}
        <Pane />
      </View>
    </View>
  );
}

export default function SessionHomeScreen({ navigation }) {
  const sessionId = useAppStore((state) => state.openSession?.session.id);
  if (!sessionId) {
    return null;
  }
  const header = (
    <SessionHeader
      onBack={() => navigation.goBack()}
      onNavigate={(name, parameters) => navigation.navigate(name, parameters)}
    />
  );
  return (
    <Screen isWide header={header}>
      <SessionPanes key={sessionId} />
    </Screen>
  );
}
