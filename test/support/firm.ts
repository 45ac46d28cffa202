import {createFakeApi} from '../fakeApi';

/** A fake API with one of each kind of person, and an active project that both engineers are on. */
export async function createFirm(settings?: Parameters<typeof createFakeApi>[0]) {
  const api = createFakeApi(settings);
  const people = {
    amira: api.addUser({id: 'amira', name: 'Amira Haddad', role: 'engineer'}),
    joel: api.addUser({id: 'joel', name: 'Joel Santos', role: 'engineer'}),
    tom: api.addUser({id: 'tom', name: 'Tom Berg', role: 'manager'}),
    priya: api.addUser({id: 'priya', name: 'Priya Nair', role: 'manager'}),
    helen: api.addUser({id: 'helen', name: 'Helen Okafor', role: 'admin'}),
  };
  await api.as('tom').put('projects', {
    id: 'harbour',
    code: 'MS-014',
    name: 'Harbour approach survey',
    client: 'Gulf Port Authority',
    startDate: '2025-01-01',
    status: 'active',
    assigneeIds: ['amira', 'joel'],
  });
  return {api, ...people};
}

export const aReport = (fields = {}) => ({
  id: 'report',
  projectId: 'harbour',
  date: '2025-03-01',
  description: 'Multibeam survey of block A',
  workSummary: 'Ran lines 001 to 034',
  hours: 8,
  ...fields,
});

export const anExpense = (fields = {}) => ({
  id: 'expense',
  projectId: 'harbour',
  date: '2025-03-01',
  category: 'other',
  amount: 12.5,
  currency: 'EUR',
  description: 'Launch to the anchorage',
  ...fields,
});

export const aTimesheet = (fields = {}) => ({
  id: 'sheet',
  projectId: 'harbour',
  periodStart: '2025-03-01',
  periodEnd: '2025-03-07',
  workSummary: 'Block A complete',
  entries: [{date: '2025-03-01', hours: 8, summary: 'Ran lines 001 to 034'}],
  ...fields,
});
