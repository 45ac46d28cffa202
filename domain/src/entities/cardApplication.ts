import {z} from 'zod';
import {canSee, type Actor} from '../access';
import {Problem} from '../problems';
import {conflict, forbidden, invalidField} from '../refusal';
import {holdsCardNumber} from '../values/cardNumber';
import * as field from '../values/fields';
import {amountProblem} from '../values/money';
import {plainDigits} from '../values/typed';
import {put, type Change} from '../writing/change';
import {isStale, nextVersion, pick, requireOwnName, wrongStep, type Write} from '../writing/write';
import {hasOtherAdmin} from './user';

export const CARD_TYPES = ['credit', 'petrol'] as const;
export const CARD_STATUSES = [
  'submitted',
  'under_review',
  'approved',
  'rejected',
  'issued',
  'cancelled',
] as const;

const note = field.text.refine(text => !holdsCardNumber(text), Problem.card_number);

export const cardApplicationSchema = z.object({
  ...field.stored,
  userId: field.id,
  type: z.enum(CARD_TYPES),
  requestedLimit: z.number(),
  justification: note.min(1, Problem.required),
  projectId: field.id.nullable(),
  vehicleReg: field.name.nullable(),
  status: z.enum(CARD_STATUSES),
  last4: z.string().nullable(),
  adminNote: field.text.nullable(),
});

export const cardApplicationInput = cardApplicationSchema
  .pick({type: true, requestedLimit: true, justification: true})
  .extend({
    ...field.written,
    userId: field.orNull(field.id),
    projectId: field.orNull(field.id),
    vehicleReg: field.orNull(
      field.name.toUpperCase().refine(text => !holdsCardNumber(text), Problem.card_number),
    ),
    status: z.enum(CARD_STATUSES).default('submitted'),
    last4: field.orNull(
      z
        .string()
        .overwrite(text => plainDigits(text).replace(/\s/g, ''))
        .regex(/^\d{4}$/, Problem.last4_invalid),
    ),
    adminNote: field.orNull(note),
  })
  .superRefine((application, context) => {
    field.flag(context, amountProblem(application.requestedLimit), ['requestedLimit']);
    if (application.type === 'petrol' && !application.vehicleReg) {
      field.flag(context, 'vehicle_required', ['vehicleReg']);
    }
  });

export type CardType = (typeof CARD_TYPES)[number];
export type CardStatus = (typeof CARD_STATUSES)[number];
export type CardApplication = z.infer<typeof cardApplicationSchema>;

type CardWrite = Write<CardApplication, z.infer<typeof cardApplicationInput>>;

/** The steps that an administrator can take from each status. */
export const CARD_STEPS: Record<CardStatus, CardStatus[]> = {
  submitted: ['under_review', 'rejected'],
  under_review: ['approved', 'rejected'],
  approved: ['issued'],
  rejected: [],
  issued: [],
  cancelled: [],
};

export const isOpenApplication = ({status}: CardApplication) => CARD_STEPS[status].length > 0;

export const canEditApplication = (actor: Actor, application: CardApplication) =>
  application.userId === actor.id && application.status === 'submitted';

export const canCancelApplication = (actor: Actor, application: CardApplication) =>
  application.userId === actor.id && isOpenApplication(application);

export const canProcessApplication = (
  actor: Actor,
  application: CardApplication,
  isOtherAdminActive: boolean,
) => actor.role === 'admin' && (application.userId !== actor.id || !isOtherAdminActive);

async function apply(write: CardWrite): Promise<Change[]> {
  const {id, actor, input, current, facts} = write;
  requireOwnName(actor, input.userId);
  if (current && !canEditApplication(actor, current)) {
    throw conflict('application_locked', current);
  }
  if (input.projectId && input.projectId !== current?.projectId) {
    const project = await facts.get('projects', input.projectId);
    if (!project || !canSee(actor, 'projects', project)) {
      throw forbidden('not_assigned');
    }
  }
  const sameType = await facts.find('card-applications', {userId: actor.id, type: input.type});
  const open = sameType.find(other => other.id !== id && isOpenApplication(other));
  if (open) {
    throw conflict('application_open', open);
  }
  const application: CardApplication = {
    ...nextVersion(write),
    ...pick(input, ['type', 'requestedLimit', 'justification', 'projectId']),
    userId: actor.id,
    vehicleReg: input.type === 'petrol' ? input.vehicleReg : null,
    status: 'submitted',
    last4: null,
    adminNote: null,
  };
  return [put('card-applications', application, current ? 'edited' : 'submitted')];
}

function cancel(write: CardWrite, current: CardApplication): Change[] {
  if (!canCancelApplication(write.actor, current)) {
    throw wrongStep(write);
  }
  const cancelled = {...current, ...nextVersion(write), status: write.input.status};
  return [put('card-applications', cancelled, 'status_changed')];
}

async function processApplication(write: CardWrite): Promise<Change[]> {
  const {actor, current, facts} = write;
  const {status, last4, adminNote} = write.input;
  if (!current || actor.role !== 'admin') {
    throw forbidden();
  }
  if (!canProcessApplication(actor, current, await hasOtherAdmin(actor.id, facts))) {
    throw forbidden('own_application');
  }
  // A step with a stale `baseVersion` would decide on a limit that the administrator never read.
  if (isStale(write) || !CARD_STEPS[current.status].includes(status)) {
    throw wrongStep(write);
  }
  if (status === 'issued' && !last4) {
    throw invalidField('last4', 'last4_invalid');
  }
  const step = {status, adminNote, last4: status === 'issued' ? last4 : null};
  return [put('card-applications', {...current, ...nextVersion(write), ...step}, 'status_changed')];
}

export async function judgeCardApplication(write: CardWrite): Promise<Change[]> {
  const {actor, input, current} = write;
  if (input.status !== 'submitted' && input.status !== 'cancelled') {
    return processApplication(write);
  }
  if (current && current.userId !== actor.id) {
    throw forbidden('not_owner');
  }
  if (input.status === 'submitted') {
    return apply(write);
  }
  if (!current) {
    throw wrongStep(write);
  }
  return cancel(write, current);
}
