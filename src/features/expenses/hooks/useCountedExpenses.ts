import {useAppSelector} from '../../../store';
import {selectPendingExpenses} from '../selectors';

/** The visible expenses that await a decision: an engineer's own, or everyone's in the office. */
export const useCountedExpenses = () => useAppSelector(selectPendingExpenses);
