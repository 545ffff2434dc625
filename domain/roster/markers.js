/** Recognizes list markers: numbers in their many styles, status prefixes and bullets. */
import { createTermSource, HAN } from './patterns.js';
import { HEADING_TERMS } from './vocabulary.js';

/** The first code point, first value and length of each Unicode range of enclosed numbers. */
const ENCLOSED_RANGES = [
  [0x2460, 1, 20],
  [0x2474, 1, 20],
  [0x2488, 1, 20],
  [0x24eb, 11, 10],
  [0x2776, 1, 10],
  [0x2780, 1, 10],
  [0x278a, 1, 10],
  [0x3251, 21, 15],
  [0x32b1, 36, 15],
];
const SYMBOL_NUMBER_PATTERN =
  /(?:[\u2460-\u249b\u24eb-\u24f4\u2776-\u2793\u3251-\u325f\u32b1-\u32bf]|(?:\d\u20e3){1,3}|🔟)[.．、)]?/g;

function getSymbolValue(symbol) {
  const codePoint = symbol.codePointAt(0);
  const range = ENCLOSED_RANGES.find(
    ([start, , length]) => codePoint >= start && codePoint < start + length,
  );
  return range ? codePoint - range[0] + range[1] : symbol.replace(/\D/g, '') || 10;
}

/** Rewrites enclosed numbers and keycap emoji as "7. ". */
export function expandSymbolNumbers(text) {
  return text.replace(SYMBOL_NUMBER_PATTERN, (symbol) => ` ${getSymbolValue(symbol)}. `);
}

const PREFIXES = [
  `(${createTermSource(`${HEADING_TERMS.waitlisted}, wl?, r, res, sub, [候備補]`)})`,
  `(${createTermSource(HEADING_TERMS.absent)})`,
  `(${createTermSource('player, 正取?, 零打, 臨打, 季租')})`,
  'no\\.?',
].join('|');
const NUMBER_PATTERN = new RegExp(
  `^(?:[^\\w${HAN}+$£€\\u00c0-\\u1fff]{0,4})(?:(?:${PREFIXES}) ?#?)?(\\d{1,6})(?!\\d)` +
    '(?:( ?[.．。、,:)\\]】>/\\-–—]{1,2}(?!\\d)|\\t|(?<![a-z] ?\\d{1,6})$)|[.．、)]|(?![:/~\\-]\\d| ?[位人名級點月元面]))',
  'i',
);
const PREFIX_STATUSES = ['waitlisted', 'absent', 'confirmed'];
const LETTER_MARKER_PATTERN = /^[a-z]\. /;
const BULLET_PATTERN =
  /^(?:[-–—*+>](?= |$)|[-–•·・‧∙◦‣⁃▪▫■□●○◎◆◇►▶▸➤→☐☑]|\*(?![^*]*\*)|\(?[a-z]\)|\(?[一二三四五六七八九十]{1,3}[、.．)]) ?(?:\[[ x]?\])?/i;

/**
 * Returns `{ number, status, content, isCertain }`, or null when `text` has no marker. A bullet has
 * `number` null. A number without punctuation, as in "3 courts", is not certain to be a marker,
 * and neither is a letter, which may be an initial.
 */
export function matchMarker(text) {
  const match = NUMBER_PATTERN.exec(text);
  if (match) {
    const status = PREFIX_STATUSES.find((_, index) => match[index + 1]) ?? null;
    const content = text.slice(match[0].length).trim();
    return { number: Number(match[4]), status, content, isCertain: match[5] !== undefined };
  }
  if (LETTER_MARKER_PATTERN.test(text)) {
    const number = text.charCodeAt(0) - 'a'.charCodeAt(0) + 1;
    return { number, status: null, content: text.slice(2).trim(), isCertain: false };
  }
  const bullet = BULLET_PATTERN.exec(text)?.[0];
  return bullet
    ? { number: null, status: null, content: text.slice(bullet.length).trim(), isCertain: true }
    : null;
}

const INLINE_NUMBER_PATTERN = new RegExp(
  `(?=[\\d候備])(?:[候備]補?|備取)?(?<![\\d+(./-]|\\b(?:l|lv|level|court) ?|\\+ )(\\d{1,6})(?:[.．、]|\\)(?= ?[^\\s\\d]))(?!\\d)`,
  'gi',
);

/** Splits "1. Amy 2. Bob" before each number that continues the sequence, `maxCount` at most. */
export function splitNumberedItems(text, maxCount) {
  if (!/\D\d+[.．、)]/.test(text)) {
    return [text];
  }
  const matches = [...text.matchAll(INLINE_NUMBER_PATTERN)];
  const startIndexes = [];
  let previousNumber = Infinity;
  matches.forEach((match, index) => {
    const number = Number(match[1]);
    const textBefore = text.slice(Math.max(0, match.index - 2), match.index);
    const isFirst =
      match.index === 0 ||
      (number === 1 && (/: ?$/.test(textBefore) || matches[index + 1]?.[1] === '2'));
    const isNext =
      number === previousNumber + 1 || (number > previousNumber && /\s$/.test(textBefore));
    if (isFirst || isNext) {
      startIndexes.push(match.index);
      previousNumber = number;
    }
  });
  return [0, ...startIndexes.slice(0, maxCount)]
    .map((startIndex, index) => text.slice(startIndex, startIndexes[index]).trim())
    .filter((item) => item !== '')
    .slice(0, maxCount);
}
