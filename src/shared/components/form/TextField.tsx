import type {FieldValues} from 'react-hook-form';
import {TextBox, type TextBoxProps} from './TextBox';
import {memoizeField, useField, type Binding} from './useField';

type TextFieldProps = Omit<TextBoxProps, 'value' | 'onChangeText' | 'error' | 'ref' | 'inputRef'>;

function TextFieldBase<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  const {field, frame, inputRef} = useField({control, name});
  return (
    <TextBox
      {...props}
      {...frame}
      inputRef={inputRef}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={() => {
        field.onBlur();
        onBlur?.();
      }}
    />
  );
}

export const TextField = memoizeField(TextFieldBase);
