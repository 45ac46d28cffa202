import type {FieldValues} from 'react-hook-form';
import {memoGeneric} from '../memoGeneric';
import {TextBox, type TextBoxProps} from './TextBox';
import {useField, type Binding} from './useField';

type TextFieldProps = Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref' | 'inputRef'
>;

function TextFieldBase<Values extends FieldValues, Output>({
  control,
  name,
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
      onBlur={field.onBlur}
    />
  );
}

export const TextField = memoGeneric(TextFieldBase);
