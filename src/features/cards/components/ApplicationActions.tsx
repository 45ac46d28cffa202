import {
  canCancelApplication,
  canEditApplication,
  canProcessApplication,
  isLastAdmin,
  type CardApplication,
} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, useDialogs, useToast} from '../../../shared/components';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useAppNavigation} from '../../../shared/navigation';
import {problemText} from '../../../shared/utils';
import {useActor, useRecords, useWorkspace} from '../../../store';
import {getAdminSteps, type AdminStep} from '../applications';

interface ApplicationActionsProps {
  application: CardApplication;
  onStep(step: AdminStep): void;
}

export function ApplicationActions({application, onStep}: ApplicationActionsProps) {
  const {t} = useTranslation(['cards', 'common']);
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const showToast = useToast();
  const {save} = useWorkspace();
  const actor = useActor();
  const users = useRecords('users');
  const isOtherAdminActive = !isLastAdmin(actor.id, users);
  const canProcess = canProcessApplication(actor, application, isOtherAdminActive);
  const needsOtherAdmin = actor.role === 'admin' && !canProcess;
  const {id, status} = application;

  async function cancelApplication() {
    const isConfirmed = await dialogs.confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await attempt(async () => {
      await save('card-applications', {id, status: 'cancelled'});
      showToast(t('cancel.done'));
    });
  }

  return (
    <ActionBar note={needsOtherAdmin ? problemText('own_application') : undefined}>
      {canCancelApplication(actor, application) && (
        <Button variant="danger" label={t('cancel.action')} onPress={cancelApplication} />
      )}
      {canEditApplication(actor, application) && (
        <Button
          variant="outline"
          label={t('common:edit')}
          onPress={() => navigation.navigate('CardApplicationEditor', {id})}
        />
      )}
      {canProcess &&
        getAdminSteps(status).map(step => (
          <Button
            key={step}
            variant={step === 'rejected' ? 'danger' : 'primary'}
            label={t(`steps.${step}.action`)}
            onPress={() => onStep(step)}
          />
        ))}
    </ActionBar>
  );
}
