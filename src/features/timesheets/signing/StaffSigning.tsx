import type {SignatureRole, Timesheet} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, EmptyState, Screen, useToast} from '../../../shared/components';
import {useIsJustFocused} from '../../../shared/hooks/useIsJustFocused';
import {useAppNavigation} from '../../../shared/navigation';
import {useAccount} from '../../../store';
import {StaffReader} from '../components/StaffReader';
import {formatSheetLabel} from '../format';
import {useTimesheetActions} from '../hooks/useTimesheetActions';
import {PadScreen} from './PadScreen';
import {useBackInterceptor} from './useBackInterceptor';

interface StaffSigningProps {
  sheet: Timesheet;
  role: SignatureRole;
  /** The stored timesheet no longer matches `sheet`. */
  isOutdated: boolean;
}

export function StaffSigning({sheet, role, isOutdated}: StaffSigningProps) {
  const {t} = useTranslation(['timesheets', 'app']);
  const navigation = useAppNavigation();
  const isJustFocused = useIsJustFocused();
  const account = useAccount();
  const showToast = useToast();
  const {returnTimesheet} = useTimesheetActions(sheet);
  const [isPadOpen, setIsPadOpen] = useState(false);
  const exitScreen = useBackInterceptor(isPadOpen && !isOutdated, () => setIsPadOpen(false));

  function handleSigned() {
    showToast(t('signing.saved'));
    exitScreen(() => navigation.goBack());
  }

  async function handleReturn() {
    if (await returnTimesheet()) {
      navigation.goBack();
    }
  }

  if (isOutdated) {
    return (
      <Screen title={t('signing.readTitle')} subtitle={formatSheetLabel(sheet)} body="centered">
        <EmptyState
          icon="file-alert-outline"
          tone="waiting"
          title={t('signing.changedTitle')}
          text={t('signing.changedText')}
          action={{label: t('signing.backToTimesheet'), onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }
  if (isPadOpen) {
    return (
      <PadScreen
        sheet={sheet}
        role={role}
        initialSigner={{signerName: account.name, signerTitle: t(`app:roles.${account.role}`)}}
        onSigned={handleSigned}
      />
    );
  }
  return (
    <Screen
      title={t('signing.readTitle')}
      subtitle={formatSheetLabel(sheet)}
      body="fixed"
      footer={
        <ActionBar>
          {role === 'approved_by' && (
            <Button variant="danger" label={t('actions.draft.label')} onPress={handleReturn} />
          )}
          <Button
            label={t('signing.continue')}
            disabled={isJustFocused}
            onPress={() => setIsPadOpen(true)}
          />
        </ActionBar>
      }>
      <StaffReader sheet={sheet} />
    </Screen>
  );
}
