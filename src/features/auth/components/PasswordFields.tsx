import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Form, TextField} from '../../../shared/components';
import type {PasswordValues} from '../hooks/usePasswordForm';

interface PasswordFieldsProps {
  form: UseFormReturn<PasswordValues, unknown>;
  currentPasswordLabel: string;
  onSubmit(): unknown;
}

export function PasswordFields({form, currentPasswordLabel, onSubmit}: PasswordFieldsProps) {
  const {t} = useTranslation('auth');
  const {control, formState, setFocus} = form;
  return (
    <Form control={control}>
      <TextField
        control={control}
        name="currentPassword"
        label={currentPasswordLabel}
        kind="password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <TextField
        control={control}
        name="newPassword"
        label={t('change.new')}
        hint={t('change.hint')}
        kind="newPassword"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <TextField
        control={control}
        name="confirmation"
        label={t('change.confirmation')}
        kind="newPassword"
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => onSubmit()}
      />
    </Form>
  );
}
