import type {Entity, HistoryEntry} from '@leadline/domain';
import {useCallback} from 'react';
import {useAppSelector, useWorkspace} from '../../store';
import {useLoaded, type Loaded} from './useLoaded';

/** From the server, oldest first, and again whenever its copy changes. Empty until it has one. */
export function useHistory<E extends Entity>(entity: E, id: string): Loaded<HistoryEntry<E>[]> {
  const {api} = useWorkspace();
  const onServer = useAppSelector(state => state.stored.cache.tables[entity][id]);
  return useLoaded(
    useCallback(async () => (onServer ? api.history(entity, id) : []), [api, entity, id, onServer]),
  );
}
