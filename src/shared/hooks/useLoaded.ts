import {useCallback, useEffect, useState} from 'react';
import {selectLastSyncedAt, useWorkspace} from '../../store';

export interface Loaded<T> {
  value?: T;
  error?: unknown;
  isLoading: boolean;
  retry(): void;
}

type Load<T> = () => Promise<T>;

/** The result of `load`, which must be memoised. A failure is tried again after the next sync. */
export function useLoaded<T>(load: Load<T>): Loaded<T> {
  const {store} = useWorkspace();
  const [outcome, setOutcome] = useState<{load: Load<T>; value?: T; error?: unknown}>();
  const current = outcome?.load === load ? outcome : undefined;
  const retry = useCallback(() => setOutcome(undefined), []);

  useEffect(() => {
    if (current?.error) {
      const failedAt = selectLastSyncedAt(store.getState());
      return store.subscribe(() => selectLastSyncedAt(store.getState()) !== failedAt && retry());
    }
    let isWanted = !current;
    if (isWanted) {
      load().then(
        value => isWanted && setOutcome({load, value}),
        error => isWanted && setOutcome({load, error}),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [current, load, retry, store]);

  return {value: current?.value, error: current?.error, isLoading: !current, retry};
}
