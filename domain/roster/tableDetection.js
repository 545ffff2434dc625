/** Decides whether text is a table, and finds its delimiter, header and columns. */
import Papa from 'papaparse';

import { normalizeCharacters } from './characters.js';
import { matchChatMessage } from './chatMessages.js';
import { hasUnknownHeader, inferColumns, isNameCell, matchHeaderRow } from './columns.js';
import { matchMarker } from './markers.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_DIRECTIVE_PATTERN = /^\ufeff?"?sep=([^\n"\ufeff])"?[,;\t]*(?=\n)/i;

/** Detection reads only the start of the text. */
const PREVIEW_ROW_COUNT = 100;
const SAMPLE_LINE_LENGTH = 200;
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_COLUMN_COUNT = 100;

/**
 * Returns the first `preview` rows as arrays of cells, or all rows for 0. When a stray quotation
 * mark would join several rows, quotation marks are read as ordinary text.
 */
function readRows(text, delimiter, preview = 0) {
  const config = { delimiter, newline: '\n', preview };
  const { data, errors } = Papa.parse(text, config);
  const malformedRowIndexes = [...new Set(errors.map(({ row }) => row))];
  const hasJoinedRows =
    errors.some(({ code }) => code === 'MissingQuotes') ||
    malformedRowIndexes.some((index) => data[index]?.some((cell) => cell.includes('\n')));
  if (!hasJoinedRows) {
    return data;
  }
  return Papa.parse(text, { ...config, fastMode: true }).data.map((cells) =>
    cells.map((cell) => cell.replace(/^"([^"]*)"$/, '$1')),
  );
}

/** Returns the first non-empty rows as `{ cells, rowIndex }`. */
function sampleRows(text, delimiter) {
  return readRows(text, delimiter, PREVIEW_ROW_COUNT)
    .map((cells, rowIndex) => ({
      cells: cells.slice(0, SAMPLE_COLUMN_COUNT).map((cell) => cell.trim()),
      rowIndex,
    }))
    .filter(({ cells }) => cells.some(Boolean))
    .slice(0, SAMPLE_ROW_COUNT);
}

function isDataRow(cells) {
  return cells.filter(Boolean).length > 1;
}

function isMostly(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}

function findMaximum(items, getValue) {
  return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best), items[0]);
}

/** True for a list marker with punctuation or a chat timestamp. A row number is neither. */
function isListText(text) {
  const line = normalizeCharacters(text.slice(0, SAMPLE_LINE_LENGTH)).trim();
  return (
    (matchMarker(line)?.isCertain && !/^\d+(?:\t|$)/.test(line)) || matchChatMessage(line) !== null
  );
}

/**
 * Returns `{ delimiter, headerIndex, columns, isDelimited, isCertain }` when `rows[index]` can be
 * the header. Pasted text is a table only when `isCertain` is true.
 */
function createHeaderCandidate({ delimiter, rows }, index) {
  const { cells, rowIndex } = rows[index];
  const columns = matchHeaderRow(cells);
  if (!columns) {
    return null;
  }
  const bodyRows = rows.slice(index + 1).map((row) => row.cells);
  const [nameIndex] = columns.nameIndexes;
  // A lone keyword after a name is a cell value, as in "Amy,Member".
  const isCellValue =
    columns.score <= 1 &&
    rows
      .slice(0, index + 1)
      .some(
        (row) =>
          isDataRow(row.cells) && row.cells.slice(0, Math.max(nameIndex, 1)).some(isNameCell),
      );
  const isListHeading =
    !columns.isExport && isMostly(bodyRows, (row) => isListText(row[nameIndex] ?? ''));
  const isDelimited = isDataRow(cells) && isMostly(bodyRows, (row) => row.length > 1);
  const followsList = rows.slice(0, index).some((row) => isListText(row.cells[0]));
  // In a message, a sentence such as "Add your name, thanks" can look like a header.
  const isCertain = isDelimited && !followsList && (delimiter === '\t' || columns.score > 1);
  return isCellValue || isListHeading
    ? null
    : { delimiter, headerIndex: rowIndex, columns, isDelimited, isCertain };
}

function findHeader(samples) {
  const candidates = samples
    .flatMap((sample) => sample.rows.map((_, index) => createHeaderCandidate(sample, index)))
    .filter(Boolean);
  return (
    candidates.find(({ columns, headerIndex }) => columns.isExport && headerIndex === 0) ??
    findMaximum(candidates, ({ columns, isDelimited }) => columns.score + (isDelimited ? 1 : 0))
  );
}

function inferLayout(samples, isTableFile) {
  const countDelimitedRows = ({ rows }) => rows.filter(({ cells }) => cells.length > 1).length;
  const { delimiter, rows } = isTableFile ? findMaximum(samples, countDelimitedRows) : samples[0];
  const cellRows = rows.map(({ cells }) => cells);
  const dataRows = cellRows.filter(isDataRow);
  const isTable = isTableFile || dataRows.length >= rows.length / 2;
  const listRowCount = cellRows.filter((cells) => isListText(cells.join('\t'))).length;
  if (!isTable || listRowCount >= rows.length / 3) {
    return null;
  }
  if (dataRows.length > 0 && hasUnknownHeader(dataRows)) {
    const { rowIndex } = rows.find(({ cells }) => isDataRow(cells));
    return {
      delimiter,
      headerIndex: rowIndex,
      columns: inferColumns(dataRows.slice(1), dataRows[0]),
    };
  }
  const hasOnlyNames = dataRows.every((cells) => cells.filter(Boolean).every(isNameCell));
  return { delimiter, headerIndex: -1, columns: hasOnlyNames ? null : inferColumns(dataRows) };
}

/**
 * Returns `{ rows, headerIndex, columns }`, or null when `text` is a list. `headerIndex` is -1 when
 * there is no header, and `columns` is null when every cell is a name.
 */
export function detectTable(rawText, isTableFile) {
  const directive = DELIMITER_DIRECTIVE_PATTERN.exec(rawText);
  const text = rawText.slice(directive?.[0].length ?? 0);
  const samples = (directive ? [directive[1]] : DELIMITERS).map((delimiter) => ({
    delimiter,
    rows: sampleRows(text, delimiter),
  }));
  const header = findHeader(samples);
  const layout =
    header && (header.isCertain || isTableFile) ? header : inferLayout(samples, isTableFile);
  return (
    layout && {
      rows: readRows(text, layout.delimiter),
      headerIndex: layout.headerIndex,
      columns: layout.columns,
    }
  );
}
