import {buildExpense, getUserName} from '../../../test/support/expenses';
import {
  createExpenseFilter,
  EMPTY_FILTERS,
  findMissingProjects,
  isProjectTargeted,
} from './filters';

const expenses = [
  buildExpense({id: 'taxi'}),
  buildExpense({
    id: 'hotel',
    userId: 'lukasz',
    projectId: 'cable',
    projectCode: 'MS-011',
    date: '2025-02-28',
    category: 'accommodation',
    description: 'Hôtel du Port',
    amount: 1234.5,
    currency: 'EUR',
    status: 'approved',
  }),
];
const filterExpenses = createExpenseFilter(expenses, getUserName);

test.each([
  [{}, ['taxi', 'hotel']],
  [{status: 'approved'}, ['hotel']],
  [{projectId: 'harbour'}, ['taxi']],
  [{userId: 'lukasz'}, ['hotel']],
  [{month: '2025-03'}, ['taxi']],
  [{month: '2025-03', userId: 'lukasz'}, []],
  [{query: ' HOTEL '}, ['hotel']],
  [{query: 'lukasz ms-011'}, ['hotel']],
  [{query: 'travel'}, ['taxi']],
  [{query: '1,234.50'}, ['hotel']],
  [{query: '1234,5'}, ['hotel']],
])('the filters %j select %j', (filters, expectedIds) => {
  const matches = filterExpenses({...EMPTY_FILTERS, ...filters});

  expect(matches.map(({id}) => id)).toEqual(expectedIds);
});

describe('an archived project', () => {
  const project = {id: 'old', startDate: '2024-02-10', closedAt: '2024-04-20T12:00:00.000Z'};
  const horizon = '2025-01-15T00:00:00.000Z';

  test.each([{}, {status: 'approved'}, {projectId: 'old'}, {month: '2024-01'}])(
    'may be missing from the filters %j',
    filters => {
      expect(findMissingProjects([project], {...EMPTY_FILTERS, ...filters}, horizon)).toEqual([
        project,
      ]);
    },
  );

  test.each([{status: 'submitted'}, {projectId: 'harbour'}, {month: '2025-02'}])(
    'cannot match the filters %j',
    filters => {
      expect(findMissingProjects([project], {...EMPTY_FILTERS, ...filters}, horizon)).toEqual([]);
    },
  );

  test.each([
    [{}, false],
    [{projectId: 'old'}, true],
    [{month: '2024-01'}, false],
    [{month: '2024-02'}, true],
    [{month: '2024-04'}, true],
    [{month: '2024-05'}, false],
  ])('is targeted by the filters %j: %s', (filters, expected) => {
    expect(isProjectTargeted(project, {...EMPTY_FILTERS, ...filters})).toBe(expected);
  });
});
