import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {getButton, openTab, test} from '../../test/browser/support';
import {ROOT} from '../settings';
import {composeStrip, saveImage} from './images';
import {capturePdfPage, captureScreen, fillExpense, fillReport, signPad} from './steps';

test.use({data: 'sample'});

test('field-work.png', async ({phone}) => {
  const engineer = await phone('amira');
  await openTab(engineer, 'Expenses');
  await getButton(engineer, 'Load them').click();
  await openTab(engineer, 'Timesheets');
  await getButton(engineer, /hand it to the customer/).click();
  const signatures = await captureScreen(engineer);

  await getButton(engineer, 'Back').click();
  await openTab(engineer, 'Home');
  await engineer.goOffline();
  await getButton(engineer, 'Add expense').click();
  await fillExpense(engineer);
  await getButton(engineer, 'Submit').click();
  await getButton(engineer, 'Write report').waitFor();
  const home = await captureScreen(engineer);

  await openTab(engineer, 'Expenses');
  const expenses = await captureScreen(engineer);

  await openTab(engineer, 'Timesheets');
  await getButton(engineer, /hand it to the customer/).click();
  await getButton(engineer, 'Hand to customer').click();
  await getButton(engineer, 'Continue to sign').click();
  await signPad(engineer, 'Chen Wei', 'Client representative');
  const pad = await captureScreen(engineer);

  const manager = await phone('tom');
  await openTab(manager, 'Expenses');
  await getButton(manager, /^Port pass renewal/).click();
  const review = await captureScreen(manager);

  await saveImage('field-work.png', await composeStrip([home, expenses, review, signatures, pad]));
});

test('office-and-sync.png', async ({phone}) => {
  const engineer = await phone('amira');
  await getButton(engineer, 'Write report').click();
  await fillReport(engineer);
  await engineer.goOffline();
  const reportEditor = await captureScreen(engineer);

  await getButton(engineer, 'Submit').click();
  await getButton(engineer, 'Add expense').click();
  await fillExpense(engineer);
  await getButton(engineer, 'Submit').click();
  await getButton(engineer, 'Add expense').waitFor();
  await getButton(engineer, /^Offline/).click();
  const sync = await captureScreen(engineer);

  const manager = await phone('tom', {colorScheme: 'dark'});
  await openTab(manager, 'Timesheets');
  const darkTimesheets = await captureScreen(manager);

  await openTab(manager, 'Projects');
  await getButton(manager, /^MS-014/).click();
  const darkProject = await captureScreen(manager);

  const admin = await phone('helen');
  await openTab(admin, 'Users');
  const users = await captureScreen(admin);

  const strip = await composeStrip([reportEditor, sync, users, darkProject, darkTimesheets]);
  await saveImage('office-and-sync.png', strip);
});

test('wide-layout.png', async ({phone}) => {
  const manager = await phone('tom', {viewport: {width: 1024, height: 768}});
  await openTab(manager, 'Expenses');
  await manager.page.getByRole('radio', {name: 'Submitted'}).click();

  await saveImage('wide-layout.png', await composeStrip([await captureScreen(manager)]));
});

test('sample-timesheet.pdf and sample-timesheet.png', async ({phone}) => {
  const engineer = await phone('amira');
  await openTab(engineer, 'Timesheets');
  await getButton(engineer, /MS-014.*Signed/).click();
  await getButton(engineer, 'Open final PDF').click();
  await saveImage('sample-timesheet.png', await capturePdfPage(engineer));

  const {bytes} = await engineer.share(getButton(engineer, 'Share or save'));
  await writeFile(path.join(ROOT, 'docs/sample-timesheet.pdf'), bytes);
});
