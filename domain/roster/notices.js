/** Tells names from the other text of a message. */
import {
  createTermPattern,
  createTermSource,
  DATE,
  FEE,
  HAN,
  LETTER_PATTERN,
  LINK,
  TIME,
  TIME_RANGE,
} from './patterns.js';
import {
  HEADING_TERMS,
  NOTICE_TERMS,
  PLACEHOLDER_TERMS,
  TOPIC_TERMS,
  WEAK_TOPIC_TERMS,
} from './vocabulary.js';

const NOTICE_PATTERN = createTermPattern(NOTICE_TERMS);
const TOPIC_PATTERN = createTermPattern([TOPIC_TERMS, ...Object.values(HEADING_TERMS)].join(', '));
const WEAK_TOPIC_PATTERN = new RegExp(`${createTermSource(WEAK_TOPIC_TERMS)}|\\d+`, 'gi');
const LABEL_PATTERN = new RegExp(`^${createTermSource(WEAK_TOPIC_TERMS)}$`, 'i');
const PLACEHOLDER_PATTERN = new RegExp(`^${createTermSource(PLACEHOLDER_TERMS)}$`, 'i');
const DETAIL_PATTERN = new RegExp(
  `(?:\\bat |@ ?)?(?:${[TIME_RANGE, TIME, DATE, FEE, LINK].join('|')})`,
  'i',
);
const PROSE_PATTERN = new RegExp(`[${HAN}]{8}|(?: [a-z]{3,20}){4}|^.{80}`);

/** Returns the index of the first date, time, fee or link in `text`, or -1. */
export function findEventDetail(text) {
  return /[\d/點]|www/.test(text) ? text.search(DETAIL_PATTERN) : -1;
}

export function hasEventDetail(text) {
  return findEventDetail(text) >= 0;
}

/** True for a word such as "Price", which is a name unless a value follows it. */
export function isDetailLabel(text) {
  return LABEL_PATTERN.test(text);
}

/**
 * Returns what `text` looks like, from most to least likely to be a player:
 * - `name`;
 * - `prose`: long, with no known term;
 * - `topic`: a title or a venue;
 * - `placeholder`: a word such as "TBC" or "FULL";
 * - `notice`: an instruction, a greeting, a label, or text with no letter.
 */
export function classifyText(text) {
  if (PLACEHOLDER_PATTERN.test(text)) {
    return 'placeholder';
  }
  if (!LETTER_PATTERN.test(text) || NOTICE_PATTERN.test(text)) {
    return 'notice';
  }
  if (TOPIC_PATTERN.test(text) || text.match(WEAK_TOPIC_PATTERN)?.length > 1) {
    return 'topic';
  }
  return PROSE_PATTERN.test(text) ? 'prose' : 'name';
}
