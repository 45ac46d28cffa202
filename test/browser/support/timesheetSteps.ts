import {expect} from '@playwright/test';
import type {Phone} from './phone';
import {readPdf} from './readPdf';

export const getButton = ({page}: Phone, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** Covered screens stay in the DOM, so only visible matches count. */
export const getVisibleText = ({page}: Phone, text: string | RegExp) =>
  page.getByText(text, {exact: true}).filter({visible: true});

/** Opens the only timesheet in the list, starting from the tabs. */
export async function openTimesheet(phone: Phone) {
  await phone.page.getByRole('tab', {name: 'Timesheets'}).click();
  await getButton(phone, /MS-\d+-\d{8}/).click();
}

/** Relaunches the app, which syncs, and opens the only timesheet. */
export async function reloadTimesheet(phone: Phone) {
  await phone.relaunch();
  await openTimesheet(phone);
}

/** Starts on the Signatures screen and ends with the signature accepted. */
export async function signAsStaff(phone: Phone, action: 'Read and sign' | 'Read and approve') {
  await getButton(phone, action).click();
  await getButton(phone, 'Continue to sign').click();
  await phone.drawSignature();
  await getButton(phone, 'Accept').click();
  await expect(getButton(phone, 'Hand to customer')).toBeVisible();
}

/** Starts on the Signatures screen and ends on the final PDF. */
export async function signAsCustomer(phone: Phone, customerName: string) {
  await getButton(phone, 'Hand to customer').click();
  await getButton(phone, 'Continue to sign').click();
  await phone.page.getByRole('textbox', {name: 'Full name'}).fill(customerName);
  await phone.drawSignature();
  await getButton(phone, 'Accept').click();
  await getButton(phone, 'Staff: continue').click();
  await getButton(phone, 'I have the device back').click();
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
