import type {AnyRecord} from '@leadline/domain';
import {i18n} from '../../../shared/i18n';
import {reasonText} from '../../../shared/utils';
import type {Notice, Reason} from '../../../store';
import type {RecordLookups} from '../describeRecord';

const t = i18n.getFixedT(null, 'sync');

function explainConflict(reason: Reason, kept: AnyRecord | undefined, lookups: RecordLookups) {
  if (kept && 'reviewerId' in kept && kept.reviewerId) {
    const name = lookups.getUserName(kept.reviewerId);
    return t(kept.status === 'approved' ? 'notice.approvedFirst' : 'notice.rejectedFirst', {name});
  }
  if (kept && 'signerName' in kept) {
    return t('notice.signedFirst', {name: kept.signerName});
  }
  return reasonText(reason);
}

export function explainNotice({kind, reason, kept}: Notice, lookups: RecordLookups): string {
  const outcome = t(`notice.${kind}`);
  return reason ? `${explainConflict(reason, kept, lookups)} ${outcome}` : outcome;
}
