import { formatElapsedTime, toWholeMinutes } from '../../utils/durations.js';

it.each([
  [-1, 0],
  [59_999, 0],
  [60_000, 1],
])('counts %i ms as %i whole minutes', (durationMs, expectedMinutes) => {
  expect(toWholeMinutes(durationMs)).toBe(expectedMinutes);
});

it.each([
  [-5000, '00:00'],
  [65_999, '01:05'],
  [3_599_000, '59:59'],
  [3_600_000, '1:00:00'],
  [90_061_000, '25:01:01'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});
