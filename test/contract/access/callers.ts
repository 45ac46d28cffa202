import {
  admin,
  anonymous,
  changeAccount,
  colleague,
  hire,
  manager,
  outsider,
  owner,
} from '../support/firm';
import {Person} from '../support/person';
import {activeProject} from '../support/work';

const none = new Person();
const deactivated = new Person();

/** In the order of the table's columns. */
export const CALLERS = {anonymous, none, deactivated, outsider, colleague, owner, manager, admin};

/** The two who are shut out are assigned too, so that only their accounts stand in their way. */
export const crewedProject = () => activeProject([owner, colleague, none, deactivated]);

export async function hireCallers() {
  if (!none.id) {
    await Promise.all([hire('none', none), hire('manager', deactivated)]);
    await changeAccount(deactivated, {active: false});
  }
}

export const WAYS = {
  directly: (person, call) => person.send(call),

  async 'through /batch'(person, call) {
    const envelope = await person.post('/batch', {calls: [call]});
    return envelope.status === 200 ? envelope.body.replies[0] : envelope;
  },
};
