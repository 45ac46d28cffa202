import type {Device} from '../../services/device';
import {formsKey, getMediaDirectory, outboxKey} from './keys';

/** The `storageKeys` of `userId` that remain after a sign-out, including `KEY#ID` parts. */
export function filterUserKeys(storageKeys: readonly string[], userId: string): string[] {
  return [outboxKey(userId), formsKey(userId)].flatMap(userKey =>
    storageKeys.filter(key => key === userKey || key.startsWith(`${userKey}#`)),
  );
}

/** Deletes the outbox, form drafts and files of `userId`, who must have no open workspace. */
export async function deleteUserData({storage, files}: Device, userId: string): Promise<void> {
  // Files go first, because a remaining key is what triggers a retry after a failure.
  for (const {name} of await files.list(getMediaDirectory(userId))) {
    await files.remove(name);
  }
  for (const key of filterUserKeys(await storage.getAllKeys(), userId)) {
    await storage.removeItem(key);
  }
}
