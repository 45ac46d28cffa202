import {selectOutboxItems, useAppSelector} from '../../../store';

/** The outbox item of the earliest signature on this timesheet that the server has not accepted. */
export function useUnsentSignature(timesheetId: string) {
  return useAppSelector(state =>
    selectOutboxItems(state).find(
      item => item.entity === 'signatures' && item.record.timesheetId === timesheetId,
    ),
  );
}
