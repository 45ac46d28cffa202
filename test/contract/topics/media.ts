import {formWith, newJpeg, newPdf, newPng, sha256} from '../support/files';
import {colleague, manager, owner} from '../support/firm';
import {newExpense, newSignature} from '../support/records';
import {attempt, errorAt, NOT_FOUND, refusal} from '../support/refusals';
import {activeProject, timesheetAt} from '../support/work';

const NOT_YOURS = refusal(422, {code: 'file_missing'});

describe('media', () => {
  let project;
  const expenseWith = key => newExpense(project, {receiptKeys: [key]});

  beforeAll(async () => {
    project = await activeProject();
  });

  test.each([
    ['jpg', 'image/jpeg', newJpeg],
    ['png', 'image/png', newPng],
    ['pdf', 'application/pdf', newPdf],
  ])(
    'a %s is kept whole under its hash, however often it is sent',
    async (extension, type, make) => {
      const bytes = await make();
      const key = `${sha256(bytes)}.${extension}`;

      const replies = await Promise.all([1, 2].map(() => owner.upload(bytes, type)));

      expect(replies).toMatchObject(Array(2).fill({status: 200, body: {key}}));
      expect(await owner.fetch(`/media/${key}`)).toEqual({status: 200, type, body: bytes});
    },
  );

  test('the type is judged from the bytes', async () => {
    const page = Buffer.from('<script>alert(1)</script>');

    const unlabelled = await owner.upload(await newPng(), 'application/octet-stream');

    expect(unlabelled.body.key).toMatch(/\.png$/);
    expect(await owner.upload(page, 'image/jpeg')).toMatchObject(refusal(415));
  });

  test('a file that is empty or over 10 MB is refused and not kept', async () => {
    const huge = Buffer.concat([await newJpeg()], 10 * 1024 * 1024 + 1);

    expect(await owner.upload(Buffer.alloc(0), 'image/jpeg')).toMatchObject(refusal(422));
    expect(await owner.upload(huge, 'image/jpeg')).toMatchObject(refusal(413));
    expect(await owner.fetch(`/media/${sha256(huge)}.jpg`)).toMatchObject(NOT_FOUND);
  });

  test('the file must be in the field “file”', async () => {
    const body = formWith(await newJpeg(), 'image/jpeg', 'photo');

    expect(await owner.fetch('/media', {method: 'POST', body})).toMatchObject(refusal(400));
  });

  test('a file is attached only by someone who uploaded it', async () => {
    const bytes = await newJpeg();
    const expense = expenseWith(`${sha256(bytes)}.jpg`);
    expect(await attempt(owner, expense)).toMatchObject(NOT_YOURS);

    await colleague.upload(bytes, 'image/jpeg');
    expect(await attempt(owner, expense)).toMatchObject(NOT_YOURS);

    await owner.upload(bytes, 'image/jpeg');
    expect(await owner.save(expense)).toMatchObject(expense);
  });

  test('being able to read a drawn signature is no right to sign with it', async () => {
    const {sheet, signatures} = await timesheetAt('approved', project);

    const reply = await attempt(owner, newSignature(sheet, 'customer', signatures[1].imageKey));

    expect(reply).toMatchObject(NOT_YOURS);
  });

  test('a receipt is an image', async () => {
    for (const key of [await owner.uploadPdf(), '../receipt.jpg']) {
      expect(await attempt(owner, expenseWith(key))).toMatchObject(errorAt('receiptKeys.0'));
    }
  });

  test('a replaced receipt stays readable if it was ever submitted', async () => {
    const [blurred, refused] = [await owner.uploadReceipt(), await owner.uploadReceipt()];
    const draft = await owner.save(expenseWith(blurred));
    const claim = await owner.save(draft, {status: 'submitted', receiptKeys: [refused]});
    const rejected = await manager.save(claim, {status: 'rejected', rejectReason: 'Not a receipt'});

    await owner.save(rejected, {receiptKeys: []});

    expect(await manager.fetch(`/media/${blurred}`)).toMatchObject(NOT_FOUND);
    expect((await manager.fetch(`/media/${refused}`)).status).toBe(200);
  });

  test('a file on two records is readable until both are gone', async () => {
    const key = await owner.uploadReceipt();
    const drafts = [await owner.save(expenseWith(key)), await owner.save(expenseWith(key))];

    await owner.delete(drafts[0]);
    expect((await manager.fetch(`/media/${key}`)).status).toBe(200);

    await owner.delete(drafts[1]);
    expect(await manager.fetch(`/media/${key}`)).toMatchObject(NOT_FOUND);
  });
});
