import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../../services/device';
import {toCalendarDate, toInstants} from './dates';

/** Opens the system's dialog once. The library's component would reset it at every render. */
export function AndroidDatePicker(props: DatePickerProps) {
  const pick = useEffectEvent((instant: Date) => props.onPick(toCalendarDate(instant)));
  const cancel = useEffectEvent(() => props.onCancel());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toInstants(props),
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, instant) => pick(instant),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
