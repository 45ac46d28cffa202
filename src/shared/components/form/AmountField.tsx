import {decimalsOf, formatAmount, readAmount} from '@leadline/domain';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {problemText} from '../../utils';
import {Button, ButtonRow} from '../ui/Button';
import {Row, Stack} from '../ui/Stack';
import type {FieldWords} from './FieldFrame';
import {TextBox} from './TextBox';
import {useField, type Binding} from './useField';

interface AmountFieldProps extends FieldWords {
  currency?: string;
  autoFocus?: boolean;
  /** Rendered beside the input, such as a currency picker. */
  accessory?: ReactNode;
}

/** Shows how typed text is parsed, and offers each interpretation when it is ambiguous. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
  accessory,
  hint,
  ...inputProps
}: Binding<Values, Output> & AmountFieldProps) {
  const {t} = useTranslation('app');
  const {field, frame, inputRef} = useField({control, name});
  const text: string = field.value;
  const result = readAmount(text, currency);
  const candidates = result.ok ? [] : (result.readings ?? []);
  const prefixCurrency = (amount: string) => (currency ? `${currency} ${amount}` : amount);

  function getHint() {
    if (candidates.length > 0) {
      return problemText('amount_ambiguous');
    }
    if (result.ok && result.value !== Number(text)) {
      return t('amount.reading', {amount: prefixCurrency(formatAmount(result.value, currency))});
    }
    return hint;
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" align="flex-start">
        <Stack fill>
          <TextBox
            {...inputProps}
            {...frame}
            kind="decimal"
            hint={getHint()}
            inputRef={inputRef}
            value={text}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        </Stack>
        {accessory}
      </Row>
      {candidates.length > 0 && (
        <ButtonRow>
          {candidates.map(amount => (
            <Button
              key={amount}
              variant="outline"
              // Grouping or trailing zeros would make the label as ambiguous as the typed text.
              label={prefixCurrency(String(amount))}
              onPress={() => field.onChange(amount.toFixed(decimalsOf(currency)))}
            />
          ))}
        </ButtonRow>
      )}
    </Stack>
  );
}
