import {passwordChangeSchema} from '@leadline/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {i18n} from '../../../shared/i18n';
import {ruleResolver, showFailure} from '../../../shared/utils';
import {selectIsOnline, useAppSelector, useWorkspace} from '../../../store';

const passwordFormSchema = passwordChangeSchema
  .extend({confirmation: z.string()})
  .refine(({newPassword, confirmation}) => newPassword === confirmation, {
    path: ['confirmation'],
    error: () => i18n.t('change.mismatch', {ns: 'auth'}),
  });

export type PasswordValues = z.infer<typeof passwordFormSchema>;

const resolver = ruleResolver<PasswordValues, PasswordValues>(passwordFormSchema);

/** Calls `onSuccess` once the server has stored the new password. */
export function usePasswordForm(onSuccess: () => unknown) {
  const {t} = useTranslation('auth');
  const {api} = useWorkspace();
  const isOnline = useAppSelector(selectIsOnline);
  const form = useForm({
    defaultValues: {currentPassword: '', newPassword: '', confirmation: ''},
    resolver,
  });

  const handleSubmit = form.handleSubmit(async ({currentPassword, newPassword}) => {
    try {
      await api.changePassword({currentPassword, newPassword});
      await onSuccess();
    } catch (error) {
      showFailure(form, error, t('change.offline'));
    }
  });

  return {form, handleSubmit, offlineNote: isOnline ? undefined : t('change.needsConnection')};
}
