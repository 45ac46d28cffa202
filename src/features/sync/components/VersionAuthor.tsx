import type {AnyRecord, WritableEntity} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../shared/components';
import {useHistory} from '../../../shared/hooks/useHistory';
import {useNames} from '../../../shared/hooks/useNames';
import {formatMoment} from '../../../shared/utils';
import {useAccount} from '../../../store';

interface VersionAuthorProps {
  entity: WritableEntity;
  record: AnyRecord;
}

/** Names who saved this version of `record`. Renders nothing until the server's history loads. */
export function VersionAuthor({entity, record}: VersionAuthorProps) {
  const {t} = useTranslation('sync');
  const account = useAccount();
  const getUserName = useNames();
  const history = useHistory(entity, record.id);
  const entry = history.value?.find(candidate => candidate.record.version === record.version);
  if (!entry?.byUserId) {
    return null;
  }
  const time = formatMoment(entry.at);
  const text =
    entry.byUserId === account.id
      ? t('notice.ownOtherDevice', {time})
      : t('notice.otherAuthor', {name: getUserName(entry.byUserId), time});
  return <Note icon="account-edit-outline" text={text} />;
}
