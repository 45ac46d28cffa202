import {
  canCancelApplication,
  canEditApplication,
  canProcessApplication,
  isLastAdmin,
  type CardApplication,
} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {problemText} from '../../../shared/utils';
import {useActor, useRecords} from '../../../store';
import {getAdminSteps, type AdminStep} from '../applications';
import {useCancelApplication} from '../hooks/useCancelApplication';

interface ApplicationActionsProps {
  application: CardApplication;
  onStep(step: AdminStep): void;
}

export function ApplicationActions({application, onStep}: ApplicationActionsProps) {
  const {t} = useTranslation(['cards', 'common']);
  const navigation = useAppNavigation();
  const cancelApplication = useCancelApplication(application.id);
  const actor = useActor();
  const users = useRecords('users');
  const isOtherAdminActive = !isLastAdmin(actor.id, users);
  const canProcess = canProcessApplication(actor, application, isOtherAdminActive);
  const needsOtherAdmin = actor.role === 'admin' && !canProcess;
  const {id, status} = application;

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
