import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, List, Screen} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {selectIsFirstLoad, useAppSelector, useWorkspace} from '../../../store';
import {DeletionQueueRow} from '../components/DeletionQueueRow';
import {UserFilterBar} from '../components/UserFilterBar';
import {UserRow} from '../components/UserRow';
import {useActivity} from '../hooks/useActivity';
import {selectSortedUsers} from '../selectors';
import {DEFAULT_USER_FILTERS, filterUsers, type UserFilters} from '../userList';

export function UsersScreen() {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const {counted} = useParams<'Users'>();
  const {syncNow} = useWorkspace();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  const users = useAppSelector(selectSortedUsers);
  const activity = useActivity();
  const [filters, setFilters] = useState<UserFilters>({
    ...DEFAULT_USER_FILTERS,
    state: counted ? 'awaiting' : 'all',
  });
  const deferredFilters = useDeferredValue(filters);
  const filteredUsers = useMemo(
    () => filterUsers(users, deferredFilters),
    [users, deferredFilters],
  );

  return (
    <Screen
      title={t('title')}
      body="fixed"
      headerAction={
        <AddButton label={t('list.add')} onPress={() => navigation.navigate('AddUser')} />
      }>
      <List
        items={filteredUsers}
        renderItem={user => <UserRow user={user} lastSyncedAt={activity?.lastSyncedAt[user.id]} />}
        header={
          <>
            {!counted && <DeletionQueueRow />}
            <UserFilterBar filters={filters} onChange={setFilters} />
          </>
        }
        empty={{icon: 'account-group-outline', title: t('list.empty')}}
        isLoading={isFirstLoad}
        isFiltered={filteredUsers.length < users.length}
        onClearFilters={() => setFilters(DEFAULT_USER_FILTERS)}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
