import AxeBuilder from '@axe-core/playwright';
import {EMAIL_FIELD} from '../../dev/browser/signInForm';
import {expect, test} from './support';

test.describe('in a desktop window', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('the dev page gives each login a phone with its own switches', async ({page, server}) => {
    const app = page.frameLocator('iframe');
    const offline = page.getByRole('switch', {name: 'Offline'});
    await page.goto(server.url);
    await expect(app.locator(EMAIL_FIELD)).toBeVisible();
    expect((await new AxeBuilder({page}).exclude('iframe').analyze()).violations).toEqual([]);

    await page.getByRole('radio', {name: 'Amira Haddad'}).check();
    await expect(app.getByText(/Amira/).first()).toBeVisible();
    await offline.check();
    await expect(app.getByText(/^Offline/).first()).toBeVisible();
    await page.reload();
    await expect(app.getByText(/^Offline/).first()).toBeVisible();

    await page.getByRole('radio', {name: 'Tom Berg'}).check();
    await expect(app.getByText(/Tom/).first()).toBeVisible();
    await expect(offline).not.toBeChecked();

    await expect(app.locator('body')).toHaveCSS('width', '390px');
    await page.getByRole('switch', {name: 'Full width'}).check();
    await expect(app.locator('body')).toHaveCSS('width', '976px');
  });
});

test('a window the size of a phone gets the app alone', async ({page, server}) => {
  await page.goto(server.url);
  await expect(page.locator(EMAIL_FIELD)).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});
