import {useEffect, useImperativeHandle, useRef, type PointerEvent} from 'react';
import SignaturePad, {type PointGroup} from 'signature_pad';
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

const PEN = {
  dotSize: 0,
  minWidth: 1,
  maxWidth: 2.5,
  velocityFilterWeight: 0.7,
  compositeOperation: 'source-over',
} as const;

/**
 * `signature_pad` only renders here. Its own pointer handling ignores CSS transforms, whereas a
 * phone maps touches through the scale that the app applies after a rotation.
 */
export function SignatureCanvas({
  ref,
  width,
  height,
  inkColor,
  onStrokeStart,
  onStrokeEnd,
}: SignatureCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const renderer = useRef<SignaturePad>(null);
  const pointGroups = useRef<PointGroup[]>([]);

  useEffect(() => {
    const element = canvas.current!;
    element.getContext('2d')!.setTransform(PIXELS_PER_POINT, 0, 0, PIXELS_PER_POINT, 0, 0);
    renderer.current = new SignaturePad(element);
    renderer.current.off();
    // `off` resets `touchAction`, which would let a touch scroll the page.
    element.style.touchAction = 'none';
  }, []);

  useImperativeHandle(ref, () => ({
    clear() {
      pointGroups.current = [];
      renderer.current?.clear();
    },
    async read() {
      const strokes = pointGroups.current.map(({points}) => points.map(({x, y}) => ({x, y})));
      return strokes.length > 0 ? {strokes, pngBase64: trimToInk(canvas.current!, strokes)} : null;
    },
  }));

  function addPoint({currentTarget, pointerId, nativeEvent}: PointerEvent) {
    if (currentTarget.hasPointerCapture(pointerId)) {
      const {offsetX: x, offsetY: y, pressure} = nativeEvent;
      pointGroups.current.at(-1)?.points.push({x, y, pressure, time: Date.now()});
      renderer.current?.fromData(pointGroups.current);
    }
  }

  function startStroke(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    pointGroups.current.push({...PEN, penColor: inkColor, points: []});
    addPoint(event);
    onStrokeStart?.();
  }

  return (
    <canvas
      ref={canvas}
      data-testid="signature-canvas"
      width={width * PIXELS_PER_POINT}
      height={height * PIXELS_PER_POINT}
      style={{width, height}}
      onPointerDown={startStroke}
      onPointerMove={addPoint}
      onLostPointerCapture={onStrokeEnd}
    />
  );
}
