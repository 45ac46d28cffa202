import {useCallback} from 'react';
import type {FieldValues} from 'react-hook-form';
import {memoGeneric} from '../memoGeneric';
import {TextBox, type TextBoxProps} from './TextBox';
import {useField, type Binding} from './useField';

type TextFieldProps = Omit<TextBoxProps, 'value' | 'onChangeText' | 'error' | 'ref' | 'inputRef'>;

function TextFieldBase<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  const {field, frame, inputRef} = useField({control, name});
  const {onBlur: markTouched} = field;
  const handleBlur = useCallback(() => {
    markTouched();
    onBlur?.();
  }, [markTouched, onBlur]);
  return (
    <TextBox
      {...props}
      {...frame}
      inputRef={inputRef}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={handleBlur}
    />
  );
}

export const TextField = memoGeneric(TextFieldBase);
