/** Recognizes the lines that start a section, and the status words in a remark. */
import { classifyText } from './notices.js';
import {
  BRACKETED,
  CLOSING_BRACKETS,
  createTermPattern,
  createTermSource,
  DATE,
  FEE,
  HAN,
  OPENING_BRACKETS,
  TIME,
  TIME_RANGE,
} from './patterns.js';
import { FILLER_TERMS, GROUP_TERMS, HEADING_TERMS, SHORT_HEADING_TERMS } from './vocabulary.js';

/** A heading's keyword is within this many characters of the start of its line. */
const MAX_LABEL_LENGTH = 80;

const createKeywords = (termsByType) =>
  Object.entries(termsByType).map(([type, terms]) => ({ type, pattern: createTermPattern(terms) }));

const KEYWORDS = createKeywords(HEADING_TERMS);
const GROUP = `(?:${[TIME_RANGE, TIME, DATE, createTermSource(GROUP_TERMS)].join('|')})`;
/** `confirmed` ranks below the short keywords, so that "Players out" is `absent`. */
const RANKED_KEYWORDS = [
  ...KEYWORDS.filter(({ type }) => type !== 'confirmed'),
  ...createKeywords(SHORT_HEADING_TERMS),
  ...KEYWORDS.filter(({ type }) => type === 'confirmed'),
  { type: 'group', pattern: new RegExp(GROUP, 'i') },
];

const KEYWORD_PATTERN = createTermPattern(Object.values(HEADING_TERMS).join(', '), 'gi');
const REMARK = `(?=[${OPENING_BRACKETS}])(?<=[\\w${HAN}] ?)${BRACKETED}`;
const REMARK_PATTERN = new RegExp(REMARK, 'g');
const LABEL_PARTS = [
  REMARK,
  `[^\\w${HAN}\\u00c0-\\u1fff:$£€]`,
  KEYWORD_PATTERN.source,
  GROUP,
  createTermSource([...Object.values(SHORT_HEADING_TERMS), FILLER_TERMS].join(', ')),
  FEE,
];
/** The run of keywords, fillers, bracketed remarks and punctuation at the start of a line. */
const LABEL_PATTERN = new RegExp(`^(?:${LABEL_PARTS.join('|')})*`, 'i');
const COLON_PATTERN = /(?<!\d):|:(?!\d\d)/;
const LABEL_END_PATTERN = new RegExp(`[${CLOSING_BRACKETS}]| [-–—] (?!\\d)|(?<=[${HAN}])[ -]`);
const HAN_PAIR_PATTERN = new RegExp(`[${HAN}]{2}`);
const TIME_RANGE_PATTERN = new RegExp(TIME_RANGE, 'i');
const LEADING_TIME_RANGE_PATTERN = new RegExp(`^[^\\w${HAN}]*${TIME_RANGE}`, 'i');

function findType(text, keywords) {
  return keywords.find(({ pattern }) => pattern.test(text))?.type;
}

/** Returns the section type of a keyword anywhere outside brackets, as in "額滿後請排候補". */
export function findKeywordType(text) {
  const start = text.slice(0, MAX_LABEL_LENGTH).replace(REMARK_PATTERN, ' ');
  return start.search(KEYWORD_PATTERN) < 0 ? undefined : findType(start, KEYWORDS);
}

/** True for a line that may name a time slot, as in "Night owls (8-10pm)". */
export function hasTimeRange(text) {
  return TIME_RANGE_PATTERN.test(text.slice(0, MAX_LABEL_LENGTH));
}

function findLabelType(label) {
  const type = findType(label.replace(REMARK_PATTERN, ' '), RANKED_KEYWORDS);
  // "7-9pm (waitlist)" takes its type from the remark; "Players (no reserves)" does not.
  return type === 'group' ? (findRemarkStatus(label).status ?? type) : type;
}

/** A colon makes a heading of any words with a keyword, unless they are an instruction. */
function findTypeBeforeColon(words) {
  const otherWords = words.replace(REMARK_PATTERN, ' ').replace(KEYWORD_PATTERN, 'x');
  return classifyText(otherWords) === 'notice' ? undefined : findKeywordType(words);
}

/**
 * Returns `{ type, rest, isDelimited }` when `text` starts with a heading, otherwise null. `type`
 * is a key of HEADING_TERMS, or `group`. `rest` is the text after the heading, and `isDelimited`
 * is true when punctuation separates the two.
 */
export function matchHeading(text) {
  const start = text.slice(0, MAX_LABEL_LENGTH);
  const label = LABEL_PATTERN.exec(start)[0];
  const createMatch = (type, endIndex, isDelimited) =>
    type ? { type, rest: text.slice(endIndex).trim(), isDelimited } : null;

  const colonIndex = start.includes(':') ? start.search(COLON_PATTERN) : -1;
  if (colonIndex >= label.length) {
    const words = start.slice(0, colonIndex);
    const type = words === label ? findLabelType(label) : findTypeBeforeColon(words);
    if (type) {
      return createMatch(type, colonIndex + 1, true);
    }
  }
  if (label === '') {
    return null;
  }
  if (label === text) {
    return createMatch(findLabelType(label), label.length, true);
  }
  const type = findLabelType(label);
  // A group word can be the start of a name, as 周天 is of 周天成.
  if (type === 'group' && HAN_PAIR_PATTERN.test(text.slice(label.length - 1, label.length + 1))) {
    return null;
  }
  const endIndex = label.search(LABEL_END_PATTERN);
  if (endIndex >= 0 && type === findLabelType(label.slice(0, endIndex))) {
    return createMatch(
      type,
      endIndex + 1,
      type !== 'group' || LEADING_TIME_RANGE_PATTERN.test(label),
    );
  }
  return createMatch(type, label.length, LEADING_TIME_RANGE_PATTERN.test(label));
}

const WAITLISTED = `${createTermSource(HEADING_TERMS.waitlisted)}|(?<=[${OPENING_BRACKETS}])wl`;
const ABSENT = `${createTermSource(HEADING_TERMS.absent)}|取消|(?<=[${OPENING_BRACKETS}]|- )(?:out|cancell?ed)`;
const FORMER_STATUS = '\\b(?:was|from|off) [a-z ]{1,24}|原.{2,3}';
const REMARK_STATUS_PATTERN = new RegExp(
  `(?!^)(?:(${WAITLISTED})|${ABSENT})(?<!${FORMER_STATUS})[ \\d.!${CLOSING_BRACKETS}]*$`,
  'i',
);

/** Finds a status at the end of an entry, as in "Amy (waitlist)" or "家銘請假". */
export function findRemarkStatus(text) {
  const match = REMARK_STATUS_PATTERN.exec(text);
  return match
    ? { status: match[1] ? 'waitlisted' : 'absent', textBeforeStatus: text.slice(0, match.index) }
    : { status: null, textBeforeStatus: text };
}
