import {withFollowers} from '../../../src/store';
import {listManagedProjects} from './administration';
import {listEditableExpenses} from './expenses';
import {listEditableReports} from './reports';
import {getAuthor, listSignatureIds, pickDate, saveContent} from './saving';
import {listEditableSheets} from './timesheets';
import type {Action} from './types';

const EDITABLE_RECORDS = {
  projects: listManagedProjects,
  reports: listEditableReports,
  expenses: listEditableExpenses,
  timesheets: listEditableSheets,
};

const listForms = device =>
  Object.entries(EDITABLE_RECORDS).flatMap(([entity, listRecords]) =>
    listRecords(device).map(record => ({entity, record})),
  );

const listRefusedItems = device => device.stored.outbox.items.filter(item => item.refusal);

function buildCorrection(scenario, device, {entity, record}) {
  switch (entity) {
    case 'projects':
      return {code: scenario.createId()};
    case 'timesheets':
      return {clearsSignatureIds: listSignatureIds(device, record)};
    default:
      return {date: pickDate(scenario, device)};
  }
}

export const SESSION_ACTIONS: Action[] = [
  {
    name: 'open_form',
    weight: 3,
    listTargets: listForms,
    run(_scenario, device, {entity, record}) {
      const signatureIds = listSignatureIds(device, record);
      device.openForm = {workspace: device.workspace, entity, record, signatureIds};
    },
  },
  {
    name: 'save_open_form',
    weight: 7,
    listTargets: ({openForm, workspace}) => (openForm?.workspace === workspace ? [openForm] : []),
    async run(scenario, device, form) {
      const {entity, record, signatureIds} = form;
      const changes = {clearsSignatureIds: signatureIds};
      const fields = await saveContent(scenario, device, entity, record, changes);
      // The form stays open with the version that it was loaded with.
      device.openForm = {...form, record: {...record, ...fields}, signatureIds: []};
    },
  },
  {
    name: 'fix_refused_item',
    weight: 25,
    listTargets(device) {
      const refusedIds = listRefusedItems(device).map(item => item.record.id);
      return listForms(device).filter(form => refusedIds.includes(form.record.id));
    },
    run: (scenario, device, form) =>
      saveContent(
        scenario,
        device,
        form.entity,
        form.record,
        buildCorrection(scenario, device, form),
      ),
  },
  {
    name: 'retry_refused_item',
    weight: 15,
    listTargets: listRefusedItems,
    run: (_scenario, device, item) => device.workspace.retry([item.id]),
  },
  {
    name: 'discard_refused_item',
    weight: 6,
    listTargets: listRefusedItems,
    run({journal}, device, item) {
      // The confirmation dialog lists these.
      for (const listedItem of withFollowers(device.stored.outbox.items, item)) {
        journal.addProblem(getAuthor(device), listedItem);
      }
      device.openForm = undefined;
      return device.workspace.discard(item.id);
    },
  },
  {
    name: 'dismiss_notice',
    weight: 3,
    listTargets: device => device.stored.outbox.notices,
    run({journal}, device, notice) {
      journal.addProblem(getAuthor(device), notice);
      return device.workspace.dismissNotices([notice.id]);
    },
  },
  {
    name: 'sync_now',
    weight: 12,
    run(_scenario, device) {
      void device.workspace.syncNow();
    },
  },
  {
    name: 'sign_out',
    weight: 2.5,
    run: (_scenario, device) => device.launcher.signOut(),
  },
  {
    name: 'sign_in',
    weight: 30,
    phases: ['signedOut'],
    listTargets: device => device.logins,
    run({logEvent}, device, login) {
      if ([...device.usedLogins].some(other => other !== login)) {
        logEvent('fault/shared_device', `${device.name} ${login.id}`);
      }
      return device.signIn(login);
    },
  },
  {
    name: 'launch_app',
    weight: 30,
    phases: ['killed', 'unreadable'],
    async run({random, logEvent}, device) {
      const previousRate = device.failureRates.read;
      device.failureRates.read = random.pickItem([0, 0.08]);
      await device.runUnlessKilled(() => device.launchApp());
      device.failureRates.read = previousRate;
      logEvent(`launch/${device.phaseName}`, device.name);
    },
  },
];
