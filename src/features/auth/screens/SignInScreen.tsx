import {credentialsSchema, type Credentials} from '@leadline/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Callout, Form, Screen, TextField} from '../../../shared/components';
import {ruleResolver, showFailure} from '../../../shared/utils';
import {useLauncher, type SignOutReason} from '../../../store';

interface SignInScreenProps {
  reason?: SignOutReason;
}

export function SignInScreen({reason}: SignInScreenProps) {
  const {t} = useTranslation('auth');
  const launcher = useLauncher();
  const form = useForm({
    defaultValues: {email: '', password: ''},
    resolver: ruleResolver<Credentials, Credentials>(credentialsSchema),
  });
  const submit = form.handleSubmit(credentials =>
    launcher.signIn(credentials).catch(error => showFailure(form, error)),
  );
  return (
    <Screen body="centered">
      <Form control={form.control}>
        {reason && <Callout text={t(`reasons.${reason}`)} />}
        <TextField control={form.control} name="email" label={t('email')} kind="username" />
        <TextField control={form.control} name="password" label={t('password')} kind="password" />
        <Button label={t('signIn')} onPress={() => submit()} />
      </Form>
    </Screen>
  );
}
