import {admin, colleague, hire, manager, outsider, owner, secondManager} from '../support/firm';
import {
  at,
  newApplication,
  newDeletionRequest,
  newExpense,
  newProject,
  newReport,
  newSignature,
  newTimesheet,
  newUser,
} from '../support/records';
import {cancelOpenApplications, stepTo} from '../support/work';
import {crewedProject} from './callers';
import {crewedSheet, SUBJECTS} from './subjects';

// Each case stores what it needs, then gives a function from a caller to the record that they send.

const WITH_ACCESS = [outsider, colleague, owner, manager, admin];
const OUTDATED = {baseVersion: 0, updatedAt: at('08:00')};
const APPROVED = {status: 'approved'};
const REWRITTEN = {workSummary: 'Rewritten by the caller'};

/** Fields that name a person are given as a function of the caller, since ids come at run time. */
const resolve = (fields, caller) => (typeof fields === 'function' ? fields(caller) : fields);

const edit = (changes, state?) => async entity => {
  const record = await SUBJECTS[entity](state);
  return caller => ({...record, ...resolve(changes, caller)});
};

const create = (build, fields?) => () => caller => build(resolve(fields, caller));

const createOnProject = (build, fields?) => async () => {
  const project = await crewedProject();
  return caller => build(project, resolve(fields, caller));
};

const apply = (fields?) => async () => {
  await Promise.all(WITH_ACCESS.map(person => cancelOpenApplications(person)));
  return caller => newApplication(resolve(fields, caller));
};

/** Those who cannot upload send someone else's file, and are refused before that matters. */
const uploaderFor = caller => (WITH_ACCESS.includes(caller) ? caller : owner);

const clear = changes => async () => {
  const {sheet, clearsSignatureIds} = await crewedSheet('prepared');
  return () => ({...sheet, ...changes, clearsSignatureIds});
};

const sign = (status, role, fields?) => async () => {
  const {sheet} = await crewedSheet(status);
  return async caller => ({
    ...newSignature(sheet, role, await uploaderFor(caller).uploadDrawing()),
    ...resolve(fields, caller),
  });
};

export const WRITES = {
  users: {
    create: create(newUser),
    async deactivate() {
      const user = await admin.save(newUser());
      return () => ({...user, active: false});
    },
    'make oneself admin': () => async caller => ({
      ...(await admin.find(caller.id ? caller : owner)),
      role: 'admin',
    }),
  },

  projects: {
    create: create(newProject),
    'assign oneself': edit(caller => ({assigneeIds: [caller.id]})),
    'lose a conflict': edit(OUTDATED),
  },

  'status-changes': {create: edit({id: 'invented'}), edit: edit({to: 'completed'})},

  reports: {
    create: createOnProject(newReport),
    'create as the owner': createOnProject(newReport, () => ({authorId: owner.id})),
    'edit a draft': edit(REWRITTEN),
    'take a draft over': edit(caller => ({authorId: caller.id})),
    'give a draft away': edit(() => ({authorId: colleague.id})),
    'lose a conflict': edit(OUTDATED),
    'edit once submitted': edit(REWRITTEN, 'submitted'),
    reopen: edit({status: 'reopened'}, 'submitted'),
  },

  expenses: {
    create: createOnProject(newExpense),
    'create as the owner': createOnProject(newExpense, () => ({userId: owner.id})),
    'create approved': createOnProject(newExpense, APPROVED),
    'edit a draft': edit({amount: 19}),
    'lose a conflict': edit(OUTDATED),
    approve: edit(APPROVED, 'submitted'),
    reject: edit({status: 'rejected', rejectReason: 'Personal'}, 'submitted'),
    'approve a draft': edit(APPROVED),
    'approve as another': edit(() => ({...APPROVED, reviewerId: secondManager.id}), 'submitted'),
    async 'approve the manager’s'() {
      const expense = await manager.save(newExpense(await crewedProject(), {status: 'submitted'}));
      return () => ({...expense, ...APPROVED});
    },
  },

  'card-applications': {
    create: apply(),
    'create as the owner': apply(() => ({userId: owner.id})),
    'create issued': apply(stepTo('issued')),
    process: edit(stepTo('under_review')),
    cancel: edit(stepTo('cancelled')),
  },

  timesheets: {
    create: createOnProject(newTimesheet),
    'create as the owner': createOnProject(newTimesheet, () => ({ownerId: owner.id})),
    'edit a draft': edit(REWRITTEN),
    'give a draft away': edit(() => ({ownerId: colleague.id})),
    'edit once signed': edit(REWRITTEN, 'prepared'),
    'edit and clear': clear(REWRITTEN),
    return: clear({status: 'draft', statusReason: 'Tuesday is missing'}),
    void: clear({status: 'void', statusReason: 'Raised in error'}),
    async 'attach the PDF'() {
      const {sheet} = await crewedSheet('customer_signed');
      return async caller => ({...sheet, pdfKey: await uploaderFor(caller).uploadPdf()});
    },
  },

  signatures: {
    prepare: sign('draft', 'prepared_by'),
    approve: sign('prepared', 'approved_by'),
    'approve as another': sign('prepared', 'approved_by', () => ({signerUserId: secondManager.id})),
    'take the customer’s': sign('approved', 'customer'),
    'take it again': sign('customer_signed', 'customer'),
    edit: edit({signerName: 'Someone else'}),
  },

  'deletion-requests': {
    // A person asks only once, so a second round sends the same request again.
    'ask after the owner has': async entity => {
      await SUBJECTS[entity]();
      return caller => newDeletionRequest({id: `of-${caller.id}`});
    },
    'ask for another': create(newDeletionRequest, () => ({userId: secondManager.id})),
    'create done': create(newDeletionRequest, {status: 'done'}),
    // The other tests still need the owner, so the administrator erases someone new.
    complete: entity => async caller => {
      const request =
        caller === admin
          ? await (await hire('engineer')).save(newDeletionRequest())
          : await SUBJECTS[entity]();
      return {...request, status: 'done'};
    },
  },
};
