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
