import { useTranslation } from '../context/TranslationContext.jsx';
import { selectQueue } from '../domain/selectors/matches.js';

import { useSession } from './useAppStore.js';
import { useSessionActions } from './useSessionActions.js';

/** What the host can do with the queued `match`, each as `{ name, icon, label, run }`. */
export function useQueueCommands({ id: matchId, queuePos, isLocked }) {
  const { t } = useTranslation();
  const { runAndCloseSheets } = useSessionActions();
  const lastIndex = useSession((data) => selectQueue(data).length - 1);

  const createCommand = (name, icon, actionName, input) => ({
    name,
    icon,
    label: t(`queue.commands.${name}`),
    run: () => runAndCloseSheets(actionName, { matchId, ...input }),
  });
  return [
    queuePos > 1 &&
      createCommand('playNext', 'play-skip-forward-outline', 'reorderQueue', { toIndex: 0 }),
    queuePos > 0 && createCommand('moveUp', 'arrow-up', 'reorderQueue', { toIndex: queuePos - 1 }),
    queuePos < lastIndex &&
      createCommand('moveDown', 'arrow-down', 'reorderQueue', { toIndex: queuePos + 1 }),
    isLocked
      ? createCommand('unlock', 'lock-open-outline', 'unlockMatch')
      : createCommand('lock', 'lock-closed-outline', 'lockMatch'),
    createCommand('cancel', 'close-circle-outline', 'cancelQueuedMatch'),
  ].filter(Boolean);
}
