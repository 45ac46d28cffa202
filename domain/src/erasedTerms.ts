import type {Identity} from './erasureText';

/** Recognises an erased name, email or vehicle registration in a text without storing it. */
export interface TermDigest {
  kind: TermKind;
  /** The length of the normalized term. */
  length: number;
  /** The sum of its character codes, which rules out most substrings without hashing them. */
  checksum: number;
  hash: string;
}

type Sha256 = (text: string) => string;

// "İ" is skipped: its lower case is two characters, which no longer match the original.
const foldCase = (text: string) => text.replace(/[^İ]+/g, part => part.toLowerCase());

/** Each removes the differences that the redactors in `erasureText` ignore for that kind. */
const NORMALIZERS = {
  full_name: (text: string) => foldCase(text).replace(/\s+/g, ' '),
  one_word_name: (text: string) => text,
  email: foldCase,
  registration: (text: string) => foldCase(text).replace(/[\s-]/g, ''),
};

type TermKind = keyof typeof NORMALIZERS;

function sumCharacterCodes(text: string): number {
  return text.split('').reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

export function digestIdentity(identity: Identity, sha256: Sha256): TermDigest[] {
  function digestTerm(kind: TermKind, term: string): TermDigest {
    const text = NORMALIZERS[kind](term);
    return {kind, length: text.length, checksum: sumCharacterCodes(text), hash: sha256(text)};
  }

  return [
    ...identity.names.map(name =>
      digestTerm(/\s/.test(name) ? 'full_name' : 'one_word_name', name),
    ),
    ...identity.emails.map(email => digestTerm('email', email)),
    ...identity.registrations.map(registration => digestTerm('registration', registration)),
  ];
}

/** Returns the term that `digest` was made from, if `normalizedText` contains it. */
function findTerm(normalizedText: string, digest: TermDigest, sha256: Sha256) {
  let checksum = sumCharacterCodes(normalizedText.slice(0, digest.length));
  for (let start = 0, end = digest.length; end <= normalizedText.length; start++, end++) {
    if (checksum === digest.checksum && sha256(normalizedText.slice(start, end)) === digest.hash) {
      return normalizedText.slice(start, end);
    }
    checksum += normalizedText.charCodeAt(end) - normalizedText.charCodeAt(start);
  }
  return undefined;
}

/** Returns the terms of `digests` that `text` contains and `exemptText` does not. */
export function findIdentity(
  text: string,
  digests: TermDigest[],
  sha256: Sha256,
  exemptText = '',
): Identity {
  function findTerms(kind: TermKind): string[] {
    const normalizeText = NORMALIZERS[kind];
    const normalizedText = normalizeText(text);
    return digests
      .filter(digest => digest.kind === kind)
      .flatMap(digest => findTerm(normalizedText, digest, sha256) ?? [])
      .filter(term => !normalizeText(exemptText).includes(term));
  }

  return {
    names: [...findTerms('full_name'), ...findTerms('one_word_name')],
    emails: findTerms('email'),
    registrations: findTerms('registration'),
  };
}
