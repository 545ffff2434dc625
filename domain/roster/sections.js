/**
 * Groups items into sections, `{ type, origin, items, nameCount }`. `type` is a player status,
 * `organizers` or `notes`. `origin` is what started the section: `keyword` (a heading such as
 * "Waitlist"), `group` (a time slot or a court) or `none` (the start, or restarted numbering).
 */

/** In ascending order of precedence for a name that is listed under several. */
export const PLAYER_STATUSES = ['waitlisted', 'confirmed', 'absent'];

/** `groupType` is the type that a following time slot, court or restarted numbering gets. */
function createSection(type, origin, groupType = 'confirmed') {
  return { type, origin, groupType, items: [], nameCount: 0, lastSlot: null };
}

function hasList({ nameCount, lastSlot, origin }) {
  const minNameCount = origin === 'keyword' || lastSlot ? 1 : 2;
  return nameCount >= minNameCount || lastSlot?.number > 0;
}

/** Event apps print a role, such as "Host", on the line below a name. */
function isRoleLine(item, section, previousItem) {
  return (
    item.heading.type === 'organizers' &&
    section.origin === 'keyword' &&
    previousItem.type === 'text' &&
    previousItem.hasNames &&
    !item.followsBlank &&
    !item.text.includes(':')
  );
}

function startsSection(item, section, previousItem, nextItem) {
  const { type, isExact } = item.heading;
  if (isExact) {
    return !isRoleLine(item, section, previousItem);
  }
  const precedesList = nextItem?.type === 'slot' && (nextItem.number ?? 1) === 1;
  if (item.type === 'text' && (item.hasNames || type === 'group') && !precedesList) {
    return false;
  }
  if (type === 'confirmed' || type === 'group') {
    return item.type === 'heading' || item.followsBlank || hasList(section);
  }
  // A status keyword among other words is a heading after a list, and a rule before one.
  return PLAYER_STATUSES.includes(type) && hasList(section);
}

function createHeadingSection(item, section) {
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
function endsSection(item, { type, items, lastSlot }, previousItem) {
  const hasInlineText = items[0]?.type === 'heading' && items[0].entries.length > 0;
  const followsParagraph = items.length > 1 && item.followsBlank;
  if (type === 'organizers' && (hasInlineText || (followsParagraph && item.number === null))) {
    return true;
  }
  if (item.number !== 1 || item.status !== null) {
    return false;
  }
  if (lastSlot) {
    // Some lists number every slot 1.
    return previousItem.number !== 1 || item.followsBlank;
  }
  return hasInlineText || (!PLAYER_STATUSES.includes(type) && followsParagraph);
}

/** When no other section lists confirmed players, a heading such as "Info" was only a title. */
function promoteNotes(sections) {
  if (!sections.some((section) => section.type === 'confirmed' && hasList(section))) {
    const notes = sections.find(({ type, lastSlot }) => type === 'notes' && lastSlot);
    if (notes) {
      notes.type = 'confirmed';
      notes.origin = 'group';
    }
  }
}

export function groupSections(items) {
  let section = createSection('confirmed', 'none');
  const sections = [section];
  items.forEach((item, index) => {
    if (item.heading && startsSection(item, section, items[index - 1], items[index + 1])) {
      section = createHeadingSection(item, section);
      sections.push(section);
    } else if (endsSection(item, section, items[index - 1])) {
      section = createSection(section.groupType, 'none', section.groupType);
      sections.push(section);
    }
    section.items.push(item);
    section.nameCount += item.hasNames ? item.entries.length : 0;
    if (item.type === 'slot') {
      section.lastSlot = item;
    }
  });
  promoteNotes(sections);
  return sections;
}
