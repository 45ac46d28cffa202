import {useEffect, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {AppState} from 'react-native';
import {useWorkspace} from '../../store';

const KEEP_EVERY_MS = 400;

const noFiles = () => [];

/**
 * Keeps what is typed into a form, and puts it back if the app is killed before a save. Call
 * `drop` once it is saved or discarded. `filesIn` names the media keys among the values, and must
 * keep its identity.
 */
export function useFormDraft<Values extends FieldValues>(
  key: string,
  {reset, subscribe, getValues}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe' | 'getValues'>,
  filesIn: (values: Values) => string[] = noFiles,
) {
  const {store, keepFormDraft, dropFormDraft} = useWorkspace();
  const [wasRestored, setWasRestored] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelKeep() {
    clearTimeout(timer.current);
    timer.current = undefined;
  }

  useEffect(() => {
    const kept = store.getState().stored.forms.drafts[key];
    if (kept) {
      reset({...getValues(), ...(kept.values as Values)}, {keepDefaultValues: true});
      setWasRestored(true);
    }

    function keepNow() {
      if (timer.current !== undefined) {
        cancelKeep();
        // The form changes its values in place, and the store freezes what it is given.
        const values: Values = JSON.parse(JSON.stringify(getValues()));
        // Full storage is reported when the user saves.
        keepFormDraft(key, {values, mediaKeys: filesIn(values)}).catch(() => {});
      }
    }

    const unsubscribe = subscribe({
      formState: {values: true},
      callback: ({name}) => name && (timer.current ??= setTimeout(keepNow, KEEP_EVERY_MS)),
    });
    const appState = AppState.addEventListener('change', keepNow);
    return () => {
      keepNow();
      unsubscribe();
      appState.remove();
    };
  }, [key, store, keepFormDraft, reset, subscribe, getValues, filesIn]);

  async function drop() {
    cancelKeep();
    setWasRestored(false);
    // At worst the text is offered once more.
    await dropFormDraft(key).catch(() => {});
  }

  return {wasRestored, drop};
}
