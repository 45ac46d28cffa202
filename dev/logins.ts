import type {Role} from '@leadline/domain';
import logins from './logins.json';

/** The part of a login's email before the @, which is also the account's id. */
export type Person = 'amira' | 'lukasz' | 'joel' | 'tom' | 'priya' | 'helen' | 'omar';

export interface Login {
  email: string;
  password: string;
  name: string;
  role: Role;
}

export const LOGINS = Object.fromEntries(
  logins.map(login => [login.email.split('@')[0], login]),
) as Record<Person, Login>;
