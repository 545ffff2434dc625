/** Reads the rows of a CSV file, or of cells pasted from a spreadsheet. */
import { sumBy } from '../../utils/collections.js';
import { unescapeFormula } from '../../utils/csv.js';

import { isNameCell } from './columns.js';
import { NO_LEVEL, parseLevel } from './levels.js';
import { classifyText, hasEventDetail } from './notices.js';
import { LETTER_PATTERN } from './patterns.js';
import { createPlayer } from './players.js';

const TOTAL_WORDS =
  '(?:grand |sub ?)?totals?(?: players| paid| fees)?|count|average|sum(?= ?[:\\d])|合計|總計|小計|總?人數|平均|共 ?\\d';
const TOTAL_PATTERN = new RegExp(`^(?:${TOTAL_WORDS})[^a-z]{0,20}(?:players|people)?$`, 'i');
/** A row that holds only its number, or a rule between rows. */
const EMPTY_SLOT_PATTERN = /^(?:\d{0,4}\.?|[=_*`:-]*)$/;
/** Shorter text is not checked for being a remark, which keeps long columns of names fast. */
const MIN_REMARK_LENGTH = 6;
const MAX_REMARK_LENGTH = 100;

function cleanCell(cell) {
  return cell.replace(/\p{Cc}+/gu, ' ').trim();
}

function readName(cells, { nameIndexes, nameSeparator }) {
  return nameIndexes
    .map((index) => unescapeFormula(cells[index] ?? ''))
    .filter(Boolean)
    .join(nameSeparator);
}

function countLineBreaks(cell) {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** True for a total, or for a remark that is alone in its row. */
function isSummaryRow(name, filledCells) {
  if (
    !LETTER_PATTERN.test(name) ||
    TOTAL_PATTERN.test(name) ||
    TOTAL_PATTERN.test(filledCells[0])
  ) {
    return true;
  }
  if (filledCells.length > 1 || name.length < MIN_REMARK_LENGTH) {
    return false;
  }
  const [words] = name.slice(0, MAX_REMARK_LENGTH).split(/(?!^)[(（]/);
  return hasEventDetail(words) || classifyText(words) === 'notice';
}

/** A row that the app wrote is a player whatever its name, "Total" included. */
function isExportedRow(cells, header, level) {
  return (
    cells.length === header.length &&
    (level.rating !== null ||
      (level === NO_LEVEL && !TOTAL_PATTERN.test(cells[0])) ||
      Boolean(cells[2]))
  );
}

/** `columns` is null when every cell is a name. */
export function parseTable({ rows, headerIndex, columns }) {
  const header = rows[headerIndex]?.map(cleanCell);
  const headerName = header && readName(header, columns);
  const players = [];
  const skippedLines = [];

  function isPlayerRow(name, level, cells, filledCells) {
    if (name === '') {
      return false;
    }
    if (columns?.isExport && isExportedRow(cells, header, level)) {
      return name !== header[0] || cells[1] !== header[1];
    }
    const isTitle =
      !header && players.length === 0 && filledCells.length === 1 && !isNameCell(name);
    return !isTitle && name !== headerName && !isSummaryRow(name, filledCells);
  }

  function readRow(cells, rowIndex, lineNumber) {
    const filledCells = cells.filter(Boolean);
    const name = columns ? readName(cells, columns) : (filledCells[0] ?? '');
    const level = parseLevel(cells[columns?.ratingIndex] ?? '');
    if (rowIndex > headerIndex && isPlayerRow(name, level, cells, filledCells)) {
      for (const playerName of columns ? [name] : filledCells) {
        players.push(createPlayer(playerName, 'confirmed', level));
      }
    } else if (!EMPTY_SLOT_PATTERN.test(filledCells.join(''))) {
      const text = filledCells.join(', ');
      const suggestedName = name || filledCells.find((cell) => LETTER_PATTERN.test(cell)) || text;
      skippedLines.push({ lineNumber, text, suggestedName });
    }
  }

  let lineNumber = 1;
  rows.forEach((cells, rowIndex) => {
    if (cells.length > 1 || cells[0] !== '') {
      readRow(cells.map(cleanCell), rowIndex, lineNumber);
    }
    lineNumber += 1 + sumBy(cells, countLineBreaks);
  });
  return { players, skippedLines };
}
