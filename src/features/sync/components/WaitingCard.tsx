import {useTranslation} from 'react-i18next';
import {Card, Note, ProgressBar, Row, Stack, Text} from '../../../shared/components';
import {selectIsOnline, selectIsSyncing, useAppSelector, type OutboxItem} from '../../../store';
import {describeRecord} from '../describeRecord';
import {useRecordLookups} from '../hooks/useRecordLookups';
import {useUploadProgress} from '../hooks/useUploadProgress';
import type {PendingChange} from '../pendingChanges';
import {RecordHeading} from './RecordHeading';

function WaitReason({dependency}: {dependency?: OutboxItem}) {
  const {t} = useTranslation('sync');
  const lookups = useRecordLookups();
  const isOnline = useAppSelector(selectIsOnline);
  const isSyncing = useAppSelector(selectIsSyncing);
  if (dependency) {
    const record = describeRecord(dependency, lookups).title;
    return dependency.refusal ? (
      <Note
        icon="pause-circle-outline"
        tone="waiting"
        text={t('waiting.refusedDependency', {record})}
      />
    ) : (
      <Note icon="clock-outline" text={t('waiting.dependency', {record})} />
    );
  }
  if (!isOnline) {
    return <Note icon="cloud-off-outline" text={t('waiting.connection')} />;
  }
  return (
    <Note icon="cloud-upload-outline" text={t(isSyncing ? 'waiting.sending' : 'waiting.retry')} />
  );
}

function UploadProgress({change}: {change: PendingChange}) {
  const {t} = useTranslation('sync');
  const {uploadedCount, fileCount, percent} = useUploadProgress(change.items);
  if (fileCount === 0) {
    return null;
  }
  const labelKey = change.latestItem.entity === 'expenses' ? 'waiting.photos' : 'waiting.files';
  const label = t(labelKey, {uploadedCount, count: fileCount});
  return (
    <Stack gap="xs">
      <ProgressBar label={label} fraction={percent / 100} />
      <Row justify="space-between">
        <Text variant="caption">{label}</Text>
        <Text variant="caption">{t('percent', {percent})}</Text>
      </Row>
    </Stack>
  );
}

export function WaitingCard({change}: {change: PendingChange}) {
  const {latestItem, dependency} = change;
  return (
    <Card>
      <RecordHeading subject={latestItem} tone="action" action={latestItem.deed} />
      <UploadProgress change={change} />
      <WaitReason dependency={dependency} />
    </Card>
  );
}
