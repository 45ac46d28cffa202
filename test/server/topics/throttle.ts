import {colleague, hire} from '../../contract/support/firm';
import {newUser} from '../../contract/support/records';
import {cluster, queryDatabase} from '../support/cluster';
import {getLoginStatus} from '../support/login';
import {startTlsProxy} from '../support/tlsProxy';

const MAX_ATTEMPTS = 10;

// Documentation addresses (RFC 5737), used only as header values.
const THROTTLED_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

function sendWrongPasswords({email}, address, attemptCount) {
  const sendAttempt = () => getLoginStatus({email, password: 'wrong password'}, address);
  return Promise.all(Array.from({length: attemptCount}, sendAttempt));
}

describe('after ten failed sign-ins spread over two processes', () => {
  let user;
  let proxy;

  beforeAll(async () => {
    user = await hire('engineer');
    proxy = await startTlsProxy(cluster.processes[0].url, THROTTLED_ADDRESS);
    await sendWrongPasswords(user, THROTTLED_ADDRESS, MAX_ATTEMPTS);
  });

  afterAll(() => proxy.close());

  test('the correct password gets 429 from that address', async () => {
    expect(await getLoginStatus(user, THROTTLED_ADDRESS)).toBe(429);
  });

  test('the email in another letter case gets 429', async () => {
    const email = ` ${user.email.toUpperCase()} `;

    expect(await getLoginStatus({...user, email}, THROTTLED_ADDRESS)).toBe(429);
  });

  test('the account signs in from another address', async () => {
    expect(await getLoginStatus(user, OTHER_ADDRESS)).toBe(200);
  });

  test('another account signs in from that address, through a TLS proxy', async () => {
    const {email, password} = colleague;

    expect(await proxy.post('/auth/login', {email, password})).toMatchObject({
      status: 200,
      headers: {'strict-transport-security': expect.stringContaining('max-age=')},
    });
  });

  test('the address that a TLS proxy reports overrides the client’s X-Forwarded-For', async () => {
    const {email, password} = user;

    const response = await proxy.post(
      '/auth/login',
      {email, password},
      {'x-forwarded-for': OTHER_ADDRESS},
    );

    expect(response.status).toBe(429);
  });
});

describe('the sign-in throttle', () => {
  test('allows exactly ten simultaneous attempts, also for an unknown email', async () => {
    const statuses = await sendWrongPasswords(newUser(), THROTTLED_ADDRESS, MAX_ATTEMPTS + 4);

    expect(statuses.sort()).toEqual([...Array(MAX_ATTEMPTS).fill(401), ...Array(4).fill(429)]);
  });

  test('resets after 15 minutes', async () => {
    await sendWrongPasswords(colleague, OTHER_ADDRESS, MAX_ATTEMPTS);

    await queryDatabase(
      `update password_tries set expires_at = expires_at - interval '15 minutes' where address = $1`,
      [OTHER_ADDRESS],
    );

    expect(await getLoginStatus(colleague, OTHER_ADDRESS)).toBe(200);
  });
});
