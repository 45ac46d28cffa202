import {SignedCopyScreen} from './screens/SignedCopyScreen';
import {SupersededPdfScreen} from './screens/SupersededPdfScreen';
import {TimesheetEditorScreen} from './screens/TimesheetEditorScreen';
import {TimesheetEntriesScreen} from './screens/TimesheetEntriesScreen';
import {TimesheetHistoryScreen} from './screens/TimesheetHistoryScreen';
import {TimesheetPdfScreen} from './screens/TimesheetPdfScreen';
import {TimesheetScreen} from './screens/TimesheetScreen';
import {TimesheetSigningScreen} from './screens/TimesheetSigningScreen';
import {TimesheetsScreen} from './screens/TimesheetsScreen';

export {ProjectTimesheets} from './components/ProjectTimesheets';
export {WaitingTimesheets} from './components/WaitingTimesheets';
export {useCountedTimesheets} from './hooks/useTimesheets';
export {FinalPdfWorker} from './pdf/FinalPdfWorker';

export const timesheetScreens = {
  Timesheets: TimesheetsScreen,
  Timesheet: TimesheetScreen,
  TimesheetEditor: TimesheetEditorScreen,
  TimesheetEntries: TimesheetEntriesScreen,
  TimesheetSigning: TimesheetSigningScreen,
  TimesheetPdf: TimesheetPdfScreen,
  TimesheetHistory: TimesheetHistoryScreen,
  SupersededPdf: SupersededPdfScreen,
  SignedCopy: SignedCopyScreen,
};
