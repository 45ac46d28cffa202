import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {AppState} from 'react-native';
import {useWorkspace, type FormDraft} from '../../store';

const WRITE_INTERVAL_MS = 400;
const RETRY_INTERVAL_MS = 2000;

const getNoMediaKeys = () => [];

/** Each function must be referentially stable. */
interface FormDraftOptions<Values> {
  getMediaKeys?(values: Values): string[];
  /** Values without content are not stored, because they would restore only an outdated date. */
  hasContent?(values: Values): boolean;
  /** The version of the record that the form's default values come from. Read on mount. */
  version?: number;
}

/**
 * Persists a form's unsaved values under `key`, and restores them if the app is killed before a
 * save. Call `drop` once they are saved or discarded.
 */
export function useFormDraft<Values extends FieldValues>(
  key: string,
  {reset, subscribe, getValues}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe' | 'getValues'>,
  {getMediaKeys = getNoMediaKeys, hasContent, version}: FormDraftOptions<Values> = {},
) {
  const {store, keepFormDraft, dropFormDraft} = useWorkspace();
  const [wasRestored, setWasRestored] = useState(false);
  const writeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shouldRetry = useRef(false);
  const [initialBase] = useState<FormDraft['base']>(() =>
    version === undefined ? undefined : {version, values: cloneDeep(getValues())},
  );
  const base = useRef(initialBase);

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
    // The record was edited elsewhere after the draft was typed, so saving the draft is a conflict.
    if (storedDraft?.base && !isEqual(storedDraft.base.values, base.current?.values)) {
      base.current = storedDraft.base;
    }
    let currentDefaults: unknown;

    // A storage failure is reported only when the user saves.
    function scheduleRetry() {
      if (shouldRetry.current) {
        writeTimer.current ??= setTimeout(flushPendingWrite, RETRY_INTERVAL_MS);
      }
    }

    function flushPendingWrite() {
      if (writeTimer.current === undefined) {
        return;
      }
      cancelPendingWrite();
      // The form mutates its values, and the store freezes what it is given.
      const values = cloneDeep(getValues());
      const isBlank = hasContent !== undefined && !hasContent(values);
      // An unchanged form closes without a prompt, so a draft of it would restore stale defaults.
      const write =
        isBlank || isEqual(values, currentDefaults)
          ? dropFormDraft(key)
          : keepFormDraft(key, {values, mediaKeys: getMediaKeys(values), base: base.current});
      write.catch(scheduleRetry);
    }

    const unsubscribe = subscribe({
      formState: {values: true},
      callback({name, defaultValues}) {
        currentDefaults = defaultValues;
        if (name) {
          shouldRetry.current = true;
          writeTimer.current ??= setTimeout(flushPendingWrite, WRITE_INTERVAL_MS);
        }
      },
    });
    const appStateSubscription = AppState.addEventListener('change', flushPendingWrite);
    return () => {
      shouldRetry.current = false;
      flushPendingWrite();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [
    key,
    store,
    keepFormDraft,
    dropFormDraft,
    reset,
    subscribe,
    getValues,
    getMediaKeys,
    hasContent,
  ]);

  async function dropDraft() {
    shouldRetry.current = false;
    cancelPendingWrite();
    setWasRestored(false);
    base.current = initialBase;
    // If this fails, the values are restored once more.
    await dropFormDraft(key).catch(() => {});
  }

  return {wasRestored, drop: dropDraft, getBaseVersion: () => base.current?.version};
}
