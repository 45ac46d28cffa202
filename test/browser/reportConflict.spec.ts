import {expect, fillForm, getButton, tapButton, test, type Phone} from './support';

async function saveReportOffline(phone: Phone, description: string) {
  await expect(getButton(phone, 'Active projects: 1')).toBeVisible();
  await phone.goOffline();
  await tapButton(phone, 'Write report');
  await fillForm(phone, {'Hours worked': '8', Description: description});
  await tapButton(phone, 'Save draft');
  await expect(getButton(phone, 'Offline – 1 change pending')).toBeVisible();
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

  await test.step('each device saves the report offline', async () => {
    await saveReportOffline(firstPhone, 'Morning: calibrated the sonar');
    await saveReportOffline(secondPhone, 'Afternoon: ran lines 1 to 18');
  });

  await test.step('the second device to reconnect shows both texts', async () => {
    await firstPhone.goOnline();
    await expect.poll(listDescriptions).toEqual(['Morning: calibrated the sonar']);
    await secondPhone.goOnline();
    await tapButton(secondPhone, '1 change needs attention');
    await tapButton(secondPhone, /^Daily report/);

    await expect(secondPhone.page.getByText('Afternoon: ran lines 1 to 18')).toBeVisible();
    await expect(secondPhone.page.getByText('Morning: calibrated the sonar').last()).toBeVisible();
  });

  await test.step('keeping both texts updates the one report', async () => {
    await tapButton(secondPhone, 'Keep both texts');
    await tapButton(secondPhone, 'Combine');

    await expect
      .poll(listDescriptions)
      .toEqual(['Morning: calibrated the sonar\n\nAfternoon: ran lines 1 to 18']);
  });
});
