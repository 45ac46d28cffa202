export {timesheetFileName} from './fileName';
export {PageOverflowError, printTimesheet} from './printTimesheet';
