import type {Report} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  BelowTheFold,
  Button,
  Callout,
  DateField,
  DeleteDraftButton,
  Form,
  HoursField,
  ProjectField,
  Screen,
  TextField,
} from '../../../shared/components';
import {useToday} from '../../../shared/hooks/clock';
import {useReportEditor} from '../hooks/useReportEditor';
import {EditorNotices} from './EditorNotices';
import {PreviousReportButton} from './PreviousReportButton';

interface ReportEditorProps {
  /** Undefined for a new report. */
  report: Report | undefined;
}

export function ReportEditor({report}: ReportEditorProps) {
  const {t} = useTranslation('reports');
  const today = useToday();
  const {reportForm, duplicate, saveReport, closeEditor} = useReportEditor(report);
  const {control} = reportForm.form;

  return (
    <Screen
      title={t(report ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={report && t(`status.${report.status}`)}
      footer={
        <ActionBar>
          <Button
            variant="outline"
            label={t('editor.saveDraft')}
            onPress={() => saveReport('draft')}
          />
          <Button label={t('editor.submit')} onPress={() => saveReport('submitted')} />
        </ActionBar>
      }>
      <Form control={control}>
        <EditorNotices report={report} reportForm={reportForm} />
        <ProjectField
          control={control}
          name="projectId"
          label={t('fields.projectId')}
          record={report}
          emptyHint={t('editor.noProjects')}
        />
        <DateField control={control} name="date" label={t('fields.date')} max={today} />
        {duplicate && (
          <Callout
            announce
            tone="waiting"
            icon="calendar-check-outline"
            text={duplicate.message}
            action={{label: t('editor.duplicate.open'), onPress: duplicate.openReport}}
          />
        )}
        {!report && !duplicate && <PreviousReportButton form={reportForm.form} />}
        <HoursField control={control} name="hours" label={t('fields.hours')} />
        <TextField
          control={control}
          name="description"
          kind="multiline"
          label={t('fields.description')}
          hint={t('editor.descriptionHint')}
        />
        <TextField
          control={control}
          name="workSummary"
          kind="multiline"
          label={t('fields.workSummary')}
          hint={t('editor.workSummaryHint')}
        />
        <BelowTheFold>
          <TextField
            control={control}
            name="recommendations"
            kind="multiline"
            label={t('fields.recommendations')}
            optional
          />
          <TextField control={control} name="conditions" label={t('fields.conditions')} optional />
        </BelowTheFold>
      </Form>
      {report && (
        <DeleteDraftButton
          entity="reports"
          record={report}
          confirmMessage={t('editor.deleteText')}
          onDeleted={closeEditor}
        />
      )}
    </Screen>
  );
}
