/** Regular expression sources that several rules share. Every repetition of digits is bounded. */
import { groupBy } from '../../utils/collections.js';

export const HAN = '\\u3400-\\u9fff';
export const LATIN = 'A-Za-z\\u00c0-\\u024f\\u0300-\\u036f\\u1e00-\\u1eff';
export const OPENING_BRACKETS = '(\\[【〔《〈<{「『';
export const CLOSING_BRACKETS = ')\\]】〕》〉>}」』';
export const BRACKETED = `[${OPENING_BRACKETS}][^${OPENING_BRACKETS}${CLOSING_BRACKETS}]*[${CLOSING_BRACKETS}]`;

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const CLOCK = '\\d{1,2}(?:[:.]?\\d\\d)?(?: ?[ap]\\.?m\\b|[點時]半?)?';

export const TIME_RANGE = `\\b${CLOCK} ?(?:[-–—~〜到至]|to) ?${CLOCK}(?!\\d)`;
export const TIME =
  '\\b\\d{1,2}(?::\\d\\d(?: ?[ap]m\\b)?|(?:\\.\\d\\d)? ?[ap]\\.?m\\b|點半?|ish\\b)|[七八九十]點';
export const DATE =
  `\\b\\d{1,4}(?:/\\d{1,2}(?:/\\d{2,4})?|[.-]\\d{1,2}[.-]\\d{1,4}|月\\d{1,2}[日號]?)|` +
  `\\b${DAY} ?(?:of )?${MONTH}\\b|\\b${MONTH}\\.? ${DAY}\\b`;
export const FEE =
  '(?:\\b(?:nt|hk|us|s))?[$£€¥₱] ?\\d{1,5}(?:[.,]\\d\\d)?|\\b(?:rm|php|ntd?) ?\\d{1,5}|' +
  '\\b\\d{1,5}(?:[.,]\\d\\d)? ?(?:[元塊€$]|(?:pp|each|quid|dollars|euros?)\\b)';
export const LINK = 'https?:|www\\.|\\w\\.(?:com|org|net|tw|gl|ly|ee)/';

const HAN_PATTERN = new RegExp(`[${HAN}]`);

/** Guards alternatives by their first letter, so that an interpreter tries only a few of them. */
function joinByInitial(sources) {
  const sourcesByInitial = groupBy(sources, (source) => /^[a-z](?![?*+{])/.exec(source)?.[0]);
  return [...sourcesByInitial]
    .map(([initial, group]) =>
      initial
        ? `${initial}(?:${group.map((source) => source.slice(1)).join('|')})`
        : group.join('|'),
    )
    .join('|');
}

/**
 * Returns a source that matches any of the comma-separated `terms`, which are sources themselves.
 * An English term matches whole words only; a Chinese term matches anywhere.
 */
export function createTermSource(terms) {
  const sources = terms.trim().split(/,\s+/);
  const englishSources = sources.filter((source) => !HAN_PATTERN.test(source));
  const chineseSources = sources.filter((source) => HAN_PATTERN.test(source));
  const alternatives = [
    englishSources.length > 0 &&
      `\\b(?<![${LATIN}])(?:${joinByInitial(englishSources)})(?![-'’]?[${LATIN}])`,
    chineseSources.length > 0 && `(?=[\\d${HAN}])(?:${chineseSources.join('|')})`,
  ];
  return `(?:${alternatives.filter(Boolean).join('|')})`;
}

export function createTermPattern(terms, flags = 'i') {
  return new RegExp(createTermSource(terms), flags);
}

export const LETTER_PATTERN = /[\p{L}\ufffd]/u;
export const ALPHANUMERIC_PATTERN = /[\p{L}\p{Nd}\ufffd]/u;
