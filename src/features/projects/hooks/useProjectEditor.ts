import {projectInput, type Project, type ProjectStatus} from '@leadline/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDialogs, useLeaveGuard, useToast} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useRefusalErrors} from '../../../shared/hooks/useRefusalErrors';
import {useAppNavigation} from '../../../shared/navigation';
import {ruleResolver, showFailure} from '../../../shared/utils';
import {useWorkspace} from '../../../store';
import {
  buildFormValues,
  getChangedFields,
  type ProjectFormValues,
  type ProjectInput,
} from '../projectForm';

const resolver = ruleResolver<ProjectFormValues, ProjectInput>(projectInput);

/** Edits `project`, or creates a project when it is undefined. */
export function useProjectEditor(project: Project | undefined) {
  const {t} = useTranslation('projects');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const showToast = useToast();
  const {crypto, waitForIdle} = useDevice();
  const [initialProject] = useState(project);
  const [id] = useState(() => project?.id ?? crypto.randomId());

  const form = useForm({resolver, defaultValues: buildFormValues(initialProject)});
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  useRefusalErrors(form, 'projects', id);

  /** Closing a project is irreversible, so only those two statuses prompt. */
  async function confirmStatusChange(status: ProjectStatus | undefined): Promise<boolean> {
    if (status !== 'completed' && status !== 'cancelled') {
      return true;
    }
    return dialogs.confirm({
      title: t(`editor.close.${status}.title`),
      message: t('editor.close.message'),
      confirmLabel: t(`editor.close.${status}.confirm`),
      cancelLabel: t('editor.close.dismiss'),
      destructive: status === 'cancelled',
    });
  }

  async function saveProject(input: ProjectInput) {
    const changedFields = getChangedFields(input, initialProject);
    if (!(await confirmStatusChange(changedFields.status))) {
      return;
    }
    try {
      await workspace.save('projects', {...changedFields, id, version: initialProject?.version});
    } catch (error) {
      showFailure(form, error);
      return;
    }
    showToast(t(initialProject ? 'editor.saved' : 'editor.created'));
    await waitForIdle();
    leaveScreen(() => navigation.goBack());
  }

  return {
    id,
    control: form.control,
    initialStatus: initialProject?.status,
    handleSave: () => form.handleSubmit(saveProject)(),
  };
}
