import {CARD_STEPS, CARD_TYPES, isOpenApplication, projectStatusChoices} from '@leadline/domain';
import {listByStatus, listOpenProjects, saveContent, saveDecision} from './saving';
import type {Action, Scenario} from './types';

export const PROJECT_DETAILS = {
  name: 'Harbour survey',
  client: 'Gulf Ports',
  startDate: '2025-01-01',
};

export const listManagedProjects = device =>
  device.user.role === 'manager' ? listOpenProjects(device) : [];

export const pickAssigneeIds = ({staff, random}: Scenario) =>
  staff.filter(() => random.nextBoolean(0.75)).map(user => user.id);

export const pickNextStatus = ({random}: Scenario, project) =>
  random.pickItem(projectStatusChoices(project.status).slice(1));

/** One of a few codes, so that projects collide. */
const pickProjectCode = ({idPrefix, random}: Scenario) => `${idPrefix}P${random.nextInteger(1, 5)}`;

const isOwnCard = (device, card) => card.userId === device.user.id;

export const PROJECT_ACTIONS: Action[] = [
  {
    name: 'create_project',
    weight: 1,
    listTargets: device => (device.user.role === 'manager' ? ['planned', 'active'] : []),
    run: (scenario, device, status) =>
      saveContent(scenario, device, 'projects', undefined, {
        ...PROJECT_DETAILS,
        code: pickProjectCode(scenario),
        assigneeIds: pickAssigneeIds(scenario),
        status,
      }),
  },
  {
    name: 'edit_project',
    weight: 2,
    listTargets: listManagedProjects,
    run: (scenario, device, project) =>
      saveContent(scenario, device, 'projects', project, {
        code: scenario.random.nextBoolean(0.3) ? pickProjectCode(scenario) : project.code,
        assigneeIds: scenario.random.nextBoolean(0.3)
          ? pickAssigneeIds(scenario)
          : project.assigneeIds,
      }),
  },
  {
    name: 'change_project_status',
    weight: 0.4,
    listTargets: listManagedProjects,
    run: (scenario, device, project) =>
      saveDecision(scenario, device, 'projects', project, {
        status: pickNextStatus(scenario, project),
      }),
  },
];

export const ACCOUNT_ACTIONS: Action[] = [
  {
    name: 'apply_for_card',
    weight: 1,
    run: (scenario, device) =>
      saveContent(scenario, device, 'card-applications', undefined, {
        type: scenario.random.pickItem(CARD_TYPES),
        requestedLimit: 500,
        vehicleReg: 'AB12 CDE',
      }),
  },
  {
    name: 'edit_card',
    weight: 1,
    listTargets: device =>
      listByStatus(device, 'card-applications', 'submitted').filter(card =>
        isOwnCard(device, card),
      ),
    run: (scenario, device, card) => saveContent(scenario, device, 'card-applications', card, {}),
  },
  {
    name: 'cancel_card',
    weight: 0.6,
    listTargets: device =>
      device
        .listRecords('card-applications')
        .filter(card => isOpenApplication(card) && isOwnCard(device, card)),
    run: (scenario, device, card) =>
      saveDecision(scenario, device, 'card-applications', card, {status: 'cancelled'}),
  },
  {
    name: 'process_card',
    weight: 5,
    listTargets: device =>
      device
        .listRecords('card-applications')
        .filter(card => isOpenApplication(card) && !isOwnCard(device, card)),
    run: (scenario, device, card) =>
      saveDecision(scenario, device, 'card-applications', card, {
        status: scenario.random.pickItem(CARD_STEPS[card.status]),
        last4: '4821',
      }),
  },
  {
    name: 'rename_user',
    weight: 0.5,
    listTargets: device =>
      device.user.role === 'admin' ? device.listRecords('users').filter(user => user.active) : [],
    run: (scenario, device, user) => saveContent(scenario, device, 'users', user, {}),
  },
];
