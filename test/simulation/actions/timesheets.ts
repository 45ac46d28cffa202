import {
  captureFile,
  createMarker,
  deleteDraft,
  listByStatus,
  listSignatureIds,
  performSave,
  pickDate,
  saveContent,
  saveDecision,
} from './saving';
import type {Action} from './types';

const ACTIVE_STATUSES = ['draft', 'prepared', 'approved', 'customer_signed'];

const listOwnSheets = (device, ...statuses) =>
  listByStatus(device, 'timesheets', ...statuses).filter(({ownerId}) => ownerId === device.user.id);

const listManagedSheets = (device, ...statuses) =>
  device.user.role === 'manager' ? listByStatus(device, 'timesheets', ...statuses) : [];

export const listEditableSheets = device =>
  device.user.role === 'manager'
    ? listManagedSheets(device, ...ACTIVE_STATUSES)
    : listOwnSheets(device, ...ACTIVE_STATUSES);

async function signSheet(scenario, device, sheet, role: string) {
  const fields = {
    id: scenario.createId(),
    timesheetId: sheet.id,
    contentHash: sheet.contentHash,
    revision: sheet.revision,
    role,
    signerName: 'Signer',
    imageKey: await captureFile(scenario, device, 'png'),
  };
  const details = {
    entity: 'timesheets',
    id: sheet.id,
    displayedRecord: sheet,
    fields,
    markers: [fields.id],
  };
  await performSave(scenario, device, {kind: 'signature', ...details}, () =>
    device.workspace.save('signatures', fields),
  );
}

const changeSheetStatus = (scenario, device, sheet, status: string) =>
  saveDecision(scenario, device, 'timesheets', sheet, {
    status,
    statusReason: createMarker(scenario),
    clearsSignatureIds: listSignatureIds(device, sheet),
  });

export const TIMESHEET_ACTIONS: Action[] = [
  {
    name: 'create_timesheet',
    weight: 1,
    listTargets: device => device.listRecords('projects'),
    run(scenario, device, project) {
      const date = pickDate(scenario, device);
      // Sheets that list the same report compete for the approver's signature.
      const reportId = scenario.random.nextBoolean() ? `${project.id}-report` : null;
      return saveContent(scenario, device, 'timesheets', undefined, {
        projectId: project.id,
        periodStart: date,
        periodEnd: date,
        entries: [{date, hours: 8, summary: 'Ran lines', reportId}],
      });
    },
  },
  {
    name: 'edit_timesheet',
    weight: 2,
    listTargets: listEditableSheets,
    run: (scenario, device, sheet) =>
      saveContent(scenario, device, 'timesheets', sheet, {
        clearsSignatureIds: listSignatureIds(device, sheet),
      }),
  },
  {
    name: 'sign_as_preparer',
    weight: 3,
    listTargets: device => listOwnSheets(device, 'draft'),
    run: (scenario, device, sheet) => signSheet(scenario, device, sheet, 'prepared_by'),
  },
  {
    name: 'sign_as_approver',
    weight: 14,
    listTargets: device =>
      listManagedSheets(device, 'prepared').filter(({ownerId}) => ownerId !== device.user.id),
    run: (scenario, device, sheet) => signSheet(scenario, device, sheet, 'approved_by'),
  },
  {
    name: 'sign_as_customer',
    weight: 16,
    listTargets: device => listByStatus(device, 'timesheets', 'approved'),
    run: (scenario, device, sheet) => signSheet(scenario, device, sheet, 'customer'),
  },
  {
    name: 'attach_pdf',
    weight: 16,
    listTargets: device =>
      listByStatus(device, 'timesheets', 'customer_signed').filter(sheet => !sheet.pdfKey),
    run: async (scenario, device, sheet) =>
      saveDecision(scenario, device, 'timesheets', sheet, {
        revision: sheet.revision,
        pdfKey: await captureFile(scenario, device, 'pdf'),
      }),
  },
  {
    name: 'return_timesheet',
    weight: 1.2,
    listTargets: device => listManagedSheets(device, 'prepared'),
    run: (scenario, device, sheet) => changeSheetStatus(scenario, device, sheet, 'draft'),
  },
  {
    name: 'void_timesheet',
    weight: 0.3,
    listTargets: device => listManagedSheets(device, ...ACTIVE_STATUSES),
    run: (scenario, device, sheet) => changeSheetStatus(scenario, device, sheet, 'void'),
  },
  {
    name: 'delete_timesheet',
    weight: 0.3,
    listTargets: device => listOwnSheets(device, 'draft').filter(sheet => sheet.revision === 1),
    run: (scenario, device, sheet) => deleteDraft(scenario, device, 'timesheets', sheet),
  },
];
