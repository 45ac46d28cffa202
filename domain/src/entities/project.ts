import {z} from 'zod';
import {worksOn, type Actor} from '../access';
import {Limits} from '../limits';
import {Problem} from '../problems';
import {forbidden, invalidField} from '../refusal';
import * as field from '../values/fields';
import {put, type Change} from '../writing/change';
import {nextVersion, wrongStep, type Write} from '../writing/write';

export const PROJECT_STATUSES = ['planned', 'active', 'on_hold', 'completed', 'cancelled'] as const;

const status = z.enum(PROJECT_STATUSES);

export const projectSchema = z.object({
  ...field.stored,
  code: field.name.min(3, Problem.code_length).max(20, Problem.code_length),
  name: field.requiredName,
  client: field.requiredName,
  site: field.name,
  location: field.name,
  startDate: field.date,
  endDate: field.date.nullable(),
  status,
  assigneeIds: z.array(field.id),
  createdBy: field.id,
  /** When, and with which version, it was completed or cancelled. */
  closedAt: field.instant.nullable(),
  closedVersion: field.count.nullable(),
});

export const statusChangeSchema = z.object({
  ...field.stored,
  projectId: field.id,
  from: status,
  to: status,
  byUserId: field.id,
  at: field.instant,
});

export const projectInput = projectSchema
  .pick({code: true, name: true, client: true, startDate: true})
  .extend({
    ...field.written,
    site: field.orEmpty(field.name),
    location: field.orEmpty(field.name),
    endDate: field.orNull(field.date),
    status: status.optional(),
    assigneeIds: field.list(field.id, Limits.assignees, 'too_many_assignees').default([]),
  })
  .refine(({startDate, endDate}) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: Problem.end_before_start,
  });

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type Project = z.infer<typeof projectSchema>;
export type StatusChange = z.infer<typeof statusChangeSchema>;

type ProjectWrite = Write<Project, z.infer<typeof projectInput>>;

const STEPS: Record<ProjectStatus, ProjectStatus[]> = {
  planned: ['active', 'cancelled'],
  active: ['on_hold', 'completed', 'cancelled'],
  on_hold: ['active', 'cancelled'],
  completed: [],
  cancelled: [],
};

/** The statuses that a project can be saved with: its own, or one step on. New ones are planned. */
export function projectStatusChoices(from: ProjectStatus = 'planned'): ProjectStatus[] {
  return [from, ...STEPS[from]];
}

export const isOpenProject = (project: Pick<Project, 'status'>) => STEPS[project.status].length > 0;

export const canEditProjects = (actor: Actor) => actor.role === 'manager';

/** Whether reports and expenses can be added. Timesheets can follow completion. */
export const canAddWork = (actor: Actor, project: Project) =>
  isOpenProject(project) && worksOn(actor, project.id);

async function requireFreeCodeAndRealPeople({id, input, facts}: ProjectWrite): Promise<void> {
  const namesake = await facts.projectWithCode(input.code);
  if (namesake && namesake.id !== id) {
    throw invalidField('code', 'code_taken');
  }
  const people = await facts.getMany('users', input.assigneeIds);
  if (people.length < new Set(input.assigneeIds).size) {
    throw invalidField('assigneeIds', 'person_unknown');
  }
}

export async function judgeProject(write: ProjectWrite): Promise<Change[]> {
  const {actor, input, current, now} = write;
  if (!canEditProjects(actor)) {
    throw forbidden();
  }
  const from = current?.status ?? 'planned';
  const to = input.status ?? from;
  if (!projectStatusChoices(from).includes(to)) {
    throw wrongStep(write);
  }
  await requireFreeCodeAndRealPeople(write);

  const {baseVersion, ...details} = input;
  const stamp = nextVersion(write);
  const isOpen = isOpenProject({status: to});
  const project: Project = {
    ...details,
    ...stamp,
    status: to,
    assigneeIds: [...new Set(input.assigneeIds)],
    createdBy: current?.createdBy ?? actor.id,
    closedAt: isOpen ? null : (current?.closedAt ?? now),
    closedVersion: isOpen ? null : (current?.closedVersion ?? stamp.version),
  };
  if (from === to) {
    return [put('projects', project, current ? 'edited' : 'created')];
  }
  const step = {projectId: project.id, from, to, byUserId: actor.id, at: now};
  return [
    put('projects', project, current ? 'status_changed' : 'created'),
    put('status-changes', {id: write.newId(), version: 1, updatedAt: now, ...step}, 'created'),
  ];
}
