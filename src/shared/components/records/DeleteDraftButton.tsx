import {canDelete, type RecordOf, type WritableEntity} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useActor, useWorkspace} from '../../../store';
import {useRunAction} from '../../hooks/useRunAction';
import {Button} from '../ui/Button';
import {useDialogs} from '../ui/DialogProvider';
import {useToast} from '../ui/Toast';

interface DeleteDraftButtonProps<E extends WritableEntity> {
  entity: E;
  record: RecordOf<E>;
  /** Tells the user what the deletion removes. */
  confirmMessage: string;
  onDeleted(): unknown;
}

/** Deletes `record` after a confirmation. Renders nothing unless the user may delete it. */
export function DeleteDraftButton<E extends WritableEntity>({
  entity,
  record,
  confirmMessage,
  onDeleted,
}: DeleteDraftButtonProps<E>) {
  const {t} = useTranslation();
  const actor = useActor();
  const {deleteDraft} = useWorkspace();
  const dialogs = useDialogs();
  const showToast = useToast();
  const runAction = useRunAction();

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('deleteDraft.title'),
      message: confirmMessage,
      confirmLabel: t('deleteDraft.action'),
      destructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteDraft(entity, record.id)))) {
      showToast(t('deleteDraft.done'));
      await onDeleted();
    }
  }

  if (!canDelete(actor, entity, record)) {
    return null;
  }
  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={t('deleteDraft.action')}
      onPress={confirmDeletion}
    />
  );
}
