import AxeBuilder from '@axe-core/playwright';
import {
  CARD_STATUSES,
  CARD_TYPES,
  ENTRY_KINDS,
  EXPENSE_CATEGORIES,
  EXPENSE_STATUSES,
  PROJECT_STATUSES,
  REPORT_STATUSES,
  ROLES,
  TIMESHEET_STATUSES,
} from '@leadline/domain';
import type {Page} from '@playwright/test';

const ENUM_VALUES: readonly string[] = [
  ...CARD_STATUSES,
  ...CARD_TYPES,
  ...ENTRY_KINDS,
  ...EXPENSE_CATEGORIES,
  ...EXPENSE_STATUSES,
  ...PROJECT_STATUSES,
  ...REPORT_STATUSES,
  ...ROLES,
  ...TIMESHEET_STATUSES,
];

const RAW_VALUE_PATTERNS = {
  uuid: /[\da-f]{8}-[\da-f]{4}-/,
  mediaKey: /[\da-f]{32}/,
  snakeCase: /[a-z]_[a-z]/,
  isoDate: /\d{4}-\d\d-\d\d/,
  translationKey: /\b[a-z]+[.:][a-z]{2}|\b[a-z]+[A-Z][a-z]/,
  placeholder: /\{\{|\b(undefined|null|NaN)\b|\[object /,
};

const EMAIL_PATTERN = /\S+@\S+/g;

export function hasRawValue(text: string): boolean {
  const textWithoutEmails = text.replace(EMAIL_PATTERN, '');
  return (
    text.split(/\s· |: /).some(part => ENUM_VALUES.includes(part)) ||
    Object.values(RAW_VALUE_PATTERNS).some(pattern => pattern.test(textWithoutEmails))
  );
}

/** Checks the visible text and the accessible names. */
export async function findRawValues(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map(element => element.ariaLabel ?? ''),
  ]);
  return texts.filter(hasRawValue);
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  // `analyze` evaluates `axeSource` on every call, and the default source is over 1 MB.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* axe is already loaded */' : undefined;
  // The default mode opens a second page per scan to support cross-origin frames. The app has none.
  const {violations} = await new AxeBuilder({page, axeSource})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

/** Returns the elements that cross a side of the window. A row of chips scrolls by design. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter(element => element.checkVisibility({visibilityProperty: true}))
      .filter(element => !element.closest(':has(> [role=radiogroup]:only-child)'))
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
      })
      .map(element => element.textContent || element.outerHTML),
  );
}
