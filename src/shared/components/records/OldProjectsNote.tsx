import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUnloadedProjects, useAppSelector, useWorkspace} from '../../../store';
import {useLoaded} from '../../hooks/useLoaded';
import {failureText} from '../../utils';
import {Callout} from '../ui/Callout';

interface OldProjectsNoteProps {
  /** The projects that the screen's rows and totals reach. It must be memoised. */
  projectIds: readonly string[];
  /** Fetches them without being asked. */
  loadsAtOnce?: boolean;
}

/** Says so when some of those projects' records are still on the server, and fetches them. */
export function OldProjectsNote({projectIds, loadsAtOnce}: OldProjectsNoteProps) {
  const {t} = useTranslation('app');
  const {loadOldProjects} = useWorkspace();
  const count = useAppSelector(
    state => selectUnloadedProjects(state).filter(({id}) => projectIds.includes(id)).length,
  );
  const [askedFor, setAskedFor] = useState<readonly string[]>();
  const shouldLoad = count > 0 && (loadsAtOnce || askedFor === projectIds);
  const {error, retry} = useLoaded(
    useCallback(
      () => loadOldProjects(shouldLoad ? projectIds : []),
      [loadOldProjects, projectIds, shouldLoad],
    ),
  );
  if (count === 0) {
    return null;
  }
  if (shouldLoad && !error) {
    return <Callout icon="cloud-download-outline" text={t('oldProjects.loading')} />;
  }

  function load() {
    setAskedFor(projectIds);
    retry();
  }

  const missing = t('oldProjects.missing', {count});
  return (
    <Callout
      tone={error ? 'waiting' : 'neutral'}
      icon="archive-outline"
      text={error ? `${missing} ${failureText(error)}` : missing}
      action={{label: t('oldProjects.load'), onPress: load}}
    />
  );
}
