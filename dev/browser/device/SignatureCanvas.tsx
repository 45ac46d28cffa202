import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import SignaturePad from 'signature_pad';
import type {Drawing, SignatureCanvasProps} from '../../../src/services/device';

const PIXELS_PER_POINT = 2;
/** Room for the pen's width, and for a curve's swing beyond the points that it joins. */
const MARGIN = 8;

/** Where the ink starts along one side of the canvas and how far it runs, in pixels. */
function inkSpan(positions: number[], side: number) {
  const start = Math.max(0, Math.floor((Math.min(...positions) - MARGIN) * PIXELS_PER_POINT));
  const end = Math.min(side, Math.ceil((Math.max(...positions) + MARGIN) * PIXELS_PER_POINT));
  return {start, length: end - start};
}

function trimToInk(canvas: HTMLCanvasElement, strokes: Drawing['strokes']): string {
  const points = strokes.flat();
  const across = inkSpan(
    points.map(({x}) => x),
    canvas.width,
  );
  const down = inkSpan(
    points.map(({y}) => y),
    canvas.height,
  );
  const trimmed = document.createElement('canvas');
  trimmed.width = across.length;
  trimmed.height = down.length;
  trimmed.getContext('2d')!.drawImage(canvas, -across.start, -down.start);
  return trimmed.toDataURL().replace('data:image/png;base64,', '');
}

export function SignatureCanvas({
  ref,
  width,
  height,
  inkColor,
  onStrokeStart,
  onStrokeEnd,
}: SignatureCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pad = useRef<SignaturePad>(null);
  const startStroke = useEffectEvent(() => onStrokeStart?.());
  const endStroke = useEffectEvent(() => onStrokeEnd?.());

  useEffect(() => {
    const element = canvas.current!;
    element.getContext('2d')!.setTransform(PIXELS_PER_POINT, 0, 0, PIXELS_PER_POINT, 0, 0);
    const created = new SignaturePad(element, {penColor: inkColor, minWidth: 1});
    created.addEventListener('beginStroke', () => startStroke());
    created.addEventListener('endStroke', () => endStroke());
    pad.current = created;
    return () => created.off();
  }, [inkColor]);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clear(),
    async read() {
      const strokes = pad.current?.toData().map(({points}) => points.map(({x, y}) => ({x, y})));
      return strokes?.length ? {strokes, pngBase64: trimToInk(canvas.current!, strokes)} : null;
    },
  }));

  return (
    <canvas
      ref={canvas}
      data-testid="signature-canvas"
      width={width * PIXELS_PER_POINT}
      height={height * PIXELS_PER_POINT}
      style={{width, height}}
    />
  );
}
