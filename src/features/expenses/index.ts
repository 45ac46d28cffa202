import {ExpensesScreen} from './screens/ExpensesScreen';

export {ProjectExpenses} from './components/list/ProjectExpenses';
export {useCountedExpenses} from './hooks/useCountedExpenses';

export const expenseScreens = {Expenses: ExpensesScreen};
