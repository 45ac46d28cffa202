import type {User} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, Card, DeliveryNote, Row, Stack, Text} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {formatMoment} from '../../../shared/utils';
import {useAccount} from '../../../store';
import {UserTag} from './UserTag';

interface UserRowProps {
  user: User;
  lastSyncedAt?: string;
}

export const UserRow = memo(({user, lastSyncedAt}: UserRowProps) => {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const isOwnAccount = useAccount().id === user.id;
  return (
    <Card onPress={() => navigation.navigate('User', {id: user.id})}>
      <Row align="flex-start">
        <Avatar name={user.name} tone={user.active ? 'action' : 'neutral'} />
        <Stack fill gap="sm">
          <Stack gap="none">
            <Text variant="strong" numberOfLines={2}>
              {isOwnAccount ? t('ownName', {name: user.name}) : user.name}
            </Text>
            {!!user.email && (
              <Text variant="caption" numberOfLines={1}>
                {user.email}
              </Text>
            )}
          </Stack>
          <Row wrap gap="sm">
            <UserTag user={user} />
            {!!lastSyncedAt && (
              <Text variant="caption">
                {t('list.lastSynced', {time: formatMoment(lastSyncedAt)})}
              </Text>
            )}
          </Row>
          <DeliveryNote entity="users" id={user.id} />
        </Stack>
      </Row>
    </Card>
  );
});
