import {useTranslation} from 'react-i18next';
import {useDialogs} from '../components';

/** Returns a handler that calls `onDiscard` once the user agrees to lose unsaved changes. */
export function useConfirmDiscard(onDiscard: () => Promise<unknown>) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  return async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      await onDiscard();
    }
  };
}
