import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useAppNavigation} from '../../../shared/navigation';
import {selectRefusedItem, selectServerTables, useWorkspace} from '../../../store';

/** Returns a handler that cancels application `id` after a confirmation. */
export function useCancelApplication(id: string) {
  const {t} = useTranslation('cards');
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const showToast = useToast();
  const {store, save, discard} = useWorkspace();

  async function cancelApplication() {
    const state = store.getState();
    const refusedItem = selectRefusedItem(state, 'card-applications', id);
    const isOnServer = id in selectServerTables(state)['card-applications'];
    if (refusedItem && !isOnServer) {
      // The server cannot cancel an application that it never stored.
      await discard(refusedItem.id);
      navigation.goBack();
    } else {
      await save('card-applications', {id, status: 'cancelled'});
    }
    showToast(t('cancel.done'));
  }

  return async function confirmCancellation() {
    const isConfirmed = await dialogs.confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(cancelApplication);
    }
  };
}
