import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import AppText from '../../AppText.jsx';
import BottomBar from '../../BottomBar.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';

import TagSheet from './TagSheet.jsx';
import { useWithdrawal } from './useWithdrawal.jsx';

export default function SelectionBar({ playerIds, onSelectAll, onDone }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const withdrawPlayers = useWithdrawal(onDone);

  function resumeSelection() {
    runAction('resumePlayers', { playerIds });
    onDone();
  }

  const commands = [
    {
      icon: 'pricetag',
      label: t('tags.apply'),
      onPress: () => openSheet(<TagSheet playerIds={playerIds} onDone={onDone} />),
    },
    {
      icon: 'cafe',
      label: t('players.rest'),
      onPress: () => withdrawPlayers('restPlayers', playerIds),
    },
    { icon: 'play', label: t('players.resume'), onPress: resumeSelection },
  ];
  return (
    <BottomBar style={tw`pt-0.5`}>
      <ButtonRow style={tw`gap-x-3 gap-y-0`}>
        <AppText variant="strong" aria-live="polite" style={tw`flex-1`}>
          {t('players.selectedCount', { count: playerIds.length })}
        </AppText>
        <Button variant="plain" label={t('common.selectAll')} onPress={onSelectAll} />
        <Button variant="plainAccent" label={t('common.done')} onPress={onDone} />
      </ButtonRow>
      <ButtonRow>
        {commands.map((command) => (
          <Button
            key={command.icon}
            isCompact
            variant="secondary"
            style={tw`grow min-h-13 px-2 rounded-2xl`}
            {...command}
          />
        ))}
      </ButtonRow>
    </BottomBar>
  );
}
