import {canEditProjects} from '@leadline/domain';
import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {useActor, useRecord} from '../../../store';
import {ProjectEditor} from '../components/ProjectEditor';

export function ProjectEditorScreen() {
  const {id} = useParams<'ProjectEditor'>();
  const actor = useActor();
  const project = useRecord('projects', id);
  const isMissing = id !== undefined && !project;

  if (isMissing || !canEditProjects(actor)) {
    return <UnavailableScreen />;
  }
  return <ProjectEditor key={id} project={project} />;
}
