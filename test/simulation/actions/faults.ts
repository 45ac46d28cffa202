import {DAY_MS, isOpenProject, ROLES} from '@leadline/domain';
import {pickAssigneeIds, pickNextStatus} from './administration';
import {ALL_PHASES, type Action, type Scenario} from './types';

const YEAR_MS = 365 * DAY_MS;
const CLOCK_ERRORS_MS = [0, 0, -3 * YEAR_MS, 4 * YEAR_MS, -3_600_000, 3_600_000];

/** Writes directly to the backend as one of the `office` users, without network faults. */
export function writeFromOffice(scenario: Scenario, entity: 'users' | 'projects', fields) {
  const {office, journal, backend, clock, logEvent} = scenario;
  const userId = entity === 'users' ? office.adminId : office.managerId;
  const details = {entity, id: fields.id, fields, markers: [], isConfirmed: false};
  journal.saves.push({kind: 'decision', deviceName: 'office', userId, ...details});
  logEvent('save/from_office', JSON.stringify(fields));
  return clock.trackIo(backend.putRecord(userId, entity, fields));
}

async function listServerProjects({backend, clock, idPrefix}: Scenario) {
  const {projects} = await clock.trackIo(backend.readTables());
  return Object.values(projects).filter(project => project.id.startsWith(idPrefix));
}

function expireTokens({backend, clock, random, staff}: Scenario, kind: 'access' | 'refresh') {
  return clock.trackIo(backend.expireTokens(kind, random.pickItem(staff).id));
}

const ACTIONS: Action[] = [
  {
    name: 'disconnect',
    weight: 4,
    run: (_scenario, device) => device.phone.setConnected(false),
  },
  {
    name: 'reconnect',
    weight: 9,
    listTargets: ({phone}) => (phone.isConnected ? [] : [phone]),
    run: (_scenario, _device, phone) => phone.setConnected(true),
  },
  {
    name: 'change_link_quality',
    weight: 2,
    run({random}, device) {
      device.network.faultRate = random.pickItem([0, 0.2, 0.6]);
    },
  },
  {
    name: 'change_storage_reliability',
    weight: 2,
    run({random}, device) {
      device.failureRates = {read: random.pickItem([0, 0.1]), write: random.pickItem([0, 0, 0.15])};
    },
  },
  {
    name: 'schedule_kill',
    weight: 5,
    run({random}, device) {
      device.writesUntilKill = random.nextInteger(0, 10);
    },
  },
  {
    name: 'set_device_clock',
    weight: 2,
    run({random, logEvent}, device) {
      device.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
      if (Math.abs(device.clockErrorMs) > YEAR_MS) {
        logEvent('fault/clock_wrong_by_years', `${device.name} ${device.clockErrorMs}`);
      }
    },
  },
  {
    name: 'suspend_devices',
    weight: 0.7,
    run({clock, random}) {
      clock.now += random.pickItem([20 * 60_000, DAY_MS, 8 * DAY_MS]);
    },
  },
  {name: 'expire_access_tokens', weight: 1.5, run: scenario => expireTokens(scenario, 'access')},
  {name: 'expire_refresh_tokens', weight: 0.5, run: scenario => expireTokens(scenario, 'refresh')},
  {
    name: 'change_role',
    weight: 1,
    run(scenario) {
      const {random, staff} = scenario;
      const fields = {id: random.pickItem(staff).id, role: random.pickItem(ROLES)};
      return writeFromOffice(scenario, 'users', fields);
    },
  },
  {
    name: 'deactivate_user',
    weight: 0.3,
    run(scenario) {
      const {id} = scenario.random.pickItem(scenario.staff);
      return writeFromOffice(scenario, 'users', {id, active: false});
    },
  },
  {
    name: 'restore_accounts',
    weight: 3,
    async run(scenario) {
      const {users} = await scenario.clock.trackIo(scenario.backend.readTables());
      for (const {id, role} of scenario.staff) {
        if (!users[id].active || users[id].role !== role) {
          await writeFromOffice(scenario, 'users', {id, role, active: true});
        }
      }
    },
  },
  {
    name: 'change_assignments',
    weight: 2,
    async run(scenario) {
      const {id} = scenario.random.pickItem(await listServerProjects(scenario));
      await writeFromOffice(scenario, 'projects', {id, assigneeIds: pickAssigneeIds(scenario)});
    },
  },
  {
    name: 'change_project_status_from_office',
    weight: 0.5,
    async run(scenario) {
      const project = scenario.random.pickItem(await listServerProjects(scenario));
      if (isOpenProject(project)) {
        const status = pickNextStatus(scenario, project);
        await writeFromOffice(scenario, 'projects', {id: project.id, status});
      }
    },
  },
];

export const FAULT_ACTIONS = ACTIONS.map(action => ({...action, phases: ALL_PHASES}));
