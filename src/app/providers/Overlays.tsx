import type {PropsWithChildren} from 'react';
import {DialogProvider, ToastProvider} from '../../shared/components';

/** Remounted at each sign-in and sign-out, so that no dialog stays open for the next user. */
export function Overlays({children}: PropsWithChildren) {
  return (
    <ToastProvider>
      <DialogProvider>{children}</DialogProvider>
    </ToastProvider>
  );
}
