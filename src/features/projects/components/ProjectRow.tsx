import type {Project} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DeliveryNote, Note, Row, Stack, Text} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {formatDate, formatPeriod, joinFacts} from '../../../shared/utils';
import {ProjectStatusTag} from './ProjectStatusTag';

interface ProjectRowProps {
  project: Project;
}

export const ProjectRow = memo(({project}: ProjectRowProps) => {
  const {t} = useTranslation('projects');
  const navigation = useAppNavigation();
  const period = project.endDate
    ? formatPeriod(project.startDate, project.endDate)
    : t('list.fromDate', {date: formatDate(project.startDate)});

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Project', {id: project.id})}>
      <Stack gap="none">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="captionStrong" tone="action">
            {project.code}
          </Text>
          <ProjectStatusTag status={project.status} />
        </Row>
        <Text variant="strong" numberOfLines={2}>
          {project.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinFacts(project.client, project.site)}
        </Text>
      </Stack>
      <Note icon="calendar-blank-outline" text={period} />
      <DeliveryNote entity="projects" id={project.id} />
    </Card>
  );
});
