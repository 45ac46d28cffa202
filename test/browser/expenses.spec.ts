import type {Locator} from '@playwright/test';
import sharp from 'sharp';
import {
  dateDaysAgo,
  drawReceipt,
  expect,
  fillForm,
  getButton,
  getField,
  openTab,
  tapButton,
  test,
  type Phone,
  type TestServer,
} from './support';

async function createProject(server: TestServer) {
  const managerApi = await server.as('tom');
  const {id: projectId} = await managerApi.addProject();
  return {projectId, managerApi, engineerApi: await server.as('amira')};
}

async function submitAmount(phone: Phone, amount: string, currency: string) {
  await fillForm(phone, {Amount: amount});
  await phone.page.getByRole('combobox', {name: 'Currency'}).selectOption(currency);
  await tapButton(phone, 'Submit');
}

function createTapCounter() {
  return {
    tapCount: 0,
    async tap(target: Locator) {
      this.tapCount += 1;
      await target.click();
    },
  };
}

/** A JPEG whose stored left half is black and right half white. */
function createSplitPhoto(width: number, height: number) {
  return sharp({create: {width: width / 2, height, channels: 3, background: 'black'}})
    .extend({right: width / 2, background: 'white'})
    .jpeg();
}

async function getBrightness(image: Buffer, left: number, top: number) {
  const pixels = await sharp(image).extract({left, top, width: 1, height: 1}).raw().toBuffer();
  return pixels[0];
}

test('acceptance check 4: an offline expense with a photo reaches the manager', async ({
  server,
  phone,
}) => {
  await createProject(server);
  const engineer = await phone('amira');
  await tapButton(engineer, 'Add expense');
  await engineer.goOffline();

  await tapButton(engineer, 'Add receipt');
  await tapButton(engineer, 'Take photo');
  await tapButton(engineer, 'Done');
  await submitAmount(engineer, '84,5', 'AED');
  await expect(getButton(engineer, /Offline – 1 change pending/)).toBeVisible();

  await engineer.goOnline();
  await openTab(engineer, 'Expenses');
  await expect(getButton(engineer, /AED 84\.50/)).not.toContainText('Waiting to send');
  await engineer.goOffline();
  await expect(getButton(engineer, /Offline – 0 changes pending/)).toBeVisible();

  const manager = await phone('tom');
  await openTab(manager, 'Expenses');
  await tapButton(manager, /Amira Haddad.*AED 84\.50/);
  await expect(getButton(manager, 'Open receipt 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('acceptance check 5: a rejection needs a reason, which the engineer sees', async ({
  server,
  phone,
}) => {
  const {projectId, engineerApi} = await createProject(server);
  await engineerApi.addExpense(projectId);
  const manager = await phone('tom');
  await openTab(manager, 'Expenses');
  await tapButton(manager, /Taxi to the quay/);

  await tapButton(manager, 'Reject');
  await tapButton(manager, 'Reject expense');
  await expect(manager.page.getByText('Give a reason.')).toBeVisible();
  expect(await engineerApi.list('expenses')).toMatchObject([{status: 'submitted'}]);

  await fillForm(manager, {Reason: 'The fare is not legible.'});
  await tapButton(manager, 'Reject expense');
  await expect.poll(() => engineerApi.list('expenses')).toMatchObject([{status: 'rejected'}]);

  const engineer = await phone('amira');
  await openTab(engineer, 'Expenses');
  await expect(getButton(engineer, /Taxi.*Rejected.*The fare is not legible/)).toBeVisible();
});

test('acceptance check 6: the library works when the camera is denied', async ({server, phone}) => {
  await createProject(server);
  const engineer = await phone('amira', {permissions: []});
  await tapButton(engineer, 'Add expense');

  await tapButton(engineer, 'Add receipt');
  await expect(engineer.page.getByText(/not allowed to use the camera/)).toBeVisible();
  await expect(getButton(engineer, 'Open Settings')).toBeVisible();

  const photo = await drawReceipt({seller: 'Port Taxi', items: {Fare: 30}}, dateDaysAgo(0), 'AED');
  await engineer.pickPhotos(getButton(engineer, 'From library'), photo);
  await expect(getButton(engineer, 'Open receipt 1')).toBeVisible();
});

test('photos are normalised before upload', async ({server, phone}) => {
  const {managerApi} = await createProject(server);
  const rotatedPhoto = await createSplitPhoto(4032, 3024)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '25/1 0/1 40/1'}})
    .toBuffer();
  const smallPhoto = await createSplitPhoto(800, 600).toBuffer();
  const engineer = await phone('amira');

  await tapButton(engineer, 'Add expense');
  await engineer.pickPhotos(getButton(engineer, 'From library'), rotatedPhoto, smallPhoto);
  await submitAmount(engineer, '30', 'EUR');

  await expect.poll(() => managerApi.list('expenses')).toHaveLength(1);
  const [{receiptKeys}] = await managerApi.list('expenses');
  const [rotatedUpload, smallUpload] = await Promise.all(
    receiptKeys.map(key => managerApi.downloadFile(key)),
  );
  const metadata = await sharp(rotatedUpload).metadata();

  await test.step('4032×3024 with orientation 6 becomes an upright 1200×1600 JPEG', async () => {
    expect(metadata).toMatchObject({format: 'jpeg', width: 1200, height: 1600});
    expect(await getBrightness(rotatedUpload, 1100, 100)).toBeLessThan(10);
    expect(await getBrightness(rotatedUpload, 100, 1500)).toBeGreaterThan(245);
  });
  await test.step('the EXIF data, with the location, is removed', async () => {
    expect((await sharp(rotatedPhoto).metadata()).exif).toBeDefined();
    expect(metadata.exif).toBeUndefined();
  });
  await test.step('800×600 is not enlarged', async () => {
    expect(await sharp(smallUpload).metadata()).toMatchObject({width: 800, height: 600});
  });
});

test('an expense with one photo takes at most six taps from Home', async ({server, phone}) => {
  const {projectId, engineerApi} = await createProject(server);
  await engineerApi.addExpense(projectId, {currency: 'KWD'});
  const engineer = await phone('amira');
  const counter = createTapCounter();
  const expectedDate = dateDaysAgo(0);

  await counter.tap(getButton(engineer, 'Add expense'));
  await counter.tap(getButton(engineer, 'Add receipt'));
  await counter.tap(getButton(engineer, 'Take photo'));
  await counter.tap(getButton(engineer, 'Done'));
  await expect(getField(engineer, 'Amount')).toBeFocused();
  await engineer.page.keyboard.type('12.345');
  await counter.tap(engineer.page.getByRole('radio', {name: 'Meals'}));
  await counter.tap(getButton(engineer, 'Submit'));

  await expect
    .poll(() => engineerApi.list('expenses'))
    .toContainEqual(
      expect.objectContaining({
        projectId,
        date: expectedDate,
        category: 'meals',
        amount: 12.345,
        currency: 'KWD',
        status: 'submitted',
      }),
    );
  expect(counter.tapCount).toBeLessThanOrEqual(6);
});

test('a review takes one tap per expense', async ({server, phone}) => {
  const {projectId, engineerApi} = await createProject(server);
  const amounts = [31, 32, 33];
  for (const amount of amounts) {
    await engineerApi.addExpense(projectId, {amount});
  }
  const manager = await phone('tom');
  await openTab(manager, 'Expenses');
  await tapButton(manager, 'Review 3');

  for (const amount of amounts) {
    await expect(
      manager.page.getByRole('main').getByText(`AED ${amount}.00`, {exact: true}),
    ).toBeVisible();
    await tapButton(manager, 'Approve');
  }

  await expect
    .poll(() => engineerApi.list('expenses'))
    .toMatchObject(amounts.map(() => ({status: 'approved'})));
});

test('a list stays virtualised while another screen covers it', async ({server, phone}) => {
  const {projectId, engineerApi} = await createProject(server);
  const calls = Array.from({length: 100}, (_, index) => ({
    method: 'PUT',
    path: `/expenses/draft-${index}`,
    body: {projectId, date: dateDaysAgo(1), category: 'fuel', amount: index + 1, currency: 'EUR'},
  }));
  await engineerApi.call('POST', '/batch', {calls});
  const engineer = await phone('amira');
  await openTab(engineer, 'Expenses');
  await expect(engineer.page.getByText('5,050.00')).toBeVisible();

  await tapButton(engineer, 'Add expense');
  await expect(getButton(engineer, 'Submit')).toBeEnabled();

  expect(await engineer.page.getByText(/^EUR \d+\.00$/).count()).toBeLessThan(30);
});
