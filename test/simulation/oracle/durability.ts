import {isSameAuthor, type Journal, type Save} from './journal';
import type {ServerSnapshot} from './serverSnapshot';

const DECISION_FIELDS = ['status', 'role', 'pdfKey', 'rejectReason', 'statusReason'];

function isDeletedByOwner(save: Save, journal: Journal): boolean {
  return journal.listSaves(save.id).some(({kind}) => kind === 'deletion');
}

function isContentKept(save: Save, journal: Journal, server: ServerSnapshot): boolean {
  const copies = [
    JSON.stringify(server.tables[save.entity][save.id] ?? null),
    JSON.stringify(journal.listUnacknowledgedWrites(save.id).map(write => write.replaced)),
    ...journal.problems.filter(({id}) => id === save.id).map(problem => problem.content),
  ].join();
  return isDeletedByOwner(save, journal) || save.markers.every(marker => copies.includes(marker));
}

function isSignatureKept(save: Save, journal: Journal, server: ServerSnapshot): boolean {
  const [signatureId] = save.markers;
  return (
    signatureId in server.tables.signatures ||
    journal.problems.some(problem => problem.content.includes(`"${signatureId}"`)) ||
    journal.listSaves(save.id).some(({fields}) => fields.clearsSignatureIds?.includes(signatureId))
  );
}

function isFailureReported(save: Save, journal: Journal): boolean {
  const index = journal.saves.indexOf(save);
  return journal.problems.some(
    problem => problem.id === save.id && isSameAuthor(problem, save) && problem.saveCount > index,
  );
}

function isDecisionKept(save: Save, journal: Journal, server: ServerSnapshot): boolean {
  const fieldNames = DECISION_FIELDS.filter(name => name in save.fields);
  const isApplied = server.histories
    .get(save.id)
    ?.entries.some(
      ({byUserId, record}) =>
        byUserId === save.userId &&
        record.version > save.displayedRecord.version &&
        fieldNames.every(name => record[name] === save.fields[name]),
    );
  return isApplied || isDeletedByOwner(save, journal) || isFailureReported(save, journal);
}

function isDeletionKept(save: Save, journal: Journal, server: ServerSnapshot): boolean {
  return (
    !(save.id in server.tables[save.entity]) ||
    journal.absentIds.has(save.id) ||
    isFailureReported(save, journal)
  );
}

const CHECKS = {
  content: isContentKept,
  signature: isSignatureKept,
  decision: isDecisionKept,
  deletion: isDeletionKept,
};

/** Every confirmed save is on the server, superseded with a notice, or stopped with a reason. */
export function findLostSaves(journal: Journal, server: ServerSnapshot): string[] {
  const lostSaves = journal.saves.filter(
    save => save.isConfirmed && !CHECKS[save.kind](save, journal, server),
  );
  return [
    ...lostSaves.map(
      ({kind, entity, id, deviceName, fields}) =>
        `lost ${kind}: ${entity}/${id} on ${deviceName}, ${JSON.stringify(fields)}`,
    ),
    ...server.missingFileKeys.map(key => `lost file: the server lacks ${key}`),
  ];
}
