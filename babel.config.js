const SERVER_URL = 'LEADLINE_SERVER_URL';

function requireHttpsServer() {
  const url = process.env[SERVER_URL]?.trim() ?? '';
  if (!/^https:\/\/[^\s?#]+$/i.test(url) || !URL.canParse(url)) {
    throw new Error(
      `A release build needs the server's https address, such as https://leadline.example.com. ` +
        `Set ${SERVER_URL} in the environment or in .env (it is now "${url}").`,
    );
  }
}

module.exports = api => {
  const isForPhone = api.caller(caller => caller?.name === 'metro');
  if (api.env('production') && isForPhone) {
    requireHttpsServer();
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod ships `export * as`, which React Native's preset leaves untouched.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', isForPhone && {include: [SERVER_URL]}],
    ],
  };
};
