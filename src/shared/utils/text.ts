/** "Travel · MS-014 · 6 Jan", leaving out what is missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
