import {StyleSheet} from 'react-native';
import {Mark, Row, Stack, Text} from '../../../shared/components';
import {useAccount} from '../../../store';
import {Spacing} from '../../../theme';

interface AccountHeaderProps {
  title: string;
}

/** Header of the screens that replace the tabs until the account has access. */
export function AccountHeader({title}: AccountHeaderProps) {
  const {email} = useAccount();
  return (
    <Row style={styles.header}>
      <Mark size={40} />
      <Stack fill gap="none">
        <Text variant="heading" tone="onHeader" level={1} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="onHeaderSecondary" numberOfLines={1}>
          {email}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: Spacing.lg},
});
