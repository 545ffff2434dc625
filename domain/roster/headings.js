/** Recognizes the lines that start a section, and the status words in a remark. */
import {
  BRACKETED,
  CLOSING_BRACKETS,
  createTermPattern,
  createTermSource,
  DATE,
  FEE,
  HAN,
  LETTER_PATTERN,
  OPENING_BRACKETS,
  TIME,
  TIME_RANGE,
} from './patterns.js';
import { FILLER_TERMS, GROUP_TERMS, HEADING_TERMS, SHORT_HEADING_TERMS } from './vocabulary.js';

/** A heading's keyword is within this many characters of the start of its line. */
const MAX_LABEL_LENGTH = 80;

const createKeywordPatterns = (termsByType) =>
  Object.entries(termsByType).map(([type, terms]) => ({ type, pattern: createTermPattern(terms) }));

const KEYWORDS = createKeywordPatterns(HEADING_TERMS);
const SHORT_KEYWORDS = createKeywordPatterns(SHORT_HEADING_TERMS);
const GROUP = [TIME_RANGE, TIME, DATE, createTermSource(GROUP_TERMS)].join('|');
/** A short keyword for `confirmed` ranks last, so that "Out" wins in "Players out". */
const RANKED_KEYWORDS = [
  ...KEYWORDS.slice(0, -1),
  ...SHORT_KEYWORDS,
  ...KEYWORDS.slice(-1),
  { type: 'group', pattern: new RegExp(GROUP, 'i') },
];

const KEYWORD = createTermSource(Object.values(HEADING_TERMS).join(', '));
const SHORT_KEYWORD = createTermSource(Object.values(SHORT_HEADING_TERMS).join(', '));
const LABEL_WORD = [KEYWORD, SHORT_KEYWORD, GROUP, FEE, createTermSource(FILLER_TERMS)].join('|');

/** The longest run of keywords, fillers, bracketed remarks and punctuation at the start. */
const LABEL_PATTERN = new RegExp(
  `^(?:${LABEL_WORD}|(?<=[\\w${HAN}] ?)${BRACKETED}|[^\\w${HAN}\\u00c0-\\u1fff:])*`,
  'i',
);
const REMARK_PATTERN = new RegExp(`(?<=[\\w${HAN}] ?)${BRACKETED}`, 'g');
const LEADING_TIME_RANGE_PATTERN = new RegExp(`^[^\\w${HAN}]*${TIME_RANGE}`, 'i');
const LABEL_END_PATTERN = new RegExp(
  `(?<!\\d):|:(?!\\d\\d)|[${CLOSING_BRACKETS}](?! ?[:(])| [-–—] (?!\\d)`,
);

function findType(text, keywords) {
  return keywords.find(({ pattern }) => pattern.test(text))?.type;
}

function findLabelType(label) {
  const type = findType(label.replace(REMARK_PATTERN, ' '), RANKED_KEYWORDS);
  // "7-9pm (waitlist)" takes its type from the remark; "Players (no reserves)" does not.
  return type === 'group' ? (findType(label, KEYWORDS.slice(0, 2)) ?? type) : type;
}

function isLabel(text) {
  return LABEL_PATTERN.exec(text)[0].length === text.length;
}

/**
 * Returns `{ type, rest, isDelimited }` when `text` starts with a heading, otherwise null. `rest`
 * is the text after the heading, and `isDelimited` tells that punctuation separates the two.
 */
export function matchHeading(text) {
  const start = text.slice(0, MAX_LABEL_LENGTH);
  const label = LABEL_PATTERN.exec(start)[0];
  const type = label === '' ? undefined : findLabelType(label);
  if (!type) {
    return null;
  }
  const endMatch = LABEL_END_PATTERN.exec(start);
  const endIndex = endMatch ? endMatch.index + endMatch[0].length : 0;
  if (
    endMatch &&
    endMatch.index <= label.length &&
    isLabel(start.slice(0, endIndex).replace(/:$/, ''))
  ) {
    const delimitedType = findLabelType(start.slice(0, endIndex));
    const rest = text.slice(endIndex).trim();
    if (delimitedType && (delimitedType !== 'group' || label.length < text.length)) {
      return { type: delimitedType, rest, isDelimited: true };
    }
  }
  const rest = text.slice(label.length);
  const isDelimited = rest === '' || (/[\u3400-\u9fff] $/.test(label) && LETTER_PATTERN.test(rest));
  return { type, rest, isDelimited: isDelimited || LEADING_TIME_RANGE_PATTERN.test(label) };
}

/** Returns the section type of a keyword anywhere in `text`, as in "額滿後請排候補". */
export function findKeywordType(text) {
  return findType(text.slice(0, MAX_LABEL_LENGTH), KEYWORDS);
}

const REMARK_STATUS_PATTERN = new RegExp(
  `(?<=[^ ] ?)(?:(${createTermSource(HEADING_TERMS.waitlisted)}|(?<=[${OPENING_BRACKETS}])wl)|` +
    `${createTermSource(HEADING_TERMS.absent)}|取消|(?<=[${OPENING_BRACKETS}]|- )(?:out|cancell?ed))` +
    `[ \\d.!${CLOSING_BRACKETS}]*$`,
  'i',
);

/** Finds a status at the end of an entry, as in "Amy (waitlist)" or "家銘請假". */
export function findRemarkStatus(text) {
  const match = REMARK_STATUS_PATTERN.exec(text);
  return match
    ? { status: match[1] ? 'waitlisted' : 'absent', textBeforeStatus: text.slice(0, match.index) }
    : { status: null, textBeforeStatus: text };
}
