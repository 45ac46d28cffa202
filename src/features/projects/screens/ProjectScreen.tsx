import {canEditProjects} from '@leadline/domain';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  EditButton,
  OldProjectsNote,
  Screen,
  Tabs,
  UnavailableScreen,
} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {selectUnloadedProjects, useActor, useAppSelector, useRecord} from '../../../store';
import {Spacing} from '../../../theme';
import {ProjectExpenses} from '../../expenses';
import {ProjectReports} from '../../reports';
import {ProjectTimesheets} from '../../timesheets';
import {ProjectActions} from '../components/ProjectActions';
import {ProjectDetails} from '../components/ProjectDetails';
import {PROJECT_TABS, type ProjectTab} from '../projectTabs';

export function ProjectScreen() {
  const {t} = useTranslation('projects');
  const {id} = useParams<'Project'>();
  const navigation = useAppNavigation();
  const actor = useActor();
  const project = useRecord('projects', id);
  const [tab, setTab] = useState<ProjectTab>('details');
  const projectIds = useMemo(() => [id], [id]);
  const hasUnloadedRecords = useAppSelector(state =>
    selectUnloadedProjects(state).some(unloaded => unloaded.id === id),
  );

  if (!project) {
    return <UnavailableScreen />;
  }

  const header = hasUnloadedRecords && <OldProjectsNote projectIds={projectIds} autoLoad />;
  return (
    <Screen
      title={project.code}
      subtitle={project.name}
      body="fixed"
      headerAction={
        canEditProjects(actor) && (
          <EditButton
            label={t('detail.edit')}
            onPress={() => navigation.navigate('ProjectEditor', {id})}
          />
        )
      }
      footer={<ProjectActions project={project} tab={tab} />}>
      {/* Each tab has its own scroll view, so tabs inside one would jump on every switch. */}
      <Column style={styles.tabs}>
        <Tabs
          label={t('detail.tabsLabel')}
          options={PROJECT_TABS.map(value => ({value, label: t(`detail.tabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'details' && <ProjectDetails project={project} header={header} />}
      {tab === 'reports' && <ProjectReports projectId={id} header={header} />}
      {tab === 'expenses' && <ProjectExpenses projectId={id} header={header} />}
      {tab === 'timesheets' && <ProjectTimesheets projectId={id} header={header} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingTop: Spacing.md, paddingBottom: Spacing.xs},
});
