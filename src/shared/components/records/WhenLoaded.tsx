import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Loaded} from '../../hooks/useLoaded';
import {failureText} from '../../utils';
import {Callout} from '../ui/Callout';
import {LoadingState} from '../ui/EmptyState';

interface WhenLoadedProps<T> {
  loaded: Loaded<T>;
  children(value: T): ReactNode;
}

export function WhenLoaded<T>({loaded: {value, error, retry}, children}: WhenLoadedProps<T>) {
  const {t} = useTranslation();
  if (error) {
    const action = {label: t('retry'), onPress: retry};
    return (
      <Callout tone="waiting" icon="cloud-off-outline" text={failureText(error)} action={action} />
    );
  }
  return value === undefined ? <LoadingState /> : children(value);
}
