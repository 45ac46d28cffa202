import {readFile} from 'node:fs/promises';
import type {Credentials} from '@leadline/domain';
import type {Locator, Page} from '@playwright/test';
import {EMAIL_FIELD, PASSWORD_FIELD} from '../../../dev/browser/signInForm';
import {SPARE_PHONE, switchKey, type Switch} from '../../../dev/browser/switches';

/** The app's page, and what a person does to the phone around it. */
export class Phone {
  constructor(readonly page: Page) {}

  async signIn({email, password}: Credentials) {
    await this.page.locator(EMAIL_FIELD).fill(email);
    await this.page.locator(PASSWORD_FIELD).fill(password);
    await this.page.keyboard.press('Enter');
    await this.page.locator(EMAIL_FIELD).waitFor({state: 'hidden'});
  }

  goOffline = () => this.setSwitch('offline', true);

  goOnline = () => this.setSwitch('offline', false);

  /** Kills the app and opens it again. Storage, kept files and the switches stay. */
  async relaunch() {
    await this.page.reload();
  }

  /** Taps a date field and chooses a `YYYY-MM-DD` date in the picker that opens. */
  async pickDate(field: Locator, date: string) {
    await field.click();
    const input = this.page.locator('.date-picker input');
    await input.fill(date);
    await this.page.locator('.date-picker [type=submit]').click();
    await input.waitFor({state: 'detached'});
  }

  /** Taps what opens the photo library, and chooses these pictures there. */
  async pickPhotos(opener: Locator, ...photos: Buffer[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(
      photos.map((buffer, index) => ({name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer})),
    );
  }

  /** Scrawls across the open signature pad. */
  async drawSignature() {
    const canvas = this.page.getByTestId('signature-canvas');
    await canvas.hover();
    const {x, y, width, height} = (await canvas.boundingBox())!;
    const moveTo = (step: number) =>
      this.page.mouse.move(
        x + width * (0.2 + step * 0.03 + 0.05 * Math.cos(step)),
        y + height / 2 + (40 - step) * Math.sin(step),
      );
    await moveTo(0);
    await this.page.mouse.down();
    for (let step = 1; step <= 20; step++) {
      await moveTo(step);
    }
    await this.page.mouse.up();
  }

  /** Taps a share button and gives the file that the share sheet would get. */
  async share(button: Locator) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
    return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
  }

  private async setSwitch(name: Switch, isOn: boolean) {
    await this.page.evaluate(
      ({key, value}) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new Event('storage'));
      },
      {key: switchKey(SPARE_PHONE, name), value: String(isOn)},
    );
  }
}
