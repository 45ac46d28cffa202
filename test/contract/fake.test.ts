import {createFakeApi} from '../fakeApi';
import {runAgainst} from './suite';

runAgainst(() => {
  const api = createFakeApi();
  const {email, password} = api.addUser({role: 'admin', mustChangePassword: true});
  return {
    email,
    temporaryPassword: password,
    fetch: (path, init) => api.fetch(api.url + path, init),
  };
});
