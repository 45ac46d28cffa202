import type {Entity} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {selectRefusedItem, useAppSelector} from '../../../store';
import {useAppNavigation} from '../../navigation';
import {reasonText} from '../../utils';
import {Callout} from '../ui/Callout';

interface RefusalCalloutProps {
  entity: Entity;
  id: string;
}

/** The server's reason for refusing the record's queued write. Renders nothing without one. */
export function RefusalCallout({entity, id}: RefusalCalloutProps) {
  const {t} = useTranslation('app');
  const navigation = useAppNavigation();
  const refusal = useAppSelector(state => selectRefusedItem(state, entity, id)?.refusal);
  return refusal ? (
    <Callout
      tone="refused"
      icon="cloud-alert-outline"
      title={t('delivery.refusedTitle')}
      text={reasonText(refusal)}
      action={{
        label: t('delivery.review'),
        onPress: () => navigation.navigate('Sync', undefined, {pop: true}),
      }}
    />
  ) : null;
}
