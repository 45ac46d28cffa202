import {fireEvent, screen} from '@testing-library/react-native';
import type {FakeApi} from '../fakeApi';
import {fakeJpeg} from '../fakeDevice';
import {anExpense} from '../support/firm';
import {flushPromises} from '../support/interactions';
import {launchAppAs} from '../support/renderApp';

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
