export {timesheetFileName} from './fileName';
export {printTimesheet} from './printTimesheet';
