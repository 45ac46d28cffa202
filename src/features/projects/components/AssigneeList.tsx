import {useTranslation} from 'react-i18next';
import {Avatar, Card, ItemRow, Text} from '../../../shared/components';
import {useTable} from '../../../store';
import {formatUserRole, sortUsers} from '../assignees';

interface AssigneeListProps {
  assigneeIds: readonly string[];
}

export function AssigneeList({assigneeIds}: AssigneeListProps) {
  const {t} = useTranslation('projects');
  const usersById = useTable('users');
  const assignees = sortUsers(assigneeIds.flatMap(id => usersById[id] ?? []));
  return (
    <Card>
      {assignees.length === 0 && <Text tone="secondary">{t('detail.noAssignees')}</Text>}
      {assignees.map(user => (
        <ItemRow
          key={user.id}
          title={user.name}
          subtitle={formatUserRole(user)}
          leading={<Avatar name={user.name} tone={user.active ? 'action' : 'neutral'} />}
        />
      ))}
    </Card>
  );
}
