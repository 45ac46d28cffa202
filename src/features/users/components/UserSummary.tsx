import type {User} from '@leadline/domain';
import {Avatar, Row, Stack, Text} from '../../../shared/components';
import {UserTag} from './UserTag';

interface UserSummaryProps {
  user: User;
}

export function UserSummary({user}: UserSummaryProps) {
  return (
    <Row gap="lg">
      <Avatar name={user.name} size={64} tone={user.active ? 'action' : 'neutral'} />
      <Stack fill gap="sm">
        <Stack gap="none">
          <Text variant="heading" level={2}>
            {user.name}
          </Text>
          {!!user.email && (
            <Text variant="caption" selectable>
              {user.email}
            </Text>
          )}
        </Stack>
        <UserTag user={user} />
      </Stack>
    </Row>
  );
}
