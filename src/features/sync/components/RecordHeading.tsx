import type {WritableEntity} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {IconBadge, ItemRow, type IconName} from '../../../shared/components';
import {joinFacts} from '../../../shared/utils';
import type {Deed, Subject} from '../../../store';
import type {Tone} from '../../../theme';
import {describeRecord} from '../describeRecord';
import {useRecordLookups} from '../hooks/useRecordLookups';

const ENTITY_ICONS: Record<WritableEntity, IconName> = {
  projects: 'ferry',
  reports: 'notebook-outline',
  expenses: 'receipt-text-outline',
  'card-applications': 'credit-card-outline',
  timesheets: 'file-sign',
  signatures: 'draw-pen',
  users: 'account-outline',
  'deletion-requests': 'account-remove-outline',
};

interface RecordHeadingProps {
  subject: Subject;
  tone: Tone;
  /** What the user did to the record. */
  action?: Deed;
}

export function RecordHeading({subject, tone, action}: RecordHeadingProps) {
  const {t} = useTranslation('sync');
  const {title, subtitle} = describeRecord(subject, useRecordLookups());
  return (
    <ItemRow
      title={title}
      subtitle={joinFacts(action && t(`actions.${action}`), subtitle)}
      leading={<IconBadge icon={ENTITY_ICONS[subject.entity]} tone={tone} />}
    />
  );
}
