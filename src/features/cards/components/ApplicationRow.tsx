import {formatAmount, type CardApplication} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  Callout,
  Card,
  DeliveryNote,
  IconBadge,
  ItemRow,
  StatusTag,
  Text,
} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {formatDay, joinFacts} from '../../../shared/utils';
import {useAccount} from '../../../store';
import {STATUS_TONES, TYPE_ICONS} from '../applications';

export function ApplicationRow({application}: {application: CardApplication}) {
  const {t} = useTranslation('cards');
  const navigation = useAppNavigation();
  const getUserName = useNames();
  const isAdmin = useAccount().role === 'admin';
  const {id, type, status, last4, adminNote} = application;
  const typeLabel = t(`types.${type}`);
  const cardLabel = last4 ? t('list.issuedCard', {type: typeLabel, last4}) : typeLabel;
  return (
    <Card onPress={() => navigation.navigate('CardApplication', {id})}>
      <ItemRow
        leading={<IconBadge icon={TYPE_ICONS[type]} />}
        title={isAdmin ? getUserName(application.userId) : cardLabel}
        subtitle={joinFacts(isAdmin && cardLabel, formatDay(application.updatedAt))}
        trailing={
          <>
            <Text variant="strong">{formatAmount(application.requestedLimit)}</Text>
            <StatusTag tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
          </>
        }
      />
      {status === 'rejected' && !!adminNote && (
        <Callout tone="refused" announce={false} text={adminNote} />
      )}
      <DeliveryNote entity="card-applications" id={id} />
    </Card>
  );
}
