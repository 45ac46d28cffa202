import {mediaKeysOf} from '@leadline/domain';
import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {i18n} from '../../../shared/i18n';
import {joinFacts} from '../../../shared/utils';
import type {Subject} from '../../../store';
import type {RecordLookups} from '../describeRecord';
import {formatFields} from './formatFields';

export interface FieldDifference {
  label: string;
  losingText: string;
  /** Undefined when no version was kept. */
  keptText?: string;
}

const t = i18n.getFixedT(null, ['sync', 'expenses']);

/** Receipts have no text, and two different sets can have the same count. */
function compareReceipts(losingKeys: string[], keptKeys?: string[]): FieldDifference[] {
  if (xor(losingKeys, keptKeys).length === 0) {
    return [];
  }
  const losingCountText = t('photos', {count: losingKeys.length});
  const uniqueCount = keptKeys ? difference(losingKeys, keptKeys).length : 0;
  return [
    {
      label: t('expenses:field.receiptKeys'),
      losingText: joinFacts(
        losingCountText,
        uniqueCount > 0 && t('notice.uniquePhotos', {count: uniqueCount}),
      ),
      keptText: keptKeys && t('photos', {count: keptKeys.length}),
    },
  ];
}

/** The fields that differ between two versions. Without `kept`, all non-empty fields of `losing`. */
export function compareVersions(
  losing: Subject,
  kept: Subject | undefined,
  lookups: RecordLookups,
): FieldDifference[] {
  const losingFields = formatFields(losing, lookups);
  const keptFields = kept && formatFields(kept, lookups);
  const differences = Object.keys({...losingFields, ...keptFields})
    .map(label => ({
      label,
      losingText: losingFields[label] ?? '',
      keptText: keptFields && (keptFields[label] ?? ''),
    }))
    .filter(({losingText, keptText = ''}) => losingText !== keptText);
  if (losing.entity !== 'expenses') {
    return differences;
  }
  const keptKeys = kept && mediaKeysOf(kept.record);
  return [...differences, ...compareReceipts(losing.record.receiptKeys, keptKeys)];
}
