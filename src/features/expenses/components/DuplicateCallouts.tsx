import {useTranslation} from 'react-i18next';
import {Callout, Note} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {useRecords} from '../../../store';
import {findDuplicates, type DuplicateCandidate} from '../duplicates';
import {describeDuplicate, FLAG_ICONS} from '../labels';

const MAX_CALLOUTS = 3;

export function DuplicateCallouts({candidate}: {candidate: DuplicateCandidate}) {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const getUserName = useNames();
  const duplicates = findDuplicates(useRecords('expenses'), candidate);
  const hiddenCount = duplicates.length - MAX_CALLOUTS;
  return (
    <>
      {duplicates.slice(0, MAX_CALLOUTS).map(duplicate => (
        <Callout
          key={duplicate.expense.id}
          tone="waiting"
          icon={FLAG_ICONS.duplicate}
          title={t('flag.duplicate')}
          text={describeDuplicate(duplicate, getUserName)}
          action={{
            label: t('duplicate.compare'),
            // Returning a promise makes the callout ignore a double tap, which would push twice.
            onPress: async () => navigation.push('Expense', {id: duplicate.expense.id}),
          }}
        />
      ))}
      {hiddenCount > 0 && <Note tone="waiting" text={t('duplicate.more', {count: hiddenCount})} />}
    </>
  );
}
