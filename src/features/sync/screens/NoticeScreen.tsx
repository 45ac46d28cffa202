import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  Callout,
  Card,
  NavRow,
  Screen,
  Text,
  UnavailableScreen,
} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {selectNotices, useAppSelector, type Notice} from '../../../store';
import {FieldComparison} from '../components/FieldComparison';
import {RecordHeading} from '../components/RecordHeading';
import {VersionAuthor} from '../components/VersionAuthor';
import {useNotice} from '../hooks/useNotice';
import {useOpenRecord} from '../hooks/useOpenRecord';
import {useRecordLookups} from '../hooks/useRecordLookups';
import {explainNotice} from '../notices/explainNotice';

interface NoticeActionsProps {
  kind: Notice['kind'];
  resolution: ReturnType<typeof useNotice>;
}

function NoticeActions({kind, resolution}: NoticeActionsProps) {
  const {t} = useTranslation('sync');
  const {kept, canReapply, canMerge, isLocked} = resolution;
  const dismissButton = (
    <Button
      variant="outline"
      label={t('notice.dismiss.action')}
      onPress={resolution.dismissNotice}
    />
  );
  // Missing records depend on each other, so the Sync screen resends them together.
  if (kind === 'missing') {
    return <ActionBar note={t('missing.resendHint')}>{dismissButton}</ActionBar>;
  }
  const isSubmittedReport = kept?.entity === 'reports' && kept.record.status === 'submitted';
  const lockedNote = t(`notice.reapply.${isSubmittedReport ? 'reportSubmitted' : 'locked'}`);
  return (
    <ActionBar note={isLocked ? lockedNote : undefined}>
      {dismissButton}
      {canReapply && (
        <Button
          variant={canMerge ? 'outline' : 'primary'}
          label={t(`notice.reapply.${kept ? kind : 'deleted'}`)}
          onPress={resolution.reapplyVersion}
        />
      )}
      {canMerge && <Button label={t('notice.merge.action')} onPress={resolution.mergeReports} />}
    </ActionBar>
  );
}

function NoticeDetail({notice}: {notice: Notice}) {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const lookups = useRecordLookups();
  const resolution = useNotice(notice);
  const {kept, differences, canViewContent} = resolution;
  const openRecord = useOpenRecord(kept ?? notice);
  const otherVersion = notice.kind === 'replaced' ? notice.record : notice.kept;
  const receiptKeys = notice.entity === 'expenses' ? notice.record.receiptKeys : [];
  const losingLabel = t(`notice.versions.${notice.kind}`);
  return (
    <Screen
      hideBanner
      title={t('notice.title')}
      footer={<NoticeActions kind={notice.kind} resolution={resolution} />}>
      <Card>
        <RecordHeading subject={notice} tone="waiting" />
        <Callout tone="waiting" text={explainNotice(notice, lookups)} />
        {otherVersion && notice.kind !== 'missing' && (
          <VersionAuthor entity={notice.entity} record={otherVersion} />
        )}
      </Card>
      {notice.signedCopy && (
        <NavRow
          icon="file-sign"
          title={t('notice.signedCopy')}
          subtitle={t('notice.signedCopyHint')}
          onPress={() => navigation.navigate('SignedCopy', {id: notice.id})}
        />
      )}
      {canViewContent ? (
        <Card gap="lg">
          {differences.length === 0 && <Text tone="secondary">{t('notice.noDifference')}</Text>}
          {differences.map(difference => (
            <FieldComparison
              key={difference.label}
              difference={difference}
              losingLabel={losingLabel}
            />
          ))}
        </Card>
      ) : (
        <Callout icon="lock-outline" text={t('notice.hidden')} />
      )}
      {canViewContent && receiptKeys.length > 0 && (
        <NavRow
          icon="receipt-text-outline"
          title={t('notice.receipts')}
          subtitle={losingLabel}
          onPress={() => navigation.navigate('ReceiptViewer', {receiptKeys, initialIndex: 0})}
        />
      )}
      {canViewContent && openRecord && (
        <NavRow icon="file-document-outline" title={t('notice.open')} onPress={openRecord} />
      )}
    </Screen>
  );
}

export function NoticeScreen() {
  const {id} = useParams<'SyncNotice'>();
  const notices = useAppSelector(selectNotices);
  // Held in state so that the content stays during the closing transition after a dismissal.
  const [notice] = useState(() => notices.find(candidate => candidate.id === id));
  return notice ? <NoticeDetail notice={notice} /> : <UnavailableScreen />;
}
