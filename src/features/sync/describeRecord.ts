import {formatMoney, type Expense, type Report, type Tables} from '@leadline/domain';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {formatDay, formatPeriod, joinFacts} from '../../shared/utils';
import type {Subject} from '../../store';

/** Resolves the ids in a record to text. */
export interface RecordLookups {
  currentUserId: string;
  projects: Tables['projects'];
  timesheets: Tables['timesheets'];
  getUserName: GetUserName;
}

interface RecordDescription {
  title: string;
  subtitle?: string;
}

const t = i18n.getFixedT(null, ['sync', 'cards']);

export function describeRecord(
  {entity, record}: Subject,
  {currentUserId, projects, timesheets, getUserName}: RecordLookups,
): RecordDescription {
  const getOwnerName = (ownerId: string) =>
    ownerId === currentUserId ? undefined : getUserName(ownerId);

  const getProjectCode = ({projectId, projectCode}: Report | Expense) =>
    projects[projectId]?.code ?? projectCode;

  switch (entity) {
    case 'projects':
      return {title: t('records.projects', {code: record.code}), subtitle: record.name};
    case 'reports':
      return {
        title: t('records.reports', {date: formatDay(record.date)}),
        subtitle: joinFacts(getProjectCode(record), getOwnerName(record.authorId)),
      };
    case 'expenses':
      return {
        title: t('records.expenses', {money: formatMoney(record)}),
        subtitle: joinFacts(
          getProjectCode(record),
          formatDay(record.date),
          getOwnerName(record.userId),
        ),
      };
    case 'card-applications':
      return {
        title: t('records.card-applications', {type: t(`cards:types.${record.type}`)}),
        subtitle: getOwnerName(record.userId),
      };
    case 'timesheets': {
      const period = formatPeriod(record.periodStart, record.periodEnd);
      return {
        title: t('records.timesheets', {period}),
        subtitle: joinFacts(record.heading.projectCode, getOwnerName(record.ownerId)),
      };
    }
    case 'signatures': {
      const timesheet = timesheets[record.timesheetId];
      return {
        title: t(`records.signatures.${record.role}`),
        subtitle: joinFacts(
          record.signerName,
          projects[record.projectId]?.code,
          timesheet && formatPeriod(timesheet.periodStart, timesheet.periodEnd),
        ),
      };
    }
    case 'users':
      return {title: t('records.users', {name: record.name})};
    case 'deletion-requests':
      return {title: t('records.deletion-requests'), subtitle: getOwnerName(record.userId)};
  }
}
