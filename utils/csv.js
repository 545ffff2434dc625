import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/**
 * Text that a spreadsheet would evaluate. Unlike papaparse's default pattern, this one matches
 * multi-line cells. It also matches after apostrophes, which makes the escape reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Returns CSV text with a byte order mark and CRLF line ends. Each of `rows` is an array. */
export function formatCsv(header, rows) {
  const csv = Papa.unparse([header, ...rows], {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + csv + LINE_END;
}

/** Removes the apostrophe that `formatCsv` puts before a formula character. */
export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
