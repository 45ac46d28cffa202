import {runInNewContext} from 'node:vm';

/** Compiles the setting as Metro does, and gives the address that the phone would use. */
function build(envName, setting, OS = 'ios') {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {...process.env, LEADLINE_SERVER_URL: setting});
  const {code} = require('@babel/core').transformFileSync('src/config/serverUrl.ts', {
    envName,
    caller: {name: 'metro'},
  });
  const exports = {};
  runInNewContext(code, {exports, require: () => ({Platform: {OS}})});
  return exports.serverUrl;
}

test('a debug build defaults to the dev server', () => {
  expect(build('development', undefined)).toBe('http://localhost:3000');
  expect(build('development', '', 'android')).toBe('http://10.0.2.2:3000');
});

test('a release build takes an https address, less stray spaces and the last slash', () => {
  expect(build('production', ' https://firm.test/api/ ')).toBe('https://firm.test/api');
});

test.each([undefined, 'http://firm.test'])('a release build refuses %s', setting => {
  expect(() => build('production', setting)).toThrow('Set LEADLINE_SERVER_URL');
});
