/** The only module that imports moment. Loading a locale switches moment's global one. */
import moment from 'moment';
import 'moment/locale/zh-tw.js';

const MOMENT_LOCALES = { en: 'en', 'zh-Hant': 'zh-tw' };
const DATE_FORMAT = 'YYYY-MM-DD';

/** The local calendar date of the timestamp `time`. */
export function toCalendarDate(time) {
  return moment(time).locale('en').format(DATE_FORMAT);
}

/** Formats a calendar date or a timestamp with the moment `pattern`. */
export function formatDate(value, pattern, locale) {
  return moment(value).locale(MOMENT_LOCALES[locale]).format(pattern);
}

/** The timestamp of the local `timeOfDay` (`HH:mm`) on `date`, or on the first day after `minTime`. */
export function findTimeOfDay(date, timeOfDay, minTime) {
  const time = moment(`${date}T${timeOfDay}`);
  const elapsedDays = Math.ceil(moment(minTime).diff(time, 'days', true));
  return time.add(Math.max(0, elapsedDays), 'days').valueOf();
}

/** Short weekday names, from Sunday. */
export function getWeekdayNames(locale) {
  return moment.localeData(MOMENT_LOCALES[locale]).weekdaysMin();
}
