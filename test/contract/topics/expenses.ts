import {admin, manager, owner, secondManager} from '../support/firm';
import {at, newExpense} from '../support/records';
import {attempt, conflictWith, errorAt, FORBIDDEN, race} from '../support/refusals';
import {activeProject} from '../support/work';

const APPROVAL = {status: 'approved'};
const REJECTION = {status: 'rejected', rejectReason: 'The receipt is unreadable'};

describe('expenses', () => {
  let project;
  const claim = (fields?) => newExpense(project, {status: 'submitted', ...fields});
  const rejected = async () => manager.save(await owner.save(claim()), REJECTION);

  beforeAll(async () => {
    project = await activeProject([owner, admin]);
  });

  test.each([
    [0.01, 'EUR'],
    [1234.56, 'EUR'],
    [100000, 'EUR'],
    [12.345, 'KWD'],
    [1250, 'JPY'],
  ])('%d %s is kept exactly', async (amount, currency) => {
    const expense = await owner.save(newExpense(project, {amount, currency}));

    expect(await manager.find(expense)).toMatchObject({amount, currency, userId: owner.id});
  });

  test.each([
    [{amount: 0}, 'amount'],
    [{amount: -5}, 'amount'],
    [{amount: 100000.01}, 'amount'],
    [{amount: 100001, currency: 'JPY'}, 'amount'],
    [{amount: 12.345}, 'amount'],
    [{amount: 1500.5, currency: 'JPY'}, 'amount'],
    [{amount: 1.2345, currency: 'KWD'}, 'amount'],
    [{amount: '12,50'}, 'amount'],
    [{currency: 'ZZZ'}, 'currency'],
    [{category: 'gifts'}, 'category'],
    [{paidWith: 'cheque'}, 'paidWith'],
  ])('%j is refused', async (fields, field) => {
    expect(await attempt(owner, newExpense(project, fields))).toMatchObject(errorAt(field));
  });

  test('a currency is read whatever its case', async () => {
    expect((await owner.save(newExpense(project, {currency: ' usd '}))).currency).toBe('USD');
  });

  test('the claimant paid unless it says otherwise, and a write that omits the payer keeps it', async () => {
    const expense = await owner.save(newExpense(project));
    const byCard = await owner.save(expense, {paidWith: 'petrol_card'});

    expect(expense.paidWith).toBe('own');
    expect((await owner.save(byCard, {paidWith: undefined})).paidWith).toBe('petrol_card');
  });

  test.each([
    {category: 'other', amount: 20},
    {category: 'other', amount: 20, currency: 'JPY'},
    ...['travel', 'materials', 'accommodation', 'meals', 'fuel'].map(category => ({category})),
  ])('%j can be a draft, but is submitted only with a receipt', async fields => {
    const draft = await owner.save(newExpense(project, fields));
    const status = 'submitted';

    expect(await attempt(owner, draft, {status})).toMatchObject(errorAt('receiptKeys'));
    const receiptKeys = [await owner.uploadReceipt()];
    expect(await owner.save(draft, {status, receiptKeys})).toMatchObject({status, receiptKeys});
  });

  test('“other” at 19.99 needs no receipt', async () => {
    expect(await owner.save(claim({amount: 19.99}))).toMatchObject({status: 'submitted'});
  });

  test('five receipts keep their order, and a sixth is refused', async () => {
    const six = await Promise.all(Array.from({length: 6}, () => owner.uploadReceipt()));

    const expense = await owner.save(claim({receiptKeys: six.slice(1)}));

    expect((await manager.find(expense)).receiptKeys).toEqual(six.slice(1));
    expect(await attempt(owner, claim({receiptKeys: six}))).toMatchObject(errorAt('receiptKeys'));
  });

  test('a rejection needs a reason, which the claimant then sees', async () => {
    const expense = await owner.save(claim());

    for (const rejectReason of [undefined, '', ' \n ']) {
      const reply = await attempt(manager, expense, {status: 'rejected', rejectReason});
      expect(reply).toMatchObject(errorAt('rejectReason'));
    }
    await manager.save(expense, REJECTION);
    expect(await owner.find(expense)).toMatchObject({...REJECTION, reviewerId: manager.id});
  });

  test('a rejected expense can be edited but not deleted, and keeps its reason', async () => {
    const edited = await owner.save(await rejected(), {amount: 11});

    expect(edited).toMatchObject({...REJECTION, amount: 11});
    expect(await owner.delete(edited)).toMatchObject(conflictWith(edited));
  });

  test('resubmitting clears the reason, and the history keeps it', async () => {
    const expense = await owner.save(await rejected(), {status: 'submitted'});

    expect(expense).toMatchObject({status: 'submitted', rejectReason: null, reviewerId: null});
    expect(await owner.history(expense)).toMatchObject([
      {event: 'submitted', byUserId: owner.id},
      {event: 'rejected', byUserId: manager.id, record: REJECTION},
      {event: 'submitted', byUserId: owner.id},
    ]);
  });

  test('a submitted or approved expense cannot be edited, withdrawn or deleted', async () => {
    const waiting = await owner.save(claim());
    const approved = await manager.save(await owner.save(claim()), APPROVAL);

    for (const expense of [waiting, approved]) {
      expect(await attempt(owner, expense, {amount: 19})).toMatchObject(conflictWith(expense));
      expect(await attempt(owner, expense, {status: 'draft'})).toMatchObject(conflictWith(expense));
      expect(await owner.delete(expense)).toMatchObject(conflictWith(expense));
    }
  });

  test.each([APPROVAL, REJECTION])('a late submission does not undo %j', async decision => {
    const draft = await owner.save(newExpense(project), {updatedAt: at('08:00')});
    const waiting = await owner.save(draft, {status: 'submitted', updatedAt: at('09:00')});
    const decided = await manager.save(waiting, {...decision, updatedAt: at('10:00')});

    const reply = await attempt(owner, draft, {status: 'submitted', updatedAt: at('11:00')});

    expect(reply).toMatchObject(conflictWith(decided));
  });

  test('of two decisions at the same moment, the second is told of the first', async () => {
    const expense = await owner.save(claim());

    const [won, lost] = await race(
      [manager, expense, APPROVAL],
      [secondManager, expense, REJECTION],
    );

    expect(lost).toMatchObject(conflictWith(won.body));
    expect(await owner.find(expense)).toEqual(won.body);
  });

  test('a decision is not changed even by a manager who has seen it', async () => {
    const approved = await manager.save(await owner.save(claim()), APPROVAL);

    expect(await attempt(manager, approved, REJECTION)).toMatchObject(conflictWith(approved));
  });

  test('an approval never applies to a version that the reviewer did not see', async () => {
    const seen = await owner.save(claim());
    const sentBack = await secondManager.save(seen, REJECTION);
    const dearer = await owner.save(sentBack, {status: 'submitted', amount: 19});

    for (const basis of [{}, {amount: 19}, {baseVersion: undefined}]) {
      const reply = await attempt(manager, seen, {...APPROVAL, ...basis});
      expect(reply).toMatchObject(conflictWith(dearer));
    }
  });

  test.each([{amount: 1}, {paidWith: 'credit_card'}])('a reviewer cannot set %j', async changes => {
    const expense = await owner.save(claim());

    expect(await attempt(manager, expense, {...APPROVAL, ...changes})).toMatchObject(FORBIDDEN);
  });

  test('an administrator’s claim is reviewed by a manager, not by themselves', async () => {
    const expense = await admin.save(claim());

    expect(await attempt(admin, expense, APPROVAL)).toMatchObject(FORBIDDEN);
    expect(await manager.save(expense, APPROVAL)).toMatchObject({reviewerId: manager.id});
  });
});
