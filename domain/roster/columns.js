/**
 * Finds the columns of a table, as `{ nameIndexes, ratingIndex }`. The cells at `nameIndexes` join
 * into one name, and `ratingIndex` is -1 when there is no rating.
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

/** Column roles. A header takes the first one that matches it. */
const ROLE_PATTERNS = Object.entries({
  fullName: `full ?names?, first (?:and )?last, last first, ^names?$, ^姓 ?名$, 全名`,
  firstName: `(?:first|given|fore|christian) ?names?, ^first$`,
  lastName: `(?:last|family|sur) ?names?, ^last$`,
  chineseSurname: `^姓氏?$`,
  nickname: `nick ?names?, (?:display|preferred|line|contact|english) name, 暱稱, 綽號, 稱呼, line 名稱`,
  name: `names?, 姓名, 名字, 大名, ^名$`,
  rating: `ratings?, levels?, lvl?, 程度, 等級, 級數, 分級, 級別`,
  skill: `skill, grade, ability, standard, dupr, ntrp, 實力, 能力`,
  person: `^(?:player|member|participant|attendee|person|guest)s?$, ^who,
    ^(?:球友|球員|選手|會員|成員|隊員|學員|參加者|報名[者人])?(?:名稱)?$`,
  other: `e ?mail, phone, mobile, timestamp, date, status, notes?, comments?, paid, fee, gender, id,
    ^no$, tags, 時間, 電話, 手機, 郵件, 信箱, 備註, 編號, 序號, 性別, 費`,
}).map(([role, terms]) => ({ role, pattern: createTermPattern(terms) }));

function getRole(cell) {
  const header = cell
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
  if (header === '') {
    return null;
  }
  // A hint in brackets, as in "Name (as on your club card)", does not change the subject.
  const subject = cell
    .slice(0, MAX_HEADER_LENGTH)
    .split(/[(（\n]/)[0]
    .replace(/_|(?<=[a-z])(?=[A-Z][a-z])/g, ' ');
  const role = ROLE_PATTERNS.find(({ pattern }) => pattern.test(header))?.role ?? null;
  const isOwnAttribute =
    role === 'rating'
      ? !/membership|partner|ticket|搭檔/i.test(subject)
      : !OTHER_SUBJECT_PATTERN.test(subject) || /(?:member|player|your)\W*name/i.test(subject);
  return isOwnAttribute ? role : 'other';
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

/** Returns the columns with a `score` that ranks candidate rows, or null when no cell is a name. */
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
    ratingIndex: roles.indexOf(roles.includes('rating') ? 'rating' : 'skill'),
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

/** Infers the columns of a table that has no header from its first rows. */
export function inferColumns(cellRows) {
  const columnIndexes = createRange(Math.max(...cellRows.map((cells) => cells.length)));
  const findColumn = (predicate, startIndex) =>
    columnIndexes.findIndex((index) => {
      const cells = cellRows.map((row) => row[index]).filter(Boolean);
      return (
        index >= startIndex &&
        cells.length > 0 &&
        cells.filter(predicate).length >= cells.length / 2
      );
    });
  const nameIndex = Math.max(0, findColumn(isNameCell, 0));
  const ratingIndex = findColumn((cell) => parseLevel(cell).rating !== null, nameIndex + 1);
  return { nameIndexes: [nameIndex], nameSeparator: ' ', ratingIndex };
}
