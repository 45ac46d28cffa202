import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {DatePicker} from '../../src/native/DatePicker';
import '../../src/shared/i18n';

jest.useFakeTimers();

test.each([
  ['Done', '2026-08-03'],
  ['Cancel', 'cancelled'],
])('after a day is chosen, %s gives %s', async (button, expected) => {
  const answer = jest.fn();
  render(
    <DatePicker
      title="Date"
      value="2026-08-01"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onPick={answer}
      onCancel={() => answer('cancelled')}
    />,
  );
  const [calendar] = screen.UNSAFE_getByType(DateTimePicker).children;
  expect(calendar.props.date).toBe(new Date(2026, 7, 1).getTime());

  fireEvent(calendar, 'change', {nativeEvent: {timestamp: new Date(2026, 7, 3, 23, 30).getTime()}});
  fireEvent.press(screen.getByRole('button', {name: button}));

  await waitFor(() => expect(answer.mock.calls).toEqual([[expected]]));
});
