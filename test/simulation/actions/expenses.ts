import {
  captureFile,
  createMarker,
  deleteDraft,
  listByStatus,
  listOpenProjects,
  pickDate,
  saveContent,
  saveDecision,
} from './saving';
import type {Action} from './types';

const listOwnExpenses = (device, ...statuses) =>
  listByStatus(device, 'expenses', ...statuses).filter(({userId}) => userId === device.user.id);

export const listEditableExpenses = device => listOwnExpenses(device, 'draft', 'rejected');

const listReviewableExpenses = device =>
  listByStatus(device, 'expenses', 'submitted').filter(({userId}) => userId !== device.user.id);

export const EXPENSE_ACTIONS: Action[] = [
  {
    name: 'create_expense',
    weight: 2,
    listTargets: listOpenProjects,
    run: async (scenario, device, project) =>
      saveContent(scenario, device, 'expenses', undefined, {
        projectId: project.id,
        date: pickDate(scenario, device),
        category: 'travel',
        amount: 42.5,
        currency: 'EUR',
        receiptKeys: [await captureFile(scenario, device, 'png')],
        status: scenario.random.nextBoolean(0.3) ? 'submitted' : 'draft',
      }),
  },
  {
    name: 'edit_expense',
    weight: 2,
    listTargets: listEditableExpenses,
    run: (scenario, device, expense) =>
      saveContent(scenario, device, 'expenses', expense, {date: pickDate(scenario, device)}),
  },
  {
    name: 'add_receipt',
    weight: 1.5,
    listTargets: listEditableExpenses,
    run: async (scenario, device, expense) =>
      saveContent(scenario, device, 'expenses', expense, {
        receiptKeys: [...expense.receiptKeys, await captureFile(scenario, device, 'png')],
      }),
  },
  {
    name: 'submit_expense',
    weight: 2.5,
    listTargets: listEditableExpenses,
    run: (scenario, device, expense) =>
      saveDecision(scenario, device, 'expenses', expense, {status: 'submitted'}),
  },
  {
    name: 'approve_expense',
    weight: 3,
    listTargets: listReviewableExpenses,
    run: (scenario, device, expense) =>
      saveDecision(scenario, device, 'expenses', expense, {status: 'approved'}),
  },
  {
    name: 'reject_expense',
    weight: 7,
    listTargets: listReviewableExpenses,
    run: (scenario, device, expense) =>
      saveDecision(scenario, device, 'expenses', expense, {
        status: 'rejected',
        rejectReason: createMarker(scenario),
      }),
  },
  {
    name: 'view_receipt',
    weight: 1,
    listTargets: device => device.listRecords('expenses').flatMap(expense => expense.receiptKeys),
    run(_scenario, device, key) {
      // The download continues in the background, and a failure only shows a placeholder.
      device.workspace.openFile(key).catch(() => {});
    },
  },
  {
    name: 'delete_expense',
    weight: 0.5,
    listTargets: device => listOwnExpenses(device, 'draft'),
    run: (scenario, device, expense) => deleteDraft(scenario, device, 'expenses', expense),
  },
];
