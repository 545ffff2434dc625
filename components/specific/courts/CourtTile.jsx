import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatLineup, joinLabel } from '../../../domain/text/formatters.js';
import { useIsReadOnly } from '../../../hooks/useAppStore.js';
import { useCourt } from '../../../hooks/useCourt.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import AppText from '../../AppText.jsx';
import Badge from '../../Badge.jsx';
import Card from '../../Card.jsx';
import Touchable from '../../Touchable.jsx';
import FinishSheet from '../matches/FinishSheet.jsx';

import CourtDrawing from './CourtDrawing.jsx';
import CourtMenuSheet from './CourtMenuSheet.jsx';
import CourtPrompt from './CourtPrompt.jsx';
import CourtTeams from './CourtTeams.jsx';
import MatchTimer from './MatchTimer.jsx';

const HEADER_HEIGHT = 44;
const COURT_INSET = 7;
const MAX_NAME_FONT_SIZE = 34;
const WIDTH_PER_FONT_POINT = 9;

export default function CourtTile({ courtId, width, height }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet, replaceSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const isReadOnly = useIsReadOnly();
  const { court, match, sport, namesA, namesB } = useCourt(courtId);
  const matchId = match?.id;
  const canStart = court.state === 'free' && !isReadOnly;

  const courtSize = {
    width: width - 2 * COURT_INSET,
    height: height - HEADER_HEIGHT - COURT_INSET - 1,
  };

  function openCourtMenu() {
    const askToEndMatch = () => replaceSheet(<FinishSheet matchId={matchId} isClosingCourt />);
    openSheet(<CourtMenuSheet courtId={courtId} onCloseInPlay={askToEndMatch} />);
  }

  function runMainAction() {
    if (matchId) {
      openSheet(<FinishSheet matchId={matchId} />);
    } else if (canStart) {
      runAction('startNextMatch', { courtId });
    } else {
      openCourtMenu();
    }
  }

  const label = [
    court.name,
    t(`courts.${court.state}`),
    match && formatLineup(t, namesA, namesB),
    canStart && t('courts.startNext'),
  ];
  return (
    <Card style={[{ width, minHeight: height }, canStart && tw`border-accentBorder`]}>
      <View>
        {/* The menu button lies under the header, so that a screen reader reaches the timer too. */}
        <Touchable
          isBackdrop
          label={t('common.optionsFor', { name: court.name })}
          disabled={isReadOnly}
          onPress={openCourtMenu}
        />
        <View
          style={[
            tw`flex-row flex-wrap content-center items-center gap-x-1.5 px-3`,
            { minHeight: HEADER_HEIGHT, pointerEvents: 'none' },
          ]}
        >
          <AppText
            aria-hidden
            variant="strong"
            color={court.state === 'unavailable' ? 'textMuted' : 'text'}
            numberOfLines={1}
            style={match ? tw`grow basis-17.5` : tw`grow basis-20`}
          >
            {court.name}
          </AppText>
          {match && <MatchTimer key={match.id} startedAt={match.startedAt} />}
          {canStart && <Badge tone="accent" label={t('courts.free')} />}
        </View>
      </View>
      <Touchable
        label={joinLabel(label)}
        disabled={isReadOnly}
        onPress={runMainAction}
        style={tw`grow px-1.5 pb-1.5`}
      >
        <CourtDrawing sport={sport} state={court.state} size={courtSize}>
          {match ? (
            <CourtTeams
              key={match.id}
              namesA={namesA}
              namesB={namesB}
              size={courtSize}
              maxFontSize={Math.min(MAX_NAME_FONT_SIZE, width / WIDTH_PER_FONT_POINT)}
            />
          ) : (
            <CourtPrompt kind={canStart ? 'start' : court.state} />
          )}
        </CourtDrawing>
      </Touchable>
    </Card>
  );
}
