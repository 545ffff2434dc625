/**
 * Groups items into sections, `{ type, origin, items }`. `type` is a player status, `organizers` or
 * `notes`. `origin` is what started the section: `keyword` (a heading such as "Waitlist"), `group`
 * (a time slot or a court) or `none` (the start of the text, or numbering that restarts).
 */
import { isNameList } from './entries.js';

export const PLAYER_STATUSES = ['waitlisted', 'confirmed', 'absent'];

function createSection(type, origin, groupType = 'confirmed') {
  // `groupType` is the type that the next time slot or court heading gets.
  return { type, origin, groupType, items: [], nameCount: 0, lastSlot: null };
}

function hasList(section) {
  return (
    section.nameCount > 1 ||
    section.lastSlot?.number > 0 ||
    (section.nameCount > 0 && (section.lastSlot !== null || section.origin === 'keyword'))
  );
}

/** A keyword among other words is a heading only after a list; before one, it is a rule. */
function startsSection(item, section, previousItem) {
  const { type, isExact } = item.heading;
  if (item.type === 'text' && item.entries[0]?.status === 'absent' && isNameList(item.entries)) {
    return false;
  }
  if (type === 'organizers' && previousItem?.type === 'text' && !item.followsBlank) {
    // Event apps print a role on the line after a name.
    return (
      !isNameList(previousItem.entries) || section.origin === 'none' || item.text.includes(':')
    );
  }
  if (isExact || type === 'confirmed' || type === 'group') {
    return (
      isExact ||
      item.type === 'heading' ||
      (section.lastSlot === null && item.followsBlank && section.origin === 'keyword')
    );
  }
  return PLAYER_STATUSES.includes(type) && hasList(section);
}

function startHeadingSection(item, section) {
  if (item.heading.type !== 'group') {
    return createSection(item.heading.type, 'keyword');
  }
  const isSubheading =
    section.origin === 'keyword' &&
    section.items.length === 1 &&
    section.nameCount === 0 &&
    !item.followsBlank;
  const type = isSubheading ? section.type : section.groupType;
  return createSection(type, 'group', PLAYER_STATUSES.includes(type) ? type : 'confirmed');
}

/** True when `item` is outside `section`, although no heading separates them. */
function endsSection(item, section, previousItem) {
  const hasInlineNames =
    section.items[0]?.type === 'heading' && section.items[0].entries.length > 0;
  const hasBody = section.items.length > 1;
  if (
    section.type === 'organizers' &&
    (hasInlineNames || (hasBody && item.followsBlank && item.number === null))
  ) {
    return true;
  }
  if (item.number !== 1 || item.status !== null) {
    return false;
  }
  if (section.lastSlot) {
    return previousItem.number !== 1 || item.followsBlank;
  }
  return (
    hasInlineNames || (!PLAYER_STATUSES.includes(section.type) && hasBody && item.followsBlank)
  );
}

export function groupSections(items) {
  let section = createSection('confirmed', 'none');
  const sections = [section];
  items.forEach((item, index) => {
    const previousItem = items[index - 1];
    if (item.heading && startsSection(item, section, previousItem)) {
      section = startHeadingSection(item, section);
      sections.push(section);
    } else if (endsSection(item, section, previousItem)) {
      section = createSection(section.groupType, 'none', section.groupType);
      sections.push(section);
    }
    section.items.push(item);
    section.nameCount += isNameList(item.entries) ? item.entries.length : 0;
    if (item.type === 'slot') {
      section.lastSlot = item;
    }
  });
  return sections;
}
