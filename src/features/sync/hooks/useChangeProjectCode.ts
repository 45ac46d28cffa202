import {projectSchema, Refusal} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../../shared/components';
import {createTextValidator} from '../../../shared/utils';
import {useWorkspace} from '../../../store';

const validateCode = createTextValidator(projectSchema.shape.code);

/** Prompts for a project code until the user enters an unused one or cancels. */
export function useChangeProjectCode() {
  const {t} = useTranslation('sync');
  const dialogs = useDialogs();
  const {save} = useWorkspace();

  return async function changeProjectCode(id: string, takenCode: string): Promise<void> {
    const code = await dialogs.askText({
      title: t('projectCode.action'),
      message: t('projectCode.message', {code: takenCode}),
      label: t('projectCode.label'),
      confirmLabel: t('projectCode.confirm'),
      kind: 'code',
      initialValue: takenCode,
      validate: validateCode,
    });
    if (code === null) {
      return;
    }
    try {
      await save('projects', {id, code});
    } catch (error) {
      if (!(error instanceof Refusal && error.body.code === 'code_taken')) {
        throw error;
      }
      await changeProjectCode(id, code);
    }
  };
}
