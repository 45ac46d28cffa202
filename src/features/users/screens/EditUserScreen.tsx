import {isErased, type User} from '@leadline/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  Form,
  Screen,
  UnavailableScreen,
  useLeaveGuard,
  useToast,
} from '../../../shared/components';
import {useRefusalErrors} from '../../../shared/hooks/useRefusalErrors';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {showFailure} from '../../../shared/utils';
import {selectRefusedItem, useAppSelector, useRecord, useWorkspace} from '../../../store';
import {IdentityFields} from '../components/IdentityFields';
import {userResolver} from '../userForm';

interface EditUserFormProps {
  user: User;
}

function EditUserForm({user}: EditUserFormProps) {
  const {t} = useTranslation(['users', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const workspace = useWorkspace();
  const [baseVersion] = useState(user.version);
  // The overlay hides a refused account edit, so the form takes its values from the outbox.
  const refusedItem = useAppSelector(state => selectRefusedItem(state, 'users', user.id));
  const latestUser = refusedItem?.entity === 'users' ? refusedItem.record : user;
  const form = useForm({
    defaultValues: {name: latestUser.name, email: latestUser.email ?? '', role: user.role},
    resolver: userResolver,
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  useRefusalErrors(form, 'users', user.id);

  const handleSubmit = form.handleSubmit(async ({name, email}) => {
    try {
      await workspace.save('users', {id: user.id, version: baseVersion, name, email});
      showToast(t('edit.done'));
      leaveScreen(navigation.goBack);
    } catch (error) {
      showFailure(form, error);
    }
  });

  return (
    <Screen
      title={t('edit.title')}
      footer={
        <ActionBar>
          <Button label={t('common:save')} onPress={handleSubmit} />
        </ActionBar>
      }>
      <Form control={form.control}>
        <IdentityFields form={form} />
      </Form>
    </Screen>
  );
}

export function EditUserScreen() {
  const user = useRecord('users', useParams<'EditUser'>().id);
  return user && !isErased(user) ? <EditUserForm user={user} /> : <UnavailableScreen />;
}
