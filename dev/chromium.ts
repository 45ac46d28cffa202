import type {Browser} from '@playwright/test';
import which from 'which';
import {setting, SetupError} from './settings';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** The Chromium that prints PDFs and runs the browser tests: CHROMIUM_PATH, or the one on PATH. */
export function findChromium(): string {
  const chosen = setting('CHROMIUM_PATH');
  const found = (chosen ? [chosen] : NAMES)
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!found) {
    throw new SetupError(
      `Chromium was not found ${chosen ? `at ${chosen}` : 'on PATH'}. ` +
        'Set CHROMIUM_PATH, in the environment or .env, to a Chromium or Chrome executable.',
    );
  }
  return found;
}

/** Prints on A4 with no margins. The page runs no script and can load nothing. */
export async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  try {
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({format: 'A4', printBackground: true});
  } finally {
    await page.close();
  }
}
