import {isRemovedByErasure} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Callout, Card, FactList, FactRow, Text} from '../../../shared/components';
import {useRecords} from '../../../store';
import {ErasureScope} from './ErasureScope';

const REMOVED_ENTITIES = ['reports', 'expenses', 'timesheets', 'card-applications'] as const;

interface ErasurePreviewProps {
  userId: string;
}

interface RemovedCountRowProps extends ErasurePreviewProps {
  entity: (typeof REMOVED_ENTITIES)[number];
}

function RemovedCountRow({entity, userId}: RemovedCountRowProps) {
  const {t} = useTranslation('users');
  const removedRecords = useRecords(entity).filter(record =>
    isRemovedByErasure(entity, record, userId),
  );
  const label = t(`request.records.${entity}`);
  const value = removedRecords.length;
  return (
    <View accessible role="group" aria-label={t('request.recordCount', {label, value})}>
      <FactRow label={label} value={value} />
    </View>
  );
}

export function ErasurePreview({userId}: ErasurePreviewProps) {
  const {t} = useTranslation('users');
  const issuedCards = useRecords('card-applications').filter(
    application => application.userId === userId && application.status === 'issued',
  );
  return (
    <>
      {issuedCards.map(({id, last4}) => (
        <Callout
          key={id}
          tone="waiting"
          icon="credit-card-outline"
          text={t('request.issuedCard', {last4: last4 ?? ''})}
        />
      ))}
      <Card>
        <ErasureScope />
      </Card>
      <Card>
        <Text variant="strong" level={2}>
          {t('request.recordsTitle')}
        </Text>
        <FactList>
          {REMOVED_ENTITIES.map(entity => (
            <RemovedCountRow key={entity} entity={entity} userId={userId} />
          ))}
        </FactList>
      </Card>
    </>
  );
}
