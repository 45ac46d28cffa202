import {act, fireEvent, render, renderHook, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Modal} from 'react-native';
import {tap} from '../../../../test/setup/tap';
import {Dialog} from './Dialog';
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

test('on iOS, an error is announced without interrupting VoiceOver', async () => {
  const validate = () => 'Give a code.';
  await open(({askText}) => askText({label: 'Code', confirmLabel: 'Save', validate}));
  await tap('Save');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Give a code.',
    {queue: true},
  );
});

test("VoiceOver's escape gesture cancels a dialog", async () => {
  const answered = await open(({confirm}) => confirm({title: 'Sign out?', confirmLabel: 'Yes'}));
  fireEvent(screen.getByText('Sign out?'), 'accessibilityEscape');
  await waitFor(() => expect(answered).toHaveBeenCalledWith(false));
});

test('on iOS, onClosed waits for the native dismissal', async () => {
  const onClosed = jest.fn();
  render(<Dialog isOpen title="Currency" onClosed={onClosed} />);
  await finishFading();

  fireEvent(screen.UNSAFE_getByType(Modal), 'modalHide');
  expect(onClosed).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onClosed).toHaveBeenCalledTimes(1);
});

describe('dialogs of different components', () => {
  function Dialogs({openTitles}) {
    return ['First', 'Second', 'Third'].map(title => (
      <Dialog key={title} title={title} isOpen={openTitles.includes(title)} />
    ));
  }

  async function setOpenTitles(...titles) {
    screen.rerender(<Dialogs openTitles={titles} />);
    await finishFading();
  }

  beforeEach(async () => {
    render(<Dialogs openTitles={['First']} />);
    await setOpenTitles('First', 'Second', 'Third');
  });

  test('a dialog stays hidden while an earlier one is open', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  test('a queued dialog appears once the earlier one is dismissed', async () => {
    await setOpenTitles('Second', 'Third');
    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  test('a dialog that closes while queued does not block the next', async () => {
    await setOpenTitles('Third');
    expect(screen.getByRole('heading')).toHaveTextContent('Third');
  });
});
