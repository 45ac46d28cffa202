import {readHours} from '@leadline/domain';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from './TextField';
import type {Binding} from './useField';

interface HoursFieldProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  label: string;
}

/** Shows what `7:20` will count as before it is saved. */
export function HoursField<Values extends FieldValues, Output>(
  props: HoursFieldProps<Values, Output>,
) {
  const {t} = useTranslation('app');
  const typed: string = useWatch({control: props.control, name: props.name});
  const reading = readHours(typed);
  const isConverted = reading.ok && String(reading.value) !== typed.trim();
  return (
    <TextField
      {...props}
      kind="hours"
      hint={isConverted ? t('hours.reading', {hours: reading.value}) : t('hours.hint')}
    />
  );
}
