import {z} from 'zod';
import type {Actor} from '../access';
import {Limits} from '../limits';
import {Problem, type ProblemCode} from '../problems';
import {conflict, forbidden, invalidField} from '../refusal';
import * as field from '../values/fields';
import {amountProblem, isCurrency} from '../values/money';
import {put, type Change} from '../writing/change';
import {differs, isStale, nextVersion, pick, requireOwnName, type Write} from '../writing/write';
import {placeOnProject, storedWork, writtenWork} from './projectWork';
import type {User} from './user';

export const EXPENSE_STATUSES = ['draft', 'submitted', 'approved', 'rejected'] as const;
export const PAYERS = ['own', 'credit_card', 'petrol_card'] as const;
export const EXPENSE_CATEGORIES = [
  'travel',
  'materials',
  'accommodation',
  'meals',
  'fuel',
  'other',
] as const;

export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type Payer = (typeof PAYERS)[number];

export const RECEIPT_IMAGE = {maxEdge: 1600, quality: 0.7};

export function needsReceipt({category, amount}: {category: ExpenseCategory; amount: number}) {
  return category !== 'other' || amount >= 20;
}

export const expenseSchema = z.object({
  ...storedWork,
  userId: field.id,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: z.number(),
  currency: z.string().trim().toUpperCase().refine(isCurrency, Problem.currency_unknown),
  description: field.text,
  paidWith: z.enum(PAYERS),
  receiptKeys: z.array(z.string()),
  status: z.enum(EXPENSE_STATUSES),
  submittedAt: field.instant.nullable(),
  reviewerId: field.id.nullable(),
  rejectReason: field.text.nullable(),
});

export const expenseInput = expenseSchema
  .pick({category: true, amount: true, currency: true})
  .extend({
    ...writtenWork,
    userId: field.orNull(field.id),
    description: field.orEmpty(field.text),
    paidWith: z.enum(PAYERS).optional(),
    receiptKeys: field
      .list(field.mediaKey('jpg', 'png'), Limits.receipts, 'too_many_receipts')
      .default([]),
    status: z.enum(EXPENSE_STATUSES).default('draft'),
    reviewerId: field.orNull(field.id),
    rejectReason: field.orNull(field.text),
  })
  .superRefine((expense, context) => {
    field.flag(context, amountProblem(expense.amount, expense.currency), ['amount']);
    if (expense.status === 'submitted' && needsReceipt(expense) && !expense.receiptKeys.length) {
      field.flag(context, 'receipt_required', ['receiptKeys']);
    }
  });

export type Expense = z.infer<typeof expenseSchema>;

type ExpenseInput = z.infer<typeof expenseInput>;
type ExpenseWrite = Write<Expense, ExpenseInput>;

const CONTENT = [
  'projectId',
  'date',
  'category',
  'amount',
  'currency',
  'description',
  'receiptKeys',
] as const;

export const canEditExpense = (actor: Actor, {userId, status}: Expense) =>
  userId === actor.id && (status === 'draft' || status === 'rejected');

/** Why this actor may not review that person's claims. */
function reviewerProblem(actor: Actor, claimant?: User): ProblemCode | undefined {
  if (claimant?.id === actor.id) {
    return 'own_expense';
  }
  const reviews =
    actor.role === 'manager' || (actor.role === 'admin' && claimant?.role === 'manager');
  return reviews ? undefined : 'forbidden';
}

export const canReviewExpense = (actor: Actor, expense: Expense, claimant?: User) =>
  expense.status === 'submitted' &&
  expense.userId !== actor.id &&
  !reviewerProblem(actor, claimant);

async function review(write: ExpenseWrite, current: Expense): Promise<Change[]> {
  const {actor, input, facts} = write;
  const {status} = input;
  if (status !== 'approved' && status !== 'rejected') {
    throw forbidden('not_owner');
  }
  const problem = reviewerProblem(actor, await facts.get('users', current.userId));
  if (problem) {
    throw forbidden(problem);
  }
  if (current.status !== 'submitted') {
    throw conflict(current.reviewerId ? 'already_reviewed' : 'expense_not_submitted', current);
  }
  requireOwnName(actor, input.reviewerId);
  const read = {...input, paidWith: input.paidWith ?? current.paidWith};
  if (isStale(write) || differs<ExpenseInput>(read, current, [...CONTENT, 'paidWith'])) {
    throw input.baseVersion === current.version
      ? forbidden('not_owner')
      : conflict('changed_since_read', current);
  }
  if (status === 'rejected' && !input.rejectReason) {
    throw invalidField('rejectReason', 'reason_required');
  }
  const rejectReason = status === 'rejected' ? input.rejectReason : null;
  const decision = {status, reviewerId: actor.id, rejectReason};
  return [put('expenses', {...current, ...nextVersion(write), ...decision}, status)];
}

async function claim(write: ExpenseWrite): Promise<Change[]> {
  const {actor, input, current} = write;
  requireOwnName(actor, input.userId);
  const isLate = isStale(write) && current?.status !== 'draft';
  const isDecision = input.status === 'approved' || input.status === 'rejected';
  if (isDecision && input.status !== current?.status && !isLate) {
    throw forbidden('own_expense');
  }
  if (current && !canEditExpense(actor, current)) {
    throw conflict('expense_locked', current);
  }
  // An edit made before its author saw the rejection must not answer it.
  if (isLate) {
    throw conflict('already_reviewed', current);
  }
  const placement = await placeOnProject(write);
  const stamp = nextVersion(write);
  const expense: Expense = {
    status: 'draft',
    submittedAt: null,
    reviewerId: null,
    rejectReason: null,
    ...current,
    ...stamp,
    ...pick(input, CONTENT),
    ...placement,
    userId: actor.id,
    paidWith: input.paidWith ?? current?.paidWith ?? 'own',
    receiptKeys: [...new Set(input.receiptKeys)],
  };
  if (input.status !== 'submitted') {
    return [put('expenses', expense, current ? 'edited' : 'created')];
  }
  const submission = {submittedAt: stamp.updatedAt, reviewerId: null, rejectReason: null};
  return [put('expenses', {...expense, ...submission, status: 'submitted'}, 'submitted')];
}

export async function judgeExpense(write: ExpenseWrite): Promise<Change[]> {
  const {actor, current} = write;
  return current && current.userId !== actor.id ? review(write, current) : claim(write);
}
