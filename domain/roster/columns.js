/**
 * Finds the columns of a table, as `{ nameIndexes, nameSeparator, ratingIndex }`. The cells at
 * `nameIndexes` join into one name, and `ratingIndex` is -1 when there is no rating.
 */
import { createRange } from '../../utils/collections.js';

import { parseLevel } from './levels.js';
import { classifyText, hasEventDetail } from './notices.js';
import { createTermPattern } from './patterns.js';

const MAX_HEADER_LENGTH = 120;

/** A header with one of these describes someone or something other than the player. */
const OTHER_SUBJECT_PATTERN = createTermPattern(`team, emergency, event, club, partner, parent,
  guardian, kin, venue, group, session, company, school, court, location, file, sheet, ticket, item,
  organi[sz]er, host, buyer, bank, account, membership, guest of, referr\\w+, user, middle, phonetic,
  隊名, 隊伍, 球隊, 緊急, 活動, 搭檔, 家長, 介紹人, 推薦人, 匯款, 場地, 場次`);
const OWN_NAME_PATTERN = createTermPattern(
  '(?:member|player|your)(?: s)? (?:full )?name, 您的姓名',
);
const OTHER_LEVEL_PATTERN = createTermPattern('membership, partner, ticket, 搭檔, 會員等級');

/** Column roles. A header takes the first one that matches it. */
const ROLE_PATTERNS = Object.entries({
  fullName: `full ?names?, first (?:and )?last, last first, ^names?$, ^姓 ?名$, 全名`,
  firstName: `(?:first|given|fore|christian) ?names?, ^first$`,
  lastName: `(?:last|family|sur) ?names?, ^last$`,
  chineseSurname: `^姓氏?$`,
  nickname: `nick ?names?, (?:display|preferred|line|contact|english) name, 暱稱, 綽號, 稱呼, (?<=line )名稱`,
  name: `names?, 姓名, 名字, 大名, ^名$`,
  rating: `ratings?, levels?, lvl?, 程度, 等級, 級數, 分級, 級別`,
  skill: `skill, grade, ability, standard, dupr, ntrp, 實力, 能力`,
  person: `^(?:player|member|participant|attendee|person|guest)s?$, ^who,
    ^(?:球友|球員|選手|會員|成員|隊員|學員|參加者|報名[者人])(?:名稱)?$, ^名稱$`,
  other: `e ?mail, phone, mobile, timestamp, date, status, notes?, comments?, paid, fee, gender, id,
    ^no$, tags, 時間, 電話, 手機, 郵件, 信箱, 備註, 編號, 序號, 性別, 費`,
}).map(([role, terms]) => ({ role, pattern: createTermPattern(terms) }));

/** Splits camelCase and snake_case, and replaces punctuation with spaces. */
function splitWords(text) {
  return text
    .replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function getRole(cell) {
  const header = cell.slice(0, MAX_HEADER_LENGTH).normalize('NFKC');
  const words = splitWords(header);
  const role = ROLE_PATTERNS.find(({ pattern }) => pattern.test(words))?.role ?? null;
  // A hint in brackets, as in "Name (as on your club card)", does not change the subject.
  const subject = splitWords(header.split(/[(\n]/)[0]);
  const isForeign =
    role === 'rating' || role === 'skill'
      ? OTHER_LEVEL_PATTERN.test(subject)
      : OTHER_SUBJECT_PATTERN.test(subject) && !OWN_NAME_PATTERN.test(subject);
  return role && isForeign ? 'other' : role;
}

/** The roles that form a name, in order of preference. */
const NAME_LAYOUTS = [
  ['firstName', 'lastName'],
  ['fullName', 'lastName'],
  ['fullName'],
  ['chineseSurname', 'name'],
  ['name', 'lastName'],
  ['name'],
  ['firstName'],
  ['person'],
  ['nickname'],
  ['lastName'],
];

function findRatingIndex(roles) {
  return roles.indexOf(roles.includes('rating') ? 'rating' : 'skill');
}

/**
 * Returns the columns, with a `score` that ranks candidate rows and `isExport` for the app's own
 * header. Returns null when no cell is the header of a name.
 */
export function matchHeaderRow(cells) {
  const roles = cells.map(getRole);
  const layout = NAME_LAYOUTS.find((layoutRoles) =>
    layoutRoles.every((role) => roles.includes(role)),
  );
  if (!layout) {
    return null;
  }
  return {
    nameIndexes: layout.map((role) => roles.indexOf(role)),
    nameSeparator: layout[0] === 'chineseSurname' ? '' : ' ',
    ratingIndex: findRatingIndex(roles),
    isExport: cells[0] === 'name' && cells[1] === 'rating',
    score: roles.filter(Boolean).length + (layout[0] === 'fullName' ? 0.5 : 0),
  };
}

export function isNameCell(cell) {
  const text = cell.slice(0, MAX_HEADER_LENGTH);
  return (
    !text.includes('@') &&
    !hasEventDetail(text) &&
    classifyText(text) === 'name' &&
    parseLevel(text).rating === null
  );
}

/** True when the first of `cellRows` is a header, although none of its cells is a known name. */
export function hasUnknownHeader(cellRows) {
  const [roles, ...bodyRoles] = cellRows.map((cells) => cells.map(getRole));
  const headerRoles = roles.filter(
    (role, index) => role && !bodyRoles.some((row) => row[index] === role),
  );
  return bodyRoles.length > 0 && (headerRoles.length > 1 || headerRoles.includes('rating'));
}

/** Infers the columns from the values in `cellRows`, for a table with no known name header. */
export function inferColumns(cellRows, headerCells = []) {
  const roles = headerCells.map(getRole);
  const columnIndexes = createRange(Math.max(...cellRows.map((cells) => cells.length)));
  const findColumn = (predicate, startIndex) =>
    columnIndexes.findIndex((index) => {
      const cells = cellRows.map((row) => row[index]).filter(Boolean);
      const isCandidate = index >= startIndex && !roles[index] && cells.length > 0;
      return isCandidate && cells.filter(predicate).length >= cells.length / 2;
    });
  const nameIndex = findColumn(isNameCell, 0);
  const ratingIndex =
    roles.length > 0
      ? findRatingIndex(roles)
      : findColumn((cell) => parseLevel(cell).rating !== null, nameIndex + 1);
  return { nameIndexes: [nameIndex], nameSeparator: ' ', ratingIndex };
}
