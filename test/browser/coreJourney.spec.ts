import {
  dateDaysAgo,
  expect,
  fillForm,
  getButton,
  getVisibleText,
  openTab,
  tapButton,
  test,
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

test('daily reports become a signed PDF that survives a server restart', async ({
  server,
  phone,
}) => {
  const api = await server.as('priya');
  const fetchSheet = async () => (await api.list('timesheets'))[0];
  const tom = await phone('tom');

  await test.step('a manager creates a project and assigns an engineer', async () => {
    await openTab(tom, 'Projects');
    await tapButton(tom, 'Add project');
    await fillForm(tom, {
      Code: 'MS-001',
      Name: 'Harbour approach survey',
      Client: 'Gulf Port Authority',
    });
    await tom.pickDate(getButton(tom, /^Start date/), dateDaysAgo(10));
    await tom.page.getByRole('combobox', {name: 'Status'}).selectOption('active');
    await tom.page.getByRole('checkbox', {name: /Amira Haddad/}).click();
    await tapButton(tom, 'Save');
    await expect.poll(() => api.list('projects')).toHaveLength(1);
  });

  const amira = await phone('amira');

  await test.step('the engineer submits three reports offline and reconnects', async () => {
    await expect(getButton(amira, 'Active projects: 1')).toBeVisible();
    await amira.goOffline();
    for (const [index, hours] of ['8', '7,5', '6:00'].entries()) {
      await tapButton(amira, 'Write report');
      await amira.pickDate(getButton(amira, /^Date/), REPORT_DATES[index]);
      await fillForm(amira, {
        'Hours worked': hours,
        Description: 'Multibeam survey',
        'Work summary': `Surveyed block ${index + 1}`,
      });
      await tapButton(amira, 'Submit');
    }
    await expect(getVisibleText(amira, 'Offline – 3 changes pending')).toBeVisible();
    await amira.goOnline();
    await expect.poll(() => api.list('reports')).toHaveLength(3);
  });

  await test.step('the engineer builds the timesheet and signs', async () => {
    await startTimesheet(amira);
    await fillForm(amira, {'Work summary (optional)': 'Blocks 1 to 3 complete'});
    await tapButton(amira, 'Save and continue');
    await signAsStaff(amira, 'Read and sign');
    await expect.poll(fetchSheet).toMatchObject({status: 'prepared'});
  });

  await test.step('the manager signs in a second browser', async () => {
    await reloadTimesheet(tom);
    await signAsStaff(tom, 'Read and approve');
    await expect.poll(fetchSheet).toMatchObject({status: 'approved'});
  });

  const customerPdf = await test.step('the customer signs on the engineer’s phone', async () => {
    await reloadTimesheet(amira);
    await signAsCustomer(amira, 'Chen Wei');
    const pdf = await sharePdf(amira);
    expect(pdf.text).toContain('Total · 3 days worked 21.50');
    expect(pdf.text).not.toContain('NOT FINAL');
    expect(pdf.imageCount).toBe(3);
    await expect.poll(fetchSheet).toMatchObject({pdfKey: expect.any(String)});
    return pdf;
  });

  await test.step('after a server restart, a new device downloads the same PDF', async () => {
    await server.stop();
    await server.start();
    const priya = await phone('priya');
    await openTimesheet(priya);
    await tapButton(priya, 'Open final PDF');
    expect((await sharePdf(priya)).bytes.equals(customerPdf.bytes)).toBe(true);
    expect(await api.list('reports')).toHaveLength(3);
    expect(await api.list('signatures')).toHaveLength(3);
  });
});
