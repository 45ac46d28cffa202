import {admin, anonymous, changeAccount, hire, resetPassword} from '../../contract/support/firm';
import {newUser} from '../../contract/support/records';
import {refusal} from '../../contract/support/refusals';
import {queryDatabase} from '../support/cluster';

/** Moves the user's expiry times back, as if `interval` had elapsed. */
async function advanceTime(user, interval) {
  const values = [user.id, interval];
  await queryDatabase(
    `update tokens set expires_at = expires_at - $2::interval
     where sign_in_id in (select id from sign_ins where user_id = $1)`,
    values,
  );
  await queryDatabase(
    'update passwords set expires_at = expires_at - $2::interval where user_id = $1',
    values,
  );
}

const refreshTokens = ({refreshToken}) => anonymous.post('/auth/refresh', {refreshToken});

describe('expiry', () => {
  test.each([
    ['14 minutes', 200],
    ['15 minutes', 401],
  ])('an access token after %s gets %d', async (interval, expectedStatus) => {
    const user = await hire('engineer');

    await advanceTime(user, interval);

    expect((await user.fetch('/me')).status).toBe(expectedStatus);
  });

  test.each([
    ['89 days', 200],
    ['91 days', 401],
  ])('a refresh token unused for %s gets %d', async (interval, expectedStatus) => {
    const user = await hire('engineer');

    await advanceTime(user, interval);

    expect((await refreshTokens(user)).status).toBe(expectedStatus);
  });

  test('a refresh whose response is lost restarts the 90 days', async () => {
    const user = await hire('engineer');
    await advanceTime(user, '60 days');
    await refreshTokens(user);

    await advanceTime(user, '60 days');

    expect((await refreshTokens(user)).status).toBe(200);
  });

  test('the expired tokens of a deactivated user get the code `deactivated`', async () => {
    const user = await hire('engineer');
    await changeAccount(user, {active: false});

    await advanceTime(user, '1 year');

    const expected = refusal(401, {code: 'deactivated', user: {id: user.id, active: false}});
    expect(await user.fetch('/reports')).toMatchObject(expected);
    expect(await refreshTokens(user)).toMatchObject(expected);
  });

  test.each([
    ['167 hours', {status: 200}],
    ['168 hours', refusal(401, {code: 'password_expired'})],
  ])(
    'a temporary password is valid for seven days: sign-in after %s',
    async (interval, expected) => {
      const user = await admin.save(newUser());
      const password = await resetPassword(user);

      await advanceTime(user, interval);

      expect(await anonymous.post('/auth/login', {email: user.email, password})).toMatchObject(
        expected,
      );
    },
  );
});
