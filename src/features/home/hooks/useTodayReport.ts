import type {ReportStatus} from '@leadline/domain';
import {useToday} from '../../../shared/hooks/clock';
import {useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {formatProjectLabel, formatWeekday, joinFacts} from '../../../shared/utils';
import {useAppSelector, useTable} from '../../../store';
import {selectOwnReports, selectUnsavedNewReport} from '../../reports';

export interface TodayReport {
  status: ReportStatus | 'missing' | 'unsaved';
  subtitle: string;
  /** The saved report to continue. Without it the editor opens on a new report. */
  editableId?: string;
}

/** The state of the user's report for today, or undefined when there is no project to report on. */
export function useTodayReport(): TodayReport | undefined {
  const today = useToday();
  const projectsById = useTable('projects');
  const {defaultProject} = useWorkProjects();
  const ownReports = useAppSelector(selectOwnReports);
  const unsavedReport = useAppSelector(selectUnsavedNewReport);

  if (unsavedReport) {
    const projectCode = projectsById[unsavedReport.projectId]?.code;
    return {status: 'unsaved', subtitle: joinFacts(projectCode, formatWeekday(unsavedReport.date))};
  }
  if (!defaultProject) {
    return undefined;
  }
  const todayReports = ownReports.filter(({date}) => date === today);
  const editableReport = todayReports.find(({status}) => status !== 'submitted');
  const report = editableReport ?? todayReports[0];
  if (!report) {
    return {status: 'missing', subtitle: formatProjectLabel(defaultProject)};
  }
  const project = projectsById[report.projectId];
  return {
    status: report.status,
    subtitle: project ? formatProjectLabel(project) : report.projectCode,
    editableId: editableReport?.id,
  };
}
