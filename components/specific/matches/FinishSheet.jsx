import { useState } from 'react';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { getPlayerIds, selectCourtName } from '../../../domain/selectors/matches.js';
import { selectEndTimeWarning } from '../../../domain/selectors/sessions.js';
import { selectTurnover } from '../../../domain/selectors/turnover.js';
import { formatMinutes } from '../../../domain/text/formatters.js';
import { useAnnouncer } from '../../../hooks/useAnnouncer.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useResultForm } from '../../../hooks/useResultForm.js';
import { useFrozenRotationContext } from '../../../hooks/useRotationContext.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { findById } from '../../../utils/collections.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import IconButton from '../../IconButton.jsx';
import Notice from '../../Notice.jsx';
import CourtMenuSheet from '../courts/CourtMenuSheet.jsx';

import NextStatusChips from './NextStatusChips.jsx';
import ResultFields from './ResultFields.jsx';
import SwapSheet from './SwapSheet.jsx';
import TurnoverPreview from './TurnoverPreview.jsx';

/** Ends the match `matchId`. While the court is being closed, it starts no next match. */
export default function FinishSheet({ matchId, isClosingCourt = false }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();
  const { repeatMatchCall } = useAnnouncer();
  const context = useFrozenRotationContext();
  const data = useSession((openSession) => openSession);
  const match = findById(data.matches, matchId);
  const form = useResultForm(match);
  const [nextStatuses, setNextStatuses] = useState({});
  const [editedLineup, setEditedLineup] = useState(null);
  const [shouldCloseCourt, setShouldCloseCourt] = useState(isClosingCourt);

  const turnover =
    shouldCloseCourt || match.state !== 'onCourt'
      ? null
      : selectTurnover(data, { matchId, nextStatuses, editedLineup }, context);
  const endTimeWarning = selectEndTimeWarning(data, context.now);
  const isFinishPrimary = turnover === null || endTimeWarning !== null;
  const courtName = selectCourtName(data, match);

  function endMatch(actionName) {
    const input = { matchId, nextStatuses, shouldCloseCourt, nextLineup: turnover?.lineup };
    form.acceptResult(runAndCloseSheets(actionName, { ...input, ...form.result }));
  }

  function startClosingCourt() {
    closeSheet();
    setShouldCloseCourt(true);
  }

  const footer = (
    <>
      <ButtonRow>
        <Button
          variant={isFinishPrimary ? 'primary' : 'secondary'}
          label={t(shouldCloseCourt ? 'finish.finishMatch' : 'finish.finish')}
          onPress={() => endMatch('finishMatch')}
          style={isFinishPrimary ? tw`grow-4` : tw`grow`}
        />
        {turnover && (
          <Button
            variant={isFinishPrimary ? 'secondary' : 'primary'}
            icon="play-forward"
            label={t('finish.finishAndStartNext')}
            onPress={() => endMatch('finishAndStartNext')}
            style={isFinishPrimary ? tw`grow` : tw`grow-4`}
          />
        )}
      </ButtonRow>
      <ButtonRow style={tw`justify-between gap-y-0`}>
        <Button
          variant="plain"
          icon="swap-horizontal"
          label={t('swap.swap')}
          onPress={() => openSheet(<SwapSheet matchId={matchId} />)}
        />
        <Button
          variant="plain"
          icon="megaphone-outline"
          label={t('finish.callAgain')}
          onPress={() => repeatMatchCall(match)}
        />
        <Button
          variant="plainDanger"
          icon="close-circle-outline"
          label={t('match.cancel')}
          onPress={() => endMatch('cancelCourtMatch')}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={courtName}
      subtitle={t('finish.subtitle', { duration: formatMinutes(t, context.now - match.startedAt) })}
      hasUnsavedInput={form.values.scoreA !== '' || form.values.scoreB !== ''}
      footer={footer}
      headerAction={
        !shouldCloseCourt && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.optionsFor', { name: courtName })}
            onPress={() =>
              openSheet(
                <CourtMenuSheet courtId={match.courtId} onCloseInPlay={startClosingCourt} />,
              )
            }
          />
        )
      }
    >
      {shouldCloseCourt && <Notice icon="ban" message={t('finish.closingCourt')} />}
      <ResultFields match={match} form={form} />
      <NextStatusChips
        playerIds={getPlayerIds(match)}
        nextStatuses={nextStatuses}
        onChange={setNextStatuses}
      />
      {!shouldCloseCourt && (
        <TurnoverPreview
          turnover={turnover}
          endTimeWarning={endTimeWarning}
          onEdit={setEditedLineup}
          onWaitToMix={() => endMatch('finishMatch')}
        />
      )}
    </BottomSheet>
  );
}
