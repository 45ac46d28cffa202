import {getEntryFlags} from './entryFlags';
import {getReportDayKey, indexManualUsage} from './reportUsage';

const ENTRY = {
  reportId: 'report',
  date: '2025-03-01',
  personId: 'amira',
  hours: 8,
  summary: 'Lines',
};

const REPORT = {
  projectId: 'harbour',
  date: '2025-03-01',
  authorId: 'amira',
  hours: 8,
  workSummary: 'Lines',
  status: 'submitted',
  updatedAt: '2025-03-01T18:00:00.000Z',
};

const OTHER_DRAFT = {
  id: 'sheet-7f3a',
  projectId: 'harbour',
  status: 'draft',
  periodStart: '2025-03-01',
  heading: {projectCode: 'MS-014'},
};

const buildContext = (reportFields = {}, usage = new Map()) => ({
  projectId: 'harbour',
  reportsById: {report: {...REPORT, ...reportFields}},
  reportsByDay: {},
  usage,
  manualUsage: new Map(),
  getUserName: () => 'Amira Haddad',
  savedAt: '2025-03-02T08:00:00.000Z',
});

test('an entry that matches its report has no flags', () => {
  expect(getEntryFlags(ENTRY, buildContext())).toEqual([]);
});

test.each([
  [{hours: 10}, 'Differs from its report, which says: 8 h'],
  [{summary: 'Other'}, 'Differs from its report, which says: “Lines”'],
  [{date: '2025-03-02'}, 'Differs from its report, which says: 1 Mar 2025'],
  [{personId: 'joel'}, 'Differs from its report, which says: Amira Haddad'],
  [{reportId: null}, 'Added by hand, with no report behind it'],
])('an entry with %j is flagged "%s"', (fields, expected) => {
  expect(getEntryFlags({...ENTRY, ...fields}, buildContext())).toEqual([expected]);
});

test.each([
  [{projectId: 'cable', projectCode: 'MS-011'}, 'Its report was moved to project MS-011'],
  [{status: 'reopened'}, 'Its report was reopened and may change'],
  [{hours: 6, updatedAt: '2025-03-03T08:00:00.000Z'}, 'Its report has changed and now says: 6 h'],
])('an entry whose report has %j is flagged "%s"', (fields, expected) => {
  expect(getEntryFlags(ENTRY, buildContext(fields))).toEqual([expected]);
});

test('an entry whose report is on another draft names that draft', () => {
  expect(getEntryFlags(ENTRY, buildContext({}, new Map([['report', OTHER_DRAFT]])))).toEqual([
    'Its report is also on draft MS-014-20250301-7F3A',
  ]);
});

test('a manual entry names the hours of a report for the same person and day', () => {
  const context = {...buildContext(), reportsByDay: {[getReportDayKey(REPORT)]: REPORT}};

  expect(getEntryFlags({...ENTRY, reportId: null}, context)).toEqual([
    'Added by hand, although this person’s report for the day says 8 h',
  ]);
});

test('an entry names another timesheet with a manual entry for the same person and day', () => {
  const otherSheet = {...OTHER_DRAFT, entries: [{...ENTRY, reportId: null}]};
  const context = {...buildContext(), manualUsage: indexManualUsage([otherSheet], 'edited-sheet')};

  expect(getEntryFlags(ENTRY, context)).toEqual([
    'Hours for this person and day were also added by hand on MS-014-20250301-7F3A',
  ]);
});
