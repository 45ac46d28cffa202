import {shiftDate, type Timesheet} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import {i18n} from '../../shared/i18n';
import {formatPeriod, joinFacts} from '../../shared/utils';

/** "MS-014 · 1–28 Dec 2026" */
export function formatSheetLabel({heading, periodStart, periodEnd}: Timesheet): string {
  return joinFacts(heading.projectCode, formatPeriod(periodStart, periodEnd));
}

/** "1–3 Dec 2026, 7 Dec 2026": consecutive dates are merged into ranges. */
export function formatDateRanges(dates: readonly string[]): string {
  const ranges: {start: string; end: string}[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && shiftDate(lastRange.end, 1) === date) {
      lastRange.end = date;
    } else {
      ranges.push({start: date, end: date});
    }
  }
  return ranges.map(({start, end}) => formatPeriod(start, end)).join(', ');
}

/** One line for each group of `items`, such as "Amira Haddad: 1–3 Dec 2026". */
export function formatDateGroups<Item extends {date: string}>(
  items: readonly Item[],
  getGroupName: (item: Item) => string,
): string {
  return Object.entries(groupBy(items, getGroupName))
    .map(([name, group]) => {
      const dates = formatDateRanges(group.map(item => item.date));
      return i18n.t('coverage.group', {ns: 'timesheets', name, dates});
    })
    .join('\n');
}
