import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../ui/DialogProvider';

/**
 * Asks before the screen closes on unsaved edits. After a save, navigate inside the function that
 * it returns: `leave(() => navigation.goBack())`.
 */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => unknown) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const state = useRef<'guarding' | 'asking' | 'leaving'>('guarding');

  usePreventRemove(isDirty, async ({data}) => {
    if (state.current === 'leaving') {
      navigation.dispatch(data.action);
    } else if (state.current === 'guarding') {
      state.current = 'asking';
      const discards = await dialogs.confirm({
        title: t('leave.title'),
        message: t('leave.message'),
        confirmLabel: t('leave.discard'),
        cancelLabel: t('leave.stay'),
        destructive: true,
      });
      state.current = 'guarding';
      if (discards) {
        await onDiscard?.();
        navigation.dispatch(data.action);
      }
    }
  });

  return function leave(navigate: () => void) {
    state.current = 'leaving';
    navigate();
    state.current = 'guarding';
  };
}
