/** Text that several screens build from the strings. Each function takes the translator `t`. */
import { toWholeMinutes } from '../../utils/durations.js';

const MAX_DISPLAYED_WAIT_MINUTES = 60;
const MAX_LISTED_NAMES = 4;

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function formatMinutes(t, durationMs) {
  return t('common.minutes', { minutes: toWholeMinutes(durationMs) });
}

export function formatWait(t, waitMs) {
  const minutes = toWholeMinutes(waitMs);
  return t('common.minutes', {
    minutes: minutes > MAX_DISPLAYED_WAIT_MINUTES ? `${MAX_DISPLAYED_WAIT_MINUTES}+` : minutes,
  });
}

export function formatList(t, items) {
  return items.join(t('common.listSeparator'));
}

/** The names, or their count when there are too many to read at a glance. */
export function formatNamesOrCount(t, names) {
  return names.length > MAX_LISTED_NAMES
    ? t('common.playerCount', { count: names.length })
    : formatList(t, names);
}

export function formatTeam(t, names) {
  return names.join(t('match.teamSeparator'));
}

export function formatLineup(t, namesA, namesB) {
  return t('match.lineup', { teamA: formatTeam(t, namesA), teamB: formatTeam(t, namesB) });
}

export function formatFieldError(t, fieldError) {
  return fieldError && t(`fieldErrors.${fieldError.code}`, fieldError);
}

export function formatRefusal(t, refusal) {
  switch (refusal.code) {
    case 'limit':
      return t(`limits.${refusal.item}`, { max: refusal.max.toLocaleString('en-US') });
    case 'invalidFields':
      return formatFieldError(t, Object.values(refusal.fieldErrors)[0]);
    default:
      return t(`refusals.${refusal.code}`, refusal);
  }
}

export function formatRecordCounts(t, { sessions, contacts, groups }) {
  return formatList(t, [
    t('common.sessionCount', { count: sessions }),
    t('common.contactCount', { count: contacts }),
    t('common.groupCount', { count: groups }),
  ]);
}

export function joinSentences(t, sentences) {
  return sentences.filter(Boolean).join(t('common.sentenceSeparator'));
}

/** The parts of an accessibility label, which a screen reader separates with a pause. */
export function joinLabel(parts) {
  return parts.filter(Boolean).join(', ');
}
