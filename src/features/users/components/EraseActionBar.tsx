import {isLastAdmin, type User} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useAccount, useRecords, useWorkspace} from '../../../store';
import {ErasureScope} from './ErasureScope';

interface EraseActionBarProps {
  requestId: string;
  user: User;
}

export function EraseActionBar({requestId, user}: EraseActionBarProps) {
  const {t} = useTranslation('users');
  const dialogs = useDialogs();
  const showToast = useToast();
  const runAction = useRunAction();
  const workspace = useWorkspace();
  const isOwnAccount = useAccount().id === user.id;
  const canErase = !isLastAdmin(user.id, useRecords('users'));

  async function completeRequest() {
    await workspace.save('deletion-requests', {id: requestId, status: 'done'});
    showToast(t('request.done'));
  }

  async function confirmErasure() {
    const isConfirmed = await dialogs.confirm({
      title: t('request.confirmTitle', {name: user.name}),
      message: t(isOwnAccount ? 'request.confirmOwnMessage' : 'request.confirmMessage'),
      children: <ErasureScope />,
      confirmLabel: t('request.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(completeRequest);
    }
  }

  return (
    <ActionBar note={canErase ? undefined : t('request.lastAdmin')}>
      <Button
        variant="danger"
        label={t('request.erase')}
        disabled={!canErase}
        onPress={confirmErasure}
      />
    </ActionBar>
  );
}
