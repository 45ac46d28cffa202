import {formatMoney, type Expense} from '@leadline/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout, DeliveryNote, ItemRow, Note, Text} from '../../../../shared/components';
import {useNames} from '../../../../shared/hooks/useNames';
import {formatDay, joinFacts} from '../../../../shared/utils';
import {useActor, useAppSelector} from '../../../../store';
import {getFlags} from '../../duplicates';
import {FLAG_ICONS, getExpenseTitle} from '../../labels';
import {selectDuplicateIndex} from '../../selectors';
import {ExpenseStatusTag} from '../ExpenseStatusTag';
import {ReceiptThumbnail} from '../receipts/ReceiptThumbnail';

interface ExpenseSummaryProps {
  expense: Expense;
  /** Replaces the thumbnail. */
  leading?: ReactNode;
  hideStatus?: boolean;
}

/** The content of an expense's card in a list. */
export const ExpenseSummary = memo(({expense, leading, hideStatus}: ExpenseSummaryProps) => {
  const {t} = useTranslation('expenses');
  const actor = useActor();
  const getUserName = useNames();
  const flags = getFlags(useAppSelector(selectDuplicateIndex), expense);
  const projectAndDate = joinFacts(expense.projectCode, formatDay(expense.date));
  const categoryOrOwner =
    expense.userId === actor.id ? t(`category.${expense.category}`) : getUserName(expense.userId);
  return (
    <>
      <ItemRow
        leading={leading ?? <ReceiptThumbnail receiptKey={expense.receiptKeys[0]} />}
        title={getExpenseTitle(expense)}
        subtitle={`${categoryOrOwner}\n${projectAndDate}`}
        trailing={
          <>
            <Text variant="strong">{formatMoney(expense)}</Text>
            {!hideStatus && <ExpenseStatusTag status={expense.status} />}
          </>
        }
      />
      {!!expense.rejectReason && (
        <Callout tone="refused" announce={false} text={expense.rejectReason} />
      )}
      {flags.map(flag => (
        <Note key={flag} tone="waiting" icon={FLAG_ICONS[flag]} text={t(`flag.${flag}`)} />
      ))}
      <DeliveryNote entity="expenses" id={expense.id} />
    </>
  );
});
