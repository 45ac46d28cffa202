import {useTranslation} from 'react-i18next';
import {Card, List, Screen} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {selectIsFirstLoad, useAppSelector, useWorkspace} from '../../../store';
import {DeletionRequestSummary} from '../components/DeletionRequestSummary';
import {selectSortedRequests} from '../selectors';

export function DeletionRequestsScreen() {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const {syncNow} = useWorkspace();
  const requests = useAppSelector(selectSortedRequests);
  const isFirstLoad = useAppSelector(selectIsFirstLoad);

  return (
    <Screen title={t('requests.title')} body="fixed">
      <List
        items={requests}
        renderItem={request => (
          <Card onPress={() => navigation.navigate('DeletionRequest', {id: request.id})}>
            <DeletionRequestSummary request={request} />
          </Card>
        )}
        empty={{
          icon: 'account-remove-outline',
          title: t('requests.empty'),
          text: t('requests.emptyText'),
        }}
        isLoading={isFirstLoad}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
