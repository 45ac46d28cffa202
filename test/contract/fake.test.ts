import {createFakeApi} from '../fakeApi';
import {runAgainst} from './suite';

runAgainst(() => {
  const api = createFakeApi();
  return {
    admin: api.addUser({role: 'admin'}),
    fetch: (path, init) => api.fetch(api.url + path, init),
  };
});
