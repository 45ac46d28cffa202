import type {Entity} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {recordKey, selectDeliveries, useAppSelector} from '../../../store';
import {Note} from '../ui/Note';

interface DeliveryNoteProps {
  entity: Entity;
  id: string;
}

/** Says so when a record has not reached the server, and is otherwise nothing. */
export function DeliveryNote({entity, id}: DeliveryNoteProps) {
  const {t} = useTranslation('app');
  const delivery = useAppSelector(state => selectDeliveries(state)[recordKey(entity, id)]);
  if (!delivery) {
    return null;
  }
  const isRefused = delivery === 'refused';
  return (
    <Note
      icon={isRefused ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      tone={isRefused ? 'refused' : 'secondary'}
      text={t(`delivery.${delivery}`)}
    />
  );
}
