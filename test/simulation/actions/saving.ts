import {DAY_MS, isOpenProject, signaturesOn} from '@leadline/domain';
import {TEXT_FIELDS, type Save} from '../oracle/journal';
import type {SimulatedDevice} from '../simulatedDevice';
import type {Scenario} from './types';

// One transparent pixel. Decoders ignore the label that is appended to make each file unique.
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
  'base64',
);

export const getAuthor = (device: SimulatedDevice) => ({
  deviceName: device.name,
  userId: device.user.id,
});

export const createMarker = ({journal}: Scenario) => `(m${journal.saves.length})`;

/** One of a few recent dates by the device's clock, so that reports collide. */
export function pickDate({random}: Scenario, device: SimulatedDevice): string {
  return new Date(device.now - random.nextInteger(1, 3) * DAY_MS).toISOString().slice(0, 10);
}

export const listOpenProjects = (device: SimulatedDevice) =>
  device.listRecords('projects').filter(isOpenProject);

export const listByStatus = (device: SimulatedDevice, entity: string, ...statuses: string[]) =>
  device.listRecords(entity).filter(record => statuses.includes(record.status));

export const listSignatureIds = (device: SimulatedDevice, sheet) =>
  signaturesOn(sheet, device.listRecords('signatures')).map(signature => signature.id);

export function captureFile(scenario: Scenario, device: SimulatedDevice, extension: 'png' | 'pdf') {
  const label = scenario.createId();
  const bytes =
    extension === 'png'
      ? Buffer.concat([PNG_BYTES, Buffer.from(label)])
      : Buffer.from(`%PDF-1.4\n% ${label}\n%%EOF\n`);
  return device.workspace.keepFile(device.phone.addTemporary(bytes), extension);
}

/** Journals the attempt, runs `operation`, and marks the save confirmed if that resolves. */
export async function performSave(
  {journal, logEvent}: Scenario,
  device: SimulatedDevice,
  details: Pick<Save, 'kind' | 'entity' | 'id'> & Partial<Save>,
  operation: () => Promise<unknown>,
): Promise<void> {
  // A forced sign-out can close the form while its files are being stored.
  if (device.phaseName !== 'signedIn') {
    return;
  }
  const author = getAuthor(device);
  // The record's screen shows its refusal, so a save from there knowingly replaces the refused
  // status change. Refused content must survive the save.
  for (const item of device.stored.outbox.items) {
    if (item.refusal && item.record.id === details.id) {
      journal.addProblem(author, item, {isContentShown: false});
    }
  }
  if (device.openForm?.record.id === details.id) {
    device.openForm = undefined;
  }
  const save = {...author, fields: {}, markers: [], isConfirmed: false, ...details};
  journal.saves.push(save);
  await operation();
  save.isConfirmed = true;
  logEvent(
    'save/confirmed',
    `${save.userId} ${save.entity}/${save.id} ${JSON.stringify(save.fields)}`,
  );
}

/** Creates a record, or edits `displayedRecord`, appending a new marker to its text. Returns the fields. */
export async function saveContent(
  scenario: Scenario,
  device: SimulatedDevice,
  entity,
  displayedRecord,
  changes,
) {
  const id = displayedRecord?.id ?? scenario.createId();
  const marker = createMarker(scenario);
  const textField = TEXT_FIELDS[entity];
  const fields = {
    ...changes,
    [textField]: (displayedRecord?.[textField] ?? 'Survey work') + marker,
  };
  const addedReceipts = (changes.receiptKeys ?? []).filter(
    key => !displayedRecord?.receiptKeys.includes(key),
  );
  const markers = [marker, ...addedReceipts];
  const details = {entity, id, displayedRecord, fields, markers};
  await performSave(scenario, device, {kind: 'content', ...details}, () =>
    device.workspace.save(entity, {id, version: displayedRecord?.version, ...fields}),
  );
  return fields;
}

/** Changes the status, role or PDF of `displayedRecord`, and none of its content. */
export function saveDecision(
  scenario: Scenario,
  device: SimulatedDevice,
  entity,
  displayedRecord,
  fields,
) {
  const {id, version} = displayedRecord;
  return performSave(
    scenario,
    device,
    {kind: 'decision', entity, id, displayedRecord, fields},
    () => device.workspace.save(entity, {id, version, ...fields}),
  );
}

export function deleteDraft(scenario: Scenario, device: SimulatedDevice, entity, displayedRecord) {
  const {id} = displayedRecord;
  return performSave(scenario, device, {kind: 'deletion', entity, id, displayedRecord}, () =>
    device.workspace.deleteDraft(entity, id),
  );
}
