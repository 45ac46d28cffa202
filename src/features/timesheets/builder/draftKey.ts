/** The storage key of the builder's unsaved values. Omit `timesheetId` for a new timesheet. */
export const getFormDraftKey = (timesheetId = 'new') => `timesheets/${timesheetId}`;
