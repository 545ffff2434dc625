import * as fc from 'fast-check';

import { fitGrid } from '../../utils/gridLayout.js';

const MIN_CELL = { width: 200, height: 100 };
const SIZE = { width: 800, height: 400 };

it.each([
  [0, { width: 800, height: 400 }],
  [1, { width: 800, height: 400 }],
  [4, { width: 400, height: 200 }],
  [16, MIN_CELL],
])('gives %i items the largest cells on one page', (itemCount, cell) => {
  expect(fitGrid(itemCount, SIZE, MIN_CELL)).toMatchObject({ pageCount: 1, cell });
});

it('divides items that do not fit evenly between pages', () => {
  expect(fitGrid(18, SIZE, MIN_CELL)).toMatchObject({ pageCount: 2, pageSize: 9 });
});

it('shows one item a page in an area smaller than a cell', () => {
  const size = { width: 0, height: 0 };
  expect(fitGrid(3, size, MIN_CELL)).toEqual({ pageCount: 3, pageSize: 1, cell: size });
});

it('fits every item, in cells of at least the minimum size, with no empty page', () => {
  const sizeArbitrary = fc.record({
    width: fc.integer({ min: MIN_CELL.width, max: 2000 }),
    height: fc.integer({ min: MIN_CELL.height, max: 2000 }),
  });
  const property = fc.property(
    fc.integer({ min: 1, max: 40 }),
    sizeArbitrary,
    (itemCount, size) => {
      const { pageCount, pageSize, cell } = fitGrid(itemCount, size, MIN_CELL);
      const cellCount = Math.floor(size.width / cell.width) * Math.floor(size.height / cell.height);
      expect(cellCount).toBeGreaterThanOrEqual(pageSize);
      expect(Math.ceil(itemCount / pageSize)).toBe(pageCount);
      expect(cell.width >= MIN_CELL.width && cell.height >= MIN_CELL.height).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
