import {
  createStableSelector,
  findSignedCopy,
  selectNotices,
  selectOutboxItems,
  type Reason,
  type SignedCopy,
} from '../../store';

/** A timesheet as it was signed on this device, which the server did not accept. */
export interface RejectedCopy {
  /** The id of the notice or of the refused outbox item. */
  id: string;
  cause: 'conflict' | 'refusal';
  reason: Reason | undefined;
  signedCopy: SignedCopy;
}

export const selectRejectedCopies = createStableSelector(
  [selectNotices, selectOutboxItems],
  (notices, items) => {
    const copies: RejectedCopy[] = [];
    for (const {id, reason, signedCopy} of notices) {
      if (signedCopy) {
        copies.push({id, cause: 'conflict', reason, signedCopy});
      }
    }
    for (const item of items) {
      const signedCopy = item.refusal && findSignedCopy(items, item);
      if (signedCopy) {
        copies.push({id: item.id, cause: 'refusal', reason: item.refusal, signedCopy});
      }
    }
    return copies;
  },
);
