export const sync = {
  title: 'Sync',
  offline_one: 'Offline – {{count}} change pending',
  offline_other: 'Offline – {{count}} changes pending',
} as const;
