import {useRef, type ReactNode} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {useReveal} from '../layout/ScrollBody';
import {Callout} from '../ui/Callout';
import {Stack} from '../ui/Stack';

interface FormProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  children: ReactNode;
}

/** Spaces its fields, and brings into view a failure that belongs to none: `setError('root', …)`. */
export function Form<Values extends FieldValues, Output>({
  control,
  children,
}: FormProps<Values, Output>) {
  const failure = useFormState({control}).errors.root?.message;
  const failureRef = useRef<View>(null);
  const reveal = useReveal();
  return (
    <Stack gap="lg">
      {!!failure && (
        <View ref={failureRef} onLayout={() => reveal(failureRef.current)}>
          <Callout tone="refused" icon="alert-circle-outline" text={failure} />
        </View>
      )}
      {children}
    </Stack>
  );
}
