import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {DatePickerProps} from '../../services/device';
import {QuestionDialog} from '../../shared/components/ui/QuestionDialog';
import {useColors} from '../../theme';
import {toCalendarDate, toInstants} from './dates';

/** iOS supplies a calendar but no dialog to hold it. */
export function IosDatePicker({value, min, max, onPick, onCancel, ...words}: DatePickerProps) {
  const colors = useColors();
  const [chosen, setChosen] = useState(value);

  return (
    <QuestionDialog
      {...words}
      onAnswered={answer => (answer === null ? onCancel() : onPick(chosen))}>
      <DateTimePicker
        {...toInstants({value: chosen, min, max})}
        display="inline"
        accentColor={colors.action}
        onValueChange={(_event, instant) => setChosen(toCalendarDate(instant))}
        style={styles.calendar}
      />
    </QuestionDialog>
  );
}

const styles = StyleSheet.create({
  // It has a fixed width, and on a small phone takes the dialog's side margins too.
  calendar: {alignSelf: 'center'},
});
