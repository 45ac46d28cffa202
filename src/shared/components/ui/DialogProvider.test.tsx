import {act, fireEvent, renderHook, screen, waitFor} from '@testing-library/react-native';
import {tap} from '../../../../test/setup/tap';
import {DialogProvider, useDialogs} from './DialogProvider';

const finishFading = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function open(ask) {
  const answered = jest.fn();
  const {result} = renderHook(useDialogs, {wrapper: DialogProvider});
  act(() => {
    ask(result.current).then(answered);
  });
  await finishFading();
  return answered;
}

test('dialogs wait their turn, and each gets the first answer given to it', async () => {
  const answered = await open(({confirm}) =>
    Promise.all([
      confirm({title: 'Delete the draft?', confirmLabel: 'Delete'}),
      confirm({title: 'Sign out?', confirmLabel: 'Sign out'}),
    ]),
  );
  await tap('Cancel');
  await tap('Delete');
  expect(screen.queryByText('Sign out?')).toBeNull();

  await finishFading();
  await tap('Sign out');
  await waitFor(() => expect(answered).toHaveBeenCalledWith([false, true]));
});

test('a reason is checked and trimmed', async () => {
  const answered = await open(({askText}) =>
    askText({
      title: 'Reject this claim?',
      label: 'Reason',
      confirmLabel: 'Reject',
      validate: text => (text ? null : 'Give a reason.'),
    }),
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), '   ');
  await tap('Reject');
  expect(screen.getByRole('alert')).toHaveTextContent('Give a reason.');

  fireEvent.changeText(screen.getByLabelText('Reason'), ' No receipt ');
  await tap('Reject');
  await finishFading();
  expect(answered).toHaveBeenCalledWith('No receipt');
});
