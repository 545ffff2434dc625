/** Regular expression sources that several rules share. Every repetition of digits is bounded. */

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

/**
 * Returns a source that matches any of the comma-separated `terms`, which are sources themselves.
 * A Latin term matches whole words only; a Chinese term matches anywhere.
 */
export function createTermSource(terms) {
  const sources = terms.trim().split(/\s*,\s+/);
  const latinSources = sources.filter((source) => /[a-z]/i.test(source));
  const otherSources = sources.filter((source) => !latinSources.includes(source));
  const wordSource = `\\b(?<![${LATIN}])(?:${latinSources.join('|')})(?![-'’]?[${LATIN}])`;
  const alternatives = latinSources.length > 0 ? [wordSource, ...otherSources] : otherSources;
  return `(?:${alternatives.join('|')})`;
}

export function createTermPattern(terms, flags = 'i') {
  return new RegExp(createTermSource(terms), flags);
}

export const LETTER_PATTERN = /[\p{L}\ufffd]/u;
export const ALPHANUMERIC_PATTERN = /[\p{L}\p{Nd}\ufffd]/u;
