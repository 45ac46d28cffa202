import {isOpenApplication, type AnyRecord} from '@leadline/domain';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import type {Notice, Subject} from '../../../store';

/** Whether a uniqueness rule forbids storing the notice's record beside `other`. */
function isDuplicate({entity, record}: Notice, other: Subject): boolean {
  if (entity === 'reports') {
    return isMatch(other.record, pick(record, 'authorId', 'projectId', 'date'));
  }
  if (entity === 'card-applications' && other.entity === 'card-applications') {
    return isMatch(other.record, pick(record, 'userId', 'type')) && isOpenApplication(other.record);
  }
  return false;
}

/** The current version of the record that the notice's version would replace, if there is one. */
export function findKeptVersion(
  notice: Notice,
  records: readonly AnyRecord[],
): Subject | undefined {
  const {entity} = notice;
  const versions = records.map(record => ({entity, record}) as Subject);
  const findById = (id: string) => versions.find(({record}) => record.id === id);
  const keptId = (notice.kept ?? notice.record).id;
  const duplicate = versions.find(version => isDuplicate(notice, version));

  if (keptId === notice.record.id) {
    return findById(keptId) ?? duplicate;
  }
  // Since the conflict, `notice.kept` may have moved to another date or been closed.
  if (entity === 'reports' || entity === 'card-applications') {
    return duplicate ?? findById(notice.record.id);
  }
  return findById(keptId);
}
