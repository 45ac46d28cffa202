import {createFakePhone, fakeJpeg} from '../fakeDevice';
import {failStorage} from '../support/deviceSpies';
import {anExpense, aReport, createFirm} from '../support/firm';
import {pressText} from '../support/interactions';
import {launchApp} from '../support/renderApp';
import {signedInStore} from '../support/store';

export let firm;
export let phone;

/** Replaces `firm` and `phone`, on which the other functions of this module act. */
export async function resetFixture(apiSettings = {}) {
  firm = await createFirm(apiSettings);
  phone = createFakePhone(firm.api);
}

/** Runs `saveChanges` on the user's workspace without screens, and leaves the phone offline. */
export async function queueOffline(user, saveChanges) {
  const {launcher, workspace} = await signedInStore(phone, user);
  phone.setConnected(false);
  await saveChanges(workspace);
  await launcher.stop();
}

export const queueReport = (fields = {}) =>
  queueOffline(firm.amira, workspace => workspace.save('reports', aReport(fields)));

export const queueExpenseWithPhoto = () =>
  queueOffline(firm.amira, async workspace => {
    const key = await workspace.keepFile(phone.addTemporary(fakeJpeg('receipt')), 'jpg');
    await workspace.save('expenses', anExpense({receiptKeys: [key]}));
  });

export async function launchOnline() {
  phone.setConnected(true);
  await launchApp(phone);
}

export async function openAttentionList() {
  await launchOnline();
  await pressText('1 change needs attention');
}

export function fillStorage() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  failStorage(phone, 'setItem');
}

export function stallUploads(fraction: number) {
  phone.device.transfers.upload = ({onProgress}) => new Promise(() => onProgress(fraction));
}
