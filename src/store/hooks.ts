import type {Entity, RecordOf} from '@leadline/domain';
import {createContext, useContext, type Context} from 'react';
import {useSelector} from 'react-redux';
import type {Launcher} from './launcher';
import {selectAccount, selectActor, selectRecords, selectTable} from './selectors';
import type {RootState} from './state';
import type {Workspace} from './workspace';

export const LauncherContext = createContext<Launcher | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) {
    throw new Error('This hook is used outside its provider.');
  }
  return value;
}

export const useLauncher = () => useProvided(LauncherContext);
export const useWorkspace = () => useProvided(WorkspaceContext);

export const useAppSelector = useSelector.withTypes<RootState>();

export const useAccount = () => useAppSelector(selectAccount);
export const useActor = () => useAppSelector(selectActor);

export const useTable = <E extends Entity>(entity: E) =>
  useAppSelector(state => selectTable(state, entity));

export const useRecords = <E extends Entity>(entity: E) =>
  useAppSelector(state => selectRecords(state, entity));

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  return useAppSelector(state => (id ? selectTable(state, entity)[id] : undefined));
}
