import {Person} from '../../contract/support/person';

/** Attempts a sign-in with `address` in its X-Forwarded-For header. */
export async function getLoginStatus({email, password}, address) {
  const response = await new Person().fetch('/auth/login', {
    method: 'POST',
    headers: {'Content-Type': 'application/json', 'X-Forwarded-For': address},
    body: JSON.stringify({email, password}),
  });
  return response.status;
}
