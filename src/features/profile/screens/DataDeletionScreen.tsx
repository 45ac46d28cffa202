import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  Callout,
  Card,
  Screen,
  Text,
  useDialogs,
} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useDevice} from '../../../shared/hooks/useDevice';
import {formatDate} from '../../../shared/utils';
import {useWorkspace} from '../../../store';
import {ErasureScope} from '../../users';
import {useOwnDeletionRequest} from '../hooks/useOwnDeletionRequest';

export function DataDeletionScreen() {
  const {t} = useTranslation('profile');
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const {crypto} = useDevice();
  const workspace = useWorkspace();
  const request = useOwnDeletionRequest();

  async function requestDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(() => workspace.save('deletion-requests', {id: crypto.randomId()}));
    }
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        !request && (
          <ActionBar>
            <Button variant="danger" label={t('deletion.submit')} onPress={requestDeletion} />
          </ActionBar>
        )
      }>
      {request ? (
        <Callout
          announce
          tone="waiting"
          icon="clock-outline"
          title={t(`deletion.states.${request.state}.title`)}
          text={t(`deletion.states.${request.state}.text`, {date: formatDate(request.requestedAt)})}
        />
      ) : (
        <Text tone="secondary">{t('deletion.intro')}</Text>
      )}
      <Card>
        <ErasureScope />
      </Card>
    </Screen>
  );
}
