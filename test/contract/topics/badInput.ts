import {admin, anonymous, manager, owner} from '../support/firm';
import {writeOf} from '../support/person';
import {
  newApplication,
  newExpense,
  newProject,
  newReport,
  newTimesheet,
  newUser,
} from '../support/records';
import {attempt, errorAt, NOT_FOUND, refusal} from '../support/refusals';
import {activeProject, signatureBy, timesheetAt} from '../support/work';

const JSON_TYPE = {'Content-Type': 'application/json'};

const ODD_VALUES = [null, true, -1, 1e308, 'a\u0000b', '\ud83c', '0000-01-01', [[]], {}];

describe('bad input', () => {
  test.each([
    ['JSON that is cut short', 400, JSON_TYPE, '{"code":'],
    ['a list', 400, JSON_TYPE, '[]'],
    ['null', 400, JSON_TYPE, 'null'],
    ['nothing', 400, {}, undefined],
    ['gzip in name only', 400, {...JSON_TYPE, 'Content-Encoding': 'gzip'}, '{}'],
    ['XML', 415, {'Content-Type': 'application/xml'}, '<project/>'],
  ])('a body that is %s gets %d', async (_, status, headers, body) => {
    const reply = await manager.fetch('/projects/p1', {method: 'PUT', headers, body});

    expect(reply).toMatchObject(refusal(status));
  });

  test('an id is 1 to 64 letters, digits, dashes and underscores, the same in path and body', async () => {
    const put = (id, bodyId?) =>
      manager.send({method: 'PUT', path: `/projects/${id}`, body: newProject({id: bodyId})});

    for (const id of ['x'.repeat(65), 'a.b', 'a%20b', '%00', '__proto__']) {
      expect(await put(id)).toMatchObject(refusal(400));
    }
    expect(await put('one', 'another')).toMatchObject(refusal(400));
    expect((await put('A-z_0'.padEnd(64, '9'))).status).toBe(200);
  });

  test.each(['/vessels', '/reports/absent/history', `/media/${'0'.repeat(64)}.jpg`])(
    'GET %s finds nothing',
    async path => {
      expect(await manager.fetch(path)).toMatchObject(NOT_FOUND);
    },
  );

  test.each([
    ['since', 'yesterday'],
    ['since', '0000-01-01T00:00:00Z'],
    ['horizon', '2025-13-01T00:00:00Z'],
    ['projectId', '%00'],
  ])('a list with %s=%s is refused', async (name, value) => {
    expect(await manager.fetch(`/reports?${name}=${value}`)).toMatchObject(errorAt(name));
  });

  test.each([
    ['/auth/login', {email: {}, password: 'anything'}, 'email'],
    ['/auth/login', {email: 'a\u0000@example.com', password: 'anything'}, 'email'],
    ['/auth/login', {email: 'a@example.com'}, 'password'],
    ['/auth/refresh', {refreshToken: 7}, 'refreshToken'],
  ])('%s refuses %j', async (path, body, field) => {
    expect(await anonymous.post(path, body)).toMatchObject(errorAt(field));
  });

  test.each([
    ['a text of 5,001 characters', 'description', 'x'.repeat(5001)],
    ['a NUL', 'description', 'a\u0000b'],
    ['half an emoji', 'description', 'Waves \ud83c'],
    ['a time for a date', 'date', '2025-03-03T00:00:00Z'],
    ['a date for a time', 'updatedAt', '2025-03-03'],
    ['a version past any count', 'baseVersion', 2 ** 40],
  ])('%s is refused at its field', async (_, field, value) => {
    const reply = await attempt(owner, newReport(await activeProject()), {[field]: value});

    expect(reply).toMatchObject(errorAt(field));
  });

  test.each([
    ['user', admin, () => newUser()],
    ['project', manager, () => newProject()],
    ['report', owner, newReport],
    ['expense', owner, newExpense],
    ['card application', manager, () => newApplication()],
    ['timesheet', owner, newTimesheet],
    [
      'signature',
      owner,
      async () => signatureBy(owner, (await timesheetAt('draft')).sheet, 'prepared_by'),
    ],
  ])('no odd value in any field of a %s breaks the server', async (_, person, build) => {
    const {id, ...fields} = await build(await activeProject());
    const calls = [...Object.keys(fields), 'updatedAt'].flatMap(name =>
      ODD_VALUES.map((value, n) => writeOf({...fields, id: `${id}-${name}${n}`}, {[name]: value})),
    );

    const replies = await person.batch(calls);

    expect(calls.filter((_call, index) => replies[index].status >= 500)).toEqual([]);
  });
});
