import {
  deleteDraft,
  listByStatus,
  listOpenProjects,
  pickDate,
  saveContent,
  saveDecision,
} from './saving';
import type {Action} from './types';

const listOwnReports = (device, ...statuses) =>
  listByStatus(device, 'reports', ...statuses).filter(({authorId}) => authorId === device.user.id);

export const listEditableReports = device => listOwnReports(device, 'draft', 'reopened');

export const REPORT_ACTIONS: Action[] = [
  {
    name: 'create_report',
    weight: 2,
    listTargets: listOpenProjects,
    run: (scenario, device, project) =>
      saveContent(scenario, device, 'reports', undefined, {
        projectId: project.id,
        date: pickDate(scenario, device),
        description: 'Multibeam survey',
        hours: 8,
        status: scenario.random.nextBoolean(0.2) ? 'submitted' : 'draft',
      }),
  },
  {
    name: 'edit_report',
    weight: 4,
    listTargets: listEditableReports,
    run: (scenario, device, report) => saveContent(scenario, device, 'reports', report, {}),
  },
  {
    name: 'move_report',
    weight: 1,
    listTargets: listEditableReports,
    run: (scenario, device, report) =>
      saveContent(scenario, device, 'reports', report, {
        projectId: scenario.random.pickItem(listOpenProjects(device))?.id ?? report.projectId,
        date: pickDate(scenario, device),
      }),
  },
  {
    name: 'submit_report',
    weight: 2,
    listTargets: listEditableReports,
    run: (scenario, device, report) =>
      saveDecision(scenario, device, 'reports', report, {status: 'submitted'}),
  },
  {
    name: 'reopen_report',
    weight: 2,
    listTargets: device =>
      device.user.role === 'manager' ? listByStatus(device, 'reports', 'submitted') : [],
    run: (scenario, device, report) =>
      saveDecision(scenario, device, 'reports', report, {status: 'reopened'}),
  },
  {
    name: 'delete_report',
    weight: 0.6,
    listTargets: device => listOwnReports(device, 'draft'),
    run: (scenario, device, report) => deleteDraft(scenario, device, 'reports', report),
  },
];
