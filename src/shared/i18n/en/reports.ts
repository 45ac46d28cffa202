export const reports = {
  title: 'Daily reports',
} as const;
