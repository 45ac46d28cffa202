import fc from 'fast-check';
import {admin, hire, manager} from '../../contract/support/firm';
import {writeOf} from '../../contract/support/person';
import {
  newApplication,
  newDeletionRequest,
  newExpense,
  newReport,
  newTimesheet,
  newUser,
} from '../../contract/support/records';
import {ROUTES} from '../../contract/support/routes';
import {activeProject, signatureBy} from '../../contract/support/work';
import {buildMalformedRequests} from '../support/malformed';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 10);

describe('malformed requests', () => {
  let user, records, mediaKey;

  beforeAll(async () => {
    user = await hire('manager');
    mediaKey = await user.uploadReceipt();
    const project = await activeProject();
    const [statusChange] = await manager.list('status-changes', {projectId: project.id});
    records = {
      users: await admin.save(newUser()),
      projects: await activeProject(),
      'status-changes': statusChange,
      reports: await user.save(newReport(project)),
      expenses: await user.save(newExpense(project, {receiptKeys: [mediaKey]})),
      'card-applications': await user.save(newApplication()),
      timesheets: await user.save(newTimesheet(project)),
      signatures: await signatureBy(user, await user.save(newTimesheet(project)), 'prepared_by'),
      'deletion-requests': await user.save(newDeletionRequest()),
    };
  });

  function buildValidRequest(route) {
    const [method, pattern] = route.split(' ');
    const record = records[pattern.split('/')[1]];
    const {email, password, refreshToken} = user;
    const postFields = {
      '/auth/login': {email, password},
      '/auth/refresh': {refreshToken},
      '/auth/password': {currentPassword: password, newPassword: password},
      '/batch': {
        calls: [
          {method: 'GET', path: '/me'},
          {...writeOf(records.projects), idempotencyKey: 'key', after: [0]},
        ],
      },
    };
    const contentType =
      route === 'POST /media' ? 'multipart/form-data; boundary=x' : 'application/json';
    return {
      method,
      path: pattern.replace('{id}', record?.id).replace('{key}', mediaKey),
      headers: {'Content-Type': contentType},
      fields: method === 'PUT' ? writeOf(record).body : postFields[pattern],
    };
  }

  // Logout runs last, since a request that is still valid ends the user's sign-in.
  const LOGOUT = 'POST /auth/logout';
  const routes = [...ROUTES.filter(route => route !== LOGOUT), LOGOUT];

  test.each(routes)('%s never returns a 5xx', async route => {
    const caller = route.includes('/users') ? admin : user;
    const requests = fc.sample(buildMalformedRequests(buildValidRequest(route)), {
      seed: SEED + routes.indexOf(route),
      numRuns: REQUESTS_PER_ROUTE,
    });
    expect((await caller.fetch('/me')).status).toBe(200);

    const serverErrors = [];
    for (const {path, ...init} of requests) {
      const {status, body} = await caller.fetch(path, init);
      if (status >= 500 || body.replies?.some(reply => reply.status >= 500)) {
        serverErrors.push({path, ...init});
      }
    }

    expect(serverErrors).toEqual([]);
  });
});
