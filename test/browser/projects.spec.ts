import {
  dateDaysAgo,
  expect,
  fillForm,
  getButton,
  getField,
  openTab,
  tapButton,
  test,
  type Phone,
} from './support';

async function fillNewProject(phone: Phone) {
  await openTab(phone, 'Projects');
  await expect(phone.page.getByText('No projects yet')).toBeVisible();
  await tapButton(phone, 'Create project');
  await fillForm(phone, {Code: 'MS-001', Name: 'Channel survey', Client: 'Gulf Port Authority'});
}

test('acceptance check 1: the first project is listed as planned', async ({phone, server}) => {
  const manager = await phone('tom');
  const api = await server.as('tom');
  await fillNewProject(manager);
  await tapButton(manager, 'Save');

  await expect(getButton(manager, /MS-001/)).toContainText('Planned');
  await expect
    .poll(() => api.list('projects'))
    .toMatchObject([{code: 'MS-001', status: 'planned'}]);
});

test('acceptance check 2: an end date before the start date is rejected', async ({
  phone,
  server,
}) => {
  const manager = await phone('tom');
  const api = await server.as('tom');
  const dates = {startDate: '2025-03-10', endDate: '2025-03-09'};

  await test.step('the form shows a date error', async () => {
    await fillNewProject(manager);
    await manager.pickDate(getButton(manager, /^Start date/), dates.startDate);
    await manager.pickDate(getButton(manager, /^End date/), dates.endDate);
    await tapButton(manager, 'Save');
    await expect(
      manager.page.getByText('The end date must be on or after the start date.'),
    ).toBeInViewport();
  });

  await test.step('the API rejects the same write with 422', async () => {
    await expect(api.addProject({code: 'MS-001', ...dates})).rejects.toThrow(/ 422: .*endDate/);
  });

  await test.step('neither the device nor the server stores a project', async () => {
    await manager.relaunch();
    await openTab(manager, 'Projects');
    await expect(manager.page.getByText('No projects yet')).toBeVisible();
    expect(await api.list('projects')).toEqual([]);
  });
});

test('acceptance check 3: a 5-character summary blocks Submit', async ({phone, server}) => {
  const project = await (await server.as('tom')).addProject();
  const engineer = await phone('amira');
  const api = await server.as('amira');

  await test.step('the form shows a length error', async () => {
    const summaryInput = getField(engineer, 'Work summary');
    await tapButton(engineer, 'Write report');
    await fillForm(engineer, {'Hours worked': '8', Description: 'Ran the main lines.'});
    await summaryInput.fill('Lines');
    await tapButton(engineer, 'Submit');
    await expect(summaryInput).toHaveAccessibleDescription('Write at least 10 characters.');
  });

  await test.step('the API rejects the same write with 422', async () => {
    const request = api.addReport(project.id, {date: dateDaysAgo(0), workSummary: 'Lines'});
    await expect(request).rejects.toThrow(/ 422: .*workSummary/);
  });

  expect(await api.list('reports')).toEqual([]);
});

test('acceptance check 12: a completed project hides its add actions', async ({phone, server}) => {
  const api = await server.as('tom');
  const project = await api.addProject();
  const engineer = await phone('amira');
  const addButtons = getButton(engineer, /^Add (report|expense)$/);
  await openTab(engineer, 'Projects');
  await tapButton(engineer, /MS-100/);
  await expect(addButtons).toHaveCount(2);

  await engineer.goOffline();
  await api.put('projects', {...project, status: 'completed'});
  await engineer.goOnline();

  for (const tabName of ['Details', 'Reports', 'Expenses']) {
    await openTab(engineer, tabName);
    await expect(engineer.page.getByText(/^This project is closed/)).toBeVisible();
    await expect(addButtons).toHaveCount(0);
  }
});

test('a report dated 1 August in Dubai shows 1 August in Houston', async ({phone, server}) => {
  const api = await server.as('tom');
  await api.addProject();
  const dubai = await phone('amira', {timezoneId: 'Asia/Dubai'});
  await tapButton(dubai, 'Write report');
  await dubai.pickDate(getButton(dubai, /^Date/), '2025-08-01');
  await tapButton(dubai, 'Save draft');
  await expect.poll(() => api.list('reports')).toMatchObject([{date: '2025-08-01'}]);

  const houston = await phone('amira', {timezoneId: 'America/Chicago'});
  await tapButton(houston, 'Draft reports: 1');
  await tapButton(houston, /^Fri 1 Aug 2025/);
  await expect(getButton(houston, 'Date: 1 Aug 2025')).toBeVisible();
});
