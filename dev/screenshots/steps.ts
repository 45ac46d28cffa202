import {dateDaysAgo, drawReceipt, expect, getButton, type Phone} from '../../test/browser/support';
import {traceSignature} from '../sample/drawSignature';

/** Covers image decoding and a button's double-tap lock, neither of which emits an event. */
const RENDER_DELAY_MS = 1000;

export async function captureScreen({page}: Phone): Promise<Buffer> {
  const toasts = page.getByRole('status').filter({hasText: /./});
  await expect(toasts).toHaveCount(0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot({animations: 'disabled'});
}

async function fillFields({page}: Phone, values: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(values)) {
    const field = page.getByRole('textbox', {name});
    await field.fill(text);
    await field.blur();
  }
}

export async function fillExpense(phone: Phone): Promise<void> {
  const receipt = {seller: 'Port Taxi', items: {Fare: 41, Toll: 5}};
  const photo = await drawReceipt(receipt, dateDaysAgo(0), 'AED');
  await phone.pickPhotos(getButton(phone, 'From library'), photo);
  await getButton(phone, 'Remove receipt 1').waitFor();
  await phone.page.getByRole('radio', {name: 'Travel'}).click();
  await fillFields(phone, {Amount: '46', Description: 'Taxi to the vessel'});
}

export function fillReport(phone: Phone): Promise<void> {
  return fillFields(phone, {
    'Hours worked': '11:30',
    Description:
      'Sailed 06:10. Sound velocity cast, then main lines in anchorage B. Stood by 40 minutes for a tanker.',
    'Work summary': 'Anchorage B, lines 1–18',
  });
}

export async function signPad(phone: Phone, name: string, jobTitle: string): Promise<void> {
  const {mouse} = phone.page;
  await fillFields(phone, {'Full name': name, 'Job title': jobTitle});
  const canvas = (await phone.page.getByTestId('signature-canvas').boundingBox())!;
  const originX = canvas.x + canvas.width * 0.14;
  const originY = canvas.y + canvas.height * 0.55;

  for (const stroke of traceSignature(name)) {
    for (const [index, {x, y}] of stroke.entries()) {
      await mouse.move(originX + x, originY + y);
      if (index === 0) {
        await mouse.down();
      }
    }
    await mouse.up();
  }
}

/** Returns the first page of the open PDF as the viewer rendered it. */
export async function capturePdfPage({page}: Phone): Promise<Buffer> {
  const dataUrl = await page
    .getByRole('img', {name: /^Page 1 of/})
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return Buffer.from(dataUrl.replace('data:image/png;base64,', ''), 'base64');
}
