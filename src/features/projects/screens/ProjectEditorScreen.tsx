import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {useRecord} from '../../../store';
import {ProjectEditor} from '../components/ProjectEditor';

export function ProjectEditorScreen() {
  const {id} = useParams<'ProjectEditor'>();
  const project = useRecord('projects', id);
  if (id !== undefined && !project) {
    return <UnavailableScreen />;
  }
  return <ProjectEditor key={id} project={project} />;
}
