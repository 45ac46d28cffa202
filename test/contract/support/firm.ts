import {connectTo, Person} from './person';
import {newUser, unique} from './records';

// Hashing passwords is slow, so the tests share these people and each test makes its own project.
// A test that changes an account hires someone new.

/** The only administrator between tests. */
export const admin = new Person();
export const manager = new Person();
export const secondManager = new Person();
/** The engineer whose records the tests are about. */
export const owner = new Person();
/** An engineer on the owner's projects. */
export const colleague = new Person();
/** An engineer on none of them. */
export const outsider = new Person();
export const anonymous = new Person();

export async function changeAccount(person, changes, by = admin) {
  return by.save(await by.find(person), changes);
}

export async function resetPassword({id}, by = admin) {
  return (await by.post(`/users/${id}/password-reset`)).body.temporaryPassword;
}

export async function hire(role, person = new Person(), by = admin) {
  const user = await by.save(newUser({role}));
  await person.signIn(user.email, await resetPassword(user, by));
  await person.changePassword(`password ${unique()}`);
  return person;
}

/** Lends the second manager the administrator's role. */
export async function withSecondAdmin(work) {
  await changeAccount(secondManager, {role: 'admin'});
  try {
    await work(secondManager);
  } finally {
    await changeAccount(secondManager, {role: 'manager'});
  }
}

/** `start` gives an API that holds only its first administrator, and that person's login. */
export function runAgainst(start) {
  let api;

  beforeAll(async () => {
    api = await start();
    connectTo(api.fetch);
    const founder = await new Person().signIn(api.admin.email, api.admin.password);
    await hire('admin', admin, founder);
    const {user} = await founder.get('/me');
    const body = {...user, baseVersion: user.version, active: false};
    await admin.send({method: 'PUT', path: `/users/${user.id}`, body});
    await Promise.all([
      ...[manager, secondManager].map(person => hire('manager', person)),
      ...[owner, colleague, outsider].map(person => hire('engineer', person)),
    ]);
  }, 120_000);

  afterAll(() => api?.stop?.());
}
