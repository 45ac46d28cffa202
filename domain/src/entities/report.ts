import {z} from 'zod';
import type {Actor} from '../access';
import {conflict, forbidden} from '../refusal';
import * as field from '../values/fields';
import {put, type Change} from '../writing/change';
import {
  differs,
  isStale,
  nextVersion,
  pick,
  requireOwnName,
  wrongStep,
  type Write,
} from '../writing/write';
import {placeOnProject, storedWork, writtenWork} from './projectWork';

export const REPORT_STATUSES = ['draft', 'submitted', 'reopened'] as const;

const SHORTEST_SUBMITTED_TEXT = 10;

export const reportSchema = z.object({
  ...storedWork,
  authorId: field.id,
  description: field.text,
  workSummary: field.text,
  recommendations: field.text,
  hours: field.hours,
  conditions: field.name.nullable(),
  status: z.enum(REPORT_STATUSES),
  submittedAt: field.instant.nullable(),
});

export const reportInput = z
  .object({
    ...writtenWork,
    authorId: field.orNull(field.id),
    description: field.orEmpty(field.text),
    workSummary: field.orEmpty(field.text),
    recommendations: field.orEmpty(field.text),
    hours: field.hours,
    conditions: field.orNull(field.name),
    status: z.enum(REPORT_STATUSES).default('draft'),
  })
  .superRefine((report, context) => {
    for (const name of ['description', 'workSummary'] as const) {
      if (report.status === 'submitted' && [...report[name]].length < SHORTEST_SUBMITTED_TEXT) {
        field.flag(context, 'text_too_short', [name]);
      }
    }
  });

export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type Report = z.infer<typeof reportSchema>;

type ReportInput = z.infer<typeof reportInput>;
type ReportWrite = Write<Report, ReportInput>;

const CONTENT = [
  'projectId',
  'date',
  'description',
  'workSummary',
  'recommendations',
  'hours',
  'conditions',
] as const;

export const canEditReport = (actor: Actor, report: Report) =>
  report.authorId === actor.id && report.status !== 'submitted';

export const canReopenReport = (actor: Actor, report: Report) =>
  actor.role === 'manager' && report.status === 'submitted';

function reopen(write: ReportWrite, current: Report): Change[] {
  if (isStale(write) || !canReopenReport(write.actor, current)) {
    throw wrongStep(write);
  }
  if (differs<ReportInput>(write.input, current, CONTENT)) {
    throw forbidden('not_owner');
  }
  return [put('reports', {...current, ...nextVersion(write), status: 'reopened'}, 'reopened')];
}

async function author(write: ReportWrite): Promise<Change[]> {
  const {id, actor, input, current, facts} = write;
  requireOwnName(actor, input.authorId);
  if (current && !canEditReport(actor, current)) {
    throw conflict('report_submitted', current);
  }
  if (input.status === 'reopened' && current?.status !== 'reopened') {
    throw wrongStep(write);
  }
  const placement = await placeOnProject(write);
  const day = {authorId: actor.id, projectId: input.projectId, date: input.date};
  const other = (await facts.find('reports', day)).find(report => report.id !== id);
  if (other) {
    throw conflict('report_exists', other);
  }
  const stamp = nextVersion(write);
  const submits = input.status === 'submitted';
  const report: Report = {
    ...stamp,
    ...pick(input, CONTENT),
    ...placement,
    authorId: actor.id,
    status: submits ? 'submitted' : (current?.status ?? 'draft'),
    submittedAt: submits ? stamp.updatedAt : (current?.submittedAt ?? null),
  };
  return [put('reports', report, submits ? 'submitted' : current ? 'edited' : 'created')];
}

export async function judgeReport(write: ReportWrite): Promise<Change[]> {
  const {actor, input, current} = write;
  if (current && input.status === 'reopened' && !canEditReport(actor, current)) {
    if (actor.role === 'manager') {
      return reopen(write, current);
    }
    // The author's late edit of a report since resubmitted also says `reopened`.
    if (!isStale(write)) {
      throw forbidden();
    }
  }
  if (current && current.authorId !== actor.id) {
    throw forbidden('not_owner');
  }
  return author(write);
}
