import {startRealServer} from '../server/support/realServer';
import {runAgainst} from './suite';

// Two processes on one database take requests in turn, so neither can rely on its own memory.
runAgainst(async () => {
  const server = await startRealServer();
  const urls = [server.url, (await server.startProcess()).url];
  let turn = 0;
  return {
    admin: server.admin,
    fetch: (path, init) => fetch(urls[turn++ % urls.length] + path, init),
    stop: server.close,
  };
});
