import {useTranslation} from 'react-i18next';
import {Card, SectionTitle, Timeline, WhenLoaded} from '../../../shared/components';
import {useHistory} from '../../../shared/hooks/useHistory';
import {useNames} from '../../../shared/hooks/useNames';
import {buildUserTimeline} from '../userHistory';

interface UserHistoryProps {
  userId: string;
}

export function UserHistory({userId}: UserHistoryProps) {
  const {t} = useTranslation('users');
  const history = useHistory('users', userId);
  const getUserName = useNames();
  return (
    <>
      <SectionTitle title={t('history.title')} />
      <WhenLoaded loaded={history}>
        {entries => (
          <Card>
            <Timeline events={buildUserTimeline(entries, getUserName)} />
          </Card>
        )}
      </WhenLoaded>
    </>
  );
}
