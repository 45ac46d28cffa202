import {Problem} from '../problems';
import {invalidField, Refusal} from '../refusal';
import type {Facts} from '../writing/facts';
import {pick, type Write} from '../writing/write';
import {reportIdsOf, type Timesheet, type TimesheetInput} from './timesheet';
import {entryProblems, headingFor, type TimesheetContent} from './timesheetContent';
import {FORMER_STAFF_NAME, isErased} from './user';

export type TimesheetWrite = Write<Timesheet, TimesheetInput>;

const byId = <R extends {id: string}>(records: R[]) =>
  new Map<string | null, R>(records.map(record => [record.id, record]));

async function headingOf({input, current, facts, firm}: TimesheetWrite) {
  const given = input.heading ?? current?.heading;
  if (given && current) {
    return given;
  }
  const project = await facts.get('projects', input.projectId);
  if (!project) {
    throw invalidField('projectId', 'not_found');
  }
  return given ?? headingFor(firm, project);
}

/** The content that a write asks for, with what it leaves out filled in. */
export async function proposedContent(write: TimesheetWrite): Promise<TimesheetContent> {
  const {id, actor, input, current, facts} = write;
  const unnamed = input.entries.filter(entry => !entry.personId);
  const reports = byId(await facts.getMany('reports', reportIdsOf({entries: unnamed})));
  const entries = input.entries.map(entry => ({
    ...entry,
    personId:
      entry.personId ?? reports.get(entry.reportId)?.authorId ?? current?.ownerId ?? actor.id,
  }));
  const nameless = entries.flatMap(entry => (entry.personName ? [] : entry.personId));
  // Names already on the sheet come last and win, so that renaming a user changes no content.
  const names = new Map([
    ...(await facts.getMany('users', nameless)).map(user => [user.id, user.name] as const),
    ...(current?.entries ?? []).map(entry => [entry.personId, entry.personName] as const),
  ]);
  const {clientReference = current?.clientReference} = input;
  return {
    id,
    ...pick(input, ['projectId', 'periodStart', 'periodEnd', 'workSummary']),
    heading: await headingOf(write),
    clientReference: clientReference || null,
    entries: entries.map(entry => ({
      ...entry,
      personName: entry.personName ?? names.get(entry.personId) ?? '',
    })),
  };
}

async function peopleOn({entries}: TimesheetContent, facts: Facts) {
  const ids = entries.map(entry => entry.personId);
  return byId(await facts.getMany('users', ids));
}

export async function requireSoundEntries(content: TimesheetContent, facts: Facts): Promise<void> {
  const problems = entryProblems(content);
  if (problems[0]) {
    const fields = problems.map(({index, field, code}) => [
      `entries.${index}.${field}`,
      Problem[code],
    ]);
    throw new Refusal(422, problems[0].code, {fields: Object.fromEntries(fields)});
  }
  const people = await peopleOn(content, facts);
  const reports = byId(await facts.getMany('reports', reportIdsOf(content)));
  content.entries.forEach((entry, index) => {
    if (!people.has(entry.personId)) {
      throw invalidField(`entries.${index}.personId`, 'person_unknown');
    }
    const report = reports.get(entry.reportId);
    if (report && report.projectId !== content.projectId) {
      throw invalidField(`entries.${index}.reportId`, 'report_of_other_project');
    }
  });
}

export async function withoutErasedNames(
  content: TimesheetContent,
  facts: Facts,
): Promise<TimesheetContent> {
  const people = await peopleOn(content, facts);
  const entries = content.entries.map(entry => {
    const person = people.get(entry.personId);
    return person && isErased(person) ? {...entry, personName: FORMER_STAFF_NAME} : entry;
  });
  return {...content, entries};
}
