import {formatMoney, type Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  BelowTheFold,
  Callout,
  Card,
  DeliveryNote,
  FactList,
  FactRow,
  RefusalCallout,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import {useIsWide} from '../../../shared/hooks/useIsWide';
import {useNames} from '../../../shared/hooks/useNames';
import {formatDate} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {FLAG_ICONS} from '../labels';
import {DuplicateCallouts} from './DuplicateCallouts';
import {ExpenseHistory} from './ExpenseHistory';
import {ExpenseStatusTag} from './ExpenseStatusTag';
import {ReceiptPreview} from './receipts/ReceiptPreview';
import {RejectionCallout} from './RejectionCallout';

/** The receipt's height as a fraction of the window's. */
const RECEIPT_HEIGHT_RATIO = {narrow: 0.4, wide: 0.62};

function ExpenseFacts({expense}: {expense: Expense}) {
  const {t} = useTranslation('expenses');
  const getUserName = useNames();
  const project = useRecord('projects', expense.projectId);
  return (
    <Card>
      <FactList>
        <Stack gap="xs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="title">{formatMoney(expense)}</Text>
            <ExpenseStatusTag status={expense.status} />
          </Row>
          {!!expense.description && <Text selectable>{expense.description}</Text>}
          <DeliveryNote entity="expenses" id={expense.id} />
        </Stack>
        <FactRow label={t('field.userId')} value={getUserName(expense.userId)} />
        <FactRow label={t('field.projectId')} value={project?.code ?? expense.projectCode} />
        <FactRow label={t('field.date')} value={formatDate(expense.date)} />
        <FactRow label={t('field.category')} value={t(`category.${expense.category}`)} />
        <FactRow label={t('field.paidWith')} value={t(`payer.${expense.paidWith}`)} />
        {!!expense.reviewerId && (
          <FactRow label={t('field.reviewerId')} value={getUserName(expense.reviewerId)} />
        )}
      </FactList>
    </Card>
  );
}

/** An expense to read. Flags come first, so that a reviewer sees them without scrolling. */
export function ExpenseDetails({expense}: {expense: Expense}) {
  const {t} = useTranslation('expenses');
  const isWide = useIsWide();
  const {height: windowHeight} = useWindowDimensions();
  const receiptHeight = windowHeight * RECEIPT_HEIGHT_RATIO[isWide ? 'wide' : 'narrow'];
  const Layout = isWide ? Row : Stack;
  const {id, receiptKeys, arrivedLate} = expense;
  return (
    <>
      <RefusalCallout entity="expenses" id={id} />
      <RejectionCallout expense={expense} />
      <DuplicateCallouts candidate={expense} />
      {arrivedLate && (
        <Callout
          tone="waiting"
          icon={FLAG_ICONS.late}
          title={t('flag.late')}
          text={t('flag.lateText')}
        />
      )}
      <Layout align="stretch">
        <Stack fill={isWide}>
          {receiptKeys.length > 0 ? (
            <ReceiptPreview
              key={receiptKeys.join()}
              receiptKeys={receiptKeys}
              height={receiptHeight}
            />
          ) : (
            <Callout tone="neutral" icon="receipt-text-remove-outline" text={t('receipts.none')} />
          )}
        </Stack>
        <Stack fill={isWide}>
          <ExpenseFacts expense={expense} />
          <BelowTheFold>
            <ExpenseHistory expenseId={id} />
          </BelowTheFold>
        </Stack>
      </Layout>
    </>
  );
}
