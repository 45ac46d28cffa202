/** "Travel · MS-014 · 6 Jan", leaving out what is missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

const NO_BREAK_SPACE = '\u00a0';
const DATE_PATTERN = /\b\d{1,2} [A-Z][a-z]{2}\b( \d{4})?/g;

/** For display only: `text` then wraps neither inside a date nor before a `joinFacts` separator. */
export function preventBreaksInFacts(text: string): string {
  return text
    .replace(DATE_PATTERN, date => date.replaceAll(' ', NO_BREAK_SPACE))
    .replaceAll(' ·', `${NO_BREAK_SPACE}·`);
}

const collator = new Intl.Collator();

/** Sorts alphabetically. On Hermes, `localeCompare` would create a collator for each comparison. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function sortByLabel<Item extends {label: string}>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareText(first.label, second.label));
}
