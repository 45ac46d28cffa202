import type {ExpenseCategory, Payer} from '@leadline/domain';
import type {Person} from '../logins';
import type {Receipt} from './drawReceipt';
import type {ProjectCode} from './projects';

export interface Claim {
  spent: [by: Person, project: ProjectCode, daysAgo: number, on: ExpenseCategory, currency: string];
  description: string;
  /** The amount claimed is their total. */
  receipts: Receipt[];
  paidWith?: Payer;
  /** When it reached the server, if not on the day. */
  sentDaysAgo?: number;
  isDraft?: boolean;
  /** A claim that is both rejected and approved was resubmitted in between. */
  rejected?: [by: Person, reason: string];
  approvedBy?: Person;
}

const QUAY_TAXI: Receipt = {seller: 'Port Taxi', items: {Fare: 79.5, Toll: 5}};

export const CLAIMS: Claim[] = [
  {
    spent: ['lukasz', 'MS-004', 209, 'materials', 'AED'],
    description: 'Shackles and tow rope',
    receipts: [{seller: 'Harbour Chandlers', items: {'Shackle x4': 96, 'Rope 50 m': 185}}],
    approvedBy: 'tom',
  },
  {
    spent: ['amira', 'MS-012', 32, 'meals', 'KWD'],
    description: 'Crew lunch',
    receipts: [{seller: 'Dhow Kitchen', items: {'Machboos x3': 10.5, 'Tea, water': 1.845}}],
    approvedBy: 'tom',
  },
  {
    spent: ['amira', 'MS-012', 31, 'accommodation', 'KWD'],
    description: 'Guest house, three nights',
    receipts: [{seller: 'Corniche Guest House', items: {'Room x3': 84, Laundry: 3.25}}],
    rejected: ['tom', 'Was this not booked by the client? Please check and resubmit if not.'],
    approvedBy: 'tom',
  },
  {
    spent: ['joel', 'MS-014', 23, 'fuel', 'AED'],
    description: 'Diesel for the survey van',
    receipts: [{seller: 'Coast Road Fuel', items: {'Diesel 58.2 l': 167.62}}],
    paidWith: 'petrol_card',
    approvedBy: 'tom',
  },
  {
    spent: ['lukasz', 'MS-011', 12, 'travel', 'EUR'],
    description: 'Flight to Amsterdam',
    receipts: [{seller: 'Motlawa Travel', items: {'GDN-AMS': 214, 'Extra bag': 55}}],
    paidWith: 'credit_card',
    approvedBy: 'priya',
  },
  {
    spent: ['amira', 'MS-011', 9, 'materials', 'EUR'],
    description: 'Transducer cable',
    receipts: [{seller: 'Zeeweg Subsea', items: {'Cable 15 m': 368, Courier: 44}}],
    approvedBy: 'priya',
  },
  {
    spent: ['amira', 'MS-014', 8, 'travel', 'AED'],
    description: 'Taxi from the workshop',
    receipts: [QUAY_TAXI],
    approvedBy: 'tom',
  },
  {
    // The same ride claimed again: a possible duplicate.
    spent: ['amira', 'MS-014', 8, 'travel', 'AED'],
    description: 'Taxi to the quay',
    receipts: [QUAY_TAXI],
    sentDaysAgo: 1,
  },
  {
    // Sent after the project was completed: a late arrival.
    spent: ['joel', 'MS-012', 7, 'travel', 'KWD'],
    description: 'Taxi to the airport with the sonar cases',
    receipts: [{seller: 'Ahmadi Cabs', items: {'Van fare': 14.75, Waiting: 1.5}}],
    sentDaysAgo: 4,
  },
  {
    spent: ['tom', 'MS-014', 5, 'meals', 'AED'],
    description: 'Progress lunch with the harbour master',
    receipts: [{seller: 'The Pilot House', items: {'Set lunch x3': 285, Coffee: 54}}],
    paidWith: 'credit_card',
  },
  {
    spent: ['amira', 'MS-014', 4, 'accommodation', 'AED'],
    description: 'Hotel, two nights',
    receipts: [{seller: 'Gateway Hotel', items: {'Card payment': 1200}}],
    rejected: ['tom', 'Please attach the itemised bill.'],
  },
  {
    spent: ['lukasz', 'MS-011', 9, 'materials', 'EUR'],
    description: 'Parts to reterminate the tow cable',
    receipts: [
      {seller: 'Zeeweg Subsea', items: {'Splice kit': 86.4, 'Cable grip': 41}},
      {seller: 'Haven IJzerwaren', items: {'Heat shrink': 7.95, 'Tape x4': 11.8}},
    ],
    sentDaysAgo: 3,
  },
  {
    spent: ['joel', 'MS-014', 3, 'fuel', 'AED'],
    description: 'Diesel for the sample run to the laboratory',
    receipts: [{seller: 'Coast Road Fuel', items: {'Diesel 49.5 l': 142.56}}],
    paidWith: 'petrol_card',
  },
  {
    spent: ['amira', 'MS-014', 2, 'other', 'AED'],
    description: 'Port pass renewal',
    receipts: [{seller: 'Gate 4 Pass Office', items: {'30-day pass': 150}}],
  },
  {
    spent: ['amira', 'MS-014', 1, 'meals', 'AED'],
    description: 'Supper after the late run',
    receipts: [{seller: 'Quayside Grill', items: {'Mixed grill': 48, 'Lime juice': 14}}],
    isDraft: true,
  },
];
