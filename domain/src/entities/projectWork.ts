import {z} from 'zod';
import {worksOn} from '../access';
import {forbidden, invalidField} from '../refusal';
import {latestDateAt} from '../values/dates';
import * as field from '../values/fields';
import type {Write} from '../writing/write';

// What reports and expenses have in common: each is one person's work on a project, on a date.

export const storedWork = {
  ...field.stored,
  projectId: field.id,
  /** A copy, for an owner who has left the project and no longer sees it. */
  projectCode: z.string(),
  date: field.date,
  /** It was saved at sea before the device knew that the project had closed. */
  arrivedLate: z.boolean(),
};

export const writtenWork = {
  ...field.written,
  projectId: field.id,
  date: field.date,
  projectVersion: field.count.optional(),
};

interface Placement {
  projectId: string;
  projectCode: string;
  arrivedLate: boolean;
}

type WorkWrite = Write<Placement & {date: string}, z.infer<z.ZodObject<typeof writtenWork>>>;

export async function placeOnProject(write: WorkWrite): Promise<Placement> {
  const {actor, current, facts, today} = write;
  const {projectId, projectVersion, date} = write.input;
  if (date > today && date !== current?.date) {
    throw invalidField('date', 'date_in_future');
  }
  if (current?.projectId === projectId) {
    return {projectId, projectCode: current.projectCode, arrivedLate: current.arrivedLate};
  }
  if (!worksOn(actor, projectId)) {
    throw forbidden('not_assigned');
  }
  const project = await facts.get('projects', projectId);
  if (!project) {
    throw invalidField('projectId', 'not_found');
  }
  const {code: projectCode, closedAt, closedVersion} = project;
  if (closedAt === null || closedVersion === null) {
    return {projectId, projectCode, arrivedLate: false};
  }
  const sawItOpen = projectVersion !== undefined && projectVersion < closedVersion;
  if (!sawItOpen || date > latestDateAt(closedAt)) {
    throw invalidField('projectId', 'project_closed');
  }
  return {projectId, projectCode, arrivedLate: true};
}
