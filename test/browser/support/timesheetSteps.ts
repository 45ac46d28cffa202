import {expect} from '@playwright/test';
import {dateDaysAgo} from '../../../dev/sample/story';
import {fillForm, getButton, openTab, tapButton} from './controls';
import type {Phone} from './phone';
import {readPdf} from './readPdf';

/** Evaluated once, so that a test that runs past midnight keeps the same dates. */
export const REPORT_DATES = [dateDaysAgo(3), dateDaysAgo(2), dateDaysAgo(1)] as const;

/** Starts from the tabs and ends on the entries of a new timesheet that covers `REPORT_DATES`. */
export async function startTimesheet(phone: Phone) {
  await openTab(phone, 'Timesheets');
  await tapButton(phone, 'Add timesheet');
  await phone.pickDate(getButton(phone, /^First day/), REPORT_DATES[0]);
  await tapButton(phone, 'Continue to entries');
}

/** Opens the only timesheet in the list, starting from the tabs. */
export async function openTimesheet(phone: Phone) {
  await openTab(phone, 'Timesheets');
  await tapButton(phone, /MS-\d+-\d{8}/);
}

/** Relaunches the app, which syncs, and opens the only timesheet. */
export async function reloadTimesheet(phone: Phone) {
  await phone.relaunch();
  await openTimesheet(phone);
}

/** Starts on the Signatures screen and ends with the signature accepted. */
export async function signAsStaff(phone: Phone, action: 'Read and sign' | 'Read and approve') {
  await tapButton(phone, action);
  await tapButton(phone, 'Continue to sign');
  await phone.drawSignature();
  await tapButton(phone, 'Accept');
  await expect(getButton(phone, 'Hand to customer')).toBeVisible();
}

/** Starts on the Signatures screen and ends on the final PDF. */
export async function signAsCustomer(phone: Phone, customerName: string) {
  await tapButton(phone, 'Hand to customer');
  await tapButton(phone, 'Continue to sign');
  await fillForm(phone, {'Full name': customerName});
  await phone.drawSignature();
  await tapButton(phone, 'Accept');
  await tapButton(phone, 'Staff: continue');
  await tapButton(phone, 'I have the device back');
}

/** Shares the PDF that is open and parses the shared file. */
export async function sharePdf(phone: Phone) {
  const file = await phone.share(getButton(phone, 'Share or save'));
  const pages = await readPdf(file.bytes);
  return {
    ...file,
    text: pages.map(page => page.text).join(' '),
    imageCount: pages.reduce((count, page) => count + page.imageCount, 0),
  };
}
