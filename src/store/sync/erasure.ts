import {audienceOf, FORMER_STAFF_NAME} from '@leadline/domain';
import type {UnknownAction} from '@reduxjs/toolkit';
import {noticesDismissed} from '../slices/outbox';
import type {RootState} from '../state';

/** A notice holds a copy of a record, which must not outlive the erasure of the record's owner. */
export function dismissErasedNotices({stored}: RootState): UnknownAction[] {
  const erasedNotices = stored.outbox.notices.filter(({entity, record}) => {
    const {ownerId = ''} = audienceOf(entity, record);
    const owner = stored.cache.tables.users[ownerId];
    // Only administrators receive `email`, which `isErased` tests.
    return owner?.name === FORMER_STAFF_NAME && !owner.active;
  });
  return erasedNotices.length > 0 ? [noticesDismissed(erasedNotices.map(({id}) => id))] : [];
}
