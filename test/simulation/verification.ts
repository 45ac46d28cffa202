import {writeFromOffice} from './actions/faults';
import {getAuthor} from './actions/saving';
import type {Scenario} from './actions/types';
import type {Login} from './backends/types';
import {findUndoneDecisions} from './oracle/decisions';
import {findCacheDifferences, findFileDifferences, findStuckItems} from './oracle/deviceContents';
import {findDuplicates} from './oracle/duplicates';
import {findLostSaves} from './oracle/durability';
import {readServerSnapshot} from './oracle/serverSnapshot';
import type {SimulatedDevice} from './simulatedDevice';

const POLL_INTERVAL_MS = 500;
const SYNC_TIMEOUT_MS = 20 * 60_000;

async function clearFaults(scenario: Scenario): Promise<void> {
  const {devices, staff, backend, clock} = scenario;
  const {users} = await clock.trackIo(backend.readTables());
  for (const {id} of staff.filter(user => !users[user.id].active)) {
    await writeFromOffice(scenario, 'users', {id, active: true});
  }
  devices.forEach(device => device.clearFaults());
  await Promise.all(devices.map(device => device.launchApp()));
}

function isSyncPending(device: SimulatedDevice): boolean {
  if (device.phaseName !== 'signedIn') {
    return false;
  }
  const {isSyncing, isOnline, fault} = device.workspace.store.getState().link;
  return isSyncing || !isOnline || fault !== null || findStuckItems(device).length > 0;
}

/** Does not call `syncNow`: the store's own retries must empty the outbox. */
async function waitUntilSynced({clock}: Scenario, device: SimulatedDevice): Promise<void> {
  const deadline = clock.now + SYNC_TIMEOUT_MS;
  while (isSyncPending(device)) {
    if (clock.now > deadline) {
      throw new Error(`sync timeout: ${device.name} ${findStuckItems(device).join()}`);
    }
    await clock.sleep(POLL_INTERVAL_MS);
  }
}

async function verifyCache({clock, backend}: Scenario, device: SimulatedDevice) {
  return findCacheDifferences(device, await clock.trackIo(backend.readTables()));
}

/** Checks the signed-in user's cache and files, and journals what their sync screen shows. */
async function verifyWorkspace(scenario: Scenario, device: SimulatedDevice): Promise<string[]> {
  await waitUntilSynced(scenario, device);
  const {items, notices} = device.stored.outbox;
  [...items, ...notices].forEach(source => scenario.journal.addProblem(getAuthor(device), source));
  return [
    ...(await verifyCache(scenario, device)),
    ...findFileDifferences(device, scenario.journal),
  ];
}

/** Checks the cache that went through the faults, first in memory and then as stored. */
async function verifyCurrentUser(scenario: Scenario, device: SimulatedDevice): Promise<string[]> {
  await device.workspace?.syncNow();
  await waitUntilSynced(scenario, device);
  if (device.phaseName !== 'signedIn') {
    return [];
  }
  const memoryViolations = await verifyCache(scenario, device);
  device.killApp();
  await device.launchApp();
  return [...memoryViolations, ...(await verifyWorkspace(scenario, device))];
}

async function verifyOtherUser(scenario: Scenario, device: SimulatedDevice, login: Login) {
  await device.launcher.signOut();
  await device.signIn(login);
  return verifyWorkspace(scenario, device);
}

/** Clears every fault, lets each user of each device sync, and returns the invariant violations. */
export async function verifyInvariants(scenario: Scenario): Promise<string[]> {
  const {devices, journal, clock, logEvent} = scenario;
  await clearFaults(scenario);
  await Promise.all(devices.map(device => waitUntilSynced(scenario, device)));
  await Promise.all(devices.map(device => device.network.waitForDelayedRequests()));

  const violations = [];
  for (const device of devices) {
    violations.push(...(await verifyCurrentUser(scenario, device)));
  }
  for (const device of devices) {
    const currentUserId = device.workspace && device.user.id;
    for (const login of [...device.usedLogins].filter(({id}) => id !== currentUserId)) {
      violations.push(...(await verifyOtherUser(scenario, device, login)));
    }
  }
  for (const {kind, deviceName, entity, id, code} of journal.problems) {
    logEvent(`shown/${kind}`, `${deviceName} ${entity} ${id} ${code}`);
  }

  const server = await clock.trackIo(readServerSnapshot(scenario));
  return [
    ...violations,
    ...findLostSaves(journal, server),
    ...findDuplicates(journal, server),
    ...findUndoneDecisions(journal, server),
  ];
}
