import {
  EXPENSE_STATUSES,
  PROJECT_STATUSES,
  REPORT_STATUSES,
  TIMESHEET_STATUSES,
} from '@leadline/domain';
import {dateDaysAgo, expect, test} from './support';

test.use({data: 'sample'});

const statusesOf = (records: {status: string}[]) => new Set(records.map(({status}) => status));

test('the sample firm shows every state and leaves room to try things', async ({server}) => {
  const admin = await server.as('helen');
  const projects = await admin.list('projects');
  const reports = await admin.list('reports');
  const expenses = await admin.list('expenses');

  expect(statusesOf(projects)).toEqual(new Set(PROJECT_STATUSES));
  expect(statusesOf(reports)).toEqual(new Set(REPORT_STATUSES));
  expect(statusesOf(expenses)).toEqual(new Set(EXPENSE_STATUSES));
  expect(statusesOf(await admin.list('timesheets'))).toEqual(new Set(TIMESHEET_STATUSES));
  expect(expenses.filter(({arrivedLate}) => arrivedLate)).toHaveLength(1);
  expect(projects.map(({code}) => code)).not.toContain('MS-001');
  expect(reports.map(({date}) => date)).not.toContain(dateDaysAgo(0));
});
