import {EXPENSE_CATEGORIES, needsReceipt, PAYERS, readAmount, type Expense} from '@leadline/domain';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AmountField,
  BelowTheFold,
  ChoiceField,
  DateField,
  Form,
  ProjectField,
  TextField,
} from '../../../../shared/components';
import {today} from '../../../../shared/utils';
import type {ExpenseForm} from '../../formValues';
import type {ReceiptCameraState} from '../../hooks/useReceiptCamera';
import type {Receipts} from '../../hooks/useReceipts';
import {DuplicateCallouts} from '../DuplicateCallouts';
import {CurrencyField} from './CurrencyField';
import {ReceiptsField} from './ReceiptsField';

interface ExpenseFieldsProps {
  form: ExpenseForm;
  expense?: Expense;
  receipts: Receipts;
  camera: ReceiptCameraState;
}

export function ExpenseFields({form, expense, receipts, camera}: ExpenseFieldsProps) {
  const {t} = useTranslation('expenses');
  const {control, getFieldState, trigger} = form;
  const [id, date, category, amountText, currency] = useWatch({
    control,
    name: ['id', 'date', 'category', 'amount', 'currency'],
  });
  const parsedAmount = readAmount(amountText, currency);
  const amount = parsedAmount.ok ? parsedAmount.value : 0;
  const {receiptKeys} = receipts;

  // The currency determines the valid decimals, so changing it can resolve an amount error.
  useEffect(() => {
    if (getFieldState('amount').invalid) {
      void trigger('amount');
    }
  }, [currency, getFieldState, trigger]);

  return (
    <Form control={control}>
      <ReceiptsField
        control={control}
        receipts={receipts}
        camera={camera}
        isRequired={needsReceipt({category, amount})}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('field.amount')}
        currency={currency}
        autoFocus={camera.status === 'closed' && amountText === ''}
        accessory={<CurrencyField control={control} />}
      />
      <DuplicateCallouts candidate={{id, date, amount, currency, receiptKeys}} />
      <ChoiceField
        control={control}
        name="category"
        label={t('field.category')}
        options={EXPENSE_CATEGORIES.map(value => ({value, label: t(`category.${value}`)}))}
      />
      <TextField
        optional
        control={control}
        name="description"
        label={t('field.description')}
        placeholder={t('editor.descriptionPlaceholder')}
      />
      <ProjectField
        control={control}
        name="projectId"
        label={t('field.projectId')}
        record={expense}
      />
      <BelowTheFold>
        <DateField control={control} name="date" label={t('field.date')} max={today()} />
        <ChoiceField
          control={control}
          name="paidWith"
          label={t('field.paidWith')}
          options={PAYERS.map(value => ({value, label: t(`payer.${value}`)}))}
        />
      </BelowTheFold>
    </Form>
  );
}
