import {expect, test} from './support';

test('acceptance check 7: a petrol card application needs a vehicle registration', async ({
  phone,
  server,
}) => {
  const admin = await server.as('helen');
  const {page} = await phone('amira');
  await page.getByRole('button', {name: 'Open card applications: 0'}).click();
  await page.getByRole('button', {name: 'Apply for a card'}).click();
  await page.getByRole('radio', {name: 'Petrol card'}).click();
  await page.getByRole('textbox', {name: 'Requested limit'}).fill('1 200,50');
  await page.getByRole('textbox', {name: 'Justification'}).fill('Weekly runs to the port');

  await test.step('without a registration, an error appears and nothing is stored', async () => {
    await page.getByRole('button', {name: 'Submit'}).click();

    await expect(page.getByText('A petrol card needs the vehicle’s registration.')).toBeVisible();
    expect(await admin.list('card-applications')).toEqual([]);
  });

  await test.step('with a registration, the administrator receives it', async () => {
    await page.getByRole('textbox', {name: 'Vehicle registration'}).fill(' dxb k 48213 ');
    await page.getByRole('button', {name: 'Submit'}).click();

    await expect
      .poll(() => admin.list('card-applications'))
      .toMatchObject([{userId: 'amira', requestedLimit: 1200.5, vehicleReg: 'DXB K 48213'}]);
  });
});
