import {useMemo, type ReactNode} from 'react';
import {useSortedTimesheets} from '../hooks/useTimesheets';
import {TimesheetList} from './TimesheetList';

interface ProjectTimesheetsProps {
  projectId: string;
  /** Scrolls with the rows. */
  header: ReactNode;
}

export function ProjectTimesheets({projectId, header}: ProjectTimesheetsProps) {
  const allSheets = useSortedTimesheets();
  const sheets = useMemo(
    () => allSheets.filter(sheet => sheet.projectId === projectId),
    [allSheets, projectId],
  );
  return <TimesheetList sheets={sheets} header={header} />;
}
