import type {Report} from '@leadline/domain';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import type {Edit} from '../../../store';
import {buildFormValues, mergeFormValues} from '../../reports';

/** The edit that appends the texts of `losing` to those of `kept`. The hours of `kept` stay. */
export function buildMergeEdit(losing: Report, kept: Report): Edit<'reports'> | undefined {
  const keptValues = buildFormValues(kept);
  const mergedValues = mergeFormValues(keptValues, buildFormValues(losing));
  const texts = pick(mergedValues, 'description', 'workSummary', 'recommendations', 'conditions');
  return isMatch(keptValues, texts) ? undefined : {...texts, id: kept.id, version: kept.version};
}
