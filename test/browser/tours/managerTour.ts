import {goBack, signIn, tap, tapChip, tapTab, type TourStep} from './actions';

export const MANAGER_TOUR: TourStep[] = [
  {screen: 'Projects', actions: [signIn('tom'), tapTab('Projects')], expectedText: 'MS-014'},
  {screen: 'Project', actions: [tap(/^MS-014/)], expectedText: 'Planned → Active'},
  {screen: 'ProjectEditor', actions: [tap('Edit project')], expectedText: 'Edit project'},
  {
    screen: 'Project: reports',
    actions: [goBack, tapTab('Reports')],
    expectedText: 'Submitted hours',
  },
  {screen: 'Report: submitted', actions: [tap(/Submitted/)], expectedText: 'Written by'},
  {
    screen: 'Expenses: manager',
    actions: [goBack, goBack, tapTab('Expenses')],
    expectedText: 'Export CSV',
  },
  {screen: 'ExpenseBulkApproval', actions: [tap('Select')], expectedText: 'Select all'},
  {screen: 'ExpenseReview', actions: [tap('Close'), tap(/^Review \d/)], expectedText: 'Claimed by'},
  {screen: 'ReceiptViewer', actions: [tap('Open receipt 1')], expectedText: /^Receipt 1 of/},
  {
    screen: 'Timesheets',
    actions: [tap('Close'), goBack, tapTab('Timesheets')],
    expectedText: 'Waiting for me',
  },
  {
    screen: 'TimesheetSigning: approver',
    actions: [tap(/Waiting for you to approve/), tap('Read and approve')],
    expectedText: 'Read before signing',
  },
  {
    screen: 'TimesheetHistory',
    actions: [goBack, goBack, tapChip('Approved'), tap(/Approved/), tap(/^History/)],
    expectedText: 'Superseded',
  },
  {
    screen: 'SupersededPdf',
    actions: [tap('Open the PDF of revision 1')],
    expectedText: 'Superseded PDF',
  },
];
