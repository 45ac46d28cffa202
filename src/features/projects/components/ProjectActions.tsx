import {canAddWork, worksOn, type Project} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {useActor} from '../../../store';
import type {ProjectTab} from '../projectTabs';

interface ProjectActionsProps {
  project: Project;
  tab: ProjectTab;
}

/** The add actions of `tab`, or the reason that there are none. */
export function ProjectActions({project, tab}: ProjectActionsProps) {
  const {t} = useTranslation('projects');
  const navigation = useAppNavigation();
  const actor = useActor();
  const params = {projectId: project.id};

  if (!worksOn(actor, project.id)) {
    return <ActionBar note={t('detail.notAssigned')} />;
  }
  if (tab === 'timesheets') {
    return (
      <ActionBar>
        <Button
          label={t('detail.addTimesheet')}
          onPress={() => navigation.navigate('Timesheet', params)}
        />
      </ActionBar>
    );
  }
  if (!canAddWork(actor, project)) {
    return <ActionBar note={t('detail.closed')} />;
  }
  return (
    <ActionBar>
      {tab !== 'reports' && (
        <Button
          variant={tab === 'expenses' ? 'primary' : 'outline'}
          label={t('detail.addExpense')}
          onPress={() => navigation.navigate('Expense', params)}
        />
      )}
      {tab !== 'expenses' && (
        <Button
          label={t('detail.addReport')}
          onPress={() => navigation.navigate('Report', params)}
        />
      )}
    </ActionBar>
  );
}
