import {canReopenReport, type Report} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useNames} from '../../../shared/hooks/useNames';
import {useActor, useWorkspace} from '../../../store';

interface ReportViewerActionsProps {
  report: Report;
}

/** Reopen for a manager, and otherwise the reason that the report is read-only. */
export function ReportViewerActions({report}: ReportViewerActionsProps) {
  const {t} = useTranslation('reports');
  const actor = useActor();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const showToast = useToast();
  const runAction = useRunAction();
  const getUserName = useNames();

  async function reopenReport() {
    const isConfirmed = await dialogs.confirm({
      title: t('detail.reopen.title'),
      message: t('detail.reopen.message', {name: getUserName(report.authorId)}),
      confirmLabel: t('detail.reopen.confirm'),
    });
    const edit = {id: report.id, version: report.version, status: 'reopened'} as const;
    if (isConfirmed && (await runAction(() => workspace.save('reports', edit)))) {
      showToast(t('detail.reopen.done'));
    }
  }

  if (!canReopenReport(actor, report)) {
    const isAuthor = report.authorId === actor.id;
    return <ActionBar note={t(isAuthor ? 'detail.lockedForAuthor' : 'detail.lockedForOthers')} />;
  }
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon="lock-open-variant-outline"
        label={t('detail.reopen.action')}
        onPress={reopenReport}
      />
    </ActionBar>
  );
}
