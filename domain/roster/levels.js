import { MAX_RATING, MIN_RATING } from '../../constants/limits.js';

import { LATIN } from './patterns.js';

const CHINESE_NUMERALS = '一二三四五六七八九十';
const NUMBER = '\\d{1,3}(?:\\.\\d{1,3})?';
const VALUE = `${NUMBER}(?:[-~–/]${NUMBER})?`;
const PREFIX = `(?<![${LATIN}])(?:(?:level|lvl|[lｌ][vｖ]|rating)[.．:]? ?|[lｌ])|(?:程度|等級|級數):? ?`;

/** "7級", "七級", "Lv7", "L7" or "Level 7". The value is in one of the two groups. */
const LEVEL = `(?:${PREFIX})(${VALUE})(?!\\d) ?[級级]?|(?<![\\d.])(${VALUE}|十[一-九]|[${CHINESE_NUMERALS}]) ?[級级]`;
/** A value on a scale other than the app's: "DUPR 4.0", or a decimal after the name. */
const FOREIGN_LEVEL = `\\b(?:dupr|ntrp|utr):? ?${NUMBER}|(?<= )\\d\\.\\d{1,2}(?= |$)`;

const LEVEL_PATTERN = new RegExp(`${LEVEL}|(${FOREIGN_LEVEL})`, 'i');
const LEVEL_CELL_PATTERN = new RegExp(
  `^(?:${LEVEL}|(\\d{1,3}(?:[.,]0+)?)(?: ?/ ?${MAX_RATING})?)(?: ?[-–:(] ?[^\\d ].*)?$`,
  'i',
);

export const NO_LEVEL = { rating: null, invalidLevel: null };

/** Returns `{ rating, invalidLevel }` for text that holds only a level, such as "7.0" or "7級". */
export function parseLevel(text) {
  if (text === '') {
    return NO_LEVEL;
  }
  const match = LEVEL_CELL_PATTERN.exec(text.normalize('NFKC'));
  const value = match?.[1] ?? match?.[2] ?? match?.[3];
  const rating = CHINESE_NUMERALS.split('').indexOf(value) + 1 || Number(value?.replace(',', '.'));
  return Number.isInteger(rating) && rating >= MIN_RATING && rating <= MAX_RATING
    ? { rating, invalidLevel: null }
    : { rating: null, invalidLevel: text };
}

/** Returns the first level in `text`, and the text with a space in its position. */
export function extractLevel(text) {
  const match = /[\d級级]/.test(text) && LEVEL_PATTERN.exec(text);
  if (!match) {
    return { level: NO_LEVEL, remainder: text };
  }
  const levelText = match[0].trim();
  return {
    level: match[3] ? { rating: null, invalidLevel: levelText } : parseLevel(levelText),
    remainder: text.replace(LEVEL_PATTERN, ' '),
  };
}
