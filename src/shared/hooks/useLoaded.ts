import {useCallback, useEffect, useState} from 'react';
import {selectLastSyncedAt, useWorkspace} from '../../store';

export interface Loaded<T> {
  value?: T;
  error?: unknown;
  retry(): void;
}

type Load<T> = () => Promise<T>;

/** The result of `load`, which must be memoised. A failure is tried again after the next sync. */
export function useLoaded<T>(load: Load<T>): Loaded<T> {
  const {store} = useWorkspace();
  const [result, setResult] = useState<{load: Load<T>; value?: T; error?: unknown}>();
  const currentResult = result?.load === load ? result : undefined;
  const retry = useCallback(() => setResult(undefined), []);

  useEffect(() => {
    if (currentResult?.error) {
      const failedAt = selectLastSyncedAt(store.getState());
      return store.subscribe(() => selectLastSyncedAt(store.getState()) !== failedAt && retry());
    }
    let isPending = !currentResult;
    if (isPending) {
      load().then(
        value => isPending && setResult({load, value}),
        error => isPending && setResult({load, error}),
      );
    }
    return () => {
      isPending = false;
    };
  }, [currentResult, load, retry, store]);

  return {value: currentResult?.value, error: currentResult?.error, retry};
}
