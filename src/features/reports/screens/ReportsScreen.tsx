import {useTranslation} from 'react-i18next';
import {
  AddButton,
  Chips,
  List,
  OldProjectsNote,
  Screen,
  SearchField,
  Stack,
} from '../../../shared/components';
import {useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {selectIsFirstLoad, useAppSelector, useWorkspace} from '../../../store';
import {ReportRow} from '../components/ReportRow';
import {useReportList} from '../hooks/useReportList';
import {REPORT_VIEWS} from '../reportList';

export function ReportsScreen() {
  const {t} = useTranslation(['reports', 'common']);
  const {counted = false} = useParams<'Reports'>();
  const navigation = useAppNavigation();
  const {syncNow} = useWorkspace();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  const canAddReport = useWorkProjects().projects.length > 0;
  const list = useReportList(counted);
  const openEditor = () => navigation.navigate('Report');

  // Home opens this screen on the user's drafts, and having none is not a failed search.
  const isDraftView = list.view === 'ownDrafts';
  const isFiltered = list.query.trim() !== '' || (list.view !== 'all' && !isDraftView);
  const noDrafts = {
    title: t('list.noDrafts'),
    text: t('list.noDraftsText'),
    action: {label: t('list.showAll'), onPress: list.clearFilters},
  };
  const noReports = {
    title: t('list.empty'),
    text: t('list.emptyText'),
    action: canAddReport ? {label: t('list.write'), onPress: openEditor} : undefined,
  };

  return (
    <Screen
      title={t('title')}
      body="fixed"
      headerAction={canAddReport && <AddButton label={t('list.add')} onPress={openEditor} />}>
      <List
        items={list.reports}
        renderItem={report => <ReportRow report={report} />}
        isLoading={isFirstLoad}
        isFiltered={isFiltered}
        onClearFilters={list.clearFilters}
        onRefresh={syncNow}
        empty={{icon: 'notebook-outline', ...(isDraftView ? noDrafts : noReports)}}
        header={
          <Stack>
            <SearchField label={t('list.search')} value={list.query} onChange={list.setQuery} />
            <Chips
              label={t('list.viewFilter')}
              options={REPORT_VIEWS.map(view => ({value: view, label: t(`list.views.${view}`)}))}
              value={list.view}
              onChange={list.setView}
            />
            <OldProjectsNote projectIds={list.unloadedProjectIds} />
          </Stack>
        }
      />
    </Screen>
  );
}
