import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Callout,
  Card,
  Note,
  useDialogs,
  useToast,
} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useAppNavigation} from '../../../shared/navigation';
import {reasonText} from '../../../shared/utils';
import {
  findSignedCopy,
  selectOutboxItems,
  useAppSelector,
  useWorkspace,
  type OutboxItem,
} from '../../../store';
import {useChangeProjectCode} from '../hooks/useChangeProjectCode';
import {useOpenRecord} from '../hooks/useOpenRecord';
import type {PendingChange} from '../pendingChanges';
import {DiscardSummary} from './DiscardSummary';
import {RecordHeading} from './RecordHeading';

interface RefusedCardProps {
  change: PendingChange;
  refusedItem: OutboxItem;
}

export function RefusedCard({change, refusedItem}: RefusedCardProps) {
  const {items, latestItem} = change;
  const {t} = useTranslation(['sync', 'common']);
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const showToast = useToast();
  const openRecord = useOpenRecord(latestItem);
  const changeProjectCode = useChangeProjectCode();
  const signedCopy = useAppSelector(state => findSignedCopy(selectOutboxItems(state), refusedItem));
  const {refusal} = refusedItem;
  const needsNewCode = latestItem.entity === 'projects' && refusal?.code === 'code_taken';
  // The server answers 404 for a timesheet whose project the user has been removed from.
  const isTimesheetWrite = latestItem.entity === 'timesheets' || latestItem.entity === 'signatures';
  const needsAssignment =
    refusal?.code === 'not_assigned' || (isTimesheetWrite && refusal?.code === 'not_found');

  async function discardChange() {
    const isConfirmed = await dialogs.confirm({
      title: t('discard.title'),
      children: <DiscardSummary refusedItem={refusedItem} />,
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await workspace.discard(refusedItem.id);
      showToast(t('discard.done'));
    }
  }

  return (
    <Card>
      <RecordHeading subject={latestItem} tone="refused" action={refusedItem.deed} />
      {refusal && (
        <Callout
          tone="refused"
          announce={false}
          title={t('refused.title')}
          text={reasonText(refusal)}
        />
      )}
      {needsAssignment && <Note icon="information-outline" text={t('refused.needsAssignment')} />}
      {signedCopy && (
        <Button
          variant="outline"
          icon="file-sign"
          label={t('notice.signedCopy')}
          onPress={() => navigation.navigate('SignedCopy', {id: refusedItem.id})}
        />
      )}
      {openRecord && (
        <ButtonRow>
          <Button
            variant={needsNewCode ? 'outline' : 'primary'}
            label={t('refused.fix')}
            onPress={openRecord}
          />
          {needsNewCode && (
            <Button
              label={t('projectCode.action')}
              onPress={() =>
                runAction(() => changeProjectCode(latestItem.record.id, latestItem.record.code))
              }
            />
          )}
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          variant="danger"
          label={t('discard.action')}
          onPress={() => runAction(discardChange)}
        />
        <Button
          variant="outline"
          label={t('common:retry')}
          onPress={() => runAction(() => workspace.retry(items.map(item => item.id)))}
        />
      </ButtonRow>
    </Card>
  );
}
