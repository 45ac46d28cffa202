import {admin, anonymous, changeAccount, hire, owner, resetPassword} from '../support/firm';
import {Person} from '../support/person';
import {newUser} from '../support/records';
import {errorAt, refusal, SIGNED_OUT} from '../support/refusals';

const login = (email, password) => anonymous.post('/auth/login', {email, password});
const refresh = ({refreshToken}) => anonymous.post('/auth/refresh', {refreshToken});
const meWith = accessToken => Object.assign(new Person(), {accessToken}).fetch('/me');

async function expectSignedOut(device) {
  expect(await device.fetch('/me')).toMatchObject(SIGNED_OUT);
  expect(await refresh(device)).toMatchObject(SIGNED_OUT);
}

describe('signing in', () => {
  test('gives two tokens and the user, whatever the case and spacing of the email', async () => {
    const {status, body} = await login(`  ${owner.email.toUpperCase()} `, owner.password);

    expect(status).toBe(200);
    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: owner.id,
        email: owner.email,
        name: owner.name,
        role: 'engineer',
        active: true,
        mustChangePassword: false,
        version: 1,
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
      },
    });
  });

  test('a wrong email, a wrong password and an account with no password answer alike', async () => {
    const unready = await admin.save(newUser());

    const wrongPassword = await login(owner.email, 'not the password');

    expect(wrongPassword).toMatchObject(refusal(401));
    expect(await login('nobody@example.com', owner.password)).toEqual(wrongPassword);
    expect(await login(unready.email, 'not the password')).toEqual(wrongPassword);
  });

  test('/me gives the user, their scope, the epoch, the time and the firm', async () => {
    expect(await owner.get('/me')).toEqual({
      user: await admin.find(owner),
      scope: expect.any(String),
      epoch: expect.any(String),
      serverTime: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
      firm: {name: expect.any(String), address: expect.any(String)},
    });
  });

  test('neither kind of token stands in for the other', async () => {
    expect(await meWith(owner.refreshToken)).toMatchObject(SIGNED_OUT);
    expect(await refresh({refreshToken: owner.accessToken})).toMatchObject(SIGNED_OUT);
  });

  test('a refresh token rotates, and works until its successor is first used', async () => {
    const first = await owner.onAnotherDevice();

    await refresh(first);
    const {body: second} = await refresh(first);

    expect(second.user.id).toBe(owner.id);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await meWith(second.accessToken)).status).toBe(200);
    const {body: third} = await refresh(second);
    expect(await refresh(first)).toMatchObject(SIGNED_OUT);
    expect((await refresh(third)).status).toBe(200);
  });

  test('a refused refresh names the epoch', async () => {
    const {epoch} = await owner.get('/me');

    expect(await refresh({refreshToken: 'unknown'})).toMatchObject(refusal(401, {epoch}));
  });

  test('signing out ends that sign-in and no other', async () => {
    const tablet = await owner.onAnotherDevice();

    expect((await tablet.post('/auth/logout')).status).toBe(204);

    await expectSignedOut(tablet);
    expect((await owner.fetch('/me')).status).toBe(200);
  });

  test('a deactivated user is told so, and can sign in again once reactivated', async () => {
    const leaver = await hire('engineer');
    const told = refusal(401, {code: 'deactivated', user: {id: leaver.id, active: false}});

    await changeAccount(leaver, {active: false});

    expect(await leaver.fetch('/me')).toMatchObject(told);
    expect(await refresh(leaver)).toMatchObject(told);
    expect(await login(leaver.email, leaver.password)).toMatchObject(told);
    expect((await login(leaver.email, 'not the password')).body.code).toBe('wrong_credentials');
    await changeAccount(leaver, {active: true});
    expect((await login(leaver.email, leaver.password)).status).toBe(200);
  });
});

describe('passwords', () => {
  test('a temporary password reaches nothing until it is changed', async () => {
    const user = await admin.save(newUser());
    const starter = await new Person().signIn(user.email, await resetPassword(user));
    const mustChange = refusal(403, {code: 'password_change_required'});

    const replies = await starter.batch(['/me', '/users'].map(path => ({method: 'GET', path})));

    expect(replies).toMatchObject([{body: {user: {mustChangePassword: true}}}, mustChange]);
    expect(await starter.fetch('/projects')).toMatchObject(mustChange);
    expect(await starter.fetch(`/media/${'0'.repeat(64)}.jpg`)).toMatchObject(mustChange);
    await starter.changePassword('x'.repeat(12));
    expect(await starter.find(user)).toMatchObject({mustChangePassword: false});
  });

  test('a temporary password ignores letter case and surrounding spaces', async () => {
    const user = await admin.save(newUser());
    const password = await resetPassword(user);

    expect((await login(user.email, ` ${password.toUpperCase()}\n`)).status).toBe(200);
  });

  test('a temporary password typed with a space cannot become the new password', async () => {
    const user = await admin.save(newUser());
    const password = await resetPassword(user);
    const client = await new Person().signIn(user.email, password);
    const change = {currentPassword: `${password} `, newPassword: password};

    expect(await client.post('/auth/password', change)).toMatchObject(errorAt('newPassword'));
  });

  test('a chosen password is case-sensitive', async () => {
    expect((await login(owner.email, owner.password.toUpperCase())).status).toBe(401);
  });

  test.each([
    ['11 characters', {newPassword: 'x'.repeat(11)}, 'newPassword'],
    ['129 characters', {newPassword: 'x'.repeat(129)}, 'newPassword'],
    ['a wrong current password', {currentPassword: 'not the password'}, 'currentPassword'],
  ])('a change with %s is refused', async (_, fields, field) => {
    const change = {currentPassword: owner.password, newPassword: 'long enough to pass', ...fields};

    expect(await owner.post('/auth/password', change)).toMatchObject(errorAt(field));
  });

  test('a change ends the other sign-ins and the old password', async () => {
    const phone = await hire('engineer');
    const tablet = await phone.onAnotherDevice();

    await phone.changePassword('x'.repeat(128));

    await expectSignedOut(tablet);
    expect((await phone.fetch('/me')).status).toBe(200);
    expect((await login(phone.email, tablet.password)).status).toBe(401);
    expect((await login(phone.email, phone.password)).status).toBe(200);
  });

  test('a reset signs a lost phone out, and reaches devices without a new version', async () => {
    const lostPhone = await hire('engineer');
    const {cursor: since} = await admin.pull('users');

    const temporaryPassword = await resetPassword(lostPhone);

    expect(temporaryPassword.length).toBeGreaterThanOrEqual(12);
    await expectSignedOut(lostPhone);
    expect((await login(lostPhone.email, lostPhone.password)).status).toBe(401);
    expect(await admin.list('users', {since})).toMatchObject([
      {id: lostPhone.id, mustChangePassword: true, version: 1},
    ]);
    expect(await admin.history(lostPhone)).toMatchObject([
      {event: 'created', byUserId: admin.id},
      {event: 'password_reset', byUserId: admin.id},
      {event: 'password_changed', byUserId: lostPhone.id},
      {event: 'password_reset', byUserId: admin.id},
    ]);
  });
});
