import {useImperativeHandle, useRef} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import type {TextInput, View} from 'react-native';
import {useReveal} from '../layout/ScrollBody';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/**
 * Binds a control to its form. Spread `frame` on its `FieldFrame`: when the form focuses its first
 * error, the screen then scrolls there, even if the control takes no keyboard.
 */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
}: Binding<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const reveal = useReveal();
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus();
      reveal(frameRef.current);
    },
  }));

  return {field, inputRef, frame: {ref: frameRef, error: fieldState.error?.message}};
}
