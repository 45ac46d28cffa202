export const cards = {
  title: 'Cards',
} as const;
