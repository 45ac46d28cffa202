import {randomBytes} from 'node:crypto';

export const unique = () => randomBytes(5).toString('hex');

// An id begins with its entity, so that a record tells its own route.
const newId = entity => `${entity}_${unique()}`;

export const entityOf = id => id.split('_')[0];

export const pathOf = ({id}) => `/${entityOf(id)}/${id}`;

export const idsOf = records => records.map(record => record.id).sort();

/** A day in March 2025. */
export const march = day => `2025-03-${String(day).padStart(2, '0')}`;

/** A time of day, long past. */
export const at = time => `2025-04-01T${time}:00.000Z`;

export const newUser = (fields = {}) => ({
  id: newId('users'),
  name: `Person ${unique()}`,
  email: `${unique()}@example.com`,
  role: 'engineer',
  active: true,
  ...fields,
});

export const newProject = (fields = {}) => ({
  id: newId('projects'),
  code: `MS-${unique()}`,
  name: 'Approach channel survey',
  client: 'Northern Ports',
  site: 'MV Petrel',
  location: 'Moray Firth',
  startDate: march(1),
  status: 'planned',
  assigneeIds: [],
  ...fields,
});

export const newReport = (project, fields = {}) => ({
  id: newId('reports'),
  projectId: project.id,
  date: march(3),
  description: 'Multibeam lines 1 to 14',
  workSummary: 'Surveyed the outer channel',
  recommendations: 'Rerun line 9 at slack water',
  hours: 8,
  status: 'draft',
  ...fields,
});

/** Small enough to need no receipt. */
export const newExpense = (project, fields = {}) => ({
  id: newId('expenses'),
  projectId: project.id,
  date: march(3),
  category: 'other',
  amount: 12.5,
  currency: 'EUR',
  description: 'Harbour pass',
  receiptKeys: [],
  status: 'draft',
  ...fields,
});

export const newApplication = (fields = {}) => ({
  id: newId('card-applications'),
  type: 'credit',
  requestedLimit: 2000,
  justification: 'Hotels during mobilisation',
  status: 'submitted',
  ...fields,
});

export const newEntry = (fields = {}) => ({
  date: march(3),
  hours: 8,
  summary: 'Surveyed the outer channel',
  ...fields,
});

export const entryFor = ({id, date, hours, workSummary}) => ({
  date,
  hours,
  summary: workSummary,
  reportId: id,
});

export const newTimesheet = (project, fields = {}) => ({
  id: newId('timesheets'),
  projectId: project.id,
  periodStart: march(1),
  periodEnd: march(31),
  workSummary: 'Channel survey, first month',
  entries: [newEntry()],
  status: 'draft',
  ...fields,
});

export const newSignature = (sheet, role, imageKey) => ({
  id: newId('signatures'),
  timesheetId: sheet.id,
  role,
  signerName: 'Łukasz Nowak',
  imageKey,
  signedAt: at('12:00'),
  contentHash: sheet.contentHash,
});

export const newDeletionRequest = (fields = {}) => ({
  id: newId('deletion-requests'),
  status: 'open',
  ...fields,
});
