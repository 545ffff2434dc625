import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatNamesOrCount } from '../../../domain/text/formatters.js';
import { usePlayerNames } from '../../../hooks/useAppStore.js';
import ConfirmationSheet from '../../ConfirmationSheet.jsx';

/** `conflict` is a `lockedMatch` refusal. `onResolve` receives 'substitute' or 'cancel'. */
export default function LockedMatchSheet({ conflict, onResolve }) {
  const { t } = useTranslation();
  const names = usePlayerNames(conflict.playerIds);
  const substituteNames = usePlayerNames(conflict.substituteIds);
  const hasSubstitutes = substituteNames.length > 0;
  const substituteChoice = {
    label: t('lockedMatch.substitute', { names: formatNamesOrCount(t, substituteNames) }),
    variant: 'primary',
    onPress: () => onResolve('substitute'),
  };
  const cancelChoice = { label: t('match.cancel'), onPress: () => onResolve('cancel') };
  return (
    <ConfirmationSheet
      title={t('lockedMatch.title', { names: formatNamesOrCount(t, names) })}
      message={t(hasSubstitutes ? 'lockedMatch.message' : 'lockedMatch.noSubstitute')}
      choices={hasSubstitutes ? [substituteChoice, cancelChoice] : [cancelChoice]}
    />
  );
}
