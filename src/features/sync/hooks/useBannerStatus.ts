import {useEffect, useState} from 'react';
import {useAppSelector} from '../../../store';
import {selectSyncStatus, type SyncStatus} from '../syncStatus';

/** Longer than a quick save or the first retry, so neither shifts the layout. */
export const SHOW_DELAY_MS = 2500;

/** Keeps the final status readable, so the banner never flashes. */
export const HIDE_DELAY_MS = 1500;

/** The status that the banner displays, or undefined while it is hidden. */
export function useBannerStatus(): SyncStatus | undefined {
  const status = useAppSelector(selectSyncStatus);
  const [isVisible, setIsVisible] = useState(false);
  const shouldShow = status !== 'synced';

  if (!isVisible && (status === 'offline' || status === 'storageError')) {
    setIsVisible(true);
  }

  useEffect(() => {
    if (shouldShow === isVisible) {
      return;
    }
    const delayMs = shouldShow ? SHOW_DELAY_MS : HIDE_DELAY_MS;
    const timer = setTimeout(() => setIsVisible(shouldShow), delayMs);
    return () => clearTimeout(timer);
  }, [shouldShow, isVisible]);

  return isVisible ? status : undefined;
}
