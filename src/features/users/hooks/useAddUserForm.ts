import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard, useToast} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useAppNavigation} from '../../../shared/navigation';
import {showFailure} from '../../../shared/utils';
import {useWorkspace} from '../../../store';
import {userResolver, type UserValues} from '../userForm';
import {useTemporaryPassword} from './useTemporaryPassword';

const DEFAULT_VALUES: UserValues = {name: '', email: '', role: 'engineer'};

export function useAddUserForm() {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {crypto} = useDevice();
  const {api} = useWorkspace();
  const issuePassword = useTemporaryPassword();
  const form = useForm({defaultValues: DEFAULT_VALUES, resolver: userResolver});
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  // One id per form makes a retry after a lost response update the same account.
  const [userId] = useState(() => crypto.randomId());

  const handleSubmit = form.handleSubmit(async values => {
    let isAccountCreated = false;
    try {
      const account = await api.createAccount({id: userId, ...values});
      isAccountCreated = true;
      await issuePassword(account);
      showToast(t('add.done', {name: account.name}));
      // The user can leave this screen while the request is in flight.
      if (navigation.isFocused()) {
        leaveScreen(navigation.goBack);
      }
    } catch (error) {
      showFailure(form, error, t(isAccountCreated ? 'add.passwordMissing' : 'add.offline'));
    }
  });

  return {form, handleSubmit};
}
