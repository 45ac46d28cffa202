import {useAppNavigation} from '../../../shared/navigation';
import {useRecord, type Subject} from '../../../store';

const RECORD_ROUTES = {
  projects: 'ProjectEditor',
  reports: 'Report',
  expenses: 'Expense',
  'card-applications': 'CardApplication',
  timesheets: 'Timesheet',
  users: 'User',
} as const;

/** A handler that opens the record's screen, or undefined when there is nothing to open. */
export function useOpenRecord({entity, record}: Subject): (() => void) | undefined {
  const navigation = useAppNavigation();
  const targetEntity = entity === 'signatures' ? 'timesheets' : entity;
  const id = entity === 'signatures' ? record.timesheetId : record.id;
  const target = useRecord(targetEntity, id);
  if (!target || targetEntity === 'deletion-requests') {
    return undefined;
  }
  return () => navigation.navigate(RECORD_ROUTES[targetEntity], {id});
}
