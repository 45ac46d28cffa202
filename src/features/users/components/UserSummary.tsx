import type {User} from '@leadline/domain';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Avatar, Row, Stack, Text} from '../../../shared/components';
import {UserTag} from './UserTag';

/** At a font scale of 1. With less room, the text goes under the avatar. */
const MIN_TEXT_WIDTH = 160;

interface UserSummaryProps {
  user: User;
}

export function UserSummary({user}: UserSummaryProps) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row wrap gap="lg">
      <Avatar name={user.name} size={64} tone={user.active ? 'action' : 'neutral'} />
      <Stack gap="sm" style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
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

const styles = StyleSheet.create({
  text: {flexGrow: 1, maxWidth: '100%'},
});
