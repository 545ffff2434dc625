import { sumBy } from './collections.js';

const FIRST_WIDE_CODE_POINT = 0x2e80;

/** The approximate width of one bold character, in em. */
function estimateCharacterWidth(character) {
  if (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT || /[MWmw]/.test(character)) {
    return 1;
  }
  if (/[fijlrtI .,'()-]/.test(character)) {
    return 0.37;
  }
  return /[A-Z]/.test(character) ? 0.74 : 0.63;
}

/** The largest whole font size from `min` to `max` at which each of `lines` fits `width`. */
export function fitFontSize(lines, width, { min, max }) {
  const lineWidths = lines.map((line) => sumBy([...line], estimateCharacterWidth));
  return Math.floor(Math.max(min, Math.min(max, width / Math.max(1, ...lineWidths))));
}
