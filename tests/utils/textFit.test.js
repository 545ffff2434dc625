import { fitFontSize } from '../../utils/textFit.js';

const RANGE = { min: 12, max: 60 };

it('counts a Chinese character as one em', () => {
  expect(fitFontSize(['王小明'], 100, RANGE)).toBe(33);
});

it('fits the widest line', () => {
  expect(fitFontSize(['Al', 'Alexandra'], 150, RANGE)).toBe(fitFontSize(['Alexandra'], 150, RANGE));
});

it('allows narrow letters a larger size than wide ones', () => {
  expect(fitFontSize(['illi'], 80, RANGE)).toBeGreaterThan(fitFontSize(['WMWM'], 80, RANGE));
});

it.each([
  [['x'.repeat(40)], RANGE.min],
  [['x'], RANGE.max],
  [[], RANGE.max],
])('keeps the size of %j within the range', (lines, expectedSize) => {
  expect(fitFontSize(lines, 100, RANGE)).toBe(expectedSize);
});
