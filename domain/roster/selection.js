/** Decides which entries of each item are players, from the item's context. */
import { isNameList, isPlainName } from './entries.js';
import { createTermSource } from './patterns.js';
import { PLAYER_STATUSES } from './sections.js';
import { SIGN_OFF_TERMS } from './vocabulary.js';

const SIGN_OFF_PATTERN = new RegExp(`^${createTermSource(SIGN_OFF_TERMS)},?$`, 'i');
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

/** After a capitalized name, text in lower case is a remark: "Tom, back next month". */
function selectSlotEntries({ entries }) {
  if (!SLOT_NAME_KINDS.includes(entries[0]?.kind)) {
    return [];
  }
  const isLowerCase = ({ name }) => /^[a-z]/.test(name);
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

/** True when a line with no marker, `items[index]`, is in a position where names are expected. */
function acceptsUnmarkedNames({ items, origin, type }, index, { hasSlots, isPreamble }) {
  const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];
  if (previous && SIGN_OFF_PATTERN.test(previous.text) && !item.followsBlank) {
    return false;
  }
  if (item.entries[0].status === 'absent' || item.entries.length > 2) {
    return true;
  }
  if (hasSlots) {
    const isBetweenSlots = previous?.type === 'slot' && next?.type === 'slot' && !item.followsBlank;
    return isBetweenSlots || (origin === 'keyword' && index === 1 && item.entries.length > 1);
  }
  return !isPreamble || type !== 'confirmed';
}

/** Calls `visit(item, playerEntries, section)` for each item in order. */
export function selectPlayerEntries(sections, visit) {
  const playerSlots = findPlayerSlots(sections);
  const listStartIndex = findListStart(sections, playerSlots);
  sections.forEach((section, sectionIndex) => {
    const context = {
      hasSlots: section.items.some((item) => playerSlots.has(item)),
      isPreamble: sectionIndex < listStartIndex,
    };
    const selectEntries = (item, index) => {
      if (item.type === 'slot') {
        return playerSlots.has(item) ? selectSlotEntries(item) : [];
      }
      const isAccepted =
        isNameList(item.entries) &&
        (item.type === 'heading' ||
          ((index > 0 || section.origin === 'none') &&
            acceptsUnmarkedNames(section, index, context)));
      return isAccepted ? item.entries.filter(isPlainName) : [];
    };
    const hasPlayers = PLAYER_STATUSES.includes(section.type);
    section.items.forEach((item, index) =>
      visit(item, hasPlayers ? selectEntries(item, index) : [], section),
    );
  });
}
