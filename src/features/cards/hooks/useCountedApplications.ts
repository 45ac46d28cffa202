import type {CardApplication} from '@leadline/domain';
import {useMemo} from 'react';
import {useRecords} from '../../../store';
import {filterApplications} from '../applications';

/** The open applications that the user can see: all for an administrator, otherwise their own. */
export function useCountedApplications(): readonly CardApplication[] {
  const applications = useRecords('card-applications');
  return useMemo(() => filterApplications(applications, 'open'), [applications]);
}
