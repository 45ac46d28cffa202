import {formatAmount, readAmount} from '@leadline/domain';
import type {FieldValues} from 'react-hook-form';
import {Button, ButtonRow} from '../ui/Button';
import {Stack} from '../ui/Stack';
import {TextBox} from './TextBox';
import {useField, type Binding} from './useField';

interface AmountFieldProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  label: string;
  hint?: string;
  currency?: string;
}

/** After validation refuses an ambiguous amount such as `1.250`, offers each of its readings. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  currency,
}: AmountFieldProps<Values, Output>) {
  const {field, frame, inputRef} = useField({control, name});
  const reading = readAmount(field.value, currency);
  const readings = reading.ok ? undefined : reading.readings;
  const choices = readings?.map(amount => formatAmount(amount, currency));
  return (
    <Stack gap="sm">
      <TextBox
        {...frame}
        kind="decimal"
        label={label}
        hint={hint}
        inputRef={inputRef}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      {!!frame.error && choices && (
        <ButtonRow>
          {choices.map(choice => (
            <Button
              key={choice}
              variant="outline"
              label={choice}
              onPress={() => field.onChange(choice)}
            />
          ))}
        </ButtonRow>
      )}
    </Stack>
  );
}
