import { fitColumns } from '../../utils/columnLayout.js';

const SIZE = { width: 360, height: 400 };
const MIN_FONT_SIZE = 20;

describe('fitColumns', () => {
  it('uses the largest font size for a few lines', () => {
    expect(fitColumns(3, SIZE, MIN_FONT_SIZE)).toMatchObject({ fontSize: 40, columnCount: 1 });
  });

  it('reduces the font size until every line fits', () => {
    expect(fitColumns(20, SIZE, MIN_FONT_SIZE)).toMatchObject({
      fontSize: 25,
      rowCount: 11,
      columnCount: 2,
    });
  });

  it('stops at minFontSize when the lines cannot fit', () => {
    expect(fitColumns(200, SIZE, MIN_FONT_SIZE)).toMatchObject({
      fontSize: MIN_FONT_SIZE,
      hasRoom: false,
    });
  });
});
