import type {ProjectStatus} from '@leadline/domain';
import type {Person} from '../logins';
import {dateDaysAgo, type Story} from './story';

interface SampleProject {
  name: string;
  client: string;
  site: string;
  location: string;
  manager: Person;
  assigneeIds: Person[];
  daysAgo: [start: number, end?: number];
  steps: [status: ProjectStatus, daysAgo: number][];
}

const PROJECTS = {
  'MS-004': {
    name: 'Anchorage wreck search',
    client: 'East Coast Bunkering',
    site: 'MV Petrel',
    location: 'Fujairah anchorage, UAE',
    manager: 'tom',
    assigneeIds: ['amira', 'lukasz'],
    daysAgo: [210, 207],
    steps: [
      ['active', 210],
      ['completed', 200],
    ],
  },
  'MS-009': {
    name: 'Marina basin check survey',
    client: 'Pearl Quay Marinas',
    site: 'Launch Tern',
    location: 'Ras Al Khaimah, UAE',
    manager: 'priya',
    assigneeIds: ['joel'],
    daysAgo: [45, 42],
    steps: [['cancelled', 48]],
  },
  'MS-011': {
    name: 'Export cable route survey',
    client: 'Noordkust Wind BV',
    site: 'MV Fulmar',
    location: 'North Sea, off IJmuiden',
    manager: 'priya',
    assigneeIds: ['lukasz', 'amira'],
    daysAgo: [40, -35],
    steps: [
      ['active', 40],
      ['on_hold', 29],
      ['active', 13],
    ],
  },
  'MS-012': {
    name: 'Berth 7 dredging surveys',
    client: 'Al Sahil Dredging',
    site: 'Launch Tern',
    location: 'Shuaiba, Kuwait',
    manager: 'tom',
    assigneeIds: ['amira', 'joel'],
    daysAgo: [33, 7],
    steps: [
      ['active', 33],
      ['completed', 6],
    ],
  },
  'MS-013': {
    name: 'Outfall pipeline inspection',
    client: 'Coastal Water and Power',
    site: 'Outfall 2',
    location: 'Taweelah, UAE',
    manager: 'priya',
    assigneeIds: ['joel'],
    daysAgo: [16],
    steps: [
      ['active', 16],
      ['on_hold', 14],
    ],
  },
  'MS-014': {
    name: 'Harbour approach survey',
    client: 'Gulf Port Authority',
    site: 'MV Petrel',
    location: 'Jebel Ali, UAE',
    manager: 'tom',
    assigneeIds: ['amira', 'joel'],
    daysAgo: [24, -18],
    steps: [['active', 24]],
  },
  'MS-015': {
    name: 'Breakwater toe inspection',
    client: 'Gulf Port Authority',
    site: 'Launch Tern',
    location: 'Khor Fakkan, UAE',
    manager: 'tom',
    assigneeIds: ['amira'],
    daysAgo: [-21, -30],
    steps: [],
  },
} satisfies Record<string, SampleProject>;

export type ProjectCode = keyof typeof PROJECTS;
export type ProjectIds = Record<ProjectCode, string>;

const DAYS_PLANNED_AHEAD = 25;

function planProject(story: Story, code: string, sample: SampleProject): string {
  const {manager, daysAgo, steps, ...details} = sample;
  const [start, end] = daysAgo;
  const project = story.thread('projects').write([manager, start + DAYS_PLANNED_AHEAD, '10:20'], {
    ...details,
    code,
    startDate: dateDaysAgo(start),
    endDate: end === undefined ? null : dateDaysAgo(end),
  });
  steps.forEach(([status, day]) => project.write([manager, day, '07:35'], {status}));
  return project.id;
}

export function planProjects(story: Story): ProjectIds {
  return Object.fromEntries(
    Object.entries(PROJECTS).map(([code, sample]) => [code, planProject(story, code, sample)]),
  ) as ProjectIds;
}
