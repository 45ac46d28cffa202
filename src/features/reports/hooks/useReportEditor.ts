import type {Report} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useRefusalErrors} from '../../../shared/hooks/useRefusalErrors';
import {useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {showFailure, today} from '../../../shared/utils';
import {useActor, useWorkspace} from '../../../store';
import {buildEmptyValues, buildFormValues, type ReportInput, type SaveStatus} from '../reportForm';
import {useDuplicateReport, type DuplicateReport} from './useDuplicateReport';
import {useReportForm} from './useReportForm';

/** Edits `report`. When it is undefined, or is deleted elsewhere meanwhile, a save creates one. */
export function useReportEditor(report: Report | undefined) {
  const {t} = useTranslation('reports');
  const params = useParams<'Report'>();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const actor = useActor();
  const dialogs = useDialogs();
  const showToast = useToast();
  const {crypto} = useDevice();
  const {defaultProject} = useWorkProjects();

  const [newId] = useState(() => crypto.randomId());
  const [defaultValues] = useState(() => {
    const projectId = params.projectId ?? defaultProject?.id ?? '';
    const date = params.date ?? today();
    return report ? buildFormValues(report) : buildEmptyValues({projectId, date});
  });
  const id = report?.id ?? newId;
  const reportForm = useReportForm(params.id, defaultValues, report?.version);
  const duplicate = useDuplicateReport(reportForm, id, !report);
  useRefusalErrors(reportForm.form, 'reports', id);

  const closeEditor = () => reportForm.closeForm(() => navigation.goBack());

  async function storeReport(input: ReportInput, status: SaveStatus) {
    const version = reportForm.getBaseVersion();
    try {
      await workspace.save('reports', {...input, id, authorId: actor.id, version});
    } catch (error) {
      showFailure(reportForm.form, error);
      return;
    }
    showToast(t(`editor.saved.${status}`));
    await closeEditor();
  }

  /** Without the prompt, the second half of a double tap would submit the report that opens. */
  async function confirmOpenDuplicate({message, openReport}: DuplicateReport) {
    const isConfirmed = await dialogs.confirm({
      title: t('editor.duplicate.title'),
      message,
      confirmLabel: t('editor.duplicate.confirm'),
      cancelLabel: t('editor.duplicate.dismiss'),
    });
    if (isConfirmed) {
      await openReport();
    }
  }

  function saveReport(status: SaveStatus) {
    if (duplicate) {
      return confirmOpenDuplicate(duplicate);
    }
    return reportForm.submitForm(status, input => storeReport(input, status));
  }

  return {reportForm, duplicate, saveReport, closeEditor};
}
