import {act, render} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {DatePicker} from '../../src/native/DatePicker';

const {open, dismiss} = NativeModules.RNCDatePicker;
const august = (...dayAndTime) => new Date(2026, 7, ...dayAndTime).getTime();

test.each([
  [{action: 'dateSetAction', timestamp: august(3, 0, 30)}, '2026-08-03'],
  [{action: 'dismissedAction'}, 'cancelled'],
])('the dialog opens once, and %j gives %s', async (reply, expected) => {
  open.mockResolvedValueOnce(reply);
  const answer = jest.fn();
  const dates = {value: '2026-08-01', max: '2026-08-05'};

  const view = render(<DatePicker {...dates} />);
  view.rerender(<DatePicker {...dates} onPick={answer} onCancel={() => answer('cancelled')} />);
  await act(async () => {});
  view.unmount();

  expect(open.mock.calls).toMatchObject([[{value: august(1), maximumDate: august(5)}]]);
  expect(answer.mock.calls).toEqual([[expected]]);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
