import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Whether `text` is over `maxBytes` in UTF-8. It encodes only text whose length leaves that open. */
export function isOverByteLimit(text, maxBytes) {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) {
    return false;
  }
  return text.length > maxBytes || utf8fromStringLoose(text).length > maxBytes;
}
