import type {Report} from '@leadline/domain';
import maxBy from 'lodash/maxBy';
import {
  createStableSelector,
  selectAccount,
  selectFormDrafts,
  selectRecords,
  type RootState,
} from '../../store';
import {hasTypedText, type ReportDay, type ReportFormValues} from './reportForm';

/** The storage key of a report's unsaved form values. `reportId` is undefined for a new report. */
export const getFormDraftKey = (reportId: string | undefined) =>
  reportId ? `report/${reportId}` : 'new-report';

export const selectOwnReports = createStableSelector(
  [state => selectRecords(state, 'reports'), state => selectAccount(state).id],
  (reports, userId) => reports.filter(report => report.authorId === userId),
);

/** The user's report for `day`, unless it is the one with `editedId`. */
export function selectDuplicateReport(
  state: RootState,
  day: ReportDay,
  editedId: string,
): Report | undefined {
  return selectOwnReports(state).find(
    ({id, projectId, date}) => date === day.date && projectId === day.projectId && id !== editedId,
  );
}

/** The user's latest report on the same project that is dated before `day`. */
export function selectPreviousReport(state: RootState, day: ReportDay): Report | undefined {
  const earlierReports = selectOwnReports(state).filter(
    ({projectId, date}) => projectId === day.projectId && date < day.date,
  );
  return maxBy(earlierReports, 'date');
}

export function selectUnsavedValues(state: RootState, reportId: string | undefined) {
  const formDraft = selectFormDrafts(state)[getFormDraftKey(reportId)];
  return formDraft?.values as ReportFormValues | undefined;
}

/** The values of a new report that was typed but never saved. */
export function selectUnsavedNewReport(state: RootState): ReportFormValues | undefined {
  const values = selectUnsavedValues(state, undefined);
  return values && hasTypedText(values) ? values : undefined;
}
