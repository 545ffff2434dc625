/**
 * Turns pasted text into items, each classified without regard to its section. An item is
 * `{ type, lineNumber, followsBlank, entries, heading, number, status }`, and its type is:
 * - `slot`: text after a list marker, with no entries when the slot is empty;
 * - `heading`: `heading` is `{ type, isExact }`, and `entries` are the names on its line;
 * - `text`: any other line. `heading` is set when it may be a heading with extra words.
 */
import { getReplyStatus, matchChatMessage } from './chatMessages.js';
import { isNameList, parseEntries } from './entries.js';
import { findKeywordType, matchHeading } from './headings.js';
import { expandSymbolNumbers, matchMarker, splitNumberedItems } from './markers.js';
import { ALPHANUMERIC_PATTERN } from './patterns.js';

const INVISIBLE_PATTERN = /[\p{Cf}\ufe00-\ufe0f\u034f\ufffc]/gu;
const SPACE_PATTERN = /[^\S\t\n]{2,}|[^\S\t\n ]|[\0-\x08\x0e-\x1f\x7f-\x9f\u2800\u3164]/g;
/** Full-width digits and punctuation. The full stop is left out, since names use it. */
const FULL_WIDTH_PATTERN = /[！-－／-＠［-｀｛-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const DETAIL_EMOJI_PATTERN = /^[📍📅📆🗓💰💵💲⏰⏱⌚🕐-🕧⚠📢📣🔗🏟🏠🏢📞☎※]/u;
const STRIKETHROUGH_PATTERN = /^~[^~ ][^~]*~$/;

/** Removes invisible characters, and unifies spaces, widths and number symbols. */
export function normalizeCharacters(text) {
  const narrowText = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
  return expandSymbolNumbers(narrowText).replace(SPACE_PATTERN, ' ');
}

function createItem(type, entries, heading = null, marker = null) {
  return { type, entries, heading, number: marker?.number ?? null, status: marker?.status ?? null };
}

function readHeading(text) {
  const match = matchHeading(text);
  if (!match) {
    return null;
  }
  const { type, rest, isDelimited } = match;
  if (!ALPHANUMERIC_PATTERN.test(rest) || matchHeading(rest)?.rest === '') {
    return createItem('heading', [], { type, isExact: true });
  }
  const entries = parseEntries(rest);
  const hasNames = isNameList(entries) && (entries.length > 1 || (isDelimited && type !== 'group'));
  if (hasNames) {
    return createItem('heading', entries, { type, isExact: true });
  }
  return isDelimited ? createItem('heading', [], { type, isExact: false }) : null;
}

function readUnmarkedText(text) {
  const headingItem = readHeading(text);
  if (headingItem) {
    return headingItem;
  }
  const entries = DETAIL_EMOJI_PATTERN.test(text) ? [] : parseEntries(text);
  const type = findKeywordType(text);
  return createItem('text', entries, type ? { type, isExact: text.endsWith(':') } : null);
}

function readSlot(marker) {
  const { content, number } = marker;
  const headingItem = number === null || content.includes(':') ? readHeading(content) : null;
  if (headingItem && headingItem.heading.type !== 'group') {
    return headingItem;
  }
  const status = STRIKETHROUGH_PATTERN.test(content) ? 'absent' : marker.status;
  const entries = /^[\s_.…?\-–—()[\]]*$/.test(content) ? [] : parseEntries(content);
  return createItem('slot', entries, null, { number, status });
}

/** Splits `lines` into `{ text, marker, lineNumber, followsBlank, reply }` segments. */
function readSegments(lines) {
  const segments = [];
  let followsBlank = true;
  lines.forEach((rawLine, index) => {
    const line = rawLine.trim();
    if (!ALPHANUMERIC_PATTERN.test(line)) {
      followsBlank = true;
      return;
    }
    const chatMessage = matchChatMessage(line);
    const replyStatus = chatMessage && getReplyStatus(chatMessage.message);
    const texts = splitNumberedItems(chatMessage?.message ?? line);
    for (const text of texts.length > 0 ? texts : ['']) {
      const marker = replyStatus
        ? { number: null, status: replyStatus, content: chatMessage.sender, isCertain: true }
        : matchMarker(text);
      segments.push({
        text,
        marker,
        lineNumber: index + 1,
        followsBlank: followsBlank || !!chatMessage,
      });
      followsBlank = false;
    }
  });
  return segments;
}

/** A number without punctuation is a marker when it has a status prefix or is in a sequence. */
function hasMarker(segments, index) {
  const { marker, text } = segments[index];
  if (!marker || marker.isCertain) {
    return marker !== null;
  }
  return marker.status
    ? isNameList(parseEntries(marker.content)) && matchHeading(text)?.rest !== ''
    : segments[index - 1]?.marker?.number === marker.number - 1 ||
        segments[index + 1]?.marker?.number === marker.number + 1;
}

export function readItems(text) {
  const segments = readSegments(normalizeCharacters(text).split('\n'));
  return segments.map(({ text: segmentText, marker, lineNumber, followsBlank }, index) => {
    const item = hasMarker(segments, index) ? readSlot(marker) : readUnmarkedText(segmentText);
    item.text = segmentText;
    item.lineNumber = lineNumber;
    item.followsBlank = followsBlank;
    return item;
  });
}
