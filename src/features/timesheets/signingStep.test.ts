import {getSigningStep, isWaitingFor} from './signingStep';

const ACTORS = {
  owner: {id: 'amira', role: 'engineer', projectIds: ['harbour']},
  colleague: {id: 'joel', role: 'engineer', projectIds: ['harbour']},
  manager: {id: 'tom', role: 'manager', projectIds: []},
  admin: {id: 'helen', role: 'admin', projectIds: []},
};

const buildSheet = (status, fields = {}) => ({
  status,
  projectId: 'harbour',
  ownerId: 'amira',
  entries: [{reportId: 'report'}],
  ...fields,
});

test.each([
  ['draft', ['owner']],
  ['prepared', ['manager']],
  ['approved', ['owner', 'colleague']],
  ['customer_signed', []],
  ['void', []],
])('a timesheet with status %s waits for %j', (status, expected) => {
  const names = Object.keys(ACTORS).filter(name => isWaitingFor(ACTORS[name], buildSheet(status)));

  expect(names).toEqual(expected);
});

test('a prepared timesheet does not wait for the manager who prepared it', () => {
  expect(isWaitingFor(ACTORS.manager, buildSheet('prepared', {ownerId: 'tom'}))).toBe(false);
});

test.each([
  ['owner', 'draft', {role: 'prepared_by'}],
  ['manager', 'draft', {role: 'approved_by', problem: 'signing_order'}],
  ['owner', 'prepared', {role: 'customer', problem: 'signing_order'}],
  ['manager', 'approved', {role: 'customer'}],
  ['admin', 'approved', undefined],
  ['manager', 'void', undefined],
])('the signing step of the %s at status %s is %j', (name, status, expected) => {
  expect(getSigningStep(ACTORS[name], buildSheet(status), new Map())).toEqual(expected);
});

test('a manager who prepared the timesheet is told that another manager must approve', () => {
  const sheet = buildSheet('prepared', {ownerId: 'tom'});

  expect(getSigningStep(ACTORS.manager, sheet, new Map()).problem).toBe('approver_is_preparer');
});

test('a timesheet without entries cannot be signed', () => {
  const sheet = buildSheet('draft', {entries: []});

  expect(getSigningStep(ACTORS.owner, sheet, new Map()).problem).toBe('timesheet_empty');
});

test('approval is blocked while a report is billed on another timesheet', () => {
  const usage = new Map([['report', buildSheet('approved')]]);

  expect(getSigningStep(ACTORS.manager, buildSheet('prepared'), usage).problem).toBe(
    'report_billed',
  );
});
