import type {SignatureRole} from '@leadline/domain';
import {useNavigation, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {SignedCopy} from '../store';

/** Each screen and what it is opened with. `counted` shows a list as its tile on Home counts it. */
export type Routes = {
  Home: undefined;

  Projects: {counted?: boolean} | undefined;
  Project: {id: string};
  ProjectEditor: {id?: string} | undefined;

  Reports: {counted?: boolean} | undefined;
  /** `isMerged`: the unsaved values of report `id` include text typed for a duplicate of it. */
  Report: {id?: string; projectId?: string; date?: string; isMerged?: boolean} | undefined;

  Expenses: {counted?: boolean} | undefined;
  Expense: {id?: string; projectId?: string} | undefined;
  ExpenseReview: {ids: string[]; initialId?: string};
  ExpenseBulkApproval: {ids: string[]};
  ReceiptViewer: {receiptKeys: string[]; initialIndex: number};

  Timesheets: {counted?: boolean} | undefined;
  Timesheet: {id?: string; projectId?: string} | undefined;
  TimesheetEditor: {id: string};
  TimesheetEntries: {id: string};
  TimesheetSigning: {id: string; role: SignatureRole};
  TimesheetPdf: {id: string};
  TimesheetHistory: {id: string};
  SupersededPdf: SignedCopy;
  /** `id` is that of a notice or of a refused outbox item. */
  SignedCopy: {id: string};

  Cards: {counted?: boolean} | undefined;
  CardApplication: {id: string};
  CardApplicationEditor: {id?: string} | undefined;

  Users: {counted?: boolean} | undefined;
  User: {id: string};
  AddUser: undefined;
  EditUser: {id: string};
  DeletionRequests: undefined;
  DeletionRequest: {id: string};
  Profile: undefined;
  ChangePassword: undefined;
  DataDeletion: undefined;

  Sync: undefined;
  SyncNotice: {id: string};
};

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

export const useParams = <Name extends keyof Routes>() =>
  (useRoute().params ?? {}) as NonNullable<Routes[Name]>;
