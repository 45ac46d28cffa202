import type {Report} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout, RefusalCallout} from '../../../shared/components';
import {useConfirmDiscard} from '../../../shared/hooks/useConfirmDiscard';
import {useParams} from '../../../shared/navigation';
import type {ReportForm} from '../hooks/useReportForm';

interface EditorNoticesProps {
  report: Report | undefined;
  reportForm: ReportForm;
}

export function EditorNotices({report, reportForm}: EditorNoticesProps) {
  const {t} = useTranslation(['reports', 'common']);
  const {isMerged} = useParams<'Report'>();
  const confirmDiscard = useConfirmDiscard(reportForm.discardChanges);
  return (
    <>
      {report && <RefusalCallout entity="reports" id={report.id} />}
      {report?.status === 'reopened' && (
        <Callout tone="waiting" icon="lock-open-variant-outline" text={t('editor.reopened')} />
      )}
      {reportForm.wasRestored && (
        <Callout
          announce
          icon="history"
          text={
            isMerged && report
              ? t('editor.merged', {hours: report.hours})
              : t('common:form.restored')
          }
          action={{label: t('common:form.discardChanges'), onPress: confirmDiscard}}
        />
      )}
    </>
  );
}
