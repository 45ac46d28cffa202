import {PROJECT_DETAILS} from './actions/administration';
import type {Scenario} from './actions/types';
import type {Environment} from './environment';
import {SimulatedDevice} from './simulatedDevice';

/** Five users on four signed-in devices, two of them shared, and two active projects. */
export async function createScenario(environment: Environment): Promise<Scenario> {
  const {backend, clock, random, idPrefix} = environment;
  const createUser = async (name, role) => ({
    ...(await clock.trackIo(backend.createUser(idPrefix + name, role))),
    role,
  });
  const amira = await createUser('amira', 'engineer');
  const joel = await createUser('joel', 'engineer');
  const tom = await createUser('tom', 'manager');
  const priya = await createUser('priya', 'manager');
  const helen = await createUser('helen', 'admin');
  const staff = [amira, joel, tom, priya, helen];
  const office = {
    managerId: (await createUser('office-manager', 'manager')).id,
    adminId: (await createUser('office-admin', 'admin')).id,
  };

  for (const id of [`${idPrefix}port`, `${idPrefix}cable`]) {
    const assigneeIds = staff.map(user => user.id);
    const project = {...PROJECT_DETAILS, id, code: id, status: 'active', assigneeIds};
    await clock.trackIo(backend.putRecord(office.managerId, 'projects', project));
  }

  const devices = [
    new SimulatedDevice(environment, 'engineer-phone', [amira]),
    new SimulatedDevice(environment, 'manager-phone', [tom]),
    new SimulatedDevice(environment, 'vessel-tablet', [amira, joel]),
    new SimulatedDevice(environment, 'office-tablet', [priya, helen]),
  ];
  for (const device of devices) {
    await device.launchApp();
    await device.signIn(random.nextBoolean(0.7) ? device.logins[0] : device.logins.at(-1));
    device.network.faultRate = random.pickItem([0, 0.15, 0.4]);
  }
  return {...environment, devices, staff, office};
}
