import {memo, useMemo, useState} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CheckListField, SearchField, Stack} from '../../../shared/components';
import {useRecords} from '../../../store';
import {
  formatUserRole,
  isAssignable,
  listAssigneeChoices,
  MAX_CANDIDATE_COUNT,
  sortUsers,
} from '../assignees';
import type {ProjectFormValues, ProjectInput} from '../projectForm';

interface AssigneesFieldProps {
  control: Control<ProjectFormValues, unknown, ProjectInput>;
}

export const AssigneesField = memo(({control}: AssigneesFieldProps) => {
  const {t} = useTranslation('projects');
  const users = useRecords('users');
  const sortedUsers = useMemo(() => sortUsers(users), [users]);
  const selectedIds = useWatch({control, name: 'assigneeIds'});
  // An initial assignee stays listed when unchecked, so that the tap can be undone.
  const [initialIds] = useState(selectedIds);
  const [query, setQuery] = useState('');
  const choices = listAssigneeChoices(sortedUsers, [...initialIds, ...selectedIds], query);
  const isSearchable = users.filter(isAssignable).length > MAX_CANDIDATE_COUNT;

  function getHint(): string | undefined {
    if (choices.hiddenCount > 0) {
      return t('editor.morePeople', {count: choices.hiddenCount});
    }
    return choices.matchCount === 0 ? t('editor.noPeopleMatch') : undefined;
  }

  return (
    <Stack>
      {isSearchable && (
        <SearchField label={t('editor.searchPeople')} value={query} onChange={setQuery} />
      )}
      <CheckListField
        control={control}
        name="assigneeIds"
        label={t('fields.assigneeIds')}
        hint={getHint()}
        optional
        options={choices.visibleUsers.map(user => ({
          value: user.id,
          label: user.name,
          hint: formatUserRole(user),
        }))}
      />
    </Stack>
  );
});
