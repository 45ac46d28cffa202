import {isSameAuthor, TEXT_FIELDS, type Journal} from './journal';
import type {ServerSnapshot} from './serverSnapshot';

const OPEN_CARD_STATUSES = ['submitted', 'under_review', 'approved'];

/** Conflicts with a different record, which a single author can also cause. */
const UNIQUENESS_CODES = ['report_exists', 'application_open'];

const UNIQUE_KEYS = {
  projects: project => project.code.toLowerCase(),
  reports: report => [report.authorId, report.projectId, report.date].join(),
  signatures: signature => [signature.timesheetId, signature.role].join(),
  'card-applications': card =>
    OPEN_CARD_STATUSES.includes(card.status) ? [card.userId, card.type].join() : card.id,
};

function findDuplicateRecords({tables}: ServerSnapshot): string[] {
  return Object.entries(UNIQUE_KEYS).flatMap(([entity, getKey]) => {
    const keys = Object.values(tables[entity]).map(getKey);
    const duplicates = keys.filter((key, index) => keys.indexOf(key) !== index);
    return duplicates.map(key => `duplicate record: ${entity} ${key}`);
  });
}

/** Each version in a record's history must use up a separate save by the same user. */
function findRepeatedWrites(journal: Journal, {histories}: ServerSnapshot): string[] {
  const violations = [];
  for (const [id, {entity, entries}] of histories) {
    const field = TEXT_FIELDS[entity];
    const unusedSaves = new Set(journal.listSaves(id));
    // Signatures and password changes add entries without raising the version.
    const updates = entries.filter(
      (entry, index) => index > 0 && entry.record.version > entries[index - 1].record.version,
    );
    for (const {byUserId, record} of updates) {
      const candidates = [...unusedSaves].filter(save => save.userId === byUserId);
      const source =
        candidates.find(save => save.fields[field] === record[field]) ??
        candidates.find(save => save.kind === 'decision');
      if (!unusedSaves.delete(source)) {
        violations.push(`duplicate write: ${entity}/${id} version ${record.version}`);
      }
    }
  }
  return violations;
}

/** A user can sign again after a refusal, and then retry the refused signature. */
function hasCompetingSignatures(journal: Journal, timesheetId: string): boolean {
  const signatureKeys = journal
    .listSaves(timesheetId)
    .filter(save => save.kind === 'signature')
    .map(({fields}) => `${fields.role} ${fields.revision}`);
  return new Set(signatureKeys).size < signatureKeys.length;
}

/** A record with a single author cannot conflict, unless a write was mistaken for a new one. */
function findFalseConflicts(journal: Journal): string[] {
  const refusalCodes = journal.problems
    .filter(({kind, code}) => kind === 'stopped' && code)
    .map(({code}) => code);
  const explainedCodes = [...UNIQUENESS_CODES, ...refusalCodes];
  return journal.problems
    .filter(({kind, code}) => kind !== 'stopped' && !explainedCodes.includes(code))
    .filter(({code, id}) => code !== 'already_signed' || !hasCompetingSignatures(journal, id))
    .filter(notice => journal.listSaves(notice.id).every(save => isSameAuthor(save, notice)))
    .filter(notice => journal.listUnacknowledgedWrites(notice.id).length === 0)
    .map(({kind, code, entity, id}) => `false conflict: ${kind} ${code} for ${entity} of ${id}`);
}

export function findDuplicates(journal: Journal, server: ServerSnapshot): string[] {
  return [
    ...findDuplicateRecords(server),
    ...findRepeatedWrites(journal, server),
    ...findFalseConflicts(journal),
  ];
}
