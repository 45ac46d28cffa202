import {FORMER_STAFF_NAME} from './entities/user';

/** Every name, email and vehicle registration that a person has had. */
export interface Identity {
  names: string[];
  emails: string[];
  registrations: string[];
}

/** Takes a person out of a text, which stays within `longest` characters. */
export type Redact = (text: string, longest: number) => string;

interface Rule {
  pattern: string;
  /** What to write for a match, given the text around it. Undefined leaves it as it is. */
  replacement(match: string, before: string, after: string): string | undefined;
}

const ERASED = '[erased]';

// Scripts written without spaces have no word edges to look for.
const WORD_PART =
  '(?![\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}])[\\p{L}\\p{M}\\p{N}]';
const SENTENCE_START = /(^|[.!?:\n])[\s"“‘(•*–-]*$/;

const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const wordsOf = (name: string) => name.split(/\s+/);
const namePattern = (name: string) => wordsOf(name).map(escaped).join('\\s+');
const folded = (name: string) => wordsOf(name.toLowerCase()).join(' ');
const plateOf = (registration: string) => [...registration.replace(/[\s-]/g, '')];

/** A lone "Will" or "Mark" is a name only where its capital letter has no other cause. */
function readsAsName(name: string, match: string, before: string, after: string): boolean {
  if (wordsOf(name).length > 1 || /\d/.test(name) || name.toLowerCase() === name.toUpperCase()) {
    return true;
  }
  const opensSentence = SENTENCE_START.test(before) && /^ +\S/.test(after);
  return match === name && name !== name.toLowerCase() && !opensSentence;
}

function redactorOf({names, emails, registrations}: Identity, sparedNames: string[]): Redact {
  const rules: Rule[] = [
    ...emails.map(email => ({pattern: escaped(email), replacement: () => ERASED})),
    ...registrations.map(registration => ({
      pattern: plateOf(registration).map(escaped).join('[\\s-]*'),
      replacement: () => ERASED,
    })),
    ...sparedNames.map(name => ({pattern: namePattern(name), replacement: () => undefined})),
    ...names.map<Rule>(name => ({
      pattern: namePattern(name),
      replacement: (...place) => (readsAsName(name, ...place) ? FORMER_STAFF_NAME : undefined),
    })),
  ].sort((a, b) => b.pattern.length - a.pattern.length);
  const choices = rules.map(rule => `(${rule.pattern})`).join('|');
  const wholeWords = new RegExp(`(?<!${WORD_PART})(?:${choices})(?!${WORD_PART})`, 'giu');

  const rewrite = (text: string, mark?: string) =>
    text.replace(wholeWords, (match, ...found: unknown[]) => {
      const at = Number(found[rules.length]);
      const rule = rules[found.indexOf(match)];
      const words = rule?.replacement(match, text.slice(0, at), text.slice(at + match.length));
      return words === undefined ? match : (mark ?? words);
    });
  return (text, longest) => {
    const redacted = rewrite(text);
    return redacted.length <= longest ? redacted : rewrite(text, '…');
  };
}

/**
 * One redactor for the person's own records, and a warier one for everyone else's, where a name
 * may mean a colleague and a registration such as 12345 may be a plain figure.
 */
export function redactorsFor(identity: Identity, colleagueNames: string[]) {
  const names = identity.names.map(folded);
  const namesakes = colleagueNames.map(folded);
  const longerNames = [FORMER_STAFF_NAME, ...colleagueNames].filter(
    other => !names.includes(folded(other)) && names.some(name => folded(other).includes(name)),
  );
  // Shorter ones are stopgaps such as "TBC" and "N/A".
  const registrations = identity.registrations.filter(one => plateOf(one).length > 3);
  const unmistakable = {
    ...identity,
    names: identity.names.filter(name => !namesakes.includes(folded(name))),
    registrations: registrations.filter(one => /\d/.test(one) && /[^\d\s-]/.test(one)),
  };
  return {
    own: redactorOf({...identity, registrations}, longerNames),
    others: redactorOf(unmistakable, longerNames),
  };
}
