/**
 * The grid that shows the most of `itemCount` items in `size` with cells of at least `minCell`,
 * and among those the one whose cells are the largest multiple of `minCell`.
 */
export function fitGrid(itemCount, size, minCell) {
  const maxColumnCount = Math.max(1, Math.floor(size.width / minCell.width));
  const maxRowCount = Math.max(1, Math.floor(size.height / minCell.height));
  const pageCount = Math.max(1, Math.ceil(itemCount / (maxColumnCount * maxRowCount)));
  const pageSize = Math.max(1, Math.ceil(itemCount / pageCount));

  let bestGrid = null;
  for (
    let columnCount = Math.ceil(pageSize / maxRowCount);
    columnCount <= maxColumnCount;
    columnCount += 1
  ) {
    const width = size.width / columnCount;
    const height = size.height / Math.ceil(pageSize / columnCount);
    const scale = Math.min(width / minCell.width, height / minCell.height);
    if (bestGrid === null || scale > bestGrid.scale) {
      bestGrid = { scale, cell: { width: Math.floor(width), height: Math.floor(height) } };
    }
  }
  return { pageCount, pageSize, cell: bestGrid.cell };
}
