import {useTranslation} from 'react-i18next';
import {ActionBar, Button, EmptyState, Screen, useDialogs} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useAccount} from '../../../store';

const OUTCOME_BADGES = {
  signed: {icon: 'check', tone: 'done'},
  cancelled: {icon: 'cellphone', tone: 'neutral'},
  changed: {icon: 'file-alert-outline', tone: 'waiting'},
} as const;

interface HandBackScreenProps {
  outcome: keyof typeof OUTCOME_BADGES;
  /** Called once the staff member confirms that they have the device. */
  onExit(): void;
  onResume?(): void;
}

export function HandBackScreen({outcome, onExit, onResume}: HandBackScreenProps) {
  const {t} = useTranslation('timesheets');
  const dialogs = useDialogs();
  const {name} = useAccount();
  const title = t(`handBack.titles.${outcome}`);
  const text = t('handBack.text', {name});
  useAnnouncement(`${title} ${text}`);

  async function confirmExit() {
    const isConfirmed = await dialogs.confirm({
      title: t('handBack.confirmTitle', {name}),
      message: t('handBack.confirmMessage'),
      confirmLabel: t('handBack.confirm'),
    });
    if (isConfirmed) {
      onExit();
    }
  }

  return (
    <Screen
      hideBanner
      body="centered"
      footer={
        <ActionBar>
          <Button variant="outline" label={t('handBack.continue')} onPress={confirmExit} />
        </ActionBar>
      }>
      <EmptyState
        {...OUTCOME_BADGES[outcome]}
        title={title}
        text={text}
        action={onResume && {label: t('signing.backToTimesheet'), onPress: onResume}}
      />
    </Screen>
  );
}
