import {SIGNATURE_ROLES, type TimesheetEntry} from '@leadline/domain';
import {app} from '../../src/shared/i18n/en/app';
import {LOGINS, type Person} from '../logins';
import {drawSignature} from './drawSignature';
import type {ProjectCode, ProjectIds} from './projects';
import type {LoggedDay} from './reports';
import {dateDaysAgo, type Moment, type Story} from './story';

interface SampleSheet {
  project: ProjectCode;
  owner: Person;
  daysAgo: [start: number, end: number];
  clientReference: string;
  workSummary: string;
}

/** Schedules a timesheet's creation on `periodEnd`. Call the returned methods in time order. */
function planSheet(story: Story, projectIds: ProjectIds, days: LoggedDay[], sample: SampleSheet) {
  const {project, owner, daysAgo, ...texts} = sample;
  const periodStart = dateDaysAgo(daysAgo[0]);
  const periodEnd = dateDaysAgo(daysAgo[1]);
  const entries = days
    .flatMap(day => (day.project === project ? day.entry : []))
    .filter(({date}) => date >= periodStart && date <= periodEnd);
  const sheet = story.thread('timesheets').write([owner, daysAgo[1], '20:15'], {
    ...texts,
    projectId: projectIds[project],
    periodStart,
    periodEnd,
    entries,
  });
  const signatureIds: string[] = [];

  return {
    addSignature(
      moment: Moment,
      signerName = LOGINS[moment[0]].name,
      signerTitle: string = app.roles[LOGINS[moment[0]].role],
    ) {
      const role = SIGNATURE_ROLES[signatureIds.length];
      const signature = story.thread('signatures').write(moment, async writer => ({
        timesheetId: sheet.id,
        contentHash: sheet.latest?.contentHash,
        role,
        signerName,
        signerTitle,
        imageKey: await writer.upload(await drawSignature(signerName)),
      }));
      signatureIds.push(signature.id);
      return this;
    },
    clearSignatures(moment: Moment, status: 'draft' | 'void', statusReason: string) {
      sheet.write(moment, {status, statusReason, clearsSignatureIds: signatureIds.splice(0)});
      return this;
    },
    updateEntries(moment: Moment, updateEntry: (entry: TimesheetEntry) => TimesheetEntry) {
      sheet.write(moment, {entries: entries.map(updateEntry)});
      return this;
    },
  };
}

export function planTimesheets(story: Story, projectIds: ProjectIds, days: LoggedDay[]): void {
  const build = (sample: SampleSheet) => planSheet(story, projectIds, days, sample);
  const harbour = {project: 'MS-014', owner: 'amira', clientReference: 'PO 45001872'} as const;
  const preDredge: SampleSheet = {
    project: 'MS-012',
    owner: 'amira',
    daysAgo: [33, 31],
    clientReference: 'ASD-2291',
    workSummary: 'Pre-dredge survey of berth 7, with volumes agreed on site.',
  };

  build({
    project: 'MS-004',
    owner: 'lukasz',
    daysAgo: [210, 208],
    clientReference: 'ECB/0417',
    workSummary: 'Search of the anchorage. One wreck found and its least depth measured.',
  })
    .addSignature(['lukasz', 208, '20:30'])
    .addSignature(['tom', 207, '08:50'])
    .addSignature(['lukasz', 207, '14:10'], 'Rashid Al Noor', 'Marine superintendent');

  build({...preDredge, clientReference: 'ASD-2219'})
    .addSignature(['amira', 31, '20:25'])
    .addSignature(['tom', 30, '08:40'])
    .clearSignatures(
      ['tom', 30, '11:15'],
      'void',
      'Raised against the wrong order. The client’s is ASD-2291.',
    );

  build(preDredge)
    .addSignature(['amira', 30, '12:05'])
    .addSignature(['tom', 30, '12:40'])
    .addSignature(['amira', 30, '15:20'], 'Faisal Karam', 'Works manager');

  build({
    ...harbour,
    daysAgo: [24, 18],
    workSummary: 'Mobilisation, calibration and full multibeam cover of the outer channel.',
  })
    .addSignature(['amira', 18, '20:40'])
    .addSignature(['tom', 17, '09:10'])
    .addSignature(['amira', 16, '07:45'], 'Chen Wei', 'Client representative');

  build({
    ...harbour,
    daysAgo: [17, 12],
    workSummary: 'Middle and inner channel surveyed. A shoal and a sunken container reported.',
  })
    .addSignature(['amira', 12, '20:35'])
    .clearSignatures(
      ['tom', 11, '08:55'],
      'draft',
      'Port control logged the rig move as 8 hours, not 6.',
    )
    .updateEntries(['amira', 11, '20:20'], entry =>
      entry.kind === 'standby' ? {...entry, hours: 8} : entry,
    )
    .addSignature(['amira', 11, '20:25'])
    .addSignature(['tom', 10, '09:30']);

  build({
    ...harbour,
    daysAgo: [11, 7],
    workSummary: 'Turning basin, seabed sampling and berth pockets 10 to 16.',
  }).addSignature(['amira', 2, '16:45']);

  build({
    project: 'MS-011',
    owner: 'lukasz',
    daysAgo: [12, 6],
    clientReference: 'NKW-7730-02',
    workSummary: 'Geophysical survey of the cable corridor from KP 4 to KP 21.',
  })
    .addSignature(['lukasz', 6, '20:50'])
    .clearSignatures(
      ['priya', 3, '10:25'],
      'draft',
      'The gale day is billed as work. Please make it standby.',
    );

  build({
    ...preDredge,
    owner: 'joel',
    daysAgo: [10, 7],
    workSummary: 'Post-dredge and clearance surveys of berth 7, with final volumes.',
  });
}
