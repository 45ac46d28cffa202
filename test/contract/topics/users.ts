import {admin, changeAccount, hire, manager, owner, withSecondAdmin} from '../support/firm';
import {newDeletionRequest, newUser} from '../support/records';
import {attempt, conflictWith, errorAt, NOT_FOUND, race, refusal} from '../support/refusals';
import {activeProject} from '../support/work';

const scopeOf = async person => (await person.get('/me')).scope;

describe('users', () => {
  test('a new account has its email trimmed and must choose a password', async () => {
    const user = newUser();

    const stored = await admin.save(user, {email: ` ${user.email} `, mustChangePassword: false});

    expect(stored).toMatchObject({...user, mustChangePassword: true});
  });

  test.each([
    ['email', 'not an address'],
    ['email', undefined],
    ['name', '   '],
    ['role', 'captain'],
  ])('an account whose %s is %j is refused', async (field, value) => {
    expect(await attempt(admin, newUser({[field]: value}))).toMatchObject(errorAt(field));
  });

  test('an email belongs to one account, whatever its case, also in a race', async () => {
    const {email} = newUser();

    const replies = await race(
      [admin, newUser({email})],
      [admin, newUser({email: email.toUpperCase()})],
    );

    expect(replies).toMatchObject([{status: 200}, errorAt('email')]);
  });

  test('nobody can reset the password of an account that does not exist', async () => {
    expect(await admin.post('/users/nobody/password-reset')).toMatchObject(NOT_FOUND);
  });

  test('a role counts from the next request, and the scope follows what can be seen', async () => {
    const person = await hire('none');
    const awaiting = await scopeOf(person);
    expect(await person.fetch('/projects')).toMatchObject(refusal(403, {code: 'awaiting_access'}));

    await changeAccount(person, {role: 'engineer'});
    const unassigned = await scopeOf(person);
    expect(unassigned).not.toBe(awaiting);
    expect(await person.list('projects')).toEqual([]);

    const project = await activeProject([person]);
    const assigned = await scopeOf(person);
    expect(assigned).not.toBe(unassigned);
    expect(await person.list('projects')).toEqual([project]);

    const renamed = await manager.save(project, {name: 'Renamed'});
    await changeAccount(person, {name: 'Renamed'});
    expect(await scopeOf(person)).toBe(assigned);

    await manager.save(renamed, {assigneeIds: []});
    expect(await scopeOf(person)).not.toBe(assigned);
    expect(await person.list('projects')).toEqual([]);
  });

  test('a role change queued before a deactivation does not undo it', async () => {
    const user = await admin.save(newUser());
    const deactivated = await admin.save(user, {active: false});

    expect(await attempt(admin, user, {role: 'manager'})).toMatchObject(conflictWith(deactivated));
  });

  test('an administrator sees when each person last synced', async () => {
    await owner.get('/me');

    expect((await admin.get('/activity')).lastSyncedAt[owner.id]).toMatch(/^\d{4}-.+Z$/);
  });
});

describe('the last administrator', () => {
  const kept = refusal(422, {code: 'last_admin'});

  test.each([{role: 'manager'}, {active: false}])('cannot be given %j', async changes => {
    expect(await attempt(admin, await admin.find(admin), changes)).toMatchObject(kept);
  });

  test('cannot be erased', async () => {
    const last = await hire('admin');
    const request = await last.save(newDeletionRequest());
    await changeAccount(admin, {role: 'manager'});

    const reply = await attempt(last, request, {status: 'done'});

    await changeAccount(admin, {role: 'admin'}, last);
    await changeAccount(last, {active: false});
    expect(reply).toMatchObject(kept);
  });

  test('remains when two demote each other at the same moment', () =>
    withSecondAdmin(async rival => {
      const [won, lost] = await race(
        [admin, await admin.find(rival), {role: 'manager'}],
        [rival, await admin.find(admin), {role: 'manager'}],
      );

      const admins = (await manager.list('users')).filter(
        one => one.role === 'admin' && one.active,
      );
      if (won.body.id === admin.id) {
        await changeAccount(admin, {role: 'admin'}, rival);
      }
      expect(admins).toHaveLength(1);
      expect(won.status).toBe(200);
      expect([403, 422]).toContain(lost.status);
    }));
});
