import type {ProjectIds} from './projects';
import type {Story} from './story';

export function planCardApplications(story: Story, projectIds: ProjectIds): void {
  const application = () => story.thread('card-applications');
  const issued = [
    [
      'tom',
      '0932',
      {
        type: 'credit',
        requestedLimit: 20000,
        justification: 'Vessel stores, port fees and meetings with clients.',
      },
    ],
    [
      'lukasz',
      '7105',
      {
        type: 'credit',
        requestedLimit: 12000,
        justification: 'Flights and hotels for crew changes in Europe.',
      },
    ],
    [
      'joel',
      '4417',
      {
        type: 'petrol',
        requestedLimit: 1500,
        vehicleReg: 'DXB K 48213',
        justification: 'I drive the survey van between the workshop and the ports.',
      },
    ],
  ] as const;

  issued.forEach(([applicant, last4, request], index) => {
    const day = 120 - index * 25;
    application()
      .write([applicant, day, '11:20'], request)
      .write(['helen', day - 1, '09:15'], {status: 'under_review'})
      .write(['helen', day - 3, '14:40'], {status: 'approved'})
      .write(['helen', day - 9, '10:05'], {
        status: 'issued',
        last4,
        adminNote: 'Collect it from the office.',
      });
  });

  application()
    .write(['joel', 41, '17:30'], {
      type: 'credit',
      requestedLimit: 25000,
      justification: 'Spares bought at short notice.',
    })
    .write(['helen', 39, '10:45'], {
      status: 'rejected',
      adminNote: 'Spares go on the workshop’s account with the supplier.',
    });

  application()
    .write(['amira', 6, '21:05'], {
      type: 'credit',
      requestedLimit: 8000,
      projectId: projectIds['MS-014'],
      justification: 'I have paid for hotels and port passes myself on the last two jobs.',
    })
    .write(['helen', 4, '09:25'], {status: 'under_review', adminNote: 'With the bank.'});

  application().write(['priya', 2, '13:10'], {
    type: 'petrol',
    requestedLimit: 900,
    vehicleReg: 'AUH 12 60754',
    justification: 'Weekly site visits to Taweelah.',
  });
}
