import {z} from 'zod';
import {worksOn, type Actor} from '../access';
import {Limits} from '../limits';
import type {ProblemCode} from '../problems';
import {countDays} from '../values/dates';
import * as field from '../values/fields';

export const ENTRY_KINDS = ['work', 'travel', 'standby'] as const;
export const TIMESHEET_STATUSES = [
  'draft',
  'prepared',
  'approved',
  'customer_signed',
  'void',
] as const;

/** A copy of the firm and project details, so that a rename ashore breaks no signature. */
const headingSchema = z.object({
  firmName: field.name,
  firmAddress: field.text,
  projectCode: field.name,
  projectName: field.name,
  client: field.name,
  site: field.name,
  location: field.name,
});

const entrySchema = z.object({
  date: field.date,
  hours: field.hours,
  summary: field.text,
  kind: z.enum(ENTRY_KINDS),
  personId: field.id,
  personName: field.name,
  reportId: field.id.nullable(),
});

export const timesheetSchema = z.object({
  ...field.stored,
  projectId: field.id,
  ownerId: field.id,
  heading: headingSchema,
  clientReference: field.name.nullable(),
  periodStart: field.date,
  periodEnd: field.date,
  workSummary: field.text,
  entries: z.array(entrySchema),
  totalHours: z.number(),
  contentHash: field.sha256,
  /** Rises each time that signatures are removed. */
  revision: field.count,
  status: z.enum(TIMESHEET_STATUSES),
  /** Why it was returned or voided. */
  statusReason: field.text.nullable(),
  pdfKey: z.string().nullable(),
});

const entryInput = entrySchema.extend({
  summary: field.orEmpty(field.text),
  kind: z.enum(ENTRY_KINDS).default('work'),
  personId: field.orNull(field.id),
  personName: field.orNull(field.name),
  reportId: field.orNull(field.id),
});

function periodProblem(start: string, end: string): ProblemCode | undefined {
  if (end < start) {
    return 'end_before_start';
  }
  return countDays(start, end) > Limits.periodDays ? 'period_too_long' : undefined;
}

export const timesheetInput = timesheetSchema
  .pick({projectId: true, periodStart: true, periodEnd: true})
  .extend({
    ...field.written,
    ownerId: field.orNull(field.id),
    heading: headingSchema.nullish(),
    clientReference: field.name.nullish(),
    workSummary: field.orEmpty(field.text),
    entries: field.list(entryInput, Limits.timesheetEntries, 'too_many_entries'),
    revision: field.count.optional(),
    status: z.enum(TIMESHEET_STATUSES).optional(),
    statusReason: field.orNull(field.text),
    pdfKey: field.orNull(field.mediaKey('pdf')),
    clearsSignatureIds: field.list(field.id, 20, 'too_large').default([]),
  })
  .superRefine(({periodStart, periodEnd}, context) =>
    field.flag(context, periodProblem(periodStart, periodEnd), ['periodEnd']),
  );

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type TimesheetStatus = (typeof TIMESHEET_STATUSES)[number];
export type TimesheetHeading = z.infer<typeof headingSchema>;
export type TimesheetEntry = z.infer<typeof entrySchema>;
export type Timesheet = z.infer<typeof timesheetSchema>;
export type TimesheetInput = z.infer<typeof timesheetInput>;

export const canEditTimesheet = (actor: Actor, sheet: Timesheet) =>
  sheet.status !== 'void' &&
  (actor.role === 'manager' || (sheet.ownerId === actor.id && worksOn(actor, sheet.projectId)));

export const canReturnTimesheet = (actor: Actor, sheet: Timesheet) =>
  actor.role === 'manager' && sheet.status === 'prepared';

export const canVoidTimesheet = (actor: Actor, sheet: Timesheet) =>
  actor.role === 'manager' && sheet.status !== 'void';

export const canAttachPdf = (actor: Actor, sheet: Timesheet) =>
  sheet.status === 'customer_signed' && !sheet.pdfKey && worksOn(actor, sheet.projectId);

/** It has never held a signature. */
export const isUnsignedDraft = (sheet: Timesheet) =>
  sheet.status === 'draft' && sheet.revision === 1;

/** From the approver's signature on, no other timesheet can bill this one's reports. */
export const billsItsReports = ({status}: Timesheet) =>
  status === 'approved' || status === 'customer_signed';

export const reportIdsOf = ({entries}: {entries: readonly {reportId: string | null}[]}) =>
  entries.flatMap(entry => entry.reportId ?? []);
