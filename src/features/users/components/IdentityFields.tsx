import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../shared/components';
import type {UserValues} from '../userForm';

interface IdentityFieldsProps {
  form: UseFormReturn<UserValues, unknown>;
}

export function IdentityFields({form: {control, setFocus}}: IdentityFieldsProps) {
  const {t} = useTranslation('users');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        kind="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('fields.email')}
        hint={t('fields.emailHint')}
        kind="email"
      />
    </>
  );
}
