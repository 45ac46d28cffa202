import {worksOn} from '@leadline/domain';
import {createStableSelector, selectActor, selectRecords, useAppSelector} from '../../../store';

const selectBillableProjects = createStableSelector(
  [state => selectRecords(state, 'projects'), selectActor],
  (projects, actor) => projects.filter(project => worksOn(actor, project.id)),
);

/** The projects that the user can create a timesheet for, closed ones included. */
export const useBillableProjects = () => useAppSelector(selectBillableProjects);
