import {expect, test, type Phone} from './support';

async function saveReportOffline(phone: Phone, description: string) {
  const {page} = phone;
  await expect(page.getByRole('button', {name: 'Active projects: 1'})).toBeVisible();
  await phone.goOffline();
  await page.getByRole('button', {name: 'Write report'}).click();
  await page.getByRole('textbox', {name: 'Hours worked'}).fill('8');
  await page.getByRole('textbox', {name: 'Description'}).fill(description);
  await page.getByRole('button', {name: 'Save draft'}).click();
  await expect(page.getByRole('button', {name: 'Offline – 1 change pending'})).toBeVisible();
}

test('two devices’ reports for one day end as one report with both texts', async ({
  phone,
  server,
}) => {
  const manager = await server.as('tom');
  await manager.addProject();
  const listDescriptions = async () =>
    (await manager.list('reports')).map(report => report.description);
  const firstPhone = await phone('amira');
  const secondPhone = await phone('amira');
  const {page} = secondPhone;

  await test.step('each device saves the report offline', async () => {
    await saveReportOffline(firstPhone, 'Morning: calibrated the sonar');
    await saveReportOffline(secondPhone, 'Afternoon: ran lines 1 to 18');
  });

  await test.step('the second device to reconnect shows both texts', async () => {
    await firstPhone.goOnline();
    await expect.poll(listDescriptions).toEqual(['Morning: calibrated the sonar']);
    await secondPhone.goOnline();
    await page.getByRole('button', {name: '1 change needs attention'}).click();
    await page.getByRole('button', {name: /^Daily report/}).click();

    await expect(page.getByText('Afternoon: ran lines 1 to 18')).toBeVisible();
    await expect(page.getByText('Morning: calibrated the sonar').last()).toBeVisible();
  });

  await test.step('keeping both texts updates the one report', async () => {
    await page.getByRole('button', {name: 'Keep both texts'}).click();
    await page.getByRole('button', {name: 'Combine'}).click();

    await expect
      .poll(listDescriptions)
      .toEqual(['Morning: calibrated the sonar\n\nAfternoon: ran lines 1 to 18']);
  });
});
