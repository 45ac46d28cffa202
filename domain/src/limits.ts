export const Limits = {
  nameLength: 200,
  textLength: 5000,
  assignees: 500,
  receipts: 5,
  amount: 100_000,
  periodDays: 31,
  timesheetEntries: 620,
  batchCalls: 200,
  pageRecords: 500,
  jsonBytes: 5 * 1024 * 1024,
  fileBytes: 10 * 1024 * 1024,
  filePixels: 25_000_000,
} as const;
