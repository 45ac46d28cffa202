import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, FieldFrame, Form, Screen} from '../../../shared/components';
import {selectIsOnline, useAppSelector} from '../../../store';
import {IdentityFields} from '../components/IdentityFields';
import {RoleOptions} from '../components/RoleOptions';
import {useAddUserForm} from '../hooks/useAddUserForm';

export function AddUserScreen() {
  const {t} = useTranslation('users');
  const isOnline = useAppSelector(selectIsOnline);
  const {form, handleSubmit} = useAddUserForm();
  const {field: roleField} = useController({control: form.control, name: 'role'});

  return (
    <Screen
      title={t('add.title')}
      footer={
        <ActionBar note={t(isOnline ? 'add.note' : 'add.needsConnection')}>
          <Button label={t('add.submit')} onPress={handleSubmit} />
        </ActionBar>
      }>
      <Form control={form.control}>
        <IdentityFields form={form} />
        <FieldFrame label={t('fields.role')}>
          <RoleOptions value={roleField.value} onChange={roleField.onChange} />
        </FieldFrame>
      </Form>
    </Screen>
  );
}
