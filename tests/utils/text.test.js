import {
  compareText,
  countCodePoints,
  getInitial,
  normalizeForSearch,
  parseTypedInteger,
  removeSymbols,
} from '../../utils/text.js';

it('counts a supplementary character as one code point', () => {
  expect(countCodePoints('a𠮷🏸')).toBe(3);
});

it.each([
  ['JOSÉ', 'jose'],
  ['Jose\u0301', 'jose'],
  ['Ａｍｙ\u3000Ｌｉ', 'amy li'],
  ['  Amy \t Li ', 'amy li'],
  ['Nguyễn', 'nguyen'],
  ['王小明', '王小明'],
])('normalizes "%s" for search', (text, expectedKey) => {
  expect(normalizeForSearch(text)).toBe(expectedKey);
});

it.each([
  ['Amy🏸 ★Li', 'Amy Li'],
  ['Ben 👨‍👩‍👧 👍🏽 🇹🇼 ❤️', 'Ben'],
  ["Court 2: O'Neil-Lee", "Court 2: O'Neil-Lee"],
  ['3 號場：甲、乙，請上場', '3 號場：甲、乙，請上場'],
])('removes the symbols from "%s"', (text, expectedText) => {
  expect(removeSymbols(text)).toBe(expectedText);
});

it.each([
  ['émile', 'É'],
  ['🏸 amy', 'A'],
  ['𠮷田', '𠮷'],
  ['🏸', '🏸'],
  ['', ''],
])('gives "%s" the initial "%s"', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

it.each([
  ['21', 21],
  [' ２１ ', 21],
  ['00', 0],
  [' ', null],
  ['-1', NaN],
  ['1.5', NaN],
  ['1e1', NaN],
])('parses the typed text "%s" as %s', (text, expectedValue) => {
  expect(parseTypedInteger(text)).toBe(expectedValue);
});

it('orders text by code unit', () => {
  expect(['b', 'a', 'B', 'a'].sort(compareText)).toEqual(['B', 'a', 'a', 'b']);
});
