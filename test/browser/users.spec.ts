import type {Credentials} from '@leadline/domain';
import {ROOT} from '../../dev/settings';
import {getLastLine, runNpm} from '../server/support/npm';
import {expect, fillForm, openTab, tapButton, test, type Phone} from './support';

const NEW_PASSWORD = 'neap tide at noon';
const TEMPORARY_PASSWORD_PATTERN = /^\w{4}(-\w{4}){3}$/;

test.use({data: 'empty'});

async function createAdmin(databaseUrl: string): Promise<Credentials> {
  const email = 'ingrid@leadline.test';
  const npmArguments = ['run', 'create-admin', '--', '--email', email, '--name', 'Ingrid Dahl'];
  const output = await runNpm(ROOT, npmArguments, {...process.env, DATABASE_URL: databaseUrl});
  return {email, password: getLastLine(output)};
}

async function completeFirstSignIn(phone: Phone, credentials: Credentials) {
  await phone.signIn(credentials);
  await fillForm(phone, {
    'Temporary password': credentials.password,
    'New password': NEW_PASSWORD,
    'Repeat new password': NEW_PASSWORD,
  });
  await tapButton(phone, 'Save password');
  await expect(phone.page.getByRole('tab', {name: 'Home'})).toBeVisible();
}

async function addUser(admin: Phone, name: string, email: string, role: string) {
  await tapButton(admin, 'Add user');
  await fillForm(admin, {'Full name': name, Email: email});
  await admin.page.getByRole('radio', {name: role}).click();
  await tapButton(admin, 'Create account');
  const password = await admin.page.getByText(TEMPORARY_PASSWORD_PATTERN).innerText();
  await tapButton(admin, 'OK');
  return {email, password};
}

test('from an empty database to an engineer’s first report and deactivation', async ({
  phone,
  server,
}) => {
  const [admin, manager, engineer] = await Promise.all([phone(), phone(), phone()]);

  await test.step('create-admin creates the first administrator', async () => {
    await completeFirstSignIn(admin, await createAdmin(server.database.url));
    await openTab(admin, 'Users');
  });

  await test.step('the administrator adds an engineer', async () => {
    const credentials = await addUser(admin, 'Chen Wei', 'chen@leadline.test', 'Field engineer');
    await completeFirstSignIn(engineer, credentials);
  });

  await test.step('the administrator adds a manager', async () => {
    const credentials = await addUser(admin, 'Rui Costa', 'rui@leadline.test', 'Project manager');
    await completeFirstSignIn(manager, credentials);
  });

  const managerApi = await server.as({email: 'rui@leadline.test', password: NEW_PASSWORD});

  await test.step('the manager assigns the engineer to a new project', async () => {
    await openTab(manager, 'Projects');
    await tapButton(manager, 'Add project');
    await fillForm(manager, {Code: 'MS-001', Name: 'Channel survey', Client: 'Port of Leith'});
    await manager.page.getByRole('combobox', {name: 'Status'}).selectOption('Active');
    await manager.page.getByRole('checkbox', {name: 'Chen Wei'}).click();
    await tapButton(manager, 'Save');
    await expect.poll(() => managerApi.list('projects')).toHaveLength(1);
  });

  await test.step('the engineer submits a report', async () => {
    await engineer.relaunch();
    await tapButton(engineer, 'Write report');
    await fillForm(engineer, {
      'Hours worked': '8',
      Description: 'Mobilised and calibrated the multibeam',
      'Work summary': 'Patch test complete',
    });
    await tapButton(engineer, 'Submit');
    await expect
      .poll(() => managerApi.list('reports'))
      .toMatchObject([{status: 'submitted', hours: 8, workSummary: 'Patch test complete'}]);
  });

  await test.step('the administrator deactivates the engineer', async () => {
    await tapButton(admin, /Chen Wei.*Synced /);
    await tapButton(admin, 'Deactivate');
    await tapButton(admin, 'Deactivate account');
    await expect(admin.page.getByRole('listitem').first()).toContainText(
      /Deactivated.*Ingrid Dahl/,
    );
  });

  await test.step('the next sync signs the engineer out with the reason', async () => {
    await engineer.relaunch();
    await expect(engineer.page.getByText('Your account was deactivated')).toBeVisible();
  });

  await test.step('the engineer cannot sign in again', async () => {
    await fillForm(engineer, {Email: 'chen@leadline.test', Password: NEW_PASSWORD});
    await tapButton(engineer, 'Sign in');
    await expect(engineer.page.getByText('This account has been deactivated.')).toBeVisible();
  });
});
