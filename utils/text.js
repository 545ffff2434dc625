export function countCodePoints(text) {
  return [...text].length;
}

/** Returns a comparison key for `text` that ignores case, accents, width and repeated spaces. */
export function normalizeForSearch(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes emoji and symbols, which a voice would read out by name. */
export function removeSymbols(text) {
  return text
    .replace(/[\p{S}\p{Extended_Pictographic}\p{Cf}*#_@/\\]|\u20e3|\ufe0f/gu, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The first letter or digit of `name`, in upper case; otherwise its first code point. */
export function getInitial(name) {
  return (name.match(/[\p{L}\p{N}]/u)?.[0] ?? [...name][0] ?? '').toUpperCase();
}

/** Parses typed digits, full-width ones too. Blank text gives null, and other text NaN. */
export function parseTypedInteger(text) {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Orders text by UTF-16 code unit. */
export function compareText(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
