import {createHash} from 'node:crypto';
import {encodeContent} from './timesheetContent';

// The example in docs/timesheet-hash.md. Its hash comes from sha256sum, run on the text there.
// Stored signatures depend on this encoding: if this test fails, the change is wrong.
const HASH = 'e4afb79d4c6bd86d930d78b651490103ebbd59493810b4424e90130c595952c7';

const SHEET = {
  id: 't1',
  projectId: 'p1',
  heading: {
    firmName: 'Fathom Surveys',
    firmAddress: '4 Harbour Road\nAberdeen',
    projectCode: 'MS-001',
    projectName: 'Berth 9',
    client: 'Ørsted',
    site: 'MV Petrel',
    location: '',
  },
  clientReference: 'PO 4471',
  periodStart: '2026-03-01',
  periodEnd: '2026-03-31',
  workSummary: 'Depth & "tide" < 2 m',
  entries: [
    {
      date: '2026-03-02',
      personId: 'u1',
      personName: 'Łukasz',
      kind: 'work',
      hours: 7.1,
      summary: 'Lines 1/14 🌊',
      reportId: 'r1',
    },
    {
      date: '2026-03-03',
      personId: 'u2',
      personName: '佐藤',
      kind: 'travel',
      hours: 8.2,
      summary: '',
      reportId: null,
    },
  ],
};

const hashOf = sheet => createHash('sha256').update(encodeContent(sheet)).digest('hex');

const backwards = fields => Object.fromEntries(Object.entries(fields).reverse());

test('the example has its published hash', () => {
  expect(hashOf(SHEET)).toBe(HASH);
});

test('the order of fields, and what is not content, leave the hash alone', () => {
  const stored = {
    ...backwards(SHEET),
    heading: backwards(SHEET.heading),
    entries: SHEET.entries.map(backwards),
    status: 'customer_signed',
    revision: 3,
    version: 7,
    pdfKey: `${HASH}.pdf`,
  };

  expect(hashOf(stored)).toBe(HASH);
});

test('the order of entries counts', () => {
  expect(hashOf({...SHEET, entries: [...SHEET.entries].reverse()})).not.toBe(HASH);
});
