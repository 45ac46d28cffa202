import {formatMoney, type Expense} from '@leadline/domain';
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
  hideStatus?: boolean;
}

/** The content of an expense's card in a list. */
export function ExpenseSummary({expense, hideStatus}: ExpenseSummaryProps) {
  const {t} = useTranslation('expenses');
  const actor = useActor();
  const getUserName = useNames();
  const flags = getFlags(useAppSelector(selectDuplicateIndex), expense);
  const isOwnExpense = expense.userId === actor.id;
  return (
    <>
      <ItemRow
        leading={<ReceiptThumbnail receiptKey={expense.receiptKeys[0]} />}
        title={getExpenseTitle(expense)}
        subtitle={joinFacts(
          isOwnExpense ? t(`category.${expense.category}`) : getUserName(expense.userId),
          expense.projectCode,
          formatDay(expense.date),
        )}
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
}
