export const expenses = {
  title: 'Expenses',
} as const;
