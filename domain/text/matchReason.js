import { toWholeMinutes } from '../../utils/durations.js';
import { explainMatch } from '../rotation/explainMatch.js';
import { selectPlayerNames } from '../selectors/players.js';

import { formatWait, joinDetails } from './formatters.js';

function formatPairing(t, { keptGroupKind, hasNewPartners, repeatCount }, match) {
  if (keptGroupKind) {
    return t(`reason.${keptGroupKind}`);
  }
  if (match.type === 'doubles' && hasNewPartners) {
    return t('reason.newPartners');
  }
  return repeatCount === 0 && t('reason.noRepeats');
}

/** Why `match` is a good one, from the terms of its score. A manual match gets its balance alone. */
export function formatMatchReason(t, data, match, context) {
  const terms = explainMatch(data, match, context);
  const balance = t(`reason.${terms.balance}`, { sumA: terms.ratingSumA, sumB: terms.ratingSumB });
  if (match.manual) {
    return balance;
  }
  const wait =
    toWholeMinutes(terms.longestWaitMs) > 0 &&
    t('reason.waited', {
      name: selectPlayerNames(data, context.contacts).get(terms.longestWaitPlayerId),
      wait: formatWait(t, terms.longestWaitMs),
    });
  return joinDetails([balance, wait, formatPairing(t, terms, match)]);
}
