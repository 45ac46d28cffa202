import {canEditProjects} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Card, IconBadge, ItemRow, NavRow} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {useActor} from '../../../store';

/** The next step for a user with no open project. An administrator normally has none. */
export function NoProjectCard() {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const actor = useActor();

  if (actor.role === 'admin') {
    return null;
  }
  if (canEditProjects(actor)) {
    return (
      <NavRow
        icon="plus"
        title={t('today.noProject')}
        subtitle={t('today.createProjectText')}
        onPress={() => navigation.navigate('ProjectEditor')}
      />
    );
  }
  return (
    <Card>
      <ItemRow
        leading={<IconBadge icon="ferry" tone="neutral" />}
        title={t('today.noProject')}
        subtitle={t('today.noProjectText')}
      />
    </Card>
  );
}
