import {mediaKeysOf} from '@leadline/domain';
import difference from 'lodash/difference';
import {useTranslation} from 'react-i18next';
import {Callout, Note, Stack, Text} from '../../../shared/components';
import {joinFacts} from '../../../shared/utils';
import {
  selectOutboxItems,
  selectServerTables,
  useAppSelector,
  withFollowers,
  type OutboxItem,
} from '../../../store';
import {describeRecord} from '../describeRecord';
import {useRecordLookups} from '../hooks/useRecordLookups';
import {groupPendingChanges} from '../pendingChanges';

/** Names everything that discarding `refusedItem` removes. */
export function DiscardSummary({refusedItem}: {refusedItem: OutboxItem}) {
  const {t} = useTranslation('sync');
  const lookups = useRecordLookups();
  const items = useAppSelector(selectOutboxItems);
  const serverTables = useAppSelector(selectServerTables);
  const getServerRecord = ({entity, record}: OutboxItem) => serverTables[entity][record.id];
  const isNewRecord = !getServerRecord(refusedItem);
  const discardedItems = withFollowers(items, refusedItem);
  const remainingDependants = difference(items, discardedItems).filter(item =>
    item.dependsOn.includes(refusedItem.id),
  );
  const orphanCount = isNewRecord ? groupPendingChanges(remainingDependants).length : 0;

  function describeItem(item: OutboxItem): string {
    const {title, subtitle} = describeRecord(item, lookups);
    if (item.entity !== 'expenses') {
      return joinFacts(title, subtitle);
    }
    const serverRecord = getServerRecord(item);
    const serverKeys = serverRecord ? mediaKeysOf(serverRecord) : [];
    const photoCount = difference(item.record.receiptKeys, serverKeys).length;
    return joinFacts(title, subtitle, photoCount > 0 && t('photos', {count: photoCount}));
  }

  return (
    <Stack gap="sm">
      <Text tone="secondary">{t(isNewRecord ? 'discard.newRecord' : 'discard.editedRecord')}</Text>
      {groupPendingChanges(discardedItems).map(({id, latestItem}) => (
        <Note key={id} icon="trash-can-outline" tone="text" text={describeItem(latestItem)} />
      ))}
      {discardedItems.some(item => item.signedCopy) && (
        <Callout tone="waiting" text={t('notice.dismiss.messages.signed')} />
      )}
      {orphanCount > 0 && (
        <Callout tone="waiting" text={t('discard.orphans', {count: orphanCount})} />
      )}
    </Stack>
  );
}
