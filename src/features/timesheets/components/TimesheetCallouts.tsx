import {canEditTimesheet, type Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout, RefusalCallout} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {selectIsOnline, useActor, useAppSelector} from '../../../store';
import {useUnsentSignature} from '../hooks/useUnsentSignature';
import {selectRejectedCopies} from '../rejectedCopies';
import {isWaitingFor} from '../signingStep';
import {SignedCopyCallout} from './SignedCopyCallout';
import {UnsavedChangesCallout} from './UnsavedChangesCallout';

/** Shown while the signing cannot progress without a sync. */
function SyncCallout({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const actor = useActor();
  const isOnline = useAppSelector(selectIsOnline);
  const unsentSignature = useUnsentSignature(sheet.id);
  if (unsentSignature?.refusal) {
    return <RefusalCallout entity="signatures" id={unsentSignature.record.id} />;
  }
  const title = t('sync.title');
  if (unsentSignature) {
    const text = t(`sync.unsent.${unsentSignature.record.role}`);
    return <Callout icon="cloud-upload-outline" title={title} text={text} />;
  }
  if (!isOnline && sheet.status === 'prepared' && !isWaitingFor(actor, sheet)) {
    return <Callout icon="cloud-download-outline" title={title} text={t('sync.approval')} />;
  }
  return null;
}

export function TimesheetCallouts({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const actor = useActor();
  const rejectedCopies = useAppSelector(selectRejectedCopies).filter(
    ({signedCopy}) => signedCopy.sheet.id === sheet.id,
  );
  const isVoid = sheet.status === 'void';
  return (
    <>
      <RefusalCallout entity="timesheets" id={sheet.id} />
      {rejectedCopies.map(copy => (
        <SignedCopyCallout
          key={copy.id}
          copy={copy}
          onOpen={() => navigation.navigate('SignedCopy', {id: copy.id})}
        />
      ))}
      {!!sheet.statusReason && (
        <Callout
          tone="refused"
          announce={false}
          icon={isVoid ? 'cancel' : 'undo-variant'}
          title={t(isVoid ? 'signatures.voidTitle' : 'signatures.returnedTitle')}
          text={sheet.statusReason}
        />
      )}
      {canEditTimesheet(actor, sheet) && <UnsavedChangesCallout id={sheet.id} />}
      <SyncCallout sheet={sheet} />
    </>
  );
}
