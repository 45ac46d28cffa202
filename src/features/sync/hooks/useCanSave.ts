import type {WritableEntity} from '@leadline/domain';
import {useCallback} from 'react';
import {useLoaded} from '../../../shared/hooks/useLoaded';
import {useWorkspace, type Edit} from '../../../store';

/** Whether the domain rules accept `edit`, which must be memoised. Undefined until validated. */
export function useCanSave<E extends WritableEntity>(entity: E, edit: Edit<E> | undefined) {
  const {canSave} = useWorkspace();
  const validateEdit = useCallback(
    async () => !!edit && canSave(entity, edit),
    [canSave, entity, edit],
  );
  return useLoaded(validateEdit).value;
}
