import {SIGNATURE_ROLES} from '@leadline/domain';
import {sha256} from '../fakeDevice/files';
import {
  expect,
  fillForm,
  getButton,
  getVisibleText,
  tapButton,
  test,
  type TestServer,
} from './support';
import {
  openTimesheet,
  reloadTimesheet,
  REPORT_DATES,
  sharePdf,
  signAsCustomer,
  signAsStaff,
  startTimesheet,
} from './support/timesheetSteps';

/** A project with Amira's submitted reports of 8, 7.5 and 6 hours. */
async function seedReports(server: TestServer) {
  const [tom, amira] = await Promise.all([server.as('tom'), server.as('amira')]);
  const project = await tom.addProject();
  const reports = await Promise.all(
    [8, 7.5, 6].map((hours, index) =>
      amira.addReport(project.id, {hours, date: REPORT_DATES[index]}),
    ),
  );
  return {tom, amira, project, reports};
}

async function seedTimesheet(server: TestServer, signatureCount: number) {
  const {tom, amira, project, reports} = await seedReports(server);
  const sheet = await amira.put('timesheets', {
    projectId: project.id,
    periodStart: REPORT_DATES[0],
    periodEnd: REPORT_DATES.at(-1),
    entries: reports.map(({id, date, hours, workSummary}) => ({
      reportId: id,
      date,
      hours,
      summary: workSummary,
    })),
  });
  for (const role of SIGNATURE_ROLES.slice(0, signatureCount)) {
    const api = role === 'approved_by' ? tom : amira;
    await api.sign(sheet, role, role === 'customer' ? 'Chen Wei' : undefined);
  }
  const fetchSheet = async () => (await tom.list('timesheets'))[0]!;
  return {tom, fetchSheet};
}

test('acceptance check 8: three reports give three entries with a total of 21.5', async ({
  server,
  phone,
}) => {
  await seedReports(server);
  const amira = await phone('amira');

  await startTimesheet(amira);

  await expect(getButton(amira, /Amira Haddad · Work/)).toHaveText([/8 h/, /7\.5 h/, /6 h/]);
  await expect(getVisibleText(amira, '21.5')).toBeVisible();
});

test('acceptance check 9: the approver cannot sign before the preparer', async ({
  server,
  phone,
}) => {
  await seedTimesheet(server, 0);
  const tom = await phone('tom');

  await openTimesheet(tom);

  await expect(getButton(tom, 'Read and approve')).toBeDisabled();
  await expect(getVisibleText(tom, /^The preparer signs first/)).toBeVisible();
});

test('acceptance check 10: a confirmed edit clears all signatures and returns to draft', async ({
  server,
  phone,
}) => {
  const {tom, fetchSheet} = await seedTimesheet(server, 3);
  const amira = await phone('amira');
  await openTimesheet(amira);

  await tapButton(amira, 'Edit timesheet');
  await tapButton(amira, /7\.5 h/);
  await fillForm(amira, {Hours: '9'});
  await tapButton(amira, 'Done');
  await tapButton(amira, 'Save and continue');
  await expect(amira.page.getByLabel('Remove 3 signatures?').last()).toContainText(
    /Amira Haddad.*Tom Berg.*Chen Wei/,
  );
  await tapButton(amira, 'Remove and save');

  await expect(getVisibleText(amira, 'Draft')).toBeVisible();
  await expect.poll(fetchSheet).toMatchObject({status: 'draft', totalHours: 23});
  expect(await tom.list('signatures')).toEqual([]);
});

test('acceptance check 11: with only the preparer signed, the PDF has the watermark', async ({
  server,
  phone,
}) => {
  await seedTimesheet(server, 1);
  const amira = await phone('amira');
  await openTimesheet(amira);

  await tapButton(amira, /^Preview PDF/);
  const pdf = await sharePdf(amira);

  expect(pdf.text).toContain('NOT FINAL');
  expect(pdf.imageCount).toBe(1);
});

test('acceptance check 11: fully signed, the PDF has three signatures and no watermark', async ({
  server,
  phone,
}) => {
  await seedTimesheet(server, 3);
  const amira = await phone('amira');
  await openTimesheet(amira);

  await tapButton(amira, 'Open final PDF');
  const pdf = await sharePdf(amira);

  expect(pdf.text).not.toContain('NOT FINAL');
  expect(pdf.text).toMatch(/Prepared by Amira Haddad.*Approved by Tom Berg.*Customer Chen Wei/);
  expect(pdf.imageCount).toBe(3);
});

test('rotating the phone does not crop the drawn signature', async ({server, phone}) => {
  await seedTimesheet(server, 0);
  const amira = await phone('amira', {viewport: {width: 844, height: 390}});
  const canvas = amira.page.getByTestId('signature-canvas');
  const readPixels = () => canvas.evaluate((element: HTMLCanvasElement) => element.toDataURL());
  await openTimesheet(amira);
  await tapButton(amira, 'Read and sign');
  await tapButton(amira, 'Continue to sign');
  await amira.drawSignature();
  const expectedPixels = await readPixels();

  await amira.page.setViewportSize({width: 390, height: 844});

  await expect(canvas).toBeInViewport({ratio: 0.99});
  expect(await readPixels()).toBe(expectedPixels);
});

test('a returned timesheet is signed again, approved, and signed by the customer offline', async ({
  server,
  phone,
}) => {
  const {fetchSheet} = await seedTimesheet(server, 1);
  const tom = await phone('tom');

  await test.step('the manager returns it with a reason', async () => {
    await openTimesheet(tom);
    await tapButton(tom, 'Return');
    await fillForm(tom, {Reason: 'The last day was standby.'});
    await tapButton(tom, 'Return timesheet');
    await expect.poll(fetchSheet).toMatchObject({status: 'draft', revision: 2});
  });

  const amira = await phone('amira');

  await test.step('the engineer corrects it and signs again', async () => {
    await openTimesheet(amira);
    await expect(getVisibleText(amira, 'The last day was standby.')).toBeVisible();
    await tapButton(amira, 'Edit timesheet');
    await tapButton(amira, /Work 6 h/);
    await amira.page.getByRole('radio', {name: 'Standby'}).click();
    await tapButton(amira, 'Done');
    await tapButton(amira, 'Save and continue');
    await signAsStaff(amira, 'Read and sign');
    await expect.poll(fetchSheet).toMatchObject({status: 'prepared'});
  });

  await test.step('the manager approves', async () => {
    await reloadTimesheet(tom);
    await signAsStaff(tom, 'Read and approve');
    await expect.poll(fetchSheet).toMatchObject({status: 'approved'});
  });

  const pdf = await test.step('the customer signs offline and gets the final PDF', async () => {
    await reloadTimesheet(amira);
    await expect(amira.page.getByRole('img', {name: 'Signature of Tom Berg'})).toBeAttached();
    await amira.goOffline();
    await signAsCustomer(amira, 'Chen Wei');
    const sharedPdf = await sharePdf(amira);
    expect(sharedPdf.text).not.toContain('NOT FINAL');
    expect(sharedPdf.text).toContain('Standby 6.00');
    expect(sharedPdf.imageCount).toBe(3);
    expect(await fetchSheet()).toMatchObject({status: 'approved'});
    return sharedPdf;
  });

  await test.step('after reconnecting, the server has the same file', async () => {
    await amira.goOnline();
    const pdfKey = `${sha256(pdf.bytes)}.pdf`;
    await expect.poll(fetchSheet).toMatchObject({status: 'customer_signed', pdfKey});
  });
});
