import {parseSettings} from './settings';

const DATABASE_URL = 'postgresql://leadline:secret@localhost/leadline';

test('the server defaults to loopback and trusts no proxy', () => {
  expect(parseSettings({DATABASE_URL, HOST: ' ', TRUST_PROXY: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: undefined,
  });
});

test('TRUST_PROXY is a comma-separated list', () => {
  const {trustProxy} = parseSettings({DATABASE_URL, TRUST_PROXY: ' loopback, 10.0.0.0/8 '});

  expect(trustProxy).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/leadline'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'verbose'],
  ['FIRM_NAME', 'x'.repeat(201)],
])('an invalid %s is named in the error', (name, value) => {
  expect(() => parseSettings({DATABASE_URL, [name]: value})).toThrow(`${name}: `);
});
