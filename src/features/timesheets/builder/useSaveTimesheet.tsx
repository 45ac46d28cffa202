import {headingFor, signaturesOn, type Signature, type Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {FactList, FactRow, useDialogs} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {selectFirm, selectRecords, selectTable, useWorkspace} from '../../../store';
import {hasSameContent, type EditedContent} from './values';

/** Returns a function that saves edited content and resolves to whether the builder can close. */
export function useSaveTimesheet(initialSheet: Timesheet | undefined) {
  const {t} = useTranslation(['timesheets', 'document']);
  const {store, save} = useWorkspace();
  const dialogs = useDialogs();
  const runAction = useRunAction();

  function confirmRemoval(signatures: Signature[]): Promise<boolean> {
    return dialogs.confirm({
      title: t('builder.clearTitle', {count: signatures.length}),
      message: t('builder.clearMessage'),
      confirmLabel: t('builder.clearConfirm'),
      destructive: true,
      children: (
        <FactList>
          {signatures.map(({id, role, signerName}) => (
            <FactRow key={id} label={t(`document:roles.${role}`)} value={signerName} />
          ))}
        </FactList>
      ),
    });
  }

  return async function saveTimesheet(content: EditedContent, version: number): Promise<boolean> {
    const state = store.getState();
    const currentSheet = selectTable(state, 'timesheets')[content.id];
    if (hasSameContent(content, initialSheet) || hasSameContent(content, currentSheet)) {
      // An edit without fields queues nothing, except to replace a refused outbox item.
      return runAction(() => save('timesheets', {id: content.id}));
    }
    const signatures = currentSheet
      ? signaturesOn(currentSheet, selectRecords(state, 'signatures'))
      : [];
    if (signatures.length > 0 && !(await confirmRemoval(signatures))) {
      return false;
    }
    const project = selectTable(state, 'projects')[content.projectId];
    return runAction(() =>
      save('timesheets', {
        ...content,
        version,
        heading: project && headingFor(selectFirm(state), project),
        clearsSignatureIds: signatures.map(signature => signature.id),
      }),
    );
  };
}
