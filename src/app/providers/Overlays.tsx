import type {PropsWithChildren} from 'react';
import {DialogProvider, ToastProvider} from '../../shared/components';

/** Mounted afresh at each sign-in and sign-out, so that no dialog outlives its user. */
export function Overlays({children}: PropsWithChildren) {
  return (
    <ToastProvider>
      <DialogProvider>{children}</DialogProvider>
    </ToastProvider>
  );
}
