import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  IconBadge,
  Row,
  Stack,
  Text,
  type IconName,
} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import type {Tone} from '../../../theme';
import {useTodayReport, type TodayReport} from '../hooks/useTodayReport';
import {NoProjectCard} from './NoProjectCard';

const BADGES: Record<TodayReport['status'], {icon: IconName; tone: Tone}> = {
  missing: {icon: 'notebook-edit-outline', tone: 'action'},
  unsaved: {icon: 'history', tone: 'waiting'},
  draft: {icon: 'notebook-edit-outline', tone: 'waiting'},
  reopened: {icon: 'lock-open-variant-outline', tone: 'waiting'},
  submitted: {icon: 'check', tone: 'done'},
};

export function TodayCard() {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const todayReport = useTodayReport();
  if (!todayReport) {
    return <NoProjectCard />;
  }

  const {status, subtitle, editableId} = todayReport;
  const isInProgress = status === 'unsaved' || editableId !== undefined;
  return (
    <Card>
      <Row>
        <IconBadge {...BADGES[status]} />
        <Stack fill gap="none">
          <Text variant="strong">{t(`today.${status}`)}</Text>
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        </Stack>
      </Row>
      <ButtonRow>
        <Button
          variant={status === 'submitted' ? 'outline' : 'primary'}
          label={t(isInProgress ? 'today.continueReport' : 'today.writeReport')}
          onPress={() => navigation.navigate('Report', {id: editableId})}
        />
        <Button
          variant="outline"
          label={t('today.addExpense')}
          onPress={() => navigation.navigate('Expense')}
        />
      </ButtonRow>
    </Card>
  );
}
