/**
 * Turns pasted text into items, each classified without regard to its section. An item is
 * `{ type, text, lineNumber, followsBlank, entries, hasNames, heading, number, status }`, where
 * `heading` is `{ type, isExact }` or null. Its type is:
 * - `slot`: the text after a list marker, with no entries when the slot is empty;
 * - `heading`: a line that starts with a heading, with the entries that follow on that line;
 * - `text`: any other line, with `heading` set when it holds a keyword among other words.
 */
import { normalizeCharacters } from './characters.js';
import { isNameList, MAX_ENTRY_COUNT, parseEntries } from './entries.js';
import { findKeywordType, hasTimeRange, matchHeading } from './headings.js';
import { ALPHANUMERIC_PATTERN } from './patterns.js';
import { readSegments } from './segments.js';

const DETAIL_EMOJI_PATTERN = /^[📍📅📆🗓💰💵💲⏰⏱⌚🕐-🕧⚠📢📣🔗🏟🏠🏢📞☎※]/u;
const STRIKETHROUGH_PATTERN = /^~[^~ ][^~]*~$/;
const EMPTY_SLOT_PATTERN = /^[\s_.…?\-–—()[\]]*$/;
const LEADING_COUNT_PATTERN = /^\d{1,3} (?=[a-z])/i;

function createItem(type, text, entries, heading) {
  const hasNames = isNameList(entries);
  return {
    type,
    text,
    lineNumber: 0,
    followsBlank: false,
    entries,
    hasNames,
    heading,
    number: null,
    status: null,
  };
}

function readHeading(text) {
  const match = matchHeading(text);
  if (!match) {
    return null;
  }
  const { type, rest, isDelimited } = match;
  const restMatch = ALPHANUMERIC_PATTERN.test(rest) ? matchHeading(rest) : { type, rest: '' };
  if (restMatch?.rest === '') {
    return createItem('heading', text, [], {
      type: type === 'group' ? restMatch.type : type,
      isExact: true,
    });
  }
  const entries = parseEntries(rest);
  // One name after a time slot is more often a venue than a player.
  if (isNameList(entries) && (entries.length > 1 || (isDelimited && type !== 'group'))) {
    return createItem('heading', text, entries, { type, isExact: true });
  }
  return isDelimited ? createItem('heading', text, [], { type, isExact: false }) : null;
}

/** Reads a heading that starts with a count: "12 attending". */
function readCountHeading(text) {
  const match =
    LEADING_COUNT_PATTERN.test(text) && matchHeading(text.replace(LEADING_COUNT_PATTERN, ''));
  return match?.rest === ''
    ? createItem('heading', text, [], { type: match.type, isExact: false })
    : null;
}

function readText(text) {
  const item = createItem(
    'text',
    text,
    DETAIL_EMOJI_PATTERN.test(text) ? [] : parseEntries(text),
    null,
  );
  const keywordType = (!item.hasNames || item.entries[0].status) && findKeywordType(text);
  const type = keywordType || (hasTimeRange(text) && 'group');
  item.heading = type ? { type, isExact: false } : null;
  return item;
}

function readSlot({ content, number, status }) {
  const headingItem = number === null || content.includes(':') ? readHeading(content) : null;
  const type = headingItem?.heading.type;
  // In a slot, "Friday" and "Host" stand for a player.
  if (type && type !== 'group' && (type !== 'organizers' || content.includes(':'))) {
    return headingItem;
  }
  const item = createItem(
    'slot',
    content,
    EMPTY_SLOT_PATTERN.test(content) ? [] : parseEntries(content),
    null,
  );
  item.number = number;
  item.status = STRIKETHROUGH_PATTERN.test(content) ? 'absent' : status;
  return item;
}

/** An uncertain marker counts when it is in a sequence, or opens a further list before a name. */
function hasMarker(segments, index, lastNumber) {
  const { marker, text } = segments[index];
  if (!marker || marker.isCertain) {
    return marker !== null;
  }
  const { number, status, content } = marker;
  const isInSequence =
    segments[index - 1]?.marker?.number === number - 1 ||
    segments[index + 1]?.marker?.number === number + 1;
  if (isInSequence && !status) {
    return true;
  }
  const isExpected =
    status ||
    (lastNumber > 0 && (number === 1 || number === lastNumber + 1) && !/^[a-z]/.test(content));
  return isExpected && isNameList(parseEntries(content)) && matchHeading(text)?.rest !== '';
}

/** Returns `{ items, isTruncated }`. Reading stops at MAX_ENTRY_COUNT entries. */
export function readItems(text) {
  const segments = readSegments(normalizeCharacters(text).split('\n'), MAX_ENTRY_COUNT);
  const items = [];
  let entryCount = 0;
  let lastNumber = 0;
  for (let index = 0; index < segments.length && entryCount < MAX_ENTRY_COUNT; index += 1) {
    const segment = segments[index];
    const item = hasMarker(segments, index, lastNumber)
      ? readSlot(segment.marker)
      : (readHeading(segment.text) ?? readCountHeading(segment.text) ?? readText(segment.text));
    item.lineNumber = segment.lineNumber;
    item.followsBlank = segment.followsBlank;
    items.push(item);
    lastNumber = item.number ?? lastNumber;
    entryCount += item.entries.length || 1;
  }
  return { items, isTruncated: entryCount >= MAX_ENTRY_COUNT };
}
