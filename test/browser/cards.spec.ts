import {expect, fillForm, tapButton, test} from './support';

test('acceptance check 7: a petrol card application needs a vehicle registration', async ({
  phone,
  server,
}) => {
  const admin = await server.as('helen');
  const engineer = await phone('amira');
  await tapButton(engineer, 'Open card applications: 0');
  await tapButton(engineer, 'Apply for a card');
  await engineer.page.getByRole('radio', {name: 'Petrol card'}).click();
  await fillForm(engineer, {
    'Requested limit': '1 200,50',
    Justification: 'Weekly runs to the port',
  });

  await test.step('without a registration, an error appears and nothing is stored', async () => {
    await tapButton(engineer, 'Submit');

    await expect(
      engineer.page.getByText('A petrol card needs the vehicle’s registration.'),
    ).toBeVisible();
    expect(await admin.list('card-applications')).toEqual([]);
  });

  await test.step('with a registration, the administrator receives it', async () => {
    await fillForm(engineer, {'Vehicle registration': ' dxb k 48213 '});
    await tapButton(engineer, 'Submit');

    await expect
      .poll(() => admin.list('card-applications'))
      .toMatchObject([{userId: 'amira', requestedLimit: 1200.5, vehicleReg: 'DXB K 48213'}]);
  });
});
