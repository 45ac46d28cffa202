import {useMemo} from 'react';
import {selectUnloadedProjects, useAppSelector} from '../../../store';
import {findMissingProjects, type ExpenseFilters} from '../filters';
import {selectArchiveHorizon} from '../selectors';

/** The archived projects that may have expenses matching `filters` on the server only. */
export function useMissingProjects(filters: ExpenseFilters) {
  const unloadedProjects = useAppSelector(selectUnloadedProjects);
  const horizon = useAppSelector(selectArchiveHorizon);
  return useMemo(
    () => findMissingProjects(unloadedProjects, filters, horizon),
    [unloadedProjects, filters, horizon],
  );
}
