import {findLastTimesheet, getPeriodShortcuts} from './periodShortcuts';

function getRange(name, today, lastPeriodEnd) {
  const shortcut = getPeriodShortcuts(today, lastPeriodEnd).find(item => item.name === name);
  return shortcut && [shortcut.periodStart, shortcut.periodEnd];
}

test('this month runs from the first to today', () => {
  expect(getRange('thisMonth', '2027-01-08')).toEqual(['2027-01-01', '2027-01-08']);
});

test.each([
  ['2027-01-08', ['2026-12-01', '2026-12-31']],
  ['2028-03-31', ['2028-02-01', '2028-02-29']],
])('last month on %s is %j', (today, expected) => {
  expect(getRange('lastMonth', today)).toEqual(expected);
});

test.each([
  ['2026-12-28', ['2026-12-29', '2027-01-08']],
  ['2026-10-31', ['2026-11-01', '2026-12-01']],
  ['2027-01-08', undefined],
])('since a timesheet that ended on %s is %j', (lastPeriodEnd, expected) => {
  expect(getRange('sinceLast', '2027-01-08', lastPeriodEnd)).toEqual(expected);
});

test.each([{status: 'void'}, {projectId: 'other'}, {entries: [{personId: 'joel'}]}])(
  'the last timesheet is not a later one with %j',
  fields => {
    const earlier = {
      projectId: 'harbour',
      status: 'approved',
      periodEnd: '2026-11-30',
      entries: [{personId: 'amira'}],
    };
    const later = {...earlier, periodEnd: '2026-12-31', ...fields};

    expect(findLastTimesheet([earlier, later], {projectId: 'harbour', personId: 'amira'})).toBe(
      earlier,
    );
  },
);
