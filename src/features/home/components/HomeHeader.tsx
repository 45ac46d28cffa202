import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Mark, Row, Stack, Text} from '../../../shared/components';
import {useCurrentHour} from '../../../shared/hooks/clock';
import {formatMoment, formatWeekday, joinFacts} from '../../../shared/utils';
import {selectLastSyncedAt, useAccount, useAppSelector} from '../../../store';
import {Spacing} from '../../../theme';
import {getDayPeriod, getFirstName} from '../greeting';

export function HomeHeader() {
  const {t} = useTranslation(['home', 'app', 'common']);
  const {name, role} = useAccount();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const currentHour = useCurrentHour();
  const syncText = lastSyncedAt
    ? t('lastSynced', {time: formatMoment(lastSyncedAt)})
    : t('neverSynced');

  return (
    <Stack style={styles.header}>
      <Row justify="space-between">
        <Row gap="sm">
          <Mark size={28} />
          <Text variant="heading" tone="onHeader">
            {t('common:appName')}
          </Text>
        </Row>
        <Text variant="caption" tone="onHeaderSecondary">
          {formatWeekday(currentHour.toISOString())}
        </Text>
      </Row>
      <Stack gap="xs">
        <Text variant="title" tone="onHeader" level={1} numberOfLines={2}>
          {t(`greeting.${getDayPeriod(currentHour.getHours())}`, {name: getFirstName(name)})}
        </Text>
        <Text variant="caption" tone="onHeaderSecondary">
          {joinFacts(t(`app:roles.${role}`), syncText)}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: Spacing.lg, paddingBottom: Spacing.xl},
});
