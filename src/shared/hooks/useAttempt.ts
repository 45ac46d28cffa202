import {useTranslation} from 'react-i18next';
import {useDialogs} from '../components/ui/DialogProvider';
import {failureText} from '../utils';

/** Runs an action that has no form to show a failure in, and says whether it worked. */
export function useAttempt() {
  const {t} = useTranslation('app');
  const dialogs = useDialogs();
  return async function attempt(action: () => Promise<unknown>): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      await dialogs.inform({title: t('failure.title'), message: failureText(error)});
      return false;
    }
  };
}
