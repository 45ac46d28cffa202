import {problemCodeOf, Refusal, type ProblemCode} from '@leadline/domain';
import {Unreachable} from '../../services/api';
import {StorageFailure} from '../../services/storage';
import type {Reason} from '../../store';
import {i18n} from '../i18n';

export const problemText = (code: ProblemCode): string => i18n.t(code, {ns: 'problems'});

/** A rule's message in the user's language. A newer server's unknown one is shown as it came. */
export function translateProblem(message: string): string {
  const code = problemCodeOf(message);
  return code ? problemText(code) : message;
}

/** For where there is no form to put each message under its field. */
export function reasonText({message, fields}: Reason): string {
  return [...new Set(fields ? Object.values(fields) : [message])].map(translateProblem).join(' ');
}

export function failureText(error: unknown): string {
  if (error instanceof Refusal) {
    return reasonText(error.body);
  }
  if (error instanceof Unreachable) {
    return i18n.t('failure.offline', {ns: 'app'});
  }
  return i18n.t(error instanceof StorageFailure ? 'failure.storage' : 'failure.unexpected', {
    ns: 'app',
  });
}
