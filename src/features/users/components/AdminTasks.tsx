import {useTranslation} from 'react-i18next';
import {NavRow, SectionTitle} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {useAccount, useAppSelector} from '../../../store';
import {selectAwaitingUsers, selectOpenRequests} from '../selectors';
import {DeletionQueueRow} from './DeletionQueueRow';

/** Home section. Renders nothing for other roles, or when no task is open. */
export function AdminTasks() {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const {role} = useAccount();
  const awaitingCount = useAppSelector(selectAwaitingUsers).length;
  const requestCount = useAppSelector(selectOpenRequests).length;

  if (role !== 'admin' || awaitingCount + requestCount === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('tasks.title')} />
      {awaitingCount > 0 && (
        <NavRow
          icon="account-clock-outline"
          tone="waiting"
          title={t('tasks.awaiting', {count: awaitingCount})}
          subtitle={t('tasks.awaitingHint')}
          onPress={() => navigation.navigate('Users', {counted: true})}
        />
      )}
      {requestCount > 0 && <DeletionQueueRow />}
    </>
  );
}
