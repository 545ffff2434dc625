/** Decides which entries of each item are players, from the item's context. */
import { isPlainName } from './entries.js';
import { createTermSource } from './patterns.js';
import { PLAYER_STATUSES } from './sections.js';
import { SIGN_OFF_TERMS } from './vocabulary.js';

const SIGN_OFF_PATTERN = new RegExp(`^${createTermSource(SIGN_OFF_TERMS)},?$`, 'i');
const MIN_PLAIN_LIST_LENGTH = 3;
/** Fewer parts between commas may be an address. */
const MIN_ENUMERATION_LENGTH = 4;
const SLOT_NAME_KINDS = ['name', 'prose', 'topic'];

/** Returns the runs of adjacent slots that have the same kind of marker. */
function splitSlotRuns(items) {
  const runs = [];
  items.forEach((item, index) => {
    if (item.type !== 'slot') {
      return;
    }
    const previous = items[index - 1];
    const isContinued =
      previous?.type === 'slot' &&
      (item.number === null
        ? previous.number === null && !item.followsBlank
        : previous.number !== null);
    if (isContinued) {
      runs[runs.length - 1].push(item);
    } else {
      runs.push([item]);
    }
  });
  return runs;
}

/** True for numbered rules and bulleted event details. */
function isNoticeRun(run) {
  const kinds = run.map(({ entries }) => entries[0]?.kind ?? 'placeholder');
  const count = (kind) => kinds.filter((other) => other === kind).length;
  const noticeCount = count('notice') + (run[0].number === null ? count('topic') : 0);
  return noticeCount > 0 && count('notice') + count('topic') + count('prose') > count('name');
}

function isLowerCase({ name }) {
  return /^[a-z]/.test(name);
}

/** After a capitalized name, text in lower case is a remark: "Tom, back next month". */
function selectSlotEntries({ entries }) {
  if (!SLOT_NAME_KINDS.includes(entries[0]?.kind)) {
    return [];
  }
  return entries.filter(
    (entry, index) =>
      index === 0 || (isPlainName(entry) && (!isLowerCase(entry) || isLowerCase(entries[0]))),
  );
}

function findPlayerSlots(sections) {
  return new Set(
    sections.flatMap(({ items }) =>
      splitSlotRuns(items)
        .filter((run) => !isNoticeRun(run))
        .flat(),
    ),
  );
}

/** Returns the index of the section where the confirmed players explicitly start, or -1. */
function findListStart(sections, playerSlots) {
  return sections.findIndex(
    ({ type, origin, items, nameCount }) =>
      type === 'confirmed' &&
      (items.some((item) => playerSlots.has(item)) ||
        (origin === 'keyword' && items[0].type === 'heading' && nameCount > 0)),
  );
}

/** True when most lines of a section are names, too many to be a title and a venue. */
function isPlainList({ items, nameCount }) {
  return (
    nameCount >= MIN_PLAIN_LIST_LENGTH &&
    items.filter((item) => item.hasNames).length >= items.length * 0.75
  );
}

/**
 * Returns the index at which the names with no marker end. Beside a list with markers, they are one
 * paragraph, and a lone name under a date is a venue.
 */
function findUnmarkedEnd({ items, origin, nameCount }) {
  if (origin === 'group' && nameCount < 2) {
    return 0;
  }
  const startIndex = items.findIndex((item) => item.hasNames);
  const isDoubleSpaced = startIndex > 0 && items[startIndex].followsBlank;
  const endIndex = items.findIndex(
    (item, index) => index > startIndex && item.followsBlank && !(isDoubleSpaced && item.hasNames),
  );
  return endIndex < 0 || origin === 'none' ? items.length : endIndex;
}

/** True when `items[index]`, a line with no marker, is in a position where names are expected. */
function acceptsUnmarkedNames({ items, origin }, index, context) {
  const { firstSlotIndex, hasLeadingNames, endIndex } = context;
  const previous = items[index - 1];
  const { entries, followsBlank } = items[index];
  const isHeading = index === 0 && origin !== 'none';
  if (isHeading || (previous && !followsBlank && SIGN_OFF_PATTERN.test(previous.text))) {
    return false;
  }
  const isEnumeration = entries.length >= (origin === 'keyword' ? 2 : MIN_ENUMERATION_LENGTH);
  if (isEnumeration || entries[0].status === 'absent') {
    return true;
  }
  if (firstSlotIndex < 0) {
    return index < endIndex;
  }
  return index < firstSlotIndex
    ? hasLeadingNames
    : previous.type === 'slot' && items[index + 1]?.type === 'slot' && !followsBlank;
}

/** True when a heading has several lines of names, and nothing else, above its first slot. */
function hasNamesAboveSlots({ items, origin }, firstSlotIndex) {
  return (
    origin === 'keyword' &&
    firstSlotIndex > 2 &&
    items.slice(1, firstSlotIndex).every((item) => item.hasNames)
  );
}

/** Calls `visit(item, playerEntries, section)` for each item in order. */
export function selectPlayerEntries(sections, visit) {
  const playerSlots = findPlayerSlots(sections);
  const listStartIndex = findListStart(sections, playerSlots);
  sections.forEach((section, sectionIndex) => {
    const { type, items } = section;
    const isPreamble =
      sectionIndex < listStartIndex && type === 'confirmed' && !isPlainList(section);
    const endIndex = playerSlots.size > 0 ? findUnmarkedEnd(section) : items.length;
    const firstSlotIndex = items.findIndex((item) => playerSlots.has(item));
    const context = {
      firstSlotIndex,
      hasLeadingNames: hasNamesAboveSlots(section, firstSlotIndex),
      endIndex: isPreamble ? 0 : endIndex,
    };
    const selectEntries = (item, index) => {
      if (item.type === 'slot') {
        return playerSlots.has(item) ? selectSlotEntries(item) : [];
      }
      const isAccepted =
        item.hasNames && (item.type === 'heading' || acceptsUnmarkedNames(section, index, context));
      return isAccepted ? item.entries.filter(isPlainName) : [];
    };
    const hasPlayers = PLAYER_STATUSES.includes(type);
    items.forEach((item, index) =>
      visit(item, hasPlayers ? selectEntries(item, index) : [], section),
    );
  });
}
