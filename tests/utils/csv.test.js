import { formatCsv, unescapeFormula } from '../../utils/csv.js';

function formatCell(cell) {
  return formatCsv(['a'], [[cell]]).slice('\ufeffa\r\n'.length, -'\r\n'.length);
}

describe('formatCsv', () => {
  it('writes a byte order mark and CRLF line ends', () => {
    expect(
      formatCsv(
        ['name', 'rating'],
        [
          ['小安', 7],
          ['Bea', null],
        ],
      ),
    ).toBe('\ufeffname,rating\r\n小安,7\r\nBea,\r\n');
  });

  it('writes only the header when there are no rows', () => {
    expect(formatCsv(['name', 'rating'], [])).toBe('\ufeffname,rating\r\n');
  });

  it('quotes commas and quotation marks', () => {
    expect(formatCell('Tate, "Reggie"')).toBe('"Tate, ""Reggie"""');
  });

  it.each(['=1+1', '+1', '-Amy', '@amy', '=1+1\nsecond line', "'=1+1"])('escapes %j', (cell) => {
    expect(formatCell(cell)).toBe(`"'${cell}"`);
  });

  it('leaves an apostrophe before other text unescaped', () => {
    expect(formatCell("'Ana")).toBe("'Ana");
  });
});

describe('unescapeFormula', () => {
  it.each([
    ["'=1+1", '=1+1'],
    ["''=1+1", "'=1+1"],
    ["'Ana", "'Ana"],
    ['=1+1', '=1+1'],
  ])('reads %j as %j', (cell, expectedText) => {
    expect(unescapeFormula(cell)).toBe(expectedText);
  });
});
