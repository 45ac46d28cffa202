import type {Entity, HistoryEntry} from '@leadline/domain';
import {useCallback} from 'react';
import {selectServerTables, useAppSelector, useWorkspace} from '../../store';
import {useLoaded, type Loaded} from './useLoaded';

/** The record's history, oldest first. Refetched on each new version; empty while it is unsent. */
export function useHistory<E extends Entity>(entity: E, id: string): Loaded<HistoryEntry<E>[]> {
  const {api} = useWorkspace();
  const serverRecord = useAppSelector(state => selectServerTables(state)[entity][id]);
  return useLoaded(
    useCallback(
      async () => (serverRecord ? api.history(entity, id) : []),
      [api, entity, id, serverRecord],
    ),
  );
}
