import {useState} from 'react';

/** Tracks a refresh that the user started, so that a background sync shows no spinner. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {isRefreshing, handleRefresh};
}
