import {credentialsSchema, type Credentials} from '@leadline/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ruleResolver, showFailure} from '../../../shared/utils';
import {useLauncher} from '../../../store';

const resolver = ruleResolver<Credentials, Credentials>(credentialsSchema);

export function useSignInForm() {
  const {t} = useTranslation('auth');
  const {signIn} = useLauncher();
  const form = useForm({defaultValues: {email: '', password: ''}, resolver});

  const handleSubmit = form.handleSubmit(async credentials => {
    try {
      await signIn(credentials);
    } catch (error) {
      showFailure(form, error, t('offline'));
    }
  });

  return {form, handleSubmit};
}
