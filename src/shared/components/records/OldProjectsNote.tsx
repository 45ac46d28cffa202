import intersection from 'lodash/intersection';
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
  const unloadedProjects = useAppSelector(selectUnloadedProjects);
  const unloadedCount = intersection(
    unloadedProjects.map(({id}) => id),
    projectIds,
  ).length;
  const [requestedIds, setRequestedIds] = useState<readonly string[]>();
  const shouldLoad = unloadedCount > 0 && (loadsAtOnce || requestedIds === projectIds);
  const {error, retry} = useLoaded(
    useCallback(
      () => loadOldProjects(shouldLoad ? projectIds : []),
      [loadOldProjects, projectIds, shouldLoad],
    ),
  );
  if (unloadedCount === 0) {
    return null;
  }
  if (shouldLoad && !error) {
    return <Callout icon="cloud-download-outline" text={t('oldProjects.loading')} />;
  }

  function requestLoad() {
    setRequestedIds(projectIds);
    retry();
  }

  const missingText = t('oldProjects.missing', {count: unloadedCount});
  return (
    <Callout
      tone={error ? 'waiting' : 'neutral'}
      icon="archive-outline"
      text={error ? `${missingText} ${failureText(error)}` : missingText}
      action={{label: t('oldProjects.load'), onPress: requestLoad}}
    />
  );
}
