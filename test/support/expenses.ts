import type {Expense} from '@leadline/domain';

/** A stored, submitted expense of Amira's, for tests that need no API. */
export function buildExpense(fields: Partial<Expense> = {}): Expense {
  return {
    id: 'taxi',
    version: 1,
    updatedAt: '2025-03-01T18:00:00.000Z',
    projectId: 'harbour',
    projectCode: 'MS-014',
    date: '2025-03-01',
    arrivedLate: false,
    userId: 'amira',
    category: 'travel',
    amount: 84.5,
    currency: 'AED',
    description: 'Taxi to the quay',
    paidWith: 'own',
    receiptKeys: [],
    status: 'submitted',
    submittedAt: '2025-03-01T18:00:00.000Z',
    reviewerId: null,
    rejectReason: null,
    ...fields,
  };
}

const USER_NAMES = {amira: 'Amira Haddad', lukasz: 'Łukasz Nowak', tom: 'Tom Berg'};

export const getUserName = (userId: string): string => USER_NAMES[userId];
