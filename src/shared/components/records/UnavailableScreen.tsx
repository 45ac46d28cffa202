import {useTranslation} from 'react-i18next';
import {Screen} from '../layout/Screen';
import {EmptyState} from '../ui/EmptyState';

/** Stands in for a screen whose record is gone, or that the user's role no longer reaches. */
export function UnavailableScreen() {
  const {t} = useTranslation('app');
  return (
    <Screen title={t('unavailable.title')} body="centered">
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('unavailable.heading')}
        text={t('unavailable.text')}
      />
    </Screen>
  );
}
