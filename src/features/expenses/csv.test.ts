import Papa from 'papaparse';
import {buildExpense, getUserName} from '../../../test/support/expenses';
import {buildExpenseCsv} from './csv';
import {buildDuplicateIndex} from './duplicates';

function buildCsv(fields, context = {}) {
  const expenses = [buildExpense(fields)];
  return buildExpenseCsv(expenses, {
    duplicateIndex: buildDuplicateIndex(expenses),
    getUserName,
    getProjectName: () => 'Harbour approach survey',
    hasPendingWrite: () => false,
    ...context,
  });
}

const parseFirstRow = csv => Papa.parse(csv, {header: true}).data[0];

test('a row names the claimant, payer, status and reviewer', () => {
  const csv = buildCsv({
    userId: 'lukasz',
    paidWith: 'petrol_card',
    status: 'approved',
    reviewerId: 'tom',
  });

  expect(parseFirstRow(csv)).toEqual({
    Date: '2025-03-01',
    'Claimed by': 'Łukasz Nowak',
    Project: 'MS-014',
    'Project name': 'Harbour approach survey',
    Category: 'Travel',
    Description: 'Taxi to the quay',
    Amount: '84.50',
    Currency: 'AED',
    'Paid with': 'Petrol card',
    Status: 'Approved',
    'Reviewed by': 'Tom Berg',
    Reason: '',
    Receipts: '0',
    Notes: '',
    Reference: 'taxi',
  });
});

test('the file starts with the UTF-8 byte order mark', () => {
  expect(Buffer.from(buildCsv({})).toString('hex', 0, 3)).toBe('efbbbf');
});

test.each(['=2+3', '+971 4 555', '-5 discount', '@SUM(A1)', '=2+3\nsecond line', '＝2+3'])(
  'the description %j is escaped as text',
  description => {
    expect(parseFirstRow(buildCsv({description})).Description).toBe(`'${description}`);
  },
);

test.each(['007', '1-2', '2027/01', '1E5', 'MAR-01', '3 March'])(
  'the project code %j is escaped, so that Excel does not convert it',
  projectCode => {
    expect(parseFirstRow(buildCsv({projectCode})).Project).toBe(`'${projectCode}`);
  },
);

test.each(['2 taxis', 'Marina 7', 'May'])('the description %j is not escaped', description => {
  expect(parseFirstRow(buildCsv({description})).Description).toBe(description);
});

test('commas, quotes and line breaks stay in one cell', () => {
  const description = 'Rope, 2" thick\nand shackles';

  expect(parseFirstRow(buildCsv({description})).Description).toBe(description);
});

test.each([
  [1234.5, 'EUR', ',1234.50,EUR,'],
  [12.345, 'KWD', ',12.345,KWD,'],
  [1250, 'JPY', ',1250,JPY,'],
])('%d %s is an unquoted number without grouping', (amount, currency, expectedCells) => {
  expect(buildCsv({amount, currency})).toContain(expectedCells);
});

test('a status that the server has not confirmed is noted', () => {
  const csv = buildCsv({status: 'approved'}, {hasPendingWrite: () => true});

  expect(parseFirstRow(csv).Notes).toBe('Latest change not on the server yet');
});
