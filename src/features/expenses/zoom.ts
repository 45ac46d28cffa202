import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';

export interface Point {
  x: number;
  y: number;
}

export interface Dimensions {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation in points. */
export interface Transform extends Point {
  scale: number;
}

export const MAX_SCALE = 6;

export const IDENTITY_TRANSFORM: Transform = {scale: 1, x: 0, y: 0};

/** Multiplies the scale by `factor`. The content at `focus`, measured from the centre, stays there. */
export function scaleTransform(
  transform: Transform,
  factor: number,
  focus: Point = {x: 0, y: 0},
): Transform {
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focus.x - (focus.x - transform.x) * ratio,
    y: focus.y - (focus.y - transform.y) * ratio,
  };
}

/** Limits the translation, so that no edge of `image` moves inside `viewport`. */
export function clampTransform(
  {scale, x, y}: Transform,
  image: Dimensions,
  viewport: Dimensions,
): Transform {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

function getCentroid(touches: Point[]): Point {
  return {x: meanBy(touches, 'x'), y: meanBy(touches, 'y')};
}

function getPinchDistance([first, second]: Point[]): number {
  return first && second ? Math.hypot(first.x - second.x, first.y - second.y) : 0;
}

/** Applies the drag and pinch between two samples of touches, measured from the centre. */
export function applyTouches(transform: Transform, previous: Point[], current: Point[]): Transform {
  if (previous.length !== current.length) {
    return transform;
  }
  const previousDistance = getPinchDistance(previous);
  const factor = previousDistance > 0 ? getPinchDistance(current) / previousDistance : 1;
  const from = getCentroid(previous);
  const to = getCentroid(current);
  const {scale, x, y} = scaleTransform(transform, factor, from);
  return {scale, x: x + to.x - from.x, y: y + to.y - from.y};
}
