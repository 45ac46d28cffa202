import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {EntryKind, ReportStatus, TimesheetEntry} from '@leadline/domain';
import Papa from 'papaparse';
import {LOGINS, type Person} from '../logins';
import type {ProjectCode, ProjectIds} from './projects';
import {dateDaysAgo, type Story} from './story';

interface Row {
  project: ProjectCode;
  author: Person;
  daysAgo: number;
  status: ReportStatus;
  kind: EntryKind;
  hours: number;
  workSummary: string;
  description: string;
  conditions: string | null;
  recommendations: string | null;
}

/** A report as a timesheet would list it. */
export interface LoggedDay {
  project: ProjectCode;
  entry: TimesheetEntry;
}

export function planReports(story: Story, projectIds: ProjectIds): LoggedDay[] {
  const table = readFileSync(path.join(__dirname, 'reports.csv'), 'utf8');
  const rows = Papa.parse<Row>(table, {header: true, dynamicTyping: true, skipEmptyLines: true});

  return rows.data.map(({project, author, daysAgo, status, kind, ...content}, index) => {
    const date = dateDaysAgo(daysAgo);
    const evening = `19:${10 + ((index * 17) % 50)}`;
    const report = story.thread('reports').write([author, daysAgo, evening], {
      ...content,
      projectId: projectIds[project],
      date,
      status: status === 'draft' ? 'draft' : 'submitted',
    });
    if (status === 'reopened') {
      report.write(['priya', daysAgo - 1, '09:05'], {status});
    }
    const {hours, workSummary: summary} = content;
    const person = {personId: author, personName: LOGINS[author].name};
    return {project, entry: {date, hours, summary, kind, ...person, reportId: report.id}};
  });
}
