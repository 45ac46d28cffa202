import {audienceOf, FORMER_STAFF_NAME, type User} from '@leadline/domain';
import type {UnknownAction} from '@reduxjs/toolkit';
import type {Context} from '../context';
import type {Subject} from '../outbox/types';
import {deleteUserData, filterUserKeys} from '../persistence/userData';
import {noticesDismissed, writeDiscarded} from '../slices/outbox';
import type {RootState} from '../state';

/** Only administrators receive `email`, which `isErased` tests. */
const isErasedColleague = (user?: User) => user?.name === FORMER_STAFF_NAME && !user.active;

/** Notices and refused writes hold a copy of a record, which must not outlive its erased owner. */
export function buildErasureActions({stored: {outbox, cache}}: RootState): UnknownAction[] {
  function hasErasedOwner({entity, record}: Subject): boolean {
    const {ownerId = ''} = audienceOf(entity, record);
    return isErasedColleague(cache.tables.users[ownerId]);
  }

  const notices = outbox.notices.filter(hasErasedOwner);
  const refusedItems = outbox.items.filter(item => item.refusal && hasErasedOwner(item));
  return [
    ...notices.map(({id}) => noticesDismissed([id])),
    ...refusedItems.map(({id}) => writeDiscarded(id)),
  ];
}

/** On a shared device, deletes what erased colleagues left behind when they signed out. */
export async function deleteErasedUsersData({device, ledger}: Context): Promise<void> {
  const erasedUsers = Object.values(ledger.stored().cache.tables.users).filter(isErasedColleague);
  if (erasedUsers.length === 0) {
    return;
  }
  const storageKeys = await device.storage.getAllKeys();
  for (const {id} of erasedUsers) {
    if (filterUserKeys(storageKeys, id).length > 0) {
      await deleteUserData(device, id);
    }
  }
}
