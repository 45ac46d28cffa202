import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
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
