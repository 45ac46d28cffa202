import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../hooks/useDevice';
import {formatDate, today} from '../../utils';
import {memoGeneric} from '../memoGeneric';
import {IconButton} from '../ui/IconButton';
import {FieldFrame, fullLabel, type FieldWords} from './FieldFrame';
import {PickerButton} from './PickerDisplay';
import {useControlStyles} from './useControlStyles';
import {useField, type Binding} from './useField';

interface DateFieldProps extends FieldWords {
  min?: string;
  max?: string;
}

function nearestAllowed(date: string, min?: string, max?: string): string {
  if (min && date < min) {
    return min;
  }
  return max && date > max ? max : date;
}

/** Holds a `YYYY-MM-DD` date, or '' for none. An optional one can be cleared. */
function DateFieldBase<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...labelProps
}: Binding<Values, Output> & DateFieldProps) {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const {box, focused, invalid} = useControlStyles();
  const {field, frame} = useField({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const date: string = field.value ?? '';

  return (
    <View>
      <FieldFrame {...labelProps} {...frame}>
        <View style={[box, isOpen && focused, !!frame.error && invalid]}>
          <PickerButton
            label={fullLabel(labelProps)}
            icon="calendar-blank-outline"
            valueLabel={date ? formatDate(date) : undefined}
            placeholder={t('form.chooseDate')}
            onOpen={() => setIsOpen(true)}
          />
          {labelProps.optional && date !== '' && (
            <IconButton
              icon="close-circle"
              tone="secondary"
              label={t('form.clear', {label: labelProps.label})}
              onPress={() => {
                field.onChange('');
              }}
            />
          )}
        </View>
      </FieldFrame>
      {isOpen && (
        <DatePicker
          title={labelProps.label}
          value={nearestAllowed(date || today(), min, max)}
          min={min || undefined}
          max={max || undefined}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onPick={pickedDate => {
            setIsOpen(false);
            field.onChange(pickedDate);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

export const DateField = memoGeneric(DateFieldBase);
