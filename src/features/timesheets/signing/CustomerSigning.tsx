import type {Timesheet} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, Screen, Text} from '../../../shared/components';
import {useIsJustFocused} from '../../../shared/hooks/useIsJustFocused';
import {useAppNavigation} from '../../../shared/navigation';
import {ContentSummary} from '../components/ContentSummary';
import {EntryList} from '../components/EntryList';
import {formatSheetLabel} from '../format';
import {HandBackScreen} from './HandBackScreen';
import {PadScreen} from './PadScreen';
import {useBackInterceptor} from './useBackInterceptor';

type Phase = 'reading' | 'drawing' | 'signed' | 'cancelled';

/** Going back never leaves customer mode. */
const PHASE_AFTER_BACK: Record<Phase, Phase> = {
  reading: 'cancelled',
  drawing: 'reading',
  signed: 'signed',
  cancelled: 'cancelled',
};

interface CustomerSigningProps {
  sheet: Timesheet;
  /** The stored timesheet no longer matches `sheet`. */
  isOutdated: boolean;
}

/** Customer mode. Its screens hide the sync banner, which links to the rest of the app. */
export function CustomerSigning({sheet, isOutdated}: CustomerSigningProps) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const isJustFocused = useIsJustFocused();
  const [phase, setPhase] = useState<Phase>('reading');
  const exitScreen = useBackInterceptor(true, () => setPhase(PHASE_AFTER_BACK[phase]));

  const exitToTimesheet = () => exitScreen(() => navigation.goBack());
  const exitToPdf = () => exitScreen(() => navigation.replace('TimesheetPdf', {id: sheet.id}));

  if (isOutdated) {
    return <HandBackScreen outcome="changed" onExit={exitToTimesheet} />;
  }
  switch (phase) {
    case 'signed':
      return <HandBackScreen outcome="signed" onExit={exitToPdf} />;
    case 'cancelled':
      return (
        <HandBackScreen
          outcome="cancelled"
          onExit={exitToTimesheet}
          onResume={() => setPhase('reading')}
        />
      );
    case 'drawing':
      return (
        <PadScreen
          sheet={sheet}
          role="customer"
          initialSigner={{signerName: '', signerTitle: ''}}
          onSigned={() => setPhase('signed')}
        />
      );
    case 'reading':
      return (
        <Screen
          hideBanner
          variant="modal"
          title={t('signing.readTitle')}
          subtitle={formatSheetLabel(sheet)}
          body="fixed"
          footer={
            <ActionBar>
              <Button
                label={t('signing.continue')}
                disabled={isJustFocused}
                onPress={() => setPhase('drawing')}
              />
            </ActionBar>
          }>
          <EntryList
            entries={sheet.entries}
            header={
              <>
                <Text>{t('signing.customerIntro')}</Text>
                <ContentSummary sheet={sheet} />
              </>
            }
          />
        </Screen>
      );
  }
}
