import {memo} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Spacing} from '../../../theme';
import {Checkbox} from '../ui/Checkbox';
import {Chips} from '../ui/Chips';
import type {Option} from '../ui/types';
import {FieldFrame, fullLabel, type FieldWords} from './FieldFrame';
import {Select} from './Select';
import {useControlStyles} from './useControlStyles';
import {useField, type Binding} from './useField';

interface OptionsFieldProps<Values extends FieldValues, Output, Item = Option>
  extends Binding<Values, Output>, FieldWords {
  options: readonly Item[];
}

/** One of many options, in the platform's picker. An option with the value '' stands for none. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: OptionsFieldProps<Values, Output>) {
  const {field, frame} = useField({control, name});
  return (
    <FieldFrame {...labelProps} {...frame}>
      <Select
        label={fullLabel(labelProps)}
        options={options}
        value={field.value}
        onChange={field.onChange}
        invalid={!!frame.error}
      />
    </FieldFrame>
  );
}

/** One of a few options, all in view and a single tap away. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: OptionsFieldProps<Values, Output>) {
  const {field, frame} = useField({control, name});
  return (
    <FieldFrame {...labelProps} {...frame}>
      <Chips
        wrap
        label={fullLabel(labelProps)}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

type CheckListOption = Option & {hint?: string};

interface CheckListProps {
  label: string;
  options: readonly CheckListOption[];
  selectedValues?: string[];
  onChange(selectedValues: string[]): void;
  isInvalid: boolean;
}

const CheckList = memo(
  ({label, options, selectedValues = [], onChange, isInvalid}: CheckListProps) => {
    const {box, invalid} = useControlStyles();

    function setChecked(value: string, isChecked: boolean) {
      const otherValues = selectedValues.filter(other => other !== value);
      onChange(isChecked ? [...otherValues, value] : otherValues);
    }

    return (
      <View role="group" aria-label={label} style={[box, styles.list, isInvalid && invalid]}>
        {options.map(option => (
          <Checkbox
            key={option.value}
            label={option.label}
            hint={option.hint}
            checked={selectedValues.includes(option.value)}
            onChange={isChecked => setChecked(option.value, isChecked)}
          />
        ))}
      </View>
    );
  },
);

/** Any number of options, held as an array of their values. */
export function CheckListField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: OptionsFieldProps<Values, Output, CheckListOption>) {
  const {field, frame} = useField({control, name});
  return (
    <FieldFrame {...labelProps} {...frame}>
      <CheckList
        label={fullLabel(labelProps)}
        options={options}
        selectedValues={field.value}
        onChange={field.onChange}
        isInvalid={!!frame.error}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
  },
});
