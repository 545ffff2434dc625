/** Reads the names, levels and guests in the text of one line, after its list marker. */
import { removeEmoji, trimPunctuation } from './characters.js';
import { findRemarkStatus } from './headings.js';
import { extractLevel, NO_LEVEL, parseLevel } from './levels.js';
import { classifyText, findEventDetail, hasEventDetail, isDetailLabel } from './notices.js';
import {
  ALPHANUMERIC_PATTERN,
  BRACKETED,
  CLOSING_BRACKETS,
  createTermPattern,
  createTermSource,
  FEE,
  HAN,
  LATIN,
  LINK,
  OPENING_BRACKETS,
} from './patterns.js';
import { GUEST_TERMS, HEADING_TERMS, PAID_TERMS, REMARK_TERMS } from './vocabulary.js';

/** Bounds the parsing time of pathological text. It is far above the limit on contacts. */
export const MAX_ENTRY_COUNT = 75_000;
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

const PHONE_DIGITS_PATTERN = /\d(?:[-. ()]{0,2}\d){5,14}/;
const PHONE_PATTERN = new RegExp(
  `(?:(?:\\b(?:tel|ph|mob)|電話|手機)[.:]? ?)?(?:\\+ ?|\\()?${PHONE_DIGITS_PATTERN.source}`,
  'gi',
);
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
    ' [-–—=]|[–—→]|-[- >]|(?<!\\d):|:(?!\\d\\d)| cash\\b',
    `[${OPENING_BRACKETS}](?![^${OPENING_BRACKETS}${CLOSING_BRACKETS}]*\\) [A-Z])`,
  ].join('|'),
);
const REMARK_WORD_PATTERN = createTermPattern(REMARK_TERMS);
const LEADING_BRACKET_PATTERN = new RegExp(`^ *${BRACKETED}(?= ?[${LATIN}${HAN}])`);
const NUMBER_PATTERN = /^\d\d?(?:\.\d+)?$/;
const GENDER_PATTERN = /^(?:[mf]|(?:fe)?male|[男女]生?)$/i;

const LETTERS_ONLY_PATTERN = new RegExp(`^[A-Za-z${HAN}]+(?: [A-Za-z${HAN}]+){0,2}$`);
/** Every word that a rule of `parseEntry` or `splitFragments` reacts to, in text of letters only. */
const RULE_WORD_PATTERN = createTermPattern(
  [
    PAID_TERMS,
    REMARK_TERMS,
    HEADING_TERMS.waitlisted,
    HEADING_TERMS.absent,
    'and, plus, cash, 取消, [加帶級级點]',
  ].join(', '),
);

function removeContactDetails(text) {
  const textWithoutEmail = text.includes('@') ? text.replace(EMAIL_PATTERN, ' ') : text;
  return PHONE_DIGITS_PATTERN.test(textWithoutEmail)
    ? textWithoutEmail.replace(
        PHONE_PATTERN,
        (phone) => GUEST_BEFORE_PHONE_PATTERN.exec(phone)?.[0] ?? ' ',
      )
    : textWithoutEmail;
}

/** "+2" is a count of guests, "x2" includes the player, and "+ friend" is one guest. */
function extractGuests(text) {
  const match = /[+×*x加帶]|plus/i.test(text) && GUEST_PATTERN.exec(text);
  if (!match) {
    return { guestCount: 0, remainder: text };
  }
  const [, addedCount, totalCount = 2] = match;
  return {
    guestCount: Number(addedCount ?? totalCount - 1),
    remainder: text.replace(GUEST_PATTERN, ' - '),
  };
}

function cutAt(text, pattern) {
  const index = text.search(pattern);
  return index < 0 ? text : text.slice(0, index);
}

function extractName(text) {
  const unlabelledText = text
    .replace(LEADING_BRACKET_PATTERN, '')
    .replace(/^[^\p{L}\p{N}$£€'‘\ufffd]+/u, '');
  const name = cutAt(cutAt(unlabelledText, REMARK_START_PATTERN), REMARK_WORD_PATTERN);
  const detailIndex = findEventDetail(name);
  return trimPunctuation(detailIndex < 0 ? name : name.slice(0, detailIndex));
}

/** Text with no name is a notice when it has words, and otherwise only marks such as "✅". */
function classifyName(name, text) {
  return name === '' && !ALPHANUMERIC_PATTERN.test(text) ? 'placeholder' : classifyText(name);
}

/** The fast path for text that no rule would change. Returns null for any other text. */
function parseBareName(name) {
  const isBare =
    name.length <= MAX_ENTRY_LENGTH &&
    LETTERS_ONLY_PATTERN.test(name) &&
    !RULE_WORD_PATTERN.test(name);
  return isBare
    ? {
        name,
        kind: classifyText(name),
        level: NO_LEVEL,
        guestCount: 0,
        status: null,
        hasDetail: false,
        isBare,
      }
    : null;
}

/**
 * Returns `{ name, kind, level, guestCount, status, hasDetail, isBare }`. `kind` is the result of
 * `classifyText`, `status` comes from a remark such as "(waitlist)", and `hasDetail` is true when
 * a colon, a date, a time, a fee or a link stands outside brackets. `isBare` marks the fast path.
 */
function parseEntry(fragment) {
  const { level, remainder: unratedText } = extractLevel(
    removeEmoji(fragment.slice(0, MAX_ENTRY_LENGTH)),
  );
  const { guestCount, remainder } = extractGuests(removeContactDetails(unratedText));
  const text = remainder.replace(PAID_PATTERN, ' - ');
  const { status, textBeforeStatus } = findRemarkStatus(text);
  const name = extractName(textBeforeStatus);
  const unbracketedText = text.replace(BRACKETED_PATTERN, '');
  const hasDetail =
    hasEventDetail(unbracketedText) || (level === NO_LEVEL && unbracketedText.includes(':'));
  const kind = hasDetail && isDetailLabel(name) ? 'notice' : classifyName(name, text);
  return { name, kind, level, guestCount, status, hasDetail, isBare: false };
}

function splitFragments(text) {
  if (SPACED_CHINESE_NAMES_PATTERN.test(text)) {
    return text.split(' ', MAX_ENTRY_COUNT);
  }
  if (!/[、;|\t&,/+]| and /i.test(text) || LINK_PATTERN.test(text)) {
    return [text];
  }
  return text
    .replace(BRACKETED_PATTERN, (remark) => remark.replace(SEPARATOR_PATTERN, ' '))
    .split(SEPARATOR_PATTERN, MAX_ENTRY_COUNT);
}

/** Adds the level, guests and status of a fragment with no name, as in "Amy, L7", to `entry`. */
function extendEntry(entry, { name, level, guestCount, status }) {
  if (entry.level === NO_LEVEL) {
    entry.level = NUMBER_PATTERN.test(name) ? parseLevel(name) : level;
  }
  entry.guestCount ||= guestCount;
  entry.status ??= status;
}

export function parseEntries(text) {
  const bareEntry = SPACED_CHINESE_NAMES_PATTERN.test(text) ? null : parseBareName(text);
  if (bareEntry) {
    return [bareEntry];
  }
  const entries = [];
  for (const fragment of splitFragments(text)
    .map((part) => part.trim())
    .filter(Boolean)) {
    const entry = parseBareName(fragment) ?? parseEntry(fragment);
    const { name } = entry;
    if (
      entries.length > 0 &&
      (name === '' || NUMBER_PATTERN.test(name) || GENDER_PATTERN.test(name))
    ) {
      extendEntry(entries[entries.length - 1], entry);
    } else {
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
