import {indexManualUsage, indexReportUsage} from '../reportUsage';
import {findCoverageGaps} from './coverage';
import {applyScope, upsertEntry} from './entries';

const SCOPE = {
  projectId: 'harbour',
  periodStart: '2025-03-01',
  periodEnd: '2025-03-05',
  personId: '',
};

const buildReport = (day, fields = {}) => ({
  id: `report-${day}`,
  projectId: 'harbour',
  authorId: 'amira',
  date: `2025-03-0${day}`,
  hours: 8,
  workSummary: `Day ${day}`,
  status: 'submitted',
  ...fields,
});

const buildSheet = (status, reportId) => ({id: status, status, entries: [{reportId}]});

const buildSource = (reports, otherSheets = []) => ({
  reports,
  usage: indexReportUsage(otherSheets, 'edited-sheet'),
  manualUsage: indexManualUsage(otherSheets, 'edited-sheet'),
  getUserName: id => id.toUpperCase(),
});

const prefillEntries = (source, scope = SCOPE) => applyScope([], null, scope, source).entries;
const getReportIds = entries => entries.map(entry => entry.reportId);

describe('prefilling', () => {
  test('copies the date, hours, summary and author of a report', () => {
    expect(prefillEntries(buildSource([buildReport(1)]))).toEqual([
      {
        date: '2025-03-01',
        hours: 8,
        summary: 'Day 1',
        kind: 'work',
        personId: 'amira',
        personName: 'AMIRA',
        reportId: 'report-1',
      },
    ]);
  });

  test('orders entries by date', () => {
    const entries = prefillEntries(buildSource([buildReport(5), buildReport(1)]));

    expect(getReportIds(entries)).toEqual(['report-1', 'report-5']);
  });

  test.each([
    {status: 'draft'},
    {status: 'reopened'},
    {projectId: 'other'},
    {date: '2025-02-28'},
    {date: '2025-03-06'},
  ])('excludes a report with %j', fields => {
    expect(prefillEntries(buildSource([buildReport(1, fields)]))).toEqual([]);
  });

  test('can be narrowed to one person', () => {
    const source = buildSource([buildReport(1), buildReport(2, {authorId: 'joel'})]);

    expect(getReportIds(prefillEntries(source, {...SCOPE, personId: 'joel'}))).toEqual([
      'report-2',
    ]);
  });

  test.each([
    [['draft'], 1],
    [['void'], 1],
    [['prepared'], 0],
    [['customer_signed'], 0],
    [['approved', 'draft'], 0],
  ])('a report listed on %j timesheets gives %i entries', (statuses, expectedCount) => {
    const otherSheets = statuses.map(status => buildSheet(status, 'report-1'));

    expect(prefillEntries(buildSource([buildReport(1)], otherSheets))).toHaveLength(expectedCount);
  });
});

describe('changing the scope', () => {
  const source = buildSource([buildReport(1), buildReport(2), buildReport(7)]);
  const [firstEntry, secondEntry] = prefillEntries(source);
  const longerScope = {...SCOPE, periodEnd: '2025-03-09'};

  test('keeps edited values', () => {
    const {entries} = applyScope([{...firstEntry, hours: 3}], SCOPE, longerScope, source);

    expect(entries[0].hours).toBe(3);
  });

  test('adds newly covered reports', () => {
    const {entries} = applyScope([firstEntry, secondEntry], SCOPE, longerScope, source);
    expect(getReportIds(entries)).toEqual(['report-1', 'report-2', 'report-7']);
  });

  test('does not restore a report that the user removed', () => {
    const {entries} = applyScope([firstEntry], SCOPE, longerScope, source);

    expect(getReportIds(entries)).toEqual(['report-1', 'report-7']);
  });

  test('returns the entries that a shorter period removes', () => {
    const shorterScope = {...SCOPE, periodEnd: '2025-03-01'};

    expect(applyScope([firstEntry, secondEntry], SCOPE, shorterScope, source)).toEqual({
      entries: [firstEntry],
      removedEntries: [secondEntry],
    });
  });

  test('to another project removes every entry', () => {
    const {entries} = applyScope([firstEntry], SCOPE, {...SCOPE, projectId: 'other'}, source);

    expect(entries).toEqual([]);
  });

  test('to the same values keeps the order of unsorted entries', () => {
    const unsorted = [secondEntry, firstEntry];

    expect(applyScope(unsorted, SCOPE, SCOPE, source).entries).toEqual(unsorted);
  });
});

test('saving an entry unchanged keeps the order of unsorted entries', () => {
  const unsorted = prefillEntries(buildSource([buildReport(1), buildReport(2)])).reverse();

  expect(upsertEntry(unsorted, 0, {...unsorted[0]})).toEqual(unsorted);
});

describe('coverage gaps', () => {
  test('each unlisted report is classified by the reason it is not billed', () => {
    const reports = [buildReport(1, {status: 'draft'}), buildReport(2), buildReport(3)];
    const source = buildSource(reports, [buildSheet('approved', 'report-2')]);

    expect(findCoverageGaps([], SCOPE, source, '2025-04-01')).toEqual({
      unsubmitted: [reports[0]],
      onSignedSheets: [reports[1]],
      available: [reports[2]],
      unbilledEarlier: [],
      missingDates: ['2025-03-04', '2025-03-05'],
    });
  });

  test('future dates are not reported as missing', () => {
    const {missingDates} = findCoverageGaps([], SCOPE, buildSource([]), '2025-03-02');

    expect(missingDates).toEqual(['2025-03-01', '2025-03-02']);
  });
});

describe('a submitted report dated before the period', () => {
  const report = buildReport(1, {date: '2025-02-28'});
  const findUnbilledEarlier = (otherSheets, scope = SCOPE) =>
    findCoverageGaps([], scope, buildSource([report], otherSheets), '2025-04-01').unbilledEarlier;

  test('is unbilled when only a void timesheet lists it', () => {
    expect(findUnbilledEarlier([buildSheet('void', report.id)])).toEqual([report]);
  });

  test('is billed when another timesheet lists it', () => {
    expect(findUnbilledEarlier([buildSheet('prepared', report.id)])).toEqual([]);
  });

  test('is billed when another timesheet has a manual entry for its author and date', () => {
    const entries = [{reportId: null, personId: 'amira', date: report.date}];

    expect(findUnbilledEarlier([{status: 'approved', projectId: 'harbour', entries}])).toEqual([]);
  });

  test.each([{projectId: 'other'}, {personId: 'joel'}])('is ignored in a scope with %j', fields => {
    expect(findUnbilledEarlier([], {...SCOPE, ...fields})).toEqual([]);
  });
});
