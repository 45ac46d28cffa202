import {Limits, shiftDate, type Timesheet} from '@leadline/domain';
import maxBy from 'lodash/maxBy';
import type {Scope} from './entries';

interface PeriodShortcut {
  name: 'sinceLast' | 'thisMonth' | 'lastMonth';
  periodStart: string;
  periodEnd: string;
}

const getMonthStart = (date: string) => `${date.slice(0, 7)}-01`;

/** The project's timesheet that ends last, ignoring void ones and those without `personId`. */
export function findLastTimesheet(
  sheets: readonly Timesheet[],
  {projectId, personId}: Pick<Scope, 'projectId' | 'personId'>,
): Timesheet | undefined {
  const candidates = sheets.filter(
    sheet =>
      sheet.projectId === projectId &&
      sheet.status !== 'void' &&
      (personId === '' || sheet.entries.some(entry => entry.personId === personId)),
  );
  return maxBy(candidates, 'periodEnd');
}

/** The first shortcut is the default. No period extends past `today`. */
export function getPeriodShortcuts(
  today: string,
  lastPeriodEnd: string | undefined,
): [PeriodShortcut, ...PeriodShortcut[]] {
  const lastMonthEnd = shiftDate(getMonthStart(today), -1);
  const months: [PeriodShortcut, PeriodShortcut] = [
    {name: 'thisMonth', periodStart: getMonthStart(today), periodEnd: today},
    {name: 'lastMonth', periodStart: getMonthStart(lastMonthEnd), periodEnd: lastMonthEnd},
  ];
  if (!lastPeriodEnd || lastPeriodEnd >= today) {
    return months;
  }
  const maxEnd = shiftDate(lastPeriodEnd, Limits.periodDays);
  const periodEnd = maxEnd < today ? maxEnd : today;
  return [{name: 'sinceLast', periodStart: shiftDate(lastPeriodEnd, 1), periodEnd}, ...months];
}
