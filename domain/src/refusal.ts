import type {z} from 'zod';
import type {Account} from './entities/user';
import {Problem, type ProblemCode} from './problems';
import type {AnyRecord} from './records';

export interface RefusalBody {
  code: ProblemCode;
  message: string;
  /** A message for each field at fault, by its path, such as `entries.2.hours`. */
  fields?: Record<string, string>;
  /** In a conflict, the stored record of the same entity that stands in the way. */
  record?: AnyRecord;
  /** With `deactivated`. */
  user?: Account;
  /** With a refused refresh, since a restore ends sign-ins and the device must tell it was one. */
  epoch?: string;
}

/** A rule's or the server's "no", with the HTTP status that carries it. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, code: ProblemCode, details: Partial<RefusalBody> = {}) {
    const body = {message: Problem[code], ...details, code};
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export const forbidden = (code: ProblemCode = 'forbidden') => new Refusal(403, code);

export const notFound = (code: ProblemCode = 'not_found') => new Refusal(404, code);

export const conflict = (code: ProblemCode, record?: AnyRecord) => new Refusal(409, code, {record});

export const invalidField = (field: string, code: ProblemCode) =>
  new Refusal(422, code, {fields: {[field]: Problem[code]}});

/** Words the issues that a schema leaves to zod. */
export const plainIssues: z.core.$ZodErrorMap = issue =>
  issue.input === undefined || issue.input === '' ? Problem.required : Problem.wrong_form;

export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value, {error: plainIssues});
  if (parsed.success) {
    return parsed.data;
  }
  const fields: Record<string, string> = {};
  for (const {path, message} of parsed.error.issues) {
    fields[path.join('.')] ??= message;
  }
  throw '' in fields ? new Refusal(400, 'malformed') : new Refusal(422, 'invalid', {fields});
}
