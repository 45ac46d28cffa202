import {
  shiftDate,
  SIGNATURE_ROLES,
  sumHours,
  TIMESHEET_STATUSES,
  type Timesheet,
  type TimesheetEntry,
} from '@leadline/domain';

const CREW = [
  'Amira Haddad',
  'Łukasz Nowak',
  'Priya Nair',
  'Owen Pryce',
  'Sofia Marques',
  'Kofi Mensah',
  'Ingrid Solheim',
  'Diego Rojas',
  'Mei Tan',
  'Callum Reid',
];

const WORK = [
  'Mobilised to vessel. Installed multibeam pole mount and checked offsets.',
  'Patch test and gyro calibration alongside.',
  'Ran lines 001–034 in block A. Three sound velocity casts.',
  'Ran lines 035–071. Infill over the dredged pocket.',
  'Weather standby until 13:00, then cross lines.',
  'Sonar coverage of the turning basin. Two contacts logged.',
  'Processed block A and issued the preliminary chart.',
];

const SIGNERS = [
  {signerName: 'Amira Haddad', signerTitle: null, signedAt: '2027-01-01T06:10:00.000Z'},
  {signerName: 'Tom Berg', signerTitle: null, signedAt: '2027-01-01T09:32:00.000Z'},
  {signerName: 'Chen Wei', signerTitle: 'Harbour master', signedAt: '2027-01-01T23:55:00.000Z'},
];

/** A December's entries for as many people as it takes. No two summaries are alike. */
export function entriesOf(count: number): TimesheetEntry[] {
  const people = Math.ceil(count / 31);
  return Array.from({length: count}, (_, index) => ({
    date: shiftDate('2026-12-01', Math.floor(index / people)),
    personId: `person-${index % people}`,
    personName: CREW[(index % people) % CREW.length]!,
    kind: index % WORK.length === 4 ? 'standby' : 'work',
    hours: [7.1, 8.2, 12][index % 3]!,
    summary: `${WORK[index % WORK.length]} Log ${index + 1}.`,
    reportId: null,
  }));
}

type Changes = Partial<Omit<Timesheet, 'heading'>> & {
  heading?: Partial<Timesheet['heading']>;
  /** How many have signed. */
  signed?: number;
  signers?: {signerName: string; signerTitle?: string}[];
};

/** A sheet with its signatures, as the printer takes them. */
export function signedTimesheet({signed = 3, signers = [], heading, ...changes}: Changes = {}) {
  const entries = changes.entries ?? entriesOf(7);
  const sheet: Timesheet = {
    id: 'sheet-7f3a',
    version: 1,
    updatedAt: '2027-01-01T06:00:00.000Z',
    projectId: 'project',
    ownerId: 'person-0',
    heading: {
      firmName: 'Example Marine Surveys Ltd',
      firmAddress: '4 Pilot Quay, Aberdeen AB11 5DQ',
      projectCode: 'MS-014',
      projectName: 'Harbour approach survey',
      client: 'Gulf Port Authority',
      site: 'MV Petrel',
      location: 'Outer channel',
      ...heading,
    },
    clientReference: 'PO 4500-1182',
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    workSummary: 'Multibeam and side-scan survey of the approach channel, block A complete.',
    entries,
    totalHours: sumHours(entries),
    contentHash: '0123456789abcdef'.repeat(4),
    revision: 2,
    status: TIMESHEET_STATUSES[signed]!,
    statusReason: null,
    pdfKey: null,
    ...changes,
  };
  const signatures = SIGNATURE_ROLES.slice(0, signed).map((role, index) => ({
    id: role,
    version: 1,
    updatedAt: sheet.updatedAt,
    timesheetId: sheet.id,
    projectId: sheet.projectId,
    revision: sheet.revision,
    contentHash: sheet.contentHash,
    role,
    signerUserId: null,
    capturedById: sheet.ownerId,
    imageKey: `${role}.png`,
    pngBase64: '',
    ...SIGNERS[index]!,
    ...signers[index],
  }));
  return {sheet, signatures};
}
