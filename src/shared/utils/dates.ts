import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '../i18n';

// Each formatter takes a `YYYY-MM-DD` date or an ISO instant. Unlike `new Date`, `parseISO` reads
// the former as local midnight, so a calendar date is the same day in every time zone.
const formatAs = (pattern: string) => (date: string) => format(parseISO(date), pattern);

/** "6 Jan 2027" */
export const formatDate = formatAs('d MMM yyyy');

/** "Thu 7 Jan" */
export const formatWeekday = formatAs('EEE d MMM');

/** "Thu 7 Jan 2027" */
export const formatFullDate = formatAs('EEE d MMM yyyy');

/** "January 2027", also from `YYYY-MM`. */
export const formatMonth = formatAs('MMMM yyyy');

const formatDayAndMonth = formatAs('d MMM');
const formatTime = formatAs('HH:mm');

/** "6 Jan", with the year when it is not this one. */
export function formatDay(date: string): string {
  return isThisYear(parseISO(date)) ? formatDayAndMonth(date) : formatDate(date);
}

/** "1–28 Dec 2026", naming a shared month or year once. */
export function formatPeriod(start: string, end: string): string {
  if (start === end) {
    return formatDate(end);
  }
  const [from, to] = [parseISO(start), parseISO(end)];
  if (isSameMonth(from, to)) {
    return `${from.getDate()}–${formatDate(end)}`;
  }
  return `${isSameYear(from, to) ? formatDayAndMonth(start) : formatDate(start)} – ${formatDate(end)}`;
}

/** "today 09:05", "yesterday 18:40" or "4 Jan 07:15", by the device's clock. */
export function formatMoment(instant: string): string {
  const moment = parseISO(instant);
  const time = formatTime(instant);
  if (isToday(moment)) {
    return i18n.t('dates.todayAt', {time});
  }
  return isYesterday(moment)
    ? i18n.t('dates.yesterdayAt', {time})
    : `${formatDay(instant)} ${time}`;
}

/** The device's own calendar date. */
export function today(): string {
  return format(new Date(), 'yyyy-MM-dd');
}
