import {
  encodeContent,
  type Timesheet,
  type TimesheetContent,
  type TimesheetEntry,
} from '@leadline/domain';
import type {Scope} from './entries';

export interface PeriodValues extends Scope {
  clientReference: string;
}

export interface BuilderValues {
  id: string;
  /** The version that editing started from, or 0 for a new timesheet. */
  version: number;
  /** Null until the period step of a new timesheet is completed. */
  period: PeriodValues | null;
  workSummary: string;
  entries: TimesheetEntry[];
}

export type EditedContent = Omit<TimesheetContent, 'heading'>;

export function toBuilderValues(sheet: Timesheet): BuilderValues {
  const {id, version, projectId, periodStart, periodEnd, workSummary, entries} = sheet;
  const clientReference = sheet.clientReference ?? '';
  const period = {projectId, periodStart, periodEnd, personId: '', clientReference};
  return {id, version, period, workSummary, entries};
}

export function toEditedContent(values: BuilderValues, period: PeriodValues): EditedContent {
  return {
    id: values.id,
    projectId: period.projectId,
    periodStart: period.periodStart,
    periodEnd: period.periodEnd,
    clientReference: period.clientReference.trim() || null,
    workSummary: values.workSummary.trim(),
    entries: values.entries,
  };
}

/** Ignores the heading, so that a renamed project does not count as an edit. */
export function hasSameContent(content: EditedContent, sheet: Timesheet | undefined): boolean {
  return !!sheet && encodeContent({...content, heading: sheet.heading}) === encodeContent(sheet);
}
