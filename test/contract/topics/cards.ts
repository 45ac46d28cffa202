import {admin, colleague, owner, withSecondAdmin} from '../support/firm';
import {newApplication} from '../support/records';
import {attempt, conflictWith, errorAt, FORBIDDEN, race} from '../support/refusals';
import {
  activeProject,
  applicationAt,
  cancelOpenApplications,
  stepTo,
  whoSets,
} from '../support/work';

const STEPS = {
  submitted: ['under_review', 'rejected', 'cancelled'],
  under_review: ['approved', 'rejected', 'cancelled'],
  approved: ['issued', 'cancelled'],
  rejected: [],
  issued: [],
  cancelled: [],
};

const PETROL = {type: 'petrol', vehicleReg: 'SV25 KLM'};

describe('card applications', () => {
  beforeEach(() => cancelOpenApplications());

  test.each([
    [{type: 'petrol'}, 'vehicleReg'],
    [{type: 'petrol', vehicleReg: '  '}, 'vehicleReg'],
    [{type: 'debit'}, 'type'],
    [{requestedLimit: 0}, 'requestedLimit'],
    [{justification: ' '}, 'justification'],
    [{justification: 'To replace 4111-1111-1111-1111'}, 'justification'],
  ])('%j is refused', async (fields, field) => {
    expect(await attempt(owner, newApplication(fields))).toMatchObject(errorAt(field));
  });

  test('the project, if there is one, is one of the applicant’s', async () => {
    const [theirs, other] = [await activeProject(), await activeProject([colleague])];
    const application = newApplication({...PETROL, projectId: theirs.id});

    expect(await attempt(owner, application, {projectId: other.id})).toMatchObject(FORBIDDEN);
    expect(await owner.save(application)).toMatchObject({...application, userId: owner.id});
  });

  test.each(Object.entries(STEPS))('from %s it moves only to %j', async (from, allowed) => {
    const application = await applicationAt(from);
    for (const to of Object.keys(STEPS).filter(other => ![from, ...allowed].includes(other))) {
      const {status} = await attempt(whoSets(to), application, stepTo(to));
      expect([409, 422]).toContain(status);
    }
    for (const to of allowed) {
      const moved = await whoSets(to).save(await applicationAt(from), stepTo(to));
      expect(moved).toMatchObject(stepTo(to));
    }
  });

  test.each(['submitted', 'under_review', 'approved'])(
    'one that is %s blocks another of its type only',
    async status => {
      const open = await applicationAt(status);

      expect(await attempt(owner, newApplication())).toMatchObject(conflictWith(open));
      expect(await owner.save(newApplication(PETROL))).toMatchObject(PETROL);
    },
  );

  test.each(['rejected', 'issued', 'cancelled'])('one that is %s blocks nothing', async status => {
    await applicationAt(status);

    expect(await owner.save(newApplication())).toMatchObject({status: 'submitted'});
  });

  test('of two sent at the same moment, one is stored', async () => {
    const [won, lost] = await race([owner, newApplication()], [owner, newApplication()]);

    expect(lost).toMatchObject(conflictWith(won.body));
  });

  test('issuing takes exactly four digits, and no longer number', async () => {
    const approved = await applicationAt('approved');
    const issue = fields => attempt(admin, approved, {...stepTo('issued'), ...fields});

    for (const last4 of [undefined, '123', '12345', '12a4', '4111111111111111']) {
      expect(await issue({last4})).toMatchObject(errorAt('last4'));
    }
    expect(await issue({adminNote: '4111 1111 1111 1111'})).toMatchObject(errorAt('adminNote'));
  });

  test('an administrator adds a note, and cannot alter what was asked for', async () => {
    const application = await applicationAt('submitted');
    const step = {status: 'under_review', adminNote: 'Asked the bank'};

    await admin.save(application, {...step, requestedLimit: 1, userId: colleague.id});

    expect(await owner.find(application)).toMatchObject({...step, requestedLimit: 2000});
  });

  test('a step is refused when the application changed after the administrator read it', async () => {
    const original = await applicationAt('submitted');
    const edited = await owner.save(original, {requestedLimit: 90000});

    const response = await attempt(admin, original, {
      ...stepTo('under_review'),
      updatedAt: '9000-01-01T00:00:00.000Z',
    });

    expect(response).toMatchObject(conflictWith(edited));
  });

  test('a late cancellation does not undo an issued card', async () => {
    const approved = await applicationAt('approved');
    const issued = await admin.save(approved, stepTo('issued'));

    expect(await attempt(owner, approved, stepTo('cancelled'))).toMatchObject(conflictWith(issued));
  });

  test('an administrator processes their own only when there is no other', async () => {
    let own = await admin.save(newApplication(PETROL));

    await withSecondAdmin(async other => {
      expect(await attempt(admin, own, stepTo('under_review'))).toMatchObject(FORBIDDEN);
      own = await other.save(own, stepTo('under_review'));
    });

    expect(await admin.save(own, stepTo('approved'))).toMatchObject({status: 'approved'});
  });
});
