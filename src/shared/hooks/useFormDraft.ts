import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {AppState} from 'react-native';
import {useWorkspace} from '../../store';

const WRITE_INTERVAL_MS = 400;

const getNoMediaKeys = () => [];

/**
 * Persists a form's unsaved values under `key`, and restores them if the app is killed before a
 * save. Call `drop` once they are saved or discarded. `getMediaKeys` lists the media keys among the
 * values, and must be referentially stable.
 */
export function useFormDraft<Values extends FieldValues>(
  key: string,
  {reset, subscribe, getValues}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe' | 'getValues'>,
  getMediaKeys: (values: Values) => string[] = getNoMediaKeys,
) {
  const {store, keepFormDraft, dropFormDraft} = useWorkspace();
  const [wasRestored, setWasRestored] = useState(false);
  const writeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelPendingWrite() {
    clearTimeout(writeTimer.current);
    writeTimer.current = undefined;
  }

  useEffect(() => {
    const storedDraft = store.getState().stored.forms.drafts[key];
    if (storedDraft) {
      reset({...getValues(), ...(storedDraft.values as Values)}, {keepDefaultValues: true});
      setWasRestored(true);
    }
    let currentDefaults: unknown;

    function flushPendingWrite() {
      if (writeTimer.current === undefined) {
        return;
      }
      cancelPendingWrite();
      // The form mutates its values, and the store freezes what it is given.
      const values = cloneDeep(getValues());
      // An unchanged form closes without a prompt, so a draft of it would restore stale defaults.
      const write = isEqual(values, currentDefaults)
        ? dropFormDraft(key)
        : keepFormDraft(key, {values, mediaKeys: getMediaKeys(values)});
      // A storage failure is reported when the user saves.
      write.catch(() => {});
    }

    const unsubscribe = subscribe({
      formState: {values: true},
      callback({name, defaultValues}) {
        currentDefaults = defaultValues;
        if (name) {
          writeTimer.current ??= setTimeout(flushPendingWrite, WRITE_INTERVAL_MS);
        }
      },
    });
    const appStateSubscription = AppState.addEventListener('change', flushPendingWrite);
    return () => {
      flushPendingWrite();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [key, store, keepFormDraft, dropFormDraft, reset, subscribe, getValues, getMediaKeys]);

  async function dropDraft() {
    cancelPendingWrite();
    setWasRestored(false);
    // If this fails, the values are restored once more.
    await dropFormDraft(key).catch(() => {});
  }

  return {wasRestored, drop: dropDraft};
}
