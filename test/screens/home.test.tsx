import {screen} from '@testing-library/react-native';
import {today} from '../../src/shared/utils';
import {anExpense, aReport, createFirm} from '../support/firm';
import {pressText} from '../support/interactions';
import {launchAppAs} from '../support/renderApp';

let firm;

beforeEach(async () => {
  firm = await createFirm();
  for (const userId of ['amira', 'joel']) {
    const user = firm.api.as(userId);
    await user.put('reports', aReport({id: userId, workSummary: `Draft by ${userId}`}));
    await user.put('expenses', anExpense({id: userId, status: 'submitted'}));
    await user.put('card-applications', {
      id: userId,
      type: 'credit',
      requestedLimit: 2000,
      justification: 'Hotels between rotations',
    });
  }
});

test.each([
  {role: 'engineer', userId: 'amira', reportCount: 1, expenseCount: 1, applicationCount: 1},
  {role: 'manager', userId: 'tom', reportCount: 0, expenseCount: 2, applicationCount: 0},
  {role: 'admin', userId: 'helen', reportCount: 0, expenseCount: 2, applicationCount: 2},
])('the tiles count the records of role $role', async ({userId, ...expected}) => {
  await launchAppAs(firm.api, firm[userId]);

  const tileLabels = screen.getAllByLabelText(/: \d+$/).map(tile => tile.props.accessibilityLabel);
  expect(tileLabels).toEqual([
    'Active projects: 1',
    `Draft reports: ${expected.reportCount}`,
    `Pending expenses: ${expected.expenseCount}`,
    'Awaiting signature: 0',
    `Open card applications: ${expected.applicationCount}`,
  ]);
});

test('the reports tile lists the user’s own draft and reopened reports', async () => {
  const reopenedReport = {id: 'reopened', date: '2025-03-02', workSummary: 'Reopened by tom'};
  await firm.api.as('amira').put('reports', aReport({...reopenedReport, status: 'submitted'}));
  await firm.api.as('tom').put('reports', {id: 'reopened', status: 'reopened'});
  await launchAppAs(firm.api, firm.amira);
  expect(screen.getByLabelText('Draft reports: 2')).toBeOnTheScreen();

  await pressText('Draft reports');
  const summaries = screen.getAllByText(/ by \w+$/).map(text => text.props.children);
  expect(summaries).toEqual(['Reopened by tom', 'Draft by amira']);
});

test('the projects tile lists only active projects', async () => {
  const plannedProject = {id: 'cable', code: 'MS-020', status: 'planned'};
  await firm.api
    .as('tom')
    .put('projects', {...firm.api.tables.projects.harbour, ...plannedProject});
  await launchAppAs(firm.api, firm.helen);
  await pressText('Active projects');

  expect(screen.getByText(/^MS-\d+$/)).toHaveTextContent('MS-014');
});

test('the today card continues the draft of today', async () => {
  await firm.api.as('amira').put('reports', {id: 'amira', date: today()});
  await launchAppAs(firm.api, firm.amira);
  await pressText('Continue report');

  expect(screen.getByLabelText('Work summary')).toHaveDisplayValue('Draft by amira');
});
