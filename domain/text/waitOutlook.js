import { explainWait } from '../rotation/explainWait.js';
import { selectPlayerNames } from '../selectors/players.js';

import { formatWait, joinSentences } from './formatters.js';

/** The sentences that answer a waiting `player`'s "When am I on?". */
export function formatWaitOutlook(t, data, player, context) {
  const { queueIndex, waitRank, waitingCount, blocker } = explainWait(data, player.id, context);
  const wait = formatWait(t, context.now - player.waitingSince);
  const sentences = [t('outlook.rank', { wait, rank: waitRank, total: waitingCount })];
  if (queueIndex !== null) {
    sentences.unshift(
      t(queueIndex === 0 ? 'outlook.upNext' : 'outlook.queued', { number: queueIndex + 1 }),
    );
  }
  if (blocker) {
    const name = selectPlayerNames(data, context.contacts).get(blocker.playerId);
    sentences.push(t(`outlook.${blocker.code}`, { name, group: blocker.groupName }));
  }
  return joinSentences(t, sentences);
}
