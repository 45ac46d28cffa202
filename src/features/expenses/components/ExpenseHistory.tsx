import {useTranslation} from 'react-i18next';
import {RecordHistory} from '../../../shared/components';
import {buildExpenseTimeline} from '../expenseHistory';

export function ExpenseHistory({expenseId}: {expenseId: string}) {
  const {t} = useTranslation('expenses');
  return (
    <RecordHistory
      entity="expenses"
      id={expenseId}
      buildEvents={buildExpenseTimeline}
      emptyText={t('history.empty')}
    />
  );
}
