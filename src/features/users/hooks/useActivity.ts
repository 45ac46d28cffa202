import type {Activity} from '@leadline/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {selectLastSyncedAt, useAppSelector, useWorkspace} from '../../../store';

/** Every user's last sync time. Refetched on focus and after each sync of this device. */
export function useActivity(): Activity | undefined {
  const {api} = useWorkspace();
  const isFocused = useIsFocused();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const [activity, setActivity] = useState<Activity>();

  useEffect(() => {
    if (isFocused) {
      // On failure the previous response stays on screen until the next sync.
      api.activity().then(setActivity, () => {});
    }
  }, [api, isFocused, lastSyncedAt]);

  return activity;
}
