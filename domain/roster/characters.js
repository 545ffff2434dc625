/** Character-level cleaning of pasted text. */
import { expandSymbolNumbers } from './markers.js';

const INVISIBLE_PATTERN = /[\p{Cf}\ufe00-\ufe0f\u034f\ufffc]/gu;
const SPACE_PATTERN = /[^\S\t\n]{2,}|[^\S\t\n ]|[\0-\x08\x0e-\x1f\x7f-\x9f\u2800\u3164]/g;
/** Full-width digits and punctuation. The full stop is left out, since names use it. */
const FULL_WIDTH_PATTERN = /[！-－／-＠［-｀｛-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** "○" masks a character of a name, and U+FFFD stands for one that could not be decoded. */
const EMOJI_PATTERN = /(?:(?![ -~○\ufffd])[\p{So}\p{Extended_Pictographic}\p{Emoji_Modifier}])+/gu;

const WORD_CHARACTERS = '\\p{L}\\p{N}\\p{M}\\ufffd';
const WORDS_PATTERN = new RegExp(`[${WORD_CHARACTERS}](?:.*[${WORD_CHARACTERS}])?`, 'u');
const ABBREVIATION_PATTERN = /(?:^|[ .])(?:[a-zÀ-ž]|[js]r)$/i;

/** Removes invisible characters, and unifies spaces, widths and number symbols. */
export function normalizeCharacters(text) {
  const narrowText = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
  return expandSymbolNumbers(narrowText).replace(SPACE_PATTERN, ' ');
}

/** An emoji after a Latin letter may separate two words, so it becomes a space. */
export function removeEmoji(text) {
  return text.replace(EMOJI_PATTERN, (_, index) =>
    /[a-z]/i.test(text.charAt(index - 1)) ? ' ' : '',
  );
}

/**
 * Removes punctuation from both ends. A leading apostrophe, the full stop of an initial and the
 * quotation mark that closes a nickname stay.
 */
export function trimPunctuation(text) {
  const match = WORDS_PATTERN.exec(text);
  if (!match) {
    return '';
  }
  const words = match[0].replace(/\s{2,}|\t/g, ' ');
  const before = text.charAt(match.index - 1);
  const after = text.charAt(match.index + match[0].length);
  const isPrefixKept = (before === "'" || before === '‘') && !/['’]/.test(after);
  const isSuffixKept =
    after === '.'
      ? ABBREVIATION_PATTERN.test(words)
      : (after === '"' || after === '”') && /["“]/.test(words);
  return (isPrefixKept ? before : '') + words + (isSuffixKept ? after : '');
}
