import {sha256} from '../support/files';
import {colleague, owner} from '../support/firm';
import {entryFor, march, newEntry, newReport, newTimesheet} from '../support/records';
import {attempt, errorAt} from '../support/refusals';
import {activeProject} from '../support/work';

describe('timesheets', () => {
  let project;
  const sheetWith = (...entries) => newTimesheet(project, {entries: entries.map(newEntry)});
  const report = (author, fields?) =>
    author.save(newReport(project, {status: 'submitted', ...fields}));

  beforeEach(async () => {
    project = await activeProject();
  });

  test('reports of 8, 7.5 and 6 hours total 21.5, each under its author’s name', async () => {
    const reports = [
      await report(owner, {date: march(3), hours: 8}),
      await report(owner, {date: march(4), hours: 7.5}),
      await report(colleague, {date: march(4), hours: 6}),
    ];

    const sheet = await owner.save(sheetWith(...reports.map(entryFor)));

    expect(sheet.totalHours).toBe(21.5);
    expect(sheet.entries).toEqual(
      [owner, owner, colleague].map(({id: personId, name: personName}, index) => ({
        ...entryFor(reports[index]),
        kind: 'work',
        personId,
        personName,
      })),
    );
  });

  test('7.1 and 8.2 total exactly 15.3, whatever total is sent', async () => {
    const sheet = await owner.save(sheetWith({hours: 7.1}, {hours: 8.2}), {totalHours: 99});

    expect((await owner.find(sheet)).totalHours).toBe(15.3);
  });

  test('the server fills the heading only when it is absent', async () => {
    const {firm} = await owner.get('/me');
    const {heading} = await owner.save(newTimesheet(project));
    const fromSea = {...heading, projectName: 'As it was last month'};

    expect(heading).toEqual({
      firmName: firm.name,
      firmAddress: firm.address,
      projectCode: project.code,
      projectName: project.name,
      client: project.client,
      site: project.site,
      location: project.location,
    });
    expect((await owner.save(newTimesheet(project, {heading: fromSea}))).heading).toEqual(fromSea);
  });

  test('the content hash can be recomputed from the stored sheet, as the docs describe', async () => {
    const sheet = await owner.find(
      await owner.save(sheetWith({hours: 7.1, summary: 'Łukasz & "佐藤"\n🌊', kind: 'travel'}), {
        clientReference: 'PO 4471',
        contentHash: '0'.repeat(64),
      }),
    );

    const {firmName, firmAddress} = sheet.heading;
    const encoding = JSON.stringify([
      'leadline-timesheet',
      1,
      sheet.id,
      project.id,
      [
        firmName,
        firmAddress,
        project.code,
        project.name,
        project.client,
        project.site,
        project.location,
      ],
      'PO 4471',
      '2025-03-01',
      '2025-03-31',
      sheet.workSummary,
      [['2025-03-03', owner.id, owner.name, 'travel', 710, sheet.entries[0].summary, null]],
      710,
    ]);
    expect(sheet.contentHash).toBe(sha256(encoding));
  });

  test('a period runs forwards for at most 31 days', async () => {
    for (const periodEnd of ['2025-04-01', '2025-02-28']) {
      const reply = await attempt(owner, newTimesheet(project, {periodEnd}));
      expect(reply).toMatchObject(errorAt('periodEnd'));
    }
    const oneDay = {periodStart: march(3), periodEnd: march(3)};
    expect(await owner.save(newTimesheet(project, oneDay))).toMatchObject(oneDay);
  });

  test.each([
    ['hours', 24.01],
    ['hours', -0.5],
    ['hours', 1.005],
    ['date', '2025-02-28'],
    ['date', '2025-04-01'],
    ['kind', 'leave'],
    ['personId', 'nobody'],
  ])('an entry whose %s is %j is refused', async (field, value) => {
    const reply = await attempt(owner, sheetWith({date: march(9)}, {[field]: value}));

    expect(reply).toMatchObject(errorAt(`entries.1.${field}`));
  });

  test('one person’s entries for a day come to at most 24 hours', async () => {
    const fullDay = [{hours: 15.9}, {hours: 8.1, kind: 'standby'}];

    const tooLong = await attempt(owner, sheetWith(...fullDay, {hours: 0.01}));
    const shared = await owner.save(sheetWith(...fullDay, {hours: 24, personId: colleague.id}));

    expect(tooLong).toMatchObject(errorAt('entries.2.hours'));
    expect(shared.totalHours).toBe(48);
  });

  test('620 entries keep their order, and one more is refused', async () => {
    const entries = Array.from({length: 621}, (_, index) => ({
      date: march(31 - (index % 31)),
      hours: 0.1,
      summary: `Line ${index}`,
    }));

    const sheet = await owner.save(sheetWith(...entries.slice(1)));

    expect(await owner.find(sheet)).toMatchObject({entries: entries.slice(1), totalHours: 62});
    expect(await attempt(owner, sheetWith(...entries))).toMatchObject(errorAt('entries'));
  });

  test('a report is listed once, and only on its own project’s sheets', async () => {
    const entry = entryFor(await report(owner));
    const elsewhere = newTimesheet(await activeProject(), {entries: [entry]});

    const twice = await attempt(owner, sheetWith(entry, entry));

    expect(twice).toMatchObject(errorAt('entries.1.reportId'));
    expect(await attempt(owner, elsewhere)).toMatchObject(errorAt('entries.0.reportId'));
  });

  test('a timesheet stays on its project', async () => {
    const sheet = await owner.save(newTimesheet(project));
    const {id: projectId} = await activeProject();

    expect(await attempt(owner, sheet, {projectId})).toMatchObject(errorAt('projectId'));
  });
});
