import {admin, manager, owner} from '../support/firm';
import {newDeletionRequest, newExpense, newReport} from '../support/records';
import {applicationAt, timesheetAt} from '../support/work';
import {crewedProject} from './callers';

const SUBMITTED = {status: 'submitted'};

export const crewedSheet = async status => timesheetAt(status, await crewedProject());

const ownersWork = build => async state =>
  owner.save(build(await crewedProject(), state === 'submitted' ? SUBMITTED : {}));

/** Stores a record of the owner's in the state that a row of the table names. */
export const SUBJECTS = {
  users: () => admin.find(owner),
  projects: crewedProject,
  async 'status-changes'() {
    const [change] = await manager.list('status-changes', {projectId: (await crewedProject()).id});
    return change;
  },
  reports: ownersWork(newReport),
  expenses: ownersWork(newExpense),
  'card-applications': () => applicationAt('submitted'),
  timesheets: async state => (await crewedSheet(state)).sheet,
  signatures: async () => (await crewedSheet('prepared')).signatures[0],
  async 'deletion-requests'() {
    const [request] = await owner.list('deletion-requests');
    return request ?? owner.save(newDeletionRequest());
  },
};
