import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {WebView} from 'react-native-webview';
import {SignatureCanvas} from '../../src/native/SignatureCanvas';

jest.mock('react-native-webview', () => ({WebView: jest.fn()}));

const ref = createRef();
const page = () => WebView.mock.lastCall[0];
const post = data => page().onMessage({nativeEvent: {data}});

/** `replies` holds the message that the page posts for each of its functions. */
function mount(replies, props) {
  WebView.mockImplementation(view => {
    view.ref.current = {
      injectJavaScript: script => setImmediate(post, replies[script.split('(')[0]]),
    };
  });
  render(<SignatureCanvas ref={ref} width={300} height={200} inkColor="navy" {...props} />);
}

test('an empty pad reads as null', async () => {
  mount({readSignature: 'EMPTY'});
  expect(await ref.current.read()).toBeNull();
});

test('a drawing reads as a bare PNG and its strokes, also twice at once', async () => {
  mount({
    readSignature: 'data:image/png;base64,iVBOR',
    getData: JSON.stringify([{color: 'navy', points: [{time: 1, x: 5, y: 6}]}]),
  });
  const drawing = {pngBase64: 'iVBOR', strokes: [[{x: 5, y: 6}]]};
  expect(await Promise.all([ref.current.read(), ref.current.read()])).toEqual([drawing, drawing]);
});

test('strokes are reported, and new props neither resize nor reload the pad', () => {
  const events = [];
  mount({}, {onStrokeStart: () => events.push('start'), onStrokeEnd: () => events.push('end')});
  post('BEGIN');
  post('END');
  expect(events).toEqual(['start', 'end']);

  const {source} = page();
  screen.rerender(<SignatureCanvas ref={ref} width={200} height={300} inkColor="black" />);
  expect(page().source).toBe(source);
  expect(screen.root).toHaveStyle({width: 300, height: 200});
});
