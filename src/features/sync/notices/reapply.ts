import {projectStatusChoices, type WritableEntity} from '@leadline/domain';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type {Deed, Edit, Notice, Subject} from '../../../store';

type Fields = Partial<Subject['record']>;

/** These carry no content of the user's own. A decision is made again on the current record. */
const NON_CONTENT_ACTIONS: (Deed | undefined)[] = [
  'approved',
  'rejected',
  'reopened',
  'returned',
  'voided',
  'pdf_attached',
  'deleted',
];

/** A submission is repeated. Any other status is left as it is on the kept record. */
function pickSubmission({status}: {status: string}) {
  return status === 'submitted' ? {status: 'submitted' as const} : {};
}

function pickContent({entity, record}: Subject, kept?: Subject): Fields | undefined {
  switch (entity) {
    case 'projects': {
      const keptStatus = kept?.entity === 'projects' ? kept.record.status : undefined;
      return {
        ...pick(record, 'code', 'name', 'client', 'site', 'location'),
        ...pick(record, 'startDate', 'endDate', 'assigneeIds'),
        ...(projectStatusChoices(keptStatus).includes(record.status) && {status: record.status}),
      };
    }
    case 'reports':
      return {
        ...pick(record, 'projectId', 'date', 'hours', 'conditions'),
        ...pick(record, 'description', 'workSummary', 'recommendations'),
        ...pickSubmission(record),
      };
    case 'expenses':
      return {
        ...pick(record, 'projectId', 'date', 'category', 'amount', 'currency'),
        ...pick(record, 'description', 'paidWith', 'receiptKeys'),
        ...pickSubmission(record),
      };
    case 'card-applications':
      if (record.status !== 'submitted') {
        return undefined;
      }
      return {
        ...pick(record, 'type', 'requestedLimit', 'justification', 'projectId', 'vehicleReg'),
        status: 'submitted',
      };
    case 'timesheets':
      return {
        ...pick(record, 'projectId', 'periodStart', 'periodEnd'),
        ...pick(record, 'clientReference', 'workSummary', 'entries'),
      };
    case 'users':
      return pick(record, 'name', 'email', 'role', 'active');
    case 'signatures':
    case 'deletion-requests':
      return undefined;
  }
}

/**
 * The edit that writes the notice's version onto `kept`, or to a new record `newId` when nothing
 * was kept. Undefined when the notice has no content that `kept` lacks.
 */
export function buildReapplyEdit(
  notice: Notice,
  kept: Subject | undefined,
  newId: string,
): Edit<WritableEntity> | undefined {
  if (notice.kind === 'lost' && NON_CONTENT_ACTIONS.includes(notice.deed)) {
    return undefined;
  }
  const content = pickContent(notice, kept);
  if (!content || isEqual(content, pick(kept?.record, Object.keys(content)))) {
    return undefined;
  }
  return {...content, id: kept?.record.id ?? newId, version: kept?.record.version};
}
