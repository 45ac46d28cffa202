import {canAttachPdf, SIGNATURE_ROLES, signaturesOn} from '@leadline/domain';
import {Unreachable} from '../../../services/api';
import {createQueue} from '../../../services/concurrency';
import {
  createStableSelector,
  selectActor,
  selectFormDrafts,
  selectRecords,
  selectTable,
  type Workspace,
} from '../../../store';
import {printSignedCopy, type PdfServices} from './printSignedCopy';

const getJobKey = (timesheetId: string) => `final-pdf/${timesheetId}`;

// The worker and the PDF screen can request the same PDF at once; only the first may print it.
const enqueue = createQueue();

/**
 * Stores that this device must produce the timesheet's final PDF. Call it before saving the
 * customer's signature, so that the job survives the app being killed right after that save.
 */
export function scheduleFinalPdf(workspace: Workspace, timesheetId: string, signatureId: string) {
  return workspace.keepFormDraft(getJobKey(timesheetId), {values: signatureId, mediaKeys: []});
}

/** The ids of timesheets whose scheduled signature is stored and whose final PDF is missing. */
export const selectPendingPdfIds = createStableSelector(
  [
    selectFormDrafts,
    state => selectRecords(state, 'timesheets'),
    state => selectTable(state, 'signatures'),
    selectActor,
  ],
  (drafts, sheets, signatures, actor) =>
    sheets
      .filter(sheet => canAttachPdf(actor, sheet))
      .map(sheet => sheet.id)
      .filter(id => {
        const signatureId = drafts[getJobKey(id)]?.values;
        return typeof signatureId === 'string' && signatureId in signatures;
      }),
);

/** Prints and queues the final PDF unless the timesheet has one. Resolves to its `pdfKey`, if any. */
export function attachFinalPdf(services: PdfServices, id: string): Promise<string | null> {
  const {workspace} = services;
  return enqueue(async () => {
    const state = workspace.store.getState();
    const sheet = selectTable(state, 'timesheets')[id];
    if (!sheet || !canAttachPdf(selectActor(state), sheet)) {
      return sheet?.pdfKey ?? null;
    }
    const signatures = signaturesOn(sheet, selectRecords(state, 'signatures'));
    // An interrupted pull can deliver the status before its signatures, and `pdfKey` is set once.
    if (signatures.length < SIGNATURE_ROLES.length) {
      throw new Unreachable(
        `Timesheet ${id} has only ${signatures.length} signatures in the cache.`,
      );
    }
    const uri = await printSignedCopy(services, {sheet, signatures});
    const pdfKey = await workspace.keepFile(uri, 'pdf');
    await workspace.save('timesheets', {id, revision: sheet.revision, pdfKey});
    await workspace.dropFormDraft(getJobKey(id));
    return pdfKey;
  });
}
