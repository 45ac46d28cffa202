import {field, plainIssues, Refusal, type Reading} from '@leadline/domain';
import {
  get,
  set,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {Unreachable} from '../../services/api';
import {failureText, problemText, translateProblem} from './failures';

/**
 * Checks a form with the schema that the server uses. `readers` first turn fields that are typed
 * as text into numbers.
 */
export function ruleResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  readers: Partial<Record<keyof Values, (values: Values) => Reading>> = {},
): Resolver<Values, unknown, Output> {
  return values => {
    const errors: FieldErrors<Values> = {};
    const report = (name: string, message: string) =>
      get(errors, name) ?? set(errors, name, {type: 'rule', message});

    const input: FieldValues = {...values};
    for (const [name, read] of Object.entries(readers)) {
      const reading = read?.(values);
      if (reading && !reading.ok) {
        report(name, problemText(reading.problem));
      }
      // Any valid number lets the schema go on to find the other fields' errors.
      input[name] = reading?.ok ? reading.value : 1;
    }
    const parsed = schema.safeParse(input, {error: plainIssues});
    parsed.error?.issues.forEach(({path, message}) =>
      report(path.join('.'), translateProblem(message)),
    );
    return parsed.success && Object.keys(errors).length === 0
      ? {values: parsed.data, errors: {}}
      : {values: {}, errors};
  };
}

/**
 * Shows a submit `error` under the invalid fields, or else as the form's root error.
 * `offlineMessage` replaces the generic message for an unreachable server.
 */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  offlineMessage?: string,
): void {
  if (error instanceof Unreachable && offlineMessage) {
    form.setError('root', {message: offlineMessage});
    return;
  }
  const fieldErrors = Object.entries((error instanceof Refusal && error.body.fields) || {});
  const formErrors = fieldErrors.filter(([name]) => get(form.getValues(), name) !== undefined);
  formErrors.forEach(([name, message], index) =>
    form.setError(
      name as FieldPath<Values>,
      {message: translateProblem(message)},
      {shouldFocus: index === 0},
    ),
  );
  if (formErrors.length === 0) {
    form.setError('root', {message: failureText(error)});
  }
}

/** A `validate` function for `askText`. It returns the first error of `schema`, translated. */
export function createTextValidator(schema: z.ZodType<string>) {
  return function validateText(text: string): string | undefined {
    const message = schema.safeParse(text).error?.issues[0]?.message;
    return message && translateProblem(message);
  };
}

export const validateReason = createTextValidator(field.reason);
