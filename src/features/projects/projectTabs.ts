export const PROJECT_TABS = ['details', 'reports', 'expenses', 'timesheets'] as const;

export type ProjectTab = (typeof PROJECT_TABS)[number];
