import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {Builder} from '../builder/Builder';
import {useBillableProjects} from '../hooks/useBillableProjects';
import {SignaturesScreen} from './SignaturesScreen';

/** Opens the timesheet with the route's `id`, or the builder for a new one. */
export function TimesheetScreen() {
  const {id, projectId} = useParams<'Timesheet'>();
  const canCreate = useBillableProjects().length > 0;
  if (id) {
    return <SignaturesScreen />;
  }
  return canCreate ? <Builder initialProjectId={projectId} /> : <UnavailableScreen />;
}
