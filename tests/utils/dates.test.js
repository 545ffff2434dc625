import { findTimeOfDay, formatDate, getWeekdayNames, toCalendarDate } from '../../utils/dates.js';

const getLocalTime = (text) => new Date(text).getTime();

it.each(['00:00', '23:59'])('gives the local calendar date at %s', (timeOfDay) => {
  expect(toCalendarDate(getLocalTime(`2026-03-03T${timeOfDay}`))).toBe('2026-03-03');
});

it.each([
  ['en', 'Mar 3, 2026'],
  ['zh-Hant', '2026年3月3日'],
])('formats a calendar date in %s', (locale, expectedText) => {
  expect(formatDate('2026-03-03', 'll', locale)).toBe(expectedText);
});

it.each([
  ['en', 'Su'],
  ['zh-Hant', '日'],
])('names the weekdays from Sunday in %s', (locale, expectedName) => {
  expect(getWeekdayNames(locale)[0]).toBe(expectedName);
});

it.each([
  ['21:00', '2026-03-03T19:00', '2026-03-03T21:00'],
  ['21:00', '2026-03-03T21:00', '2026-03-03T21:00'],
  ['00:30', '2026-03-03T19:00', '2026-03-04T00:30'],
  ['21:00', '2026-03-01T19:00', '2026-03-03T21:00'],
  ['21:00', '2026-04-07T19:00', '2026-04-07T21:00'],
])('finds %s on 2026-03-03, not before %s, at %s', (timeOfDay, minTime, expectedTime) => {
  expect(findTimeOfDay('2026-03-03', timeOfDay, getLocalTime(minTime))).toBe(
    getLocalTime(expectedTime),
  );
});
