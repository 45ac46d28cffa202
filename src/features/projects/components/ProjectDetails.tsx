import type {Project} from '@leadline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DeliveryNote,
  FactList,
  FactRow,
  RefusalCallout,
  ScrollBody,
  SectionTitle,
  Text,
} from '../../../shared/components';
import {formatDate} from '../../../shared/utils';
import {AssigneeList} from './AssigneeList';
import {ProjectStatusTag} from './ProjectStatusTag';
import {StatusHistory} from './StatusHistory';

interface ProjectDetailsProps {
  project: Project;
  header: ReactNode;
}

export function ProjectDetails({project, header}: ProjectDetailsProps) {
  const {t} = useTranslation('projects');
  const notSet = t('detail.notSet');
  return (
    <ScrollBody centered={false}>
      {header}
      <RefusalCallout entity="projects" id={project.id} />
      <Card>
        <Text variant="heading" selectable>
          {project.name}
        </Text>
        <FactList>
          <FactRow
            label={t('fields.status')}
            value={<ProjectStatusTag status={project.status} />}
          />
          <FactRow label={t('fields.client')} value={project.client} />
          <FactRow label={t('fields.site')} value={project.site || notSet} />
          <FactRow label={t('fields.location')} value={project.location || notSet} />
          <FactRow label={t('fields.startDate')} value={formatDate(project.startDate)} />
          <FactRow
            label={t('fields.endDate')}
            value={project.endDate ? formatDate(project.endDate) : notSet}
          />
        </FactList>
        <DeliveryNote entity="projects" id={project.id} />
      </Card>
      <SectionTitle title={t('fields.assigneeIds')} />
      <AssigneeList assigneeIds={project.assigneeIds} />
      <SectionTitle title={t('detail.history')} />
      <StatusHistory project={project} />
    </ScrollBody>
  );
}
