import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {selectOutboxItems, useAppSelector, useWorkspace} from '../../../store';

/** One cause, such as a removed assignment, can make the server refuse weeks of work. */
export function RetryAllButton() {
  const {t} = useTranslation('sync');
  const {retry} = useWorkspace();
  const runAction = useRunAction();
  const items = useAppSelector(selectOutboxItems);
  const refusedIds = items.filter(item => item.refusal).map(item => item.id);
  if (refusedIds.length < 2) {
    return null;
  }
  return (
    <Button
      variant="outline"
      label={t('refused.retryAll', {count: refusedIds.length})}
      onPress={() => runAction(() => retry(refusedIds))}
    />
  );
}
