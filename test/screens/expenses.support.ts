import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {FakeApi} from '../fakeApi';
import {fakeJpeg} from '../fakeDevice';
import {anExpense} from '../support/firm';
import {launchAppAs} from '../support/renderApp';
import {settle} from '../support/store';

export const flushPromises = () => act(settle);

/** Stores a submitted travel expense with its own receipt, as if sent from another device. */
export function addExpense(api: FakeApi, {userId = 'amira', id = 'expense', ...fields} = {}) {
  const receiptKeys = [api.as(userId).upload(fakeJpeg(id))];
  const expense = anExpense({id, category: 'travel', status: 'submitted', receiptKeys, ...fields});
  return api.as(userId).put('expenses', expense);
}

export async function openExpensesTab() {
  fireEvent.press(screen.getByLabelText('Expenses'));
  await flushPromises();
}

export async function launchExpenses(...parameters: Parameters<typeof launchAppAs>) {
  const phone = await launchAppAs(...parameters);
  await openExpensesTab();
  return phone;
}

/** Presses the element with this text once it is enabled. Faster than a role query. */
export async function pressText(text: string | RegExp) {
  await waitFor(() => expect(screen.getByText(text)).toBeEnabled(), {interval: 200});
  fireEvent.press(screen.getByText(text));
  await flushPromises();
}
