import {useTranslation} from 'react-i18next';
import {Button, Card, Note, Text} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {selectNotices, useAppSelector, useWorkspace} from '../../../store';

/** Offers to resend every record that a restored server lacks. */
export function MissingCard() {
  const {t} = useTranslation('sync');
  const {resendMissing} = useWorkspace();
  const runAction = useRunAction();
  const notices = useAppSelector(selectNotices);
  const count = notices.filter(notice => notice.kind === 'missing').length;
  return (
    <Card>
      <Text>{t('missing.text', {count})}</Text>
      <Note icon="information-outline" text={t('missing.note')} />
      <Button label={t('missing.resend', {count})} onPress={() => runAction(resendMissing)} />
    </Card>
  );
}
