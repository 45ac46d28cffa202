import {entriesOf, signedTimesheet} from '../../../../test/samples/printedTimesheet';
import {printTimesheet, timesheetFileName} from '.';

const pagesOf = html => html.split('<div class="page">').slice(1);

/** The first `overflowCount` renders return one page too many. The file's URI is its markup. */
function mockPrintServices(overflowCount = 0) {
  const render = jest.fn(async html => ({
    uri: html,
    pageCount: pagesOf(html).length + (render.mock.calls.length <= overflowCount ? 1 : 0),
  }));
  return {pdf: {render}, files: {discardTemporary: jest.fn()}};
}

async function renderText(signed) {
  const pages = pagesOf(await printTimesheet(mockPrintServices(), signed));
  return pages.join('').replace(/(<[^>]+>)+/g, ' ');
}

describe('the watermark', () => {
  test.each([0, 1, 2])('stays with %i signatures', async signed => {
    expect(await renderText(signedTimesheet({signed}))).toContain('NOT FINAL');
  });

  test.each([{contentHash: 'f'.repeat(64)}, {revision: 1}, {timesheetId: 'another'}])(
    'stays, and the signature is left out, when the customer signed %j',
    async other => {
      const signed = signedTimesheet();
      Object.assign(signed.signatures[2], other);
      const text = await renderText(signed);

      expect(text).toContain('NOT FINAL');
      expect(text).toContain('Customer Not yet signed');
    },
  );
});

describe('the figures', () => {
  test('7.1 and 8.2 make 15.30, with no subtotals for one person and one kind', async () => {
    const text = await renderText(signedTimesheet({entries: entriesOf(2), totalHours: 99}));

    expect(text).toContain('Total · 2 days worked 15.30');
    expect(text).not.toContain('Hours by');
  });

  test('hours are added up by kind', async () => {
    const [first, ...rest] = entriesOf(5);
    const text = await renderText(
      signedTimesheet({entries: [{...first, kind: 'travel'}, ...rest]}),
    );

    expect(text).toContain('42.60 Hours by kind Work 27.30 Travel 7.10 Standby 8.20');
  });

  test('namesakes are added up apart, and a day with no hours is not a day worked', async () => {
    const [first, second] = entriesOf(2);
    const entries = [first, {...first, personId: 'namesake', hours: 3}, {...second, hours: 0}];

    expect(await renderText(signedTimesheet({entries}))).toContain(
      'Total · 1 day worked 10.10 Hours by person Amira Haddad 7.10 Amira Haddad 3.00',
    );
  });
});

test('an empty draft prints without the labels of what it lacks', async () => {
  const blank = {entries: [], clientReference: null, workSummary: '', signed: 0};
  const text = await renderText(signedTimesheet(blank));

  expect(text).toContain('Total · 0 days worked 0.00');
  expect(text).not.toMatch(/Client reference|Personnel|Work summary/);
});

test('no field can add markup', async () => {
  const typed = '"><script>';
  const signed = signedTimesheet({
    heading: Object.fromEntries(
      Object.keys(signedTimesheet().sheet.heading).map(key => [key, typed]),
    ),
    clientReference: typed,
    workSummary: typed,
    entries: entriesOf(32).map(entry => ({...entry, personName: typed, summary: typed})),
    signers: [{signerName: typed, signerTitle: typed, pngBase64: typed}],
  });

  expect(await printTimesheet(mockPrintServices(), signed)).not.toContain('<script');
});

test('retries until the page count matches the layout', async () => {
  const {pdf, files} = mockPrintServices(2);
  const file = await printTimesheet({pdf, files}, signedTimesheet());

  expect(pdf.render).toHaveBeenCalledTimes(3);
  expect(pdf.render).toHaveBeenLastCalledWith(file);
});

test('deletes the file of each attempt that overflowed', async () => {
  const {pdf, files} = mockPrintServices(2);
  await printTimesheet({pdf, files}, signedTimesheet());

  expect(files.discardTemporary.mock.calls).toEqual(pdf.render.mock.calls.slice(0, 2));
});

test('rejects when every attempt overflows', async () => {
  await expect(printTimesheet(mockPrintServices(Infinity), signedTimesheet())).rejects.toThrow(
    'does not fit on A4 pages',
  );
});

test.each([
  [{}, 'Timesheet-MS-014-20261201-7F3A-r2.pdf'],
  [{signed: 2}, 'Timesheet-MS-014-20261201-7F3A-r2-NOT-FINAL.pdf'],
  [{status: 'void'}, 'Timesheet-MS-014-20261201-7F3A-r2-VOID.pdf'],
  [{heading: {projectCode: '../Ø 7%:測量'}}, 'Timesheet-Ø-7-測量-20261201-7F3A-r2.pdf'],
])('the file of a sheet with %j is %s', (changes, name) => {
  expect(timesheetFileName(signedTimesheet(changes).sheet)).toBe(name);
});
