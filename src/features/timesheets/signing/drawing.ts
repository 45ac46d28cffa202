import type {Drawing} from '../../../services/device';

/** In points. A tap with finger jitter stays below it, and a stroke of small initials exceeds it. */
const MIN_STROKE_EXTENT = 16;

/** The greatest distance from the stroke's first point. */
function measureExtent([start, ...points]: Drawing['strokes'][number]): number {
  if (!start) {
    return 0;
  }
  return points.reduce((max, {x, y}) => Math.max(max, Math.hypot(x - start.x, y - start.y)), 0);
}

export const hasOnlyDots = ({strokes}: Drawing) =>
  strokes.every(stroke => measureExtent(stroke) < MIN_STROKE_EXTENT);
