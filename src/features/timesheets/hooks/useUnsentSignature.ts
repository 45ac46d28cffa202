import {createStableSelector, selectOutboxItems, useAppSelector} from '../../../store';

const selectSignatureItems = createStableSelector([selectOutboxItems], items =>
  items.filter(item => item.entity === 'signatures'),
);

/** The timesheet's refused signature, which blocks later ones, or else its latest queued one. */
export function useUnsentSignature(timesheetId: string) {
  return useAppSelector(state => {
    const items = selectSignatureItems(state).filter(
      item => item.record.timesheetId === timesheetId,
    );
    return items.find(item => item.refusal) ?? items.at(-1);
  });
}
