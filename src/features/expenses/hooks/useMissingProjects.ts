import {useMemo} from 'react';
import {selectArchiveHorizon, selectUnloadedProjects, useAppSelector} from '../../../store';
import {findMissingProjects, type ExpenseFilters} from '../filters';

/** The archived projects that may have expenses matching `filters` on the server only. */
export function useMissingProjects(filters: ExpenseFilters) {
  const unloadedProjects = useAppSelector(selectUnloadedProjects);
  const horizon = useAppSelector(selectArchiveHorizon);
  return useMemo(
    () => findMissingProjects(unloadedProjects, filters, horizon),
    [unloadedProjects, filters, horizon],
  );
}
