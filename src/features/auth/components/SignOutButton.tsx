import {useTranslation} from 'react-i18next';
import {Button, Callout, useDialogs} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {
  selectChangeCounts,
  selectIsOnline,
  selectNotices,
  useAppSelector,
  useLauncher,
  type RootState,
} from '../../../store';

/** Includes notices whose version the server lacks, such as a signed copy that lost a conflict. */
function selectUnsentCount(state: RootState): number {
  const unsentNotices = selectNotices(state).filter(notice => notice.kind !== 'replaced');
  return selectChangeCounts(state).pending + unsentNotices.length;
}

/** Always confirms, because signing in again requires a connection. */
export function SignOutButton() {
  const {t} = useTranslation('auth');
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const {signOut} = useLauncher();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useAppSelector(selectUnsentCount);
  const hasPendingChanges = pendingCount > 0;

  async function confirmSignOut() {
    const isConfirmed = await dialogs.confirm({
      title: t('signOut.title'),
      message: t(isOnline ? 'signOut.online' : 'signOut.offline'),
      children: hasPendingChanges && (
        <Callout
          tone="waiting"
          icon="cloud-upload-outline"
          title={t('signOut.pending', {count: pendingCount})}
          text={t('signOut.pendingText')}
        />
      ),
      confirmLabel: t(hasPendingChanges ? 'signOut.confirmPending' : 'signOut.confirm'),
      destructive: hasPendingChanges || !isOnline,
    });
    if (isConfirmed) {
      await runAction(signOut);
    }
  }

  return <Button variant="outline" label={t('signOut.label')} onPress={confirmSignOut} />;
}
