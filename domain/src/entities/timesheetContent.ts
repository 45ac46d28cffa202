import type {Firm} from '../api';
import type {ProblemCode} from '../problems';
import {sumHours, toHundredths} from '../values/hours';
import type {Project} from './project';
import type {Timesheet, TimesheetHeading} from './timesheet';

/** All that the document says, and so all that a signature vouches for. */
export type TimesheetContent = Pick<
  Timesheet,
  | 'id'
  | 'projectId'
  | 'heading'
  | 'clientReference'
  | 'periodStart'
  | 'periodEnd'
  | 'workSummary'
  | 'entries'
>;

const ENCODING_VERSION = 1;

/** The text whose SHA-256 is the content hash. Stored signatures depend on every byte of it. */
export function encodeContent(content: TimesheetContent): string {
  const {firmName, firmAddress, projectCode, projectName, client, site, location} = content.heading;
  return JSON.stringify([
    'leadline-timesheet',
    ENCODING_VERSION,
    content.id,
    content.projectId,
    [firmName, firmAddress, projectCode, projectName, client, site, location],
    content.clientReference,
    content.periodStart,
    content.periodEnd,
    content.workSummary,
    content.entries.map(({date, personId, personName, kind, hours, summary, reportId}) => [
      date,
      personId,
      personName,
      kind,
      toHundredths(hours),
      summary,
      reportId,
    ]),
    toHundredths(sumHours(content.entries)),
  ]);
}

export function headingFor(firm: Firm, project: Project): TimesheetHeading {
  const {code: projectCode, name: projectName, client, site, location} = project;
  const firmDetails = {firmName: firm.name, firmAddress: firm.address};
  return {...firmDetails, projectCode, projectName, client, site, location};
}

/** What a client quotes, such as `MS-014-20261201-7F3A`. */
export function timesheetReference({id, heading, periodStart}: TimesheetContent): string {
  return [heading.projectCode, periodStart.replace(/-/g, ''), id.slice(-4).toUpperCase()].join('-');
}

interface EntryProblem {
  index: number;
  field: 'date' | 'hours' | 'reportId';
  code: ProblemCode;
}

export function entryProblems(
  content: Pick<TimesheetContent, 'periodStart' | 'periodEnd' | 'entries'>,
): EntryProblem[] {
  const problems: EntryProblem[] = [];
  const hundredthsByPersonDay = new Map<string, number>();
  const listedReports = new Set<string | null>();
  content.entries.forEach(({date, personId, hours, reportId}, index) => {
    if (date < content.periodStart || date > content.periodEnd) {
      problems.push({index, field: 'date', code: 'entry_outside_period'});
    }
    const personDay = `${personId} ${date}`;
    const worked = (hundredthsByPersonDay.get(personDay) ?? 0) + toHundredths(hours);
    hundredthsByPersonDay.set(personDay, worked);
    if (worked > toHundredths(24)) {
      problems.push({index, field: 'hours', code: 'day_over_24_hours'});
    }
    if (reportId && listedReports.has(reportId)) {
      problems.push({index, field: 'reportId', code: 'report_listed_twice'});
    }
    listedReports.add(reportId);
  });
  return problems;
}
