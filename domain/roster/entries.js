/** Reads the names, levels and guests in the text of one line, after its list marker. */
import { findRemarkStatus } from './headings.js';
import { LEVEL_PATTERN, NO_LEVEL, parseLevel } from './levels.js';
import { classifyText, hasEventDetail } from './notices.js';
import {
  BRACKETED,
  CLOSING_BRACKETS,
  createTermPattern,
  createTermSource,
  DATE,
  FEE,
  HAN,
  LATIN,
  LINK,
  OPENING_BRACKETS,
  TIME,
  TIME_RANGE,
} from './patterns.js';
import { GUEST_TERMS, PAID_TERMS, REMARK_TERMS } from './vocabulary.js';

/** The rules read this many characters of one name and its remarks. */
const MAX_ENTRY_LENGTH = 300;

const BRACKETED_PATTERN = new RegExp(BRACKETED, 'g');
const LINK_PATTERN = new RegExp(LINK, 'i');
const SEPARATOR_PATTERN = new RegExp(
  [
    '[、;|\\t&]',
    ',(?! ?(?:jr|sr|ii|iii)\\b)',
    '(?<!\\b[a-z]|\\d)/|(?<=\\d)/(?!\\d)',
    ' and ',
    `\\+ ?(?!one\\b|${createTermSource(GUEST_TERMS)})(?=[${LATIN}${HAN}])`,
  ].join('|'),
  'gi',
);
const SPACED_CHINESE_NAMES_PATTERN = new RegExp(`^(?:[${HAN}]{2,3} ){2}[${HAN}]{2,3}(?: |$)`);

const EMOJI_PATTERN = /(?:(?![○\ufffd])[\p{So}\p{Extended_Pictographic}\p{Emoji_Modifier}])+/gu;
const PHONE_PATTERN =
  /(?:(?:\b(?:tel|ph|mob)|電話|手機)[.:]? ?)?(?:\+ ?|\()?\d(?:[-. ()]{0,2}\d){5,14}/gi;
const GUEST_BEFORE_PHONE_PATTERN = /^\+ ?\d (?=0)/;
const EMAIL_PATTERN = /(?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.]+/g;
const PAID_PATTERN = new RegExp(`${createTermSource(PAID_TERMS)}(?: ?(?:${FEE}|\\d+))?`, 'gi');
const GUEST_PATTERN = new RegExp(
  `(?:\\+|\\bplus |[加帶]) ?(?:(\\d+)(?![\\d:])|one\\b|一(?=[人位]|$)|(?:a )?(?=${createTermSource(GUEST_TERMS)}))` +
    `[人位]? ?${createTermSource(GUEST_TERMS)}?|(?:(?<![${LATIN}])x|[×*]) ?([2-9])(?!\\d)[人位]?`,
  'i',
);
const REMARK_START_PATTERN = new RegExp(
  [
    ' [-–—=]|[–—→:]|-[- ]|->',
    `[${OPENING_BRACKETS}](?![^${OPENING_BRACKETS}${CLOSING_BRACKETS}]*\\) [A-Z])`,
  ].join('|'),
);
const REMARK_WORD_PATTERN = new RegExp(
  `(?<=.)(?:${createTermSource(REMARK_TERMS)}|(?:\\bat |@ ?)?(?:${[TIME_RANGE, TIME, DATE, FEE, LINK].join('|')}))`,
  'i',
);
const LEADING_BRACKET_PATTERN = new RegExp(`^ *${BRACKETED}(?= ?[${LATIN}${HAN}])`);
const ATTRIBUTE_PATTERN = createTermPattern('^[mf]$, ^(?:fe)?male$, ^[男女]生?$');

function removeEmoji(text) {
  return text.replace(EMOJI_PATTERN, (emoji, index) =>
    /[a-z]/i.test(text.charAt(index - 1)) ? ' ' : '',
  );
}

function removeContactDetails(text) {
  return text
    .replace(EMAIL_PATTERN, ' ')
    .replace(PHONE_PATTERN, (phone) => GUEST_BEFORE_PHONE_PATTERN.exec(phone)?.[0] ?? ' ');
}

/** Removes punctuation from both ends, except the full stop of an initial or of "Jr.". */
function trimPunctuation(text) {
  const trimmedText = text
    .replace(/^[^\p{L}\p{N}\ufffd]+/u, '')
    .replace(/(?<=[\p{L}\p{N}\p{M}\ufffd])[^\p{L}\p{N}\p{M}\ufffd]+$/u, (suffix, index, name) => {
      const isAbbreviation = /(?:^|[ .])(?:\p{Lu}|[a-z]|[js]r|J[rR]|S[rR])$/u.test(
        name.slice(0, index),
      );
      const isClosingQuote = /^["”]/.test(suffix) && /["“]/.test(name.slice(0, index));
      return (suffix[0] === '.' && isAbbreviation) || isClosingQuote ? suffix[0] : '';
    });
  return trimmedText.replace(/ {2,}/g, ' ');
}

function cutAt(text, pattern) {
  const index = text.search(pattern);
  return index > 0 ? text.slice(0, index) : text;
}

function extractName(text) {
  const unlabelledText = text
    .replace(LEADING_BRACKET_PATTERN, '')
    .replace(/^[^\p{L}\p{N}$£€\ufffd]+/u, '');
  return trimPunctuation(cutAt(cutAt(unlabelledText, REMARK_START_PATTERN), REMARK_WORD_PATTERN));
}

/**
 * Returns `{ name, kind, level, guestCount, status, hasDetail }`. `kind` is the result of
 * `classifyText`, and `status` is set by a remark such as "(waitlist)".
 */
export function parseEntry(fragment) {
  const text = removeEmoji(fragment.slice(0, MAX_ENTRY_LENGTH));
  const levelText = text.match(LEVEL_PATTERN)?.[0].trim() ?? '';
  const unratedText = removeContactDetails(text.replace(LEVEL_PATTERN, ' '));
  const guestMatch = GUEST_PATTERN.exec(unratedText);
  const remainder = unratedText.replace(GUEST_PATTERN, ' - ').replace(PAID_PATTERN, ' ');
  const { status, textBeforeStatus } = findRemarkStatus(remainder);
  const name = extractName(textBeforeStatus);
  const unbracketedText = remainder.replace(BRACKETED_PATTERN, '');
  return {
    name,
    kind: hasEventDetail(name) ? 'notice' : classifyText(name),
    level: parseLevel(levelText),
    guestCount: guestMatch ? Number(guestMatch[1] ?? (guestMatch[2] ?? 2) - 1) : 0,
    status,
    hasDetail: hasEventDetail(unbracketedText) || (!levelText && unbracketedText.includes(':')),
  };
}

function splitFragments(text) {
  if (LINK_PATTERN.test(text)) {
    return [text];
  }
  if (SPACED_CHINESE_NAMES_PATTERN.test(text)) {
    return text.split(' ');
  }
  return text
    .replace(BRACKETED_PATTERN, (remark) => remark.replace(SEPARATOR_PATTERN, ' '))
    .split(SEPARATOR_PATTERN);
}

/** Returns the entries of `text`. A fragment with no name, as in "Amy, L7", extends the previous. */
export function parseEntries(text) {
  const entries = [];
  for (const rawFragment of splitFragments(text)) {
    const fragment = rawFragment.trim();
    const entry = parseEntry(fragment);
    const previous = entries[entries.length - 1];
    const isNumber = /^\d\d?(?:\.\d+)?$/.test(fragment);
    if (previous && (entry.name === '' || isNumber || ATTRIBUTE_PATTERN.test(entry.name))) {
      const level = isNumber ? parseLevel(fragment) : entry.level;
      entries[entries.length - 1] = {
        ...previous,
        level: previous.level === NO_LEVEL ? level : previous.level,
        guestCount: previous.guestCount || entry.guestCount,
        status: previous.status ?? entry.status,
      };
    } else if (fragment !== '') {
      entries.push(entry);
    }
  }
  return entries;
}

/** True when `entry` is a name even without a list marker before it. */
export function isPlainName(entry) {
  return entry.kind === 'name' && !entry.hasDetail;
}

/** True when most of `entries` are names. */
export function isNameList(entries) {
  return entries.filter(isPlainName).length > entries.length / 2;
}
