import {TimesheetsScreen} from './screens/TimesheetsScreen';

export {ProjectTimesheets} from './components/ProjectTimesheets';
export {WaitingTimesheets} from './components/WaitingTimesheets';
export {useCountedTimesheets} from './hooks/useTimesheets';

export const timesheetScreens = {Timesheets: TimesheetsScreen};
