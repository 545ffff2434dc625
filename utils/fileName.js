import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const MAX_FILE_NAME_BYTES = 255;
const DEFAULT_BASE_NAME = 'RallyRota';

/** Rejected by a file system, or special in a file URI. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Bidi_Control}<>:"/\\|?*#%[\]{}^`]/gu;
const WINDOWS_DEVICE_NAME = /^(?=(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$))/i;

function countUtf8Bytes(text) {
  return utf8fromStringLoose(text).length;
}

function truncateToBytes(text, maxBytes) {
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    // Apple's file systems store the decomposed form, which can be the longer one.
    byteCount += Math.max(countUtf8Bytes(character), countUtf8Bytes(character.normalize('NFD')));
    if (byteCount > maxBytes) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns `baseName.extension` as a valid file name. `extension` has no leading dot. */
export function createFileName(baseName, extension) {
  const suffix = `.${extension}`;
  const safeName = baseName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
    .replace(WINDOWS_DEVICE_NAME, '_');
  const truncatedName = truncateToBytes(safeName, MAX_FILE_NAME_BYTES - countUtf8Bytes(suffix));
  return (truncatedName.replace(/[. ]+$/, '') || DEFAULT_BASE_NAME) + suffix;
}
