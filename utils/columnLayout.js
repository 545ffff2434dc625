const LINE_HEIGHT_RATIO = 1.45;
const COLUMN_WIDTH_PER_FONT_POINT = 7;
const MAX_FONT_SIZE = 40;

function computeColumns(lineCount, size, fontSize) {
  const lineHeight = Math.round(LINE_HEIGHT_RATIO * fontSize);
  const rowCount = Math.max(1, Math.floor(size.height / lineHeight));
  const maxColumnCount = Math.floor(size.width / (COLUMN_WIDTH_PER_FONT_POINT * fontSize));
  const columnCount = Math.max(1, Math.min(maxColumnCount, Math.ceil(lineCount / rowCount)));
  return {
    fontSize,
    lineHeight,
    rowCount,
    columnCount,
    hasRoom: maxColumnCount * rowCount >= lineCount,
  };
}

/** The columns with the largest text that hold `lineCount` names in `size`, or else `minFontSize`. */
export function fitColumns(lineCount, size, minFontSize) {
  for (let fontSize = MAX_FONT_SIZE; fontSize > minFontSize; fontSize -= 1) {
    const columns = computeColumns(lineCount, size, fontSize);
    if (columns.hasRoom) {
      return columns;
    }
  }
  return computeColumns(lineCount, size, minFontSize);
}
