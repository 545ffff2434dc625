/** Reads the rows of a CSV file, or of cells pasted from a spreadsheet. */
import { unescapeFormula } from '../../utils/csv.js';

import { isNameCell } from './columns.js';
import { NO_LEVEL, parseLevel } from './levels.js';
import { classifyText, hasEventDetail } from './notices.js';
import { LETTER_PATTERN } from './patterns.js';
import { createPlayer } from './players.js';

const TOTAL_PATTERN =
  /^(?:(?:(?:grand |sub ?)?totals?|count|average|sum(?= *[:\d]))(?![a-z])(?: (?:players|paid|fees))?|合計|總計|小計|總?人數|平均|共 ?\d)[^a-z]*(?:players|people)?$/i;

function cleanCell(cell = '') {
  return cell.replace(/\p{Cc}+/gu, ' ').trim();
}

function readName(cells, { nameIndexes, nameSeparator }) {
  return nameIndexes
    .map((index) => unescapeFormula(cleanCell(cells[index])))
    .filter(Boolean)
    .join(nameSeparator);
}

function countLines(cells) {
  return cells.join('').split('\n').length;
}

/** True for a total, a repeated header, or a remark that is alone in its row. */
function isSummaryRow(name, filledCells, headerName) {
  if (
    name === headerName ||
    !LETTER_PATTERN.test(name) ||
    TOTAL_PATTERN.test(filledCells[0].trim()) ||
    TOTAL_PATTERN.test(name)
  ) {
    return true;
  }
  const start = name.slice(0, 100);
  return (
    filledCells.length === 1 &&
    !start.includes('(') &&
    (hasEventDetail(start) || classifyText(start) === 'notice')
  );
}

export function parseTable({ rows, headerIndex, columns }) {
  const header = rows[headerIndex];
  const headerName = header && readName(header, columns);
  // In the app's own export every row is a player, even one named "Total".
  const isExport = header?.[0] === 'name' && header[1] === 'rating';
  const players = [];
  const skippedLines = [];
  let lineNumber = 1;

  function readPlayers(cells, filledCells) {
    const names = columns ? [readName(cells, columns)] : filledCells.map(cleanCell);
    const isTitle =
      !header && players.length === 0 && filledCells.length === 1 && !isNameCell(names[0]);
    if (
      names[0] === '' ||
      isTitle ||
      (!isExport && isSummaryRow(names[0], filledCells, headerName))
    ) {
      return [];
    }
    const level = columns ? parseLevel(cleanCell(cells[columns.ratingIndex])) : NO_LEVEL;
    return names.map((name) => createPlayer(name, 'confirmed', level));
  }

  rows.forEach((cells, rowIndex) => {
    const filledCells = cells.filter((cell) => cell.trim() !== '');
    const rowPlayers =
      rowIndex > headerIndex && filledCells.length > 0 ? readPlayers(cells, filledCells) : [];
    rowPlayers.forEach((player) => players.push(player));
    const isEmptySlot = filledCells.length < 2 && /^[\d\s.=_*-]*$/.test(filledCells.join(''));
    if (rowPlayers.length === 0 && !isEmptySlot) {
      const text = filledCells.map(cleanCell).join(', ');
      const suggestedName =
        (columns && readName(cells, columns)) ||
        cleanCell(filledCells.find((cell) => LETTER_PATTERN.test(cell))) ||
        text;
      skippedLines.push({ lineNumber, text, suggestedName });
    }
    lineNumber += countLines(cells);
  });
  return { players, skippedLines };
}
