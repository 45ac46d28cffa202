import {formatISO, parseISO} from 'date-fns';
import type {DatePickerProps} from '../../services/device';

// The pickers deal in instants. Both conversions use local time, so that the day never shifts.

export function toInstants({value, min, max}: Pick<DatePickerProps, 'value' | 'min' | 'max'>) {
  return {
    value: parseISO(value),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };
}

export function toCalendarDate(instant: Date): string {
  return formatISO(instant, {representation: 'date'});
}
