/** Decides whether text is a table, and finds its delimiter, header and columns. */
import Papa from 'papaparse';

import { matchChatMessage } from './chatMessages.js';
import { inferColumns, isNameCell, matchHeaderRow } from './columns.js';
import { normalizeCharacters } from './items.js';
import { matchMarker } from './markers.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_DIRECTIVE_PATTERN = /^\ufeff?"?sep=([^\n"\ufeff])"?[,;\t]*(?=\n)/i;

/** Detection reads only the start of the text. */
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_COLUMN_COUNT = 100;

/** Returns the rows of `text` as arrays of cells. Malformed quotes are read as ordinary text. */
function readRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  if (errors.length === 0) {
    return data;
  }
  return Papa.parse(text, { delimiter, newline: '\n', fastMode: true }).data.map((cells) =>
    cells.map((cell) => cell.replace(/^"([^"]*)"$/, '$1')),
  );
}

/** Returns the first non-empty rows as `{ cells, rowIndex }`. */
function sampleRows(text, delimiter) {
  return readRows(text.slice(0, SAMPLE_LENGTH), delimiter)
    .map((cells, rowIndex) => ({
      cells: cells.slice(0, SAMPLE_COLUMN_COUNT).map((cell) => cell.trim()),
      rowIndex,
    }))
    .filter(({ cells }) => cells.some(Boolean))
    .slice(0, SAMPLE_ROW_COUNT);
}

function isMostly(items, predicate) {
  return items.filter(predicate).length > items.length / 2;
}

function findMaximum(items, getValue) {
  return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best), items[0]);
}

function findHeader(samples) {
  const candidates = samples.flatMap(({ delimiter, rows }) =>
    rows.flatMap(({ cells, rowIndex }, index) => {
      const columns = matchHeaderRow(cells);
      const bodyRows = rows.slice(index + 1);
      const isDelimited =
        cells.length > 1 &&
        (bodyRows.length === 0 || isMostly(bodyRows, (row) => row.cells.length > 1));
      // One keyword below a row of data is a cell value, such as "Member".
      const followsData =
        rows
          .slice(0, index)
          .filter((row) => row.cells.filter(Boolean).length > 1 && row.cells.some(isNameCell))
          .length > 0;
      return columns &&
        (columns.score > 1 ||
          (!followsData &&
            !bodyRows.some(
              (row) => row.cells[columns.nameIndexes[0]] === cells[columns.nameIndexes[0]],
            )))
        ? [{ delimiter, headerIndex: rowIndex, columns, isDelimited }]
        : [];
    }),
  );
  return findMaximum(
    candidates,
    ({ columns, isDelimited }) => columns.score + (isDelimited ? 1 : 0),
  );
}

/** True for a list marker with punctuation or a chat timestamp, which tables do not start with. */
function isListRow({ cells }) {
  const line = normalizeCharacters(cells.join('\t').slice(0, 200)).trim();
  return (
    (matchMarker(line)?.isCertain && !/^\d+(?:\t|$)/.test(line)) || matchChatMessage(line) !== null
  );
}

function findHeaderlessLayout(samples, isTableFile) {
  const countDelimitedRows = ({ rows }) => rows.filter(({ cells }) => cells.length > 1).length;
  const { delimiter, rows } = isTableFile ? findMaximum(samples, countDelimitedRows) : samples[0];
  const dataRows = rows
    .map(({ cells }) => cells)
    .filter((cells) => cells.filter(Boolean).length > 1);
  const isTable = isTableFile || dataRows.length >= rows.length / 2;
  if (!isTable || rows.length === 0 || rows.filter(isListRow).length >= rows.length / 3) {
    return null;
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
  const hasListRows = samples[0].rows.some(isListRow);
  const layout =
    header && (header.isDelimited || (isTableFile && !hasListRows))
      ? header
      : findHeaderlessLayout(samples, isTableFile);
  return (
    layout && {
      rows: readRows(text, layout.delimiter),
      headerIndex: layout.headerIndex,
      columns: layout.columns,
    }
  );
}
