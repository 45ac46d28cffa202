import {mediaKeysOf} from '@leadline/domain';
import difference from 'lodash/difference';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useAppNavigation} from '../../../shared/navigation';
import {useActor, useRecords, useWorkspace, type Notice, type Subject} from '../../../store';
import {compareVersions} from '../notices/compareVersions';
import {findKeptVersion} from '../notices/keptVersion';
import {buildMergeEdit} from '../notices/mergeReports';
import {canViewNoticeContent} from '../notices/noticeAccess';
import {buildReapplyEdit} from '../notices/reapply';
import {useCanSave} from './useCanSave';
import {useRecordLookups} from './useRecordLookups';

const isSubmitted = ({record}: Subject) => 'status' in record && record.status === 'submitted';

function getContentType({kind, signedCopy}: Notice) {
  if (signedCopy) {
    return 'signed';
  }
  return kind === 'replaced' ? 'replaced' : 'own';
}

/** A notice's differences from the kept record, and the actions that resolve it. */
export function useNotice(notice: Notice) {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const showToast = useToast();
  const workspace = useWorkspace();
  const lookups = useRecordLookups();
  const {crypto} = useDevice();
  const [newId] = useState(() => crypto.randomId());
  const records = useRecords(notice.entity);
  const kept = useMemo(() => findKeptVersion(notice, records), [notice, records]);
  const canViewContent = canViewNoticeContent(useActor(), notice);

  const reapplyEdit = useMemo(
    () => (canViewContent ? buildReapplyEdit(notice, kept, newId) : undefined),
    [canViewContent, notice, kept, newId],
  );
  const isReportPair = notice.entity === 'reports' && kept?.entity === 'reports';
  const mergeEdit = useMemo(
    () => (isReportPair ? buildMergeEdit(notice.record, kept.record) : undefined),
    [isReportPair, notice, kept],
  );
  const canReapply = useCanSave(notice.entity, reapplyEdit);
  const canMerge = useCanSave('reports', mergeEdit);
  const removeNotice = () => workspace.dismissNotices([notice.id]);

  function closeScreen() {
    // The user may have gone back already while the action was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function confirmReapply(): Promise<boolean> {
    if (!kept) {
      return true;
    }
    const result = {...kept, record: {...kept.record, ...reapplyEdit}} as Subject;
    const labels = compareVersions(result, kept, lookups).map(({label}) => label);
    const willSubmit = isSubmitted(result) && !isSubmitted(kept);
    return dialogs.confirm({
      title: t('notice.reapply.title'),
      message: t('notice.reapply.message', {fields: labels.join(', ')}),
      confirmLabel: t(willSubmit ? 'notice.reapply.confirmSubmit' : 'notice.reapply.confirm'),
    });
  }

  async function reapplyVersion() {
    if (!reapplyEdit || !(await confirmReapply())) {
      return;
    }
    // The outbox uploads from local files, and a replaced version's receipts may not be local.
    const addedKeys = difference(mediaKeysOf(notice.record), kept ? mediaKeysOf(kept.record) : []);
    await Promise.all(addedKeys.map(key => workspace.openFile(key)));
    await workspace.save(notice.entity, reapplyEdit);
    await removeNotice();
    showToast(t('notice.reapply.done'));
    closeScreen();
  }

  async function mergeReports() {
    if (!mergeEdit || !isReportPair) {
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('notice.merge.title'),
      message: t('notice.merge.message', {
        keptHours: kept.record.hours,
        losingHours: notice.record.hours,
      }),
      confirmLabel: t('notice.merge.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    await workspace.save('reports', mergeEdit);
    await removeNotice();
    showToast(t('notice.merge.done'));
    navigation.replace('Report', {id: mergeEdit.id});
  }

  async function confirmDismiss(): Promise<boolean> {
    const hasUniqueContent = !!notice.signedCopy || notice.kind === 'missing' || !!reapplyEdit;
    if (!hasUniqueContent) {
      return true;
    }
    const contentType = getContentType(notice);
    return dialogs.confirm({
      title: t(`notice.dismiss.titles.${contentType}`),
      message: t(`notice.dismiss.messages.${contentType}`),
      confirmLabel: t('notice.dismiss.confirm'),
      cancelLabel: t('discard.keep'),
      destructive: true,
    });
  }

  async function dismissNotice() {
    if (await confirmDismiss()) {
      await removeNotice();
      closeScreen();
    }
  }

  return {
    kept,
    canViewContent,
    differences: useMemo(() => compareVersions(notice, kept, lookups), [notice, kept, lookups]),
    canReapply,
    canMerge,
    isLocked: !!reapplyEdit && canReapply === false,
    reapplyVersion: () => runAction(reapplyVersion),
    mergeReports: () => runAction(mergeReports),
    dismissNotice: () => runAction(dismissNotice),
  };
}
