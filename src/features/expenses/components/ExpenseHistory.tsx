import {useTranslation} from 'react-i18next';
import {Card, Note, SectionTitle, Timeline, WhenLoaded} from '../../../shared/components';
import {useHistory} from '../../../shared/hooks/useHistory';
import {useNames} from '../../../shared/hooks/useNames';
import {buildTimeline} from '../history';

export function ExpenseHistory({expenseId}: {expenseId: string}) {
  const {t} = useTranslation('expenses');
  const history = useHistory('expenses', expenseId);
  const getUserName = useNames();
  return (
    <>
      <SectionTitle title={t('history.title')} />
      <WhenLoaded loaded={history}>
        {entries => (
          <Card>
            {entries.length > 0 ? (
              <Timeline events={buildTimeline(entries, getUserName)} />
            ) : (
              <Note text={t('history.empty')} />
            )}
          </Card>
        )}
      </WhenLoaded>
    </>
  );
}
