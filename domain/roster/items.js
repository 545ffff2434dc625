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

/** Bounds the parsing time of pathological text, in the units of `estimateCost`. */
const MAX_TOTAL_COST = 650_000;
const MIN_TEXT_COST = 12;

const DETAIL_EMOJI_PATTERN = /^[📍📅📆🗓💰💵💲⏰⏱⌚🕐-🕧⚠📢📣🔗🏟🏠🏢📞☎※]/u;
const STRIKETHROUGH_PATTERN = /^~[^~ ][^~]*~$/;
const EMPTY_SLOT_PATTERN = /^[\s_.…?\-–—()[\]]*$/;
const LEADING_COUNT_PATTERN = /^\d{1,3} (?=[a-z])/i;

function createContent(type, text, entries, heading) {
  return { type, text, entries, hasNames: isNameList(entries), heading };
}

function readHeading(text) {
  const match = matchHeading(text);
  if (!match) {
    return null;
  }
  const { type, rest, isDelimited } = match;
  const restMatch = ALPHANUMERIC_PATTERN.test(rest) ? matchHeading(rest) : { type, rest: '' };
  if (restMatch?.rest === '') {
    return createContent('heading', text, [], {
      type: type === 'group' ? restMatch.type : type,
      isExact: true,
    });
  }
  const entries = parseEntries(rest);
  // One name after a time slot is more often a venue than a player.
  if (isNameList(entries) && (entries.length > 1 || (isDelimited && type !== 'group'))) {
    return createContent('heading', text, entries, { type, isExact: true });
  }
  return isDelimited ? createContent('heading', text, [], { type, isExact: false }) : null;
}

/** Reads a heading that starts with a count: "12 attending". */
function readCountHeading(text) {
  const match =
    LEADING_COUNT_PATTERN.test(text) && matchHeading(text.replace(LEADING_COUNT_PATTERN, ''));
  return match?.rest === ''
    ? createContent('heading', text, [], { type: match.type, isExact: false })
    : null;
}

function readText(text) {
  const entries = DETAIL_EMOJI_PATTERN.test(text) ? [] : parseEntries(text);
  const content = createContent('text', text, entries, null);
  const keywordType = (!content.hasNames || entries[0].status) && findKeywordType(text);
  const type = keywordType || (hasTimeRange(text) && 'group');
  return type ? { ...content, heading: { type, isExact: false } } : content;
}

function readUnmarkedLine(text) {
  return readHeading(text) ?? readCountHeading(text) ?? readText(text);
}

function readSlot(text) {
  return createContent('slot', text, EMPTY_SLOT_PATTERN.test(text) ? [] : parseEntries(text), null);
}

/** A heading can have a bullet, but "Friday" and "Host" after a bullet stand for a player. */
function readBullet(text) {
  const content = readHeading(text);
  const type = content?.heading.type;
  const isHeading = type && type !== 'group' && (type !== 'organizers' || text.includes(':'));
  return isHeading ? content : readSlot(text);
}

function readNumberedSlot(text) {
  return text.includes(':') ? readBullet(text) : readSlot(text);
}

function getSlotStatus({ content, status }) {
  return content.startsWith('~') && STRIKETHROUGH_PATTERN.test(content) ? 'absent' : status;
}

/**
 * Bare names cost next to nothing. Punctuation, emoji and Chinese trigger more rules than ASCII
 * words, and text that may be a heading is read twice.
 */
function estimateCost({ type, text, entries }) {
  if (entries.length > 0 && entries.every(({ isBare }) => isBare)) {
    return 0;
  }
  const cost = Math.max(text.length, MIN_TEXT_COST) + text.replace(/[\w ]+/g, '').length;
  return type === 'slot' && !text.includes(':') ? cost : 2 * cost;
}

/** A chat log reposts its list many times, so each distinct text is read and charged for once. */
function createCachedReader() {
  const caches = new Map(
    [readUnmarkedLine, readBullet, readNumberedSlot].map((read) => [read, new Map()]),
  );
  let totalCost = 0;
  return {
    hasBudget: () => totalCost < MAX_TOTAL_COST,
    readContent(text, read) {
      const cache = caches.get(read);
      if (!cache.has(text)) {
        const content = read(text);
        cache.set(text, content);
        totalCost += estimateCost(content);
      }
      return cache.get(text);
    },
  };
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

/** Returns `{ items, isTruncated }`. Reading stops at MAX_ENTRY_COUNT or MAX_TOTAL_COST. */
export function readItems(text) {
  const segments = readSegments(normalizeCharacters(text).split('\n'), MAX_ENTRY_COUNT);
  const { readContent, hasBudget } = createCachedReader();
  const items = [];
  let entryCount = 0;
  let lastNumber = 0;
  for (const [index, segment] of segments.entries()) {
    if (entryCount >= MAX_ENTRY_COUNT || !hasBudget()) {
      break;
    }
    const { marker, lineNumber, followsBlank } = segment;
    const isSlot = hasMarker(segments, index, lastNumber);
    const content = isSlot
      ? readContent(marker.content, marker.number === null ? readBullet : readNumberedSlot)
      : readContent(segment.text, readUnmarkedLine);
    const { type, entries, hasNames, heading } = content;
    const number = type === 'slot' ? marker.number : null;
    const status = type === 'slot' ? getSlotStatus(marker) : null;
    const item = {
      type,
      text: content.text,
      entries,
      hasNames,
      heading,
      number,
      status,
      lineNumber,
      followsBlank,
    };
    items.push(item);
    lastNumber = item.number ?? lastNumber;
    entryCount += item.entries.length || 1;
  }
  return { items, isTruncated: entryCount >= MAX_ENTRY_COUNT || items.length < segments.length };
}
