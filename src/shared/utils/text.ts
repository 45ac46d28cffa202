/** "Travel · MS-014 · 6 Jan", leaving out what is missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

const collator = new Intl.Collator();

/** Sorts alphabetically. On Hermes, `localeCompare` would create a collator for each comparison. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
