import {ReportScreen} from './screens/ReportScreen';
import {ReportsScreen} from './screens/ReportsScreen';

export {ProjectReports} from './components/ProjectReports';
export {useCountedReports} from './hooks/useCountedReports';
export {selectOwnReports, selectUnsavedNewReport} from './selectors';
export {buildFormValues, mergeFormValues} from './reportForm';

export const reportScreens = {Reports: ReportsScreen, Report: ReportScreen};
