import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {pdf} from '../../src/native/pdf';

const {convert} = NativeModules.HtmlToPdf;

afterEach(() => jest.useRealTimers());

test('PDFs are printed one at a time, and one that hangs does not block the next', async () => {
  jest.useFakeTimers();
  convert.mockReturnValueOnce(new Promise(() => {}));
  convert.mockResolvedValueOnce({filePath: '/tmp/b.pdf', numberOfPages: '3', base64: ''});

  const results = Promise.allSettled([pdf.render('<p>a</p>'), pdf.render('<p>b</p>')]);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(convert).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await results).toMatchObject([
    {status: 'rejected'},
    {value: {uri: 'file:///tmp/b.pdf', pageCount: 3}},
  ]);
  expect(convert.mock.lastCall[0]).toMatchObject({html: '<p>b</p>', width: 595, padding: 0});
});

test('the viewer opens a local file and reports one that it cannot read', async () => {
  const onError = jest.fn();
  render(<pdf.Viewer uri="file:///a%20b.pdf" accessibilityLabel="Timesheet" onError={onError} />);

  const view = await waitFor(() => screen.UNSAFE_getByProps({path: '/a b.pdf'}));
  fireEvent(view, 'change', {nativeEvent: {message: 'error|Load pdf failed.'}});

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed.'));
});
