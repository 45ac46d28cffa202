import {dateDaysAgo, expect, test, type Phone} from './support';

async function fillNewProject({page}: Phone) {
  await page.getByRole('tab', {name: 'Projects'}).click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.getByRole('button', {name: 'Create project'}).click();
  await page.getByRole('textbox', {name: 'Code'}).fill('MS-001');
  await page.getByRole('textbox', {name: 'Name'}).fill('Channel survey');
  await page.getByRole('textbox', {name: 'Client'}).fill('Gulf Port Authority');
}

test('acceptance check 1: the first project is listed as planned', async ({phone, server}) => {
  const manager = await phone('tom');
  const api = await server.as('tom');
  await fillNewProject(manager);
  await manager.page.getByRole('button', {name: 'Save'}).click();

  await expect(manager.page.getByRole('button', {name: /MS-001/})).toContainText('Planned');
  await expect
    .poll(() => api.list('projects'))
    .toMatchObject([{code: 'MS-001', status: 'planned'}]);
});

test('acceptance check 2: an end date before the start date is rejected', async ({
  phone,
  server,
}) => {
  const manager = await phone('tom');
  const {page} = manager;
  const api = await server.as('tom');
  const dates = {startDate: '2025-03-10', endDate: '2025-03-09'};

  await test.step('the form shows a date error', async () => {
    await fillNewProject(manager);
    await manager.pickDate(page.getByRole('button', {name: /^Start date/}), dates.startDate);
    await manager.pickDate(page.getByRole('button', {name: /^End date/}), dates.endDate);
    await page.getByRole('button', {name: 'Save'}).click();
    await expect(
      page.getByText('The end date must be on or after the start date.'),
    ).toBeInViewport();
  });

  await test.step('the API answers the same write with 422', async () => {
    await expect(api.addProject({code: 'MS-001', ...dates})).rejects.toThrow(/ 422: .*endDate/);
  });

  await test.step('neither the device nor the server stores a project', async () => {
    await manager.relaunch();
    await page.getByRole('tab', {name: 'Projects'}).click();
    await expect(page.getByText('No projects yet')).toBeVisible();
    expect(await api.list('projects')).toEqual([]);
  });
});

test('acceptance check 3: a 5-character summary blocks Submit', async ({phone, server}) => {
  const project = await (await server.as('tom')).addProject();
  const {page} = await phone('amira');
  const api = await server.as('amira');

  await test.step('the form shows a length error', async () => {
    const summaryInput = page.getByRole('textbox', {name: 'Work summary'});
    await page.getByRole('button', {name: 'Write report'}).click();
    await page.getByRole('textbox', {name: 'Hours worked'}).fill('8');
    await page.getByRole('textbox', {name: 'Description'}).fill('Ran the main lines.');
    await summaryInput.fill('Lines');
    await page.getByRole('button', {name: 'Submit'}).click();
    await expect(summaryInput).toHaveAccessibleDescription('Write at least 10 characters.');
  });

  await test.step('the API answers the same write with 422', async () => {
    const request = api.addReport(project.id, {date: dateDaysAgo(0), workSummary: 'Lines'});
    await expect(request).rejects.toThrow(/ 422: .*workSummary/);
  });

  expect(await api.list('reports')).toEqual([]);
});

test('acceptance check 12: a completed project hides its add actions', async ({phone, server}) => {
  const api = await server.as('tom');
  const project = await api.addProject();
  const engineer = await phone('amira');
  const {page} = engineer;
  const addButtons = page.getByRole('button', {name: /^Add (report|expense)$/});
  await page.getByRole('tab', {name: 'Projects'}).click();
  await page.getByRole('button', {name: /MS-100/}).click();
  await expect(addButtons).toHaveCount(2);

  await engineer.goOffline();
  await api.put('projects', {...project, status: 'completed'});
  await engineer.goOnline();

  for (const tabName of ['Details', 'Reports', 'Expenses']) {
    await page.getByRole('tab', {name: tabName}).click();
    await expect(page.getByText(/^This project is closed/)).toBeVisible();
    await expect(addButtons).toHaveCount(0);
  }
});

test('a report dated 1 August in Dubai shows 1 August in Houston', async ({phone, server}) => {
  const api = await server.as('tom');
  await api.addProject();
  const dubai = await phone('amira', {timezoneId: 'Asia/Dubai'});
  await dubai.page.getByRole('button', {name: 'Write report'}).click();
  await dubai.pickDate(dubai.page.getByRole('button', {name: /^Date/}), '2025-08-01');
  await dubai.page.getByRole('button', {name: 'Save draft'}).click();
  await expect.poll(() => api.list('reports')).toMatchObject([{date: '2025-08-01'}]);

  const houston = await phone('amira', {timezoneId: 'America/Chicago'});
  await houston.page.getByRole('button', {name: 'Draft reports: 1'}).click();
  await houston.page.getByRole('button', {name: /^Fri 1 Aug 2025/}).click();
  await expect(houston.page.getByRole('button', {name: 'Date: 1 Aug 2025'})).toBeVisible();
});
