import {MEDIA_TYPES} from '@leadline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Unreachable} from '../../../services/api';
import {
  ActionBar,
  Button,
  Column,
  EmptyState,
  LoadingState,
  Screen,
} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useDevice} from '../../../shared/hooks/useDevice';
import {failureText, problemText} from '../../../shared/utils';
import type {SignedCopy} from '../../../store';
import {Spacing} from '../../../theme';
import {PageOverflowError, timesheetFileName} from '../document';
import {formatSheetLabel} from '../format';
import {usePdfFile} from './usePdfFile';

function PdfError({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation(['timesheets', 'common']);
  const action = {label: t('common:retry'), onPress: onRetry};
  if (error instanceof Unreachable) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="waiting"
        title={t('sync.title')}
        text={t('pdf.needsSync')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="refused"
      title={t('pdf.failedTitle')}
      text={error instanceof PageOverflowError ? error.message : failureText(error)}
      action={action}
    />
  );
}

interface PdfPreviewProps {
  title: string;
  /** Read on mount only; change the component's `key` to show another. */
  copy: SignedCopy;
  /** Stores the PDF as the timesheet's `pdfKey` if it has none. */
  shouldAttach?: boolean;
  /** Shown above the pages. */
  children: ReactNode;
}

export function PdfPreview({title, copy, shouldAttach = false, children}: PdfPreviewProps) {
  const {t} = useTranslation('timesheets');
  const {pdf, sharing} = useDevice();
  const runAction = useRunAction();
  const {value: uri, error: loadError, retry} = usePdfFile(copy, shouldAttach);
  const [viewerError, setViewerError] = useState<Error>();
  const error = loadError ?? viewerError;
  const {sheet, signatures} = copy;
  const canShare = signatures.length > 0;
  const blockingReason =
    sheet.status === 'void' ? problemText('timesheet_void') : t('pdf.needsPreparer');

  function handleRetry() {
    setViewerError(undefined);
    retry();
  }

  async function handleShare() {
    if (uri) {
      const fileName = timesheetFileName(sheet);
      await runAction(() => sharing.shareFile({uri, fileName, mimeType: MEDIA_TYPES.pdf}));
    }
  }

  function renderPages() {
    if (error) {
      return (
        <ScrollView>
          <PdfError error={error} onRetry={handleRetry} />
        </ScrollView>
      );
    }
    if (!uri) {
      return <LoadingState text={t('pdf.loading')} />;
    }
    return <pdf.Viewer uri={uri} accessibilityLabel={t('pdf.viewer')} onError={setViewerError} />;
  }

  return (
    <Screen
      title={title}
      subtitle={formatSheetLabel(sheet)}
      body="fixed"
      footer={
        <ActionBar note={canShare ? undefined : blockingReason}>
          <Button
            icon="share-variant"
            label={t('pdf.share')}
            disabled={!canShare || !uri}
            onPress={handleShare}
          />
        </ActionBar>
      }>
      <Column style={styles.header}>{children}</Column>
      {renderPages()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: Spacing.lg, paddingBottom: Spacing.sm},
});
