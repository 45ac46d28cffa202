import type {Phone} from './phone';

export const getButton = ({page}: Phone, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const getField = ({page}: Phone, label: string) =>
  page.getByRole('textbox', {name: label, exact: true});

/** Covered screens stay in the DOM, so only visible matches count. */
export const getVisibleText = ({page}: Phone, text: string | RegExp) =>
  page.getByText(text, {exact: true}).filter({visible: true});

/** `name` is a tab of the tab bar or of the project screen. */
export const openTab = ({page}: Phone, name: string) => page.getByRole('tab', {name}).click();

export const tapButton = (phone: Phone, name: string | RegExp) => getButton(phone, name).click();

/** `values` maps each input's label to its text. */
export async function fillForm(phone: Phone, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    await getField(phone, label).fill(text);
  }
}
