import {Callout, Card, Icon, Row, Stack} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import type {Notice} from '../../../store';
import {useRecordLookups} from '../hooks/useRecordLookups';
import {explainNotice} from '../notices/explainNotice';
import {RecordHeading} from './RecordHeading';

export function NoticeCard({notice}: {notice: Notice}) {
  const navigation = useAppNavigation();
  const lookups = useRecordLookups();
  return (
    <Card onPress={() => navigation.navigate('SyncNotice', {id: notice.id})}>
      <Row gap="xs">
        <Stack fill>
          <RecordHeading subject={notice} tone="waiting" />
        </Stack>
        <Icon name="chevron-right" tone="secondary" />
      </Row>
      {notice.kind !== 'missing' && (
        <Callout tone="waiting" text={explainNotice(notice, lookups)} />
      )}
    </Card>
  );
}
