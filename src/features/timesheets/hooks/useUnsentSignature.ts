import {createStableSelector, selectOutboxItems, useAppSelector} from '../../../store';

const selectSignatureItems = createStableSelector([selectOutboxItems], items =>
  items.filter(item => item.entity === 'signatures'),
);

/** The outbox item of the latest signature on this timesheet that the server has not accepted. */
export function useUnsentSignature(timesheetId: string) {
  return useAppSelector(state =>
    selectSignatureItems(state)
      .filter(item => item.record.timesheetId === timesheetId)
      .at(-1),
  );
}
