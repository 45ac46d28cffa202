import type {Entity} from '@leadline/domain';
import {useEffect} from 'react';
import {get, type FieldPath, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {selectRefusedItem, useAppSelector} from '../../store';
import {translateProblem} from '../utils';

type ErrorMethods = 'getValues' | 'setError' | 'clearErrors' | 'subscribe';

/** Shows the field errors of the record's refused outbox item, each until its field is edited. */
export function useRefusalErrors<Values extends FieldValues>(
  {getValues, setError, clearErrors, subscribe}: Pick<UseFormReturn<Values>, ErrorMethods>,
  entity: Entity,
  id: string,
): void {
  const messagesByField = useAppSelector(
    state => selectRefusedItem(state, entity, id)?.refusal?.fields,
  );

  useEffect(() => {
    if (!messagesByField) {
      return;
    }
    for (const [name, message] of Object.entries(messagesByField)) {
      if (get(getValues(), name) !== undefined) {
        setError(name as FieldPath<Values>, {message: translateProblem(message)});
      }
    }
    return subscribe({
      formState: {values: true},
      callback({name}) {
        if (name && name in messagesByField) {
          clearErrors(name as FieldPath<Values>);
        }
      },
    });
  }, [messagesByField, getValues, setError, clearErrors, subscribe]);
}
