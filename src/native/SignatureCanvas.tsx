import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureView, {type SignatureViewRef} from 'react-native-signature-canvas';
import {createQueue} from '../services/concurrency';
import type {Drawing, SignatureCanvasProps} from '../services/device';
import {withDeadline} from './support/promises';

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: none; border: none; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

const DEADLINE_SECONDS = 10;

export function SignatureCanvas({ref, onStrokeStart, onStrokeEnd, ...look}: SignatureCanvasProps) {
  const [{width, height, inkColor}] = useState(look);
  const [inTurn] = useState(createQueue);
  const pad = useRef<SignatureViewRef>(null);
  const answer = useRef<(reply: string) => void>(null);

  /** The pad lives in a web view: a command returns nothing, and its reply comes through a prop. */
  function ask(command: 'getData' | 'readSignature') {
    const reply = new Promise<string>(resolve => {
      answer.current = resolve;
      pad.current?.[command]();
    });
    return withDeadline(reply, DEADLINE_SECONDS);
  }

  async function read(): Promise<Drawing | null> {
    const [, pngBase64] = (await ask('readSignature')).split(',');
    if (!pngBase64) {
      return null;
    }
    const groups: {points: Drawing['strokes'][number]}[] = JSON.parse(await ask('getData'));
    return {pngBase64, strokes: groups.map(({points}) => points.map(({x, y}) => ({x, y})))};
  }

  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clearSignature(),
    read: () => inTurn(read),
  }));

  const onReply = (reply = '') => answer.current?.(reply);

  return (
    <View style={{width, height}}>
      <SignatureView
        ref={pad}
        penColor={inkColor}
        trimWhitespace
        // Keeps an Android scroll view from taking over a stroke.
        nestedScrollEnabled
        webStyle={BARE_PAD}
        webviewContainerStyle={styles.webView}
        webviewProps={{startInLoadingState: false}}
        onBegin={onStrokeStart}
        onEnd={onStrokeEnd}
        onOK={onReply}
        onEmpty={onReply}
        onGetData={onReply}
      />
    </View>
  );
}

const NO_FILL = 'transparent';

const styles = StyleSheet.create({
  webView: {backgroundColor: NO_FILL},
});
