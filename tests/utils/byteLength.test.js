import { isOverByteLimit } from '../../utils/byteLength.js';

it.each([
  ['abc', 9, false],
  ['abc', 3, false],
  ['abc', 2, true],
  ['輪場', 6, false],
  ['輪場', 5, true],
  ['🏸', 3, true],
])('isOverByteLimit(%j, %i) is %s', (text, maxBytes, expected) => {
  expect(isOverByteLimit(text, maxBytes)).toBe(expected);
});
