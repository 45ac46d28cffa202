import {
  formatAmount,
  formatMoney,
  type CardApplication,
  type Expense,
  type Project,
  type Report,
  type Timesheet,
  type TimesheetEntry,
} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import {i18n} from '../../../shared/i18n';
import {
  formatDate,
  formatHours,
  formatMoment,
  formatPeriod,
  joinFacts,
} from '../../../shared/utils';
import type {Subject} from '../../../store';
import type {RecordLookups} from '../describeRecord';

/** Display text by field label, in display order. */
type FieldTexts = Record<string, string | null | undefined>;

const t = i18n.getFixedT(null, [
  'sync',
  'app',
  'cards',
  'document',
  'expenses',
  'projects',
  'reports',
  'timesheets',
  'users',
]);

function formatProject(project: Project, {getUserName}: RecordLookups): FieldTexts {
  return {
    [t('projects:fields.code')]: project.code,
    [t('projects:fields.name')]: project.name,
    [t('projects:fields.client')]: project.client,
    [t('projects:fields.site')]: project.site,
    [t('projects:fields.location')]: project.location,
    [t('projects:fields.startDate')]: formatDate(project.startDate),
    [t('projects:fields.endDate')]: project.endDate && formatDate(project.endDate),
    [t('projects:fields.assigneeIds')]: project.assigneeIds.map(getUserName).sort().join(', '),
    [t('fields.status')]: t(`projects:status.${project.status}`),
  };
}

function formatReport(report: Report, {projects}: RecordLookups): FieldTexts {
  return {
    [t('fields.project')]: projects[report.projectId]?.code ?? report.projectCode,
    [t('reports:fields.date')]: formatDate(report.date),
    [t('reports:fields.description')]: report.description,
    [t('reports:fields.workSummary')]: report.workSummary,
    [t('reports:fields.recommendations')]: report.recommendations,
    [t('reports:fields.hours')]: formatHours(report.hours),
    [t('reports:fields.conditions')]: report.conditions,
    [t('fields.status')]: t(`reports:status.${report.status}`),
  };
}

function formatExpense(expense: Expense, {projects, getUserName}: RecordLookups): FieldTexts {
  return {
    [t('fields.project')]: projects[expense.projectId]?.code ?? expense.projectCode,
    [t('expenses:field.date')]: formatDate(expense.date),
    [t('expenses:field.category')]: t(`expenses:category.${expense.category}`),
    [t('expenses:field.amount')]: formatMoney(expense),
    [t('expenses:field.paidWith')]: t(`expenses:payer.${expense.paidWith}`),
    [t('expenses:field.description')]: expense.description,
    [t('fields.status')]: t(`expenses:status.${expense.status}`),
    [t('expenses:field.reviewerId')]: expense.reviewerId && getUserName(expense.reviewerId),
    [t('expenses:field.rejectReason')]: expense.rejectReason,
  };
}

function formatApplication(application: CardApplication, {projects}: RecordLookups): FieldTexts {
  return {
    [t('cards:fields.type')]: t(`cards:types.${application.type}`),
    [t('cards:fields.requestedLimit')]: formatAmount(application.requestedLimit),
    [t('cards:fields.vehicleReg')]: application.vehicleReg,
    [t('cards:fields.justification')]: application.justification,
    [t('fields.project')]: application.projectId && projects[application.projectId]?.code,
    [t('fields.status')]: t(`cards:statuses.${application.status}`),
    [t('cards:fields.last4')]: application.last4,
    [t('cards:detail.note')]: application.adminNote,
  };
}

function formatEntry({personName, kind, hours, summary}: TimesheetEntry): string {
  return joinFacts(personName, t(`document:kinds.${kind}`), formatHours(hours), summary);
}

function formatTimesheet(timesheet: Timesheet): FieldTexts {
  const fields: FieldTexts = {
    [t('fields.period')]: formatPeriod(timesheet.periodStart, timesheet.periodEnd),
    [t('fields.clientReference')]: timesheet.clientReference,
    [t('reports:fields.workSummary')]: timesheet.workSummary,
    [t('timesheets:totalHours')]: formatHours(timesheet.totalHours),
    [t('fields.status')]: t(`timesheets:status.${timesheet.status}`),
    [t('fields.statusReason')]: timesheet.statusReason,
  };
  for (const [date, entries] of Object.entries(groupBy(timesheet.entries, 'date'))) {
    fields[t('fields.entries', {date: formatDate(date)})] = entries.map(formatEntry).join('\n');
  }
  return fields;
}

export function formatFields({entity, record}: Subject, lookups: RecordLookups): FieldTexts {
  switch (entity) {
    case 'projects':
      return formatProject(record, lookups);
    case 'reports':
      return formatReport(record, lookups);
    case 'expenses':
      return formatExpense(record, lookups);
    case 'card-applications':
      return formatApplication(record, lookups);
    case 'timesheets':
      return formatTimesheet(record);
    case 'signatures':
      return {[t('fields.signer')]: joinFacts(record.signerName, formatMoment(record.signedAt))};
    case 'users':
      return {
        [t('users:fields.name')]: record.name,
        [t('users:fields.email')]: record.email,
        [t('users:fields.role')]: t(`app:roles.${record.role}`),
        [t('fields.status')]: t(`users:states.${record.active ? 'active' : 'deactivated'}`),
      };
    case 'deletion-requests':
      return {};
  }
}
