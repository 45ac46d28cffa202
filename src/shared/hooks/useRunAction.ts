import {useTranslation} from 'react-i18next';
import {Unreachable} from '../../services/api';
import {useDialogs} from '../components/ui/DialogProvider';
import {failureText} from '../utils';

/**
 * Returns a function that runs `action`, shows any error in a dialog, and resolves true on success.
 * `offlineMessage` replaces the generic message for an unreachable server.
 */
export function useRunAction() {
  const {t} = useTranslation('app');
  const dialogs = useDialogs();
  return async function runAction(
    action: () => Promise<unknown>,
    offlineMessage?: string,
  ): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      const message =
        error instanceof Unreachable && offlineMessage ? offlineMessage : failureText(error);
      await dialogs.inform({title: t('failure.title'), message});
      return false;
    }
  };
}
