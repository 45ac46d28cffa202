import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../shared/components';

interface CrashScreenProps {
  onRestart(): void;
}

export function CrashScreen({onRestart}: CrashScreenProps) {
  const {t} = useTranslation(['sync', 'common']);
  return (
    <Screen body="centered" variant="root" title={t('common:appName')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="refused"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{label: t('crash.restart'), icon: 'restart', onPress: onRestart}}
      />
    </Screen>
  );
}
