import {BulkApprovalScreen} from './screens/BulkApprovalScreen';
import {ExpenseReviewScreen} from './screens/ExpenseReviewScreen';
import {ExpenseScreen} from './screens/ExpenseScreen';
import {ExpensesScreen} from './screens/ExpensesScreen';
import {ReceiptViewerScreen} from './screens/ReceiptViewerScreen';

export {ProjectExpenses} from './components/list/ProjectExpenses';
export {useCountedExpenses} from './hooks/useCountedExpenses';

export const expenseScreens = {
  Expenses: ExpensesScreen,
  Expense: ExpenseScreen,
  ExpenseReview: ExpenseReviewScreen,
  ExpenseBulkApproval: BulkApprovalScreen,
  ReceiptViewer: ReceiptViewerScreen,
};
