import {canEditProjects, PROJECT_STATUSES} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {AddButton, Chips, List, Screen, SearchField, Stack} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {selectIsFirstLoad, useActor, useAppSelector, useWorkspace} from '../../../store';
import {ProjectRow} from '../components/ProjectRow';
import {useProjectList} from '../hooks/useProjectList';

export function ProjectsScreen() {
  const {t} = useTranslation(['projects', 'common']);
  const {counted = false} = useParams<'Projects'>();
  const navigation = useAppNavigation();
  const actor = useActor();
  const {syncNow} = useWorkspace();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  const {projects, hasProjects, filter, updateFilter, clearFilter} = useProjectList(counted);
  const canCreate = canEditProjects(actor);
  const openEditor = () => navigation.navigate('ProjectEditor');

  const filterControls = (
    <Stack>
      <SearchField
        label={t('list.search')}
        value={filter.query}
        onChange={query => updateFilter({query})}
      />
      <Chips
        label={t('list.statusFilter')}
        options={[
          {value: 'all', label: t('common:all')},
          ...PROJECT_STATUSES.map(status => ({value: status, label: t(`status.${status}`)})),
        ]}
        value={filter.status}
        onChange={status => updateFilter({status})}
      />
    </Stack>
  );

  return (
    <Screen
      title={t('title')}
      body="fixed"
      headerAction={canCreate && <AddButton label={t('list.add')} onPress={openEditor} />}>
      <List
        items={projects}
        renderItem={project => <ProjectRow project={project} />}
        header={hasProjects && filterControls}
        isLoading={isFirstLoad}
        isFiltered={hasProjects}
        onClearFilters={clearFilter}
        onRefresh={syncNow}
        empty={{
          icon: 'ferry',
          title: t('list.empty'),
          text: t(`list.emptyText.${actor.role}`),
          action: canCreate ? {label: t('list.create'), onPress: openEditor} : undefined,
        }}
      />
    </Screen>
  );
}
