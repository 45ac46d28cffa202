import {useTranslation} from 'react-i18next';
import {NavRow} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {formatDay} from '../../../shared/utils';
import {useAppSelector} from '../../../store';
import {selectOpenRequests} from '../selectors';

export function DeletionQueueRow() {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const openRequests = useAppSelector(selectOpenRequests);
  const [oldestRequest] = openRequests;
  const subtitle = oldestRequest
    ? t('requests.openCount', {
        count: openRequests.length,
        date: formatDay(oldestRequest.requestedAt),
      })
    : t('requests.noneOpen');

  return (
    <NavRow
      icon="account-remove-outline"
      tone={oldestRequest ? 'waiting' : 'neutral'}
      title={t('requests.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('DeletionRequests')}
    />
  );
}
