import type {Person} from '../../../dev/logins';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  LOGINS,
  openTab,
  type Phone,
  type TestServer,
} from '../support';

export interface TourContext {
  phone: Phone;
  server: TestServer;
}

type TourAction = (context: TourContext) => Promise<unknown>;

export interface TourStep {
  /** A route name or the name of a screen without a route, optionally followed by `: state`. */
  screen: string;
  /** Lead from the previous step's screen to this one. */
  actions: TourAction[];
  /** Visible once the screen has loaded. */
  expectedText: string | RegExp;
}

/** Runs in the page. */
function isFullyOpaque(element: Element): boolean {
  for (let node: Element | null = element; node; node = node.parentElement) {
    if (getComputedStyle(node).opacity !== '1') {
      return false;
    }
  }
  return true;
}

export async function openScreen({actions, expectedText}: TourStep, context: TourContext) {
  for (const runAction of actions) {
    await runAction(context);
  }
  const text = getVisibleText(context.phone, expectedText).first();
  await expect(text).toBeVisible();
  // A dialog that is still fading in would fail the contrast check.
  await expect.poll(() => text.evaluate(isFullyOpaque)).toBe(true);
}

export function signIn(person: Person): TourAction {
  return ({phone}) => phone.signIn(LOGINS[person]);
}

/** Taps the first match, so that a pattern can select a list's first matching row. */
export function tap(name: string | RegExp): TourAction {
  return ({phone}) => getButton(phone, name).first().click();
}

export function confirmDialog(name: string): TourAction {
  return ({phone}) => phone.page.getByRole('dialog').getByRole('button', {name}).click();
}

export function tapTab(name: string): TourAction {
  return ({phone}) => openTab(phone, name);
}

export function tapChip(name: string): TourAction {
  return ({phone}) => phone.page.getByRole('radio', {name, exact: true}).click();
}

export function fillField(name: string, text: string): TourAction {
  return ({phone}) => getField(phone, name).fill(text);
}

export const goBack = tap('Back');
export const goOffline: TourAction = ({phone}) => phone.goOffline();
export const goOnline: TourAction = ({phone}) => phone.goOnline();
export const drawSignature: TourAction = ({phone}) => phone.drawSignature();
