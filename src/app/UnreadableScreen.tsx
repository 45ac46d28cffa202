import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../shared/components';
import {Overlays} from './providers/Overlays';

interface UnreadableScreenProps {
  onRetry(): Promise<void>;
}

export function UnreadableScreen({onRetry}: UnreadableScreenProps) {
  const {t} = useTranslation(['app', 'common']);
  return (
    <Overlays>
      <Screen body="centered" variant="root" title={t('common:appName')}>
        <EmptyState
          icon="database-alert-outline"
          tone="refused"
          title={t('unreadable.title')}
          text={t('unreadable.text')}
          action={{label: t('common:retry'), onPress: onRetry}}
        />
      </Screen>
    </Overlays>
  );
}
