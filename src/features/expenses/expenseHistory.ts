import {formatMoney, type Expense, type HistoryEntry} from '@leadline/domain';
import isEqual from 'lodash/isEqual';
import type {TimelineEvent} from '../../shared/components';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {formatDate} from '../../shared/utils';
import {STATUS_TONES} from './labels';

type ExpenseHistoryEntry = HistoryEntry<'expenses'>;

const t = i18n.getFixedT(null, 'expenses');

function describeChanges(previous: Expense, current: Expense): string | undefined {
  const changes: string[] = [];
  const addChange = (field: string, value: string) =>
    changes.push(t('history.previousValue', {field, value}));

  if (formatMoney(previous) !== formatMoney(current)) {
    addChange(t('field.amount'), formatMoney(previous));
  }
  if (previous.projectId !== current.projectId) {
    addChange(t('field.projectId'), previous.projectCode);
  }
  if (previous.date !== current.date) {
    addChange(t('field.date'), formatDate(previous.date));
  }
  if (previous.category !== current.category) {
    addChange(t('field.category'), t(`category.${previous.category}`));
  }
  if (previous.paidWith !== current.paidWith) {
    addChange(t('field.paidWith'), t(`payer.${previous.paidWith}`));
  }
  if (previous.description !== current.description) {
    changes.push(t('field.description'));
  }
  if (!isEqual(previous.receiptKeys, current.receiptKeys)) {
    changes.push(t('field.receiptKeys'));
  }
  return changes.length > 0 ? t('history.changed', {fields: changes.join(', ')}) : undefined;
}

function describeEntry(
  {event, record}: ExpenseHistoryEntry,
  previous?: Expense,
): Pick<TimelineEvent, 'title' | 'detail' | 'tone'> {
  const changes = previous && describeChanges(previous, record);
  switch (event) {
    case 'created':
      return {title: t('history.created')};
    case 'submitted': {
      const title = t(previous?.status === 'rejected' ? 'history.resubmitted' : 'status.submitted');
      return {title, detail: changes, tone: STATUS_TONES.submitted};
    }
    case 'approved':
    case 'rejected':
      return {title: t(`status.${event}`), detail: record.rejectReason, tone: STATUS_TONES[event]};
    default:
      return {title: t('history.edited'), detail: changes};
  }
}

/** Takes `entries` oldest first, and returns the events newest first. */
export function buildExpenseTimeline(
  entries: readonly ExpenseHistoryEntry[],
  getUserName: GetUserName,
): TimelineEvent[] {
  return entries
    .map((entry, index) => ({
      key: String(index),
      at: entry.at,
      author: entry.byUserId ? getUserName(entry.byUserId) : undefined,
      ...describeEntry(entry, entries[index - 1]?.record),
    }))
    .reverse();
}
