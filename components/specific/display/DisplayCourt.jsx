import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useCourt } from '../../../hooks/useCourt.js';
import AppText from '../../AppText.jsx';
import Card from '../../Card.jsx';
import CourtDrawing from '../courts/CourtDrawing.jsx';
import CourtPrompt from '../courts/CourtPrompt.jsx';
import CourtTeams from '../courts/CourtTeams.jsx';
import MatchTimer from '../courts/MatchTimer.jsx';

const MARGIN = 5;
const COURT_INSET = 7;
const MAX_NAME_FONT_SIZE = 96;

/** A read-only court that fills `cell`. */
export default function DisplayCourt({ courtId, cell }) {
  const { tw } = useTheme();
  const { court, match, sport, namesA, namesB } = useCourt(courtId);
  const fontSize = Math.round(Math.max(16, Math.min(32, cell.width / 12, cell.height / 12)));
  const headerText = { fontSize, lineHeight: Math.round(1.3 * fontSize) };
  const headerHeight = Math.round(2.2 * fontSize);
  const size = {
    width: cell.width - 2 * (MARGIN + COURT_INSET),
    height: cell.height - 2 * MARGIN - COURT_INSET - headerHeight,
  };
  return (
    <View accessible style={[cell, { padding: MARGIN }]}>
      <Card style={tw`flex-1 px-1.5 pb-1.5`}>
        <View style={[tw`flex-row items-center gap-2 px-1.5`, { minHeight: headerHeight }]}>
          <AppText variant="strong" numberOfLines={1} style={[tw`flex-1`, headerText]}>
            {court.name}
          </AppText>
          {match && <MatchTimer key={match.id} startedAt={match.startedAt} style={headerText} />}
        </View>
        <CourtDrawing sport={sport} state={court.state} size={size}>
          {match ? (
            <CourtTeams
              key={match.id}
              namesA={namesA}
              namesB={namesB}
              size={size}
              maxFontSize={MAX_NAME_FONT_SIZE}
            />
          ) : (
            <CourtPrompt kind={court.state} />
          )}
        </CourtDrawing>
      </Card>
    </View>
  );
}
