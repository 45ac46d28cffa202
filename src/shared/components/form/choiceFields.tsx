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
  placeholder,
  ...words
}: OptionsFieldProps<Values, Output> & {placeholder?: string}) {
  const {field, frame} = useField({control, name});
  return (
    <FieldFrame {...words} {...frame}>
      <Select
        label={fullLabel(words)}
        options={options}
        placeholder={placeholder}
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
  ...words
}: OptionsFieldProps<Values, Output>) {
  const {field, frame} = useField({control, name});
  return (
    <FieldFrame {...words} {...frame}>
      <Chips
        wrap
        label={fullLabel(words)}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** Any number of options, held as an array of their values. */
export function CheckListField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...words
}: OptionsFieldProps<Values, Output, Option & {hint?: string}>) {
  const {box, invalid} = useControlStyles();
  const {field, frame} = useField({control, name});
  const chosen: string[] = field.value ?? [];
  return (
    <FieldFrame {...words} {...frame}>
      <View
        role="group"
        aria-label={fullLabel(words)}
        style={[box, styles.list, !!frame.error && invalid]}>
        {options.map(({value, label, hint}) => (
          <Checkbox
            key={value}
            label={label}
            hint={hint}
            checked={chosen.includes(value)}
            onChange={checked =>
              field.onChange(checked ? [...chosen, value] : chosen.filter(other => other !== value))
            }
          />
        ))}
      </View>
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
