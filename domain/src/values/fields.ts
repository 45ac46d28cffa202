import {z} from 'zod';
import {Limits} from '../limits';
import {Problem, type ProblemCode} from '../problems';
import {hoursProblem} from './hours';
import {MEDIA_KEY, type MediaExtension} from './media';

/** Adds the problem, if there is one, to a schema's issues. */
export function flag(context: z.RefinementCtx, code?: ProblemCode, path: PropertyKey[] = []) {
  if (code) {
    context.addIssue({code: 'custom', message: Problem[code], path});
  }
}

// PostgreSQL cannot store a NUL, and half an emoji would change its hash on the way through UTF-8.
const isStorable = (value: string) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

const trimmed = z.string().trim().refine(isStorable, Problem.text_unreadable);

export const id = z
  .string()
  .min(1, Problem.required)
  .regex(/^[\w-]{1,64}$/)
  // Records are kept by id in plain objects, where these names mean something else.
  .refine(value => !(value in Object.prototype));

export const name = trimmed.max(Limits.nameLength, Problem.name_too_long);
export const requiredName = name.min(1, Problem.required);
export const text = trimmed.max(Limits.textLength, Problem.text_too_long);
export const reason = text.min(1, Problem.reason_required);
export const email = requiredName
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, Problem.email_invalid);
export const password = z
  .string()
  .min(12, Problem.password_length)
  .max(128, Problem.password_length);

export const date = z.iso
  .date(Problem.date_invalid)
  .refine(value => value >= '1900', Problem.date_invalid);

export const instant = z.iso
  .datetime({offset: true, abort: true})
  .refine(value => value >= '1900' && value < '9999', {abort: true})
  .overwrite(value => new Date(value).toISOString());

export const count = z.int32().min(0);

export const hours = z.number().superRefine((value, context) => flag(context, hoursProblem(value)));

export const sha256 = z.string().regex(/^[0-9a-f]{64}$/);

export const mediaKey = (...extensions: MediaExtension[]) =>
  z
    .string()
    .regex(MEDIA_KEY, Problem.file_missing)
    .refine(key => extensions.some(extension => key.endsWith(extension)), Problem.file_type);

/** Absent, null and blank all become null. */
export const orNull = <T>(schema: z.ZodType<T>) =>
  z.preprocess(
    value => (typeof value === 'string' && !value.trim() ? null : value),
    schema.nullable().default(null),
  );

/** Absent and null become empty. */
export const orEmpty = (schema: z.ZodString) => schema.nullish().transform(value => value ?? '');

/** Checks the length first, so that a huge list is refused without reading its items. */
export const list = <T>(item: z.ZodType<T>, most: number, code: ProblemCode) =>
  z.preprocess((value, context) => {
    flag(context, Array.isArray(value) && value.length > most ? code : undefined);
    return value;
  }, z.array(item).max(most));

/** What every stored record has. */
export const stored = {id, version: count, updatedAt: instant};

/** What every write may carry. */
export const written = {updatedAt: instant.optional(), baseVersion: count.optional()};
